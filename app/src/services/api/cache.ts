import type { Endpoint, InputOf, Page, ResponseOf } from '@bogosa/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Request } from './http';
import { queryClient } from './queryClient';

export type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

/** `one` for `useApiQuery`, `list` for `useApiList`: they cache different shapes. */
export function keyOf(
  endpoint: Endpoint,
  shape: 'one' | 'list',
  { params, query }: Request = {},
): QueryKey {
  return [endpoint.path, shape, params ?? {}, query ?? {}];
}

/** Marks everything read from these endpoints stale, and refetches what is mounted. */
export async function invalidate(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}

/** Stores an answer that came another way, such as from a write. */
export function setCached<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  answer: ResponseOf<E>,
): void {
  queryClient.setQueryData<unknown>(keyOf(endpoint, 'one', input), answer);
}

/** Edits every cached `useApiQuery` answer of an endpoint, or those that match `input`. */
export function updateCached<E extends Endpoint>(
  endpoint: E,
  update: (answer: ResponseOf<E>) => ResponseOf<E>,
  input?: InputOf<E>,
): void {
  queryClient.setQueriesData<ResponseOf<E>>(
    { queryKey: keyOf(endpoint, 'one', input) },
    (answer) => answer && update(answer),
  );
}

/** Edits each page of every cached `useApiList` of an endpoint, or of those that match `input`. */
export function updateCachedLists<E extends Endpoint>(
  endpoint: E,
  update: (items: ItemOf<E>[], pageIndex: number) => ItemOf<E>[],
  input?: InputOf<E>,
): void {
  queryClient.setQueriesData<InfiniteData<Page<ItemOf<E>>>>(
    { queryKey: keyOf(endpoint, 'list', input) },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
      },
  );
}
