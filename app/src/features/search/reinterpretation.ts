import type { api, InputOf, Reinterpretation, SearchPage } from '@bogosa/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { keyOf, queryClient } from '@/services/api';

/** How the server read the query of a list that `useApiList` has loaded, if not as it was typed. */
export function reinterpretationOf<E extends typeof api.search | typeof api.listProducts>(
  endpoint: E,
  input: InputOf<E>,
): Reinterpretation | undefined {
  const list = queryClient.getQueryData<InfiniteData<SearchPage<unknown>>>(
    keyOf(endpoint, 'list', input),
  );
  return list?.pages[0]?.reinterpreted;
}
