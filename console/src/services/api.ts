import {
  pathOf,
  type ArgumentsOf,
  type Endpoint,
  type Localized,
  type RefusalBody,
  type ResponseOf,
} from '@bogosa/contract';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import axios, { isAxiosError } from 'axios';

import { common } from '../text/common';
import { useLanguage } from '../text/language';
import { useSession } from './session';

const http = axios.create({ timeout: 15_000 });

export const queries: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
  // Lists move only on the operator's own success: a row that vanished would take its dialog along.
  mutationCache: new MutationCache({ onSuccess: () => queries.invalidateQueries() }),
});

export function forgetSession(): void {
  useSession.setState({ session: null });
  queries.removeQueries();
}

export async function call<E extends Endpoint>(
  endpoint: E,
  ...[input]: ArgumentsOf<E>
): Promise<ResponseOf<E>> {
  const { session } = useSession.getState();
  try {
    const { data } = await http.request<ResponseOf<E>>({
      method: endpoint.method,
      url: pathOf(endpoint, input?.params),
      params: input?.query,
      data: input?.body,
      headers: {
        'Accept-Language': useLanguage.getState().language,
        'Idempotency-Key': input?.idempotencyKey,
        Authorization: session && `Bearer ${session.token}`,
      },
    });
    return data;
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 401) forgetSession();
    throw error;
  }
}

export function messageOf(error: unknown): Localized | string {
  return (isAxiosError<RefusalBody>(error) && error.response?.data.message) || common.unreachable;
}
