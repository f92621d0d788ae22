import {
  pathOf,
  type ArgumentsOf,
  type Endpoint,
  type Localized,
  type RefusalBody,
  type ResponseOf,
} from '@bogosa/contract';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import { common } from '../text/common';
import { useLanguage } from '../text/language';
import { useSession } from './session';

const http = axios.create({ timeout: 15_000 });

// A row that vanished would take its dialog along.
const isFreeToMove = (): boolean => !document.querySelector('dialog[open]');

export const queries: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: isFreeToMove },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess: () => queries.invalidateQueries(),
    // A colleague got there first, or the call went through and only its reply was lost.
    onError: () => void (isFreeToMove() && queries.invalidateQueries()),
  }),
});

export function forgetSession(): void {
  useSession.setState({ session: null });
  queries.removeQueries();
}

async function send<Data, E extends Endpoint>(
  endpoint: E,
  [input]: ArgumentsOf<E>,
  options?: AxiosRequestConfig,
): Promise<AxiosResponse<Data>> {
  const { session } = useSession.getState();
  try {
    return await http.request<Data>({
      ...options,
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
  } catch (error) {
    const refusal = isAxiosError(error) ? error.response : undefined;
    if (refusal?.status === 401) forgetSession();
    if (refusal?.data instanceof Blob) refusal.data = JSON.parse(await refusal.data.text());
    throw error;
  }
}

export async function call<E extends Endpoint>(
  endpoint: E,
  ...input: ArgumentsOf<E>
): Promise<ResponseOf<E>> {
  return (await send<ResponseOf<E>, E>(endpoint, input)).data;
}

/** Saves the file that a call produces, under the name that the server gives it. */
export async function download<E extends Endpoint>(
  endpoint: E,
  ...input: ArgumentsOf<E>
): Promise<void> {
  const { data, headers } = await send<Blob, E>(endpoint, input, { responseType: 'blob' });
  const href = URL.createObjectURL(data);
  const name = /filename="(.+?)"/.exec(headers['content-disposition'])?.[1];
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A save that the console itself holds back. */
export class Objection extends Error {
  constructor(readonly text: Localized) {
    super(text.en);
  }
}

export function messageOf(error: unknown): Localized | string {
  if (error instanceof Objection) return error.text;
  return (isAxiosError<RefusalBody>(error) && error.response?.data.message) || common.unreachable;
}
