import type { Endpoint, InputOf, ResponseOf } from '@bogosa/contract';
import { learningFrom } from '@/services/latest';
import { useSession, withAccessToken } from '@/services/session';
import { send, type Request } from './http';

/** An endpoint's input and then `Options`. The input may be left out when the call needs none. */
export type InputAnd<E extends Endpoint, Options> =
  Record<never, never> extends InputOf<E>
    ? [input?: InputOf<E>, options?: Options]
    : [input: InputOf<E>, options?: Options];

export function request<E extends Endpoint>(endpoint: E, input: Request): Promise<ResponseOf<E>> {
  return learningFrom(endpoint, input, () =>
    endpoint.access === 'public' || (endpoint.access === 'visitor' && !useSession.getState().member)
      ? send(endpoint, input)
      : withAccessToken((token) => send(endpoint, input, token)),
  );
}

/** Calls the server as the contract describes. It rejects with an `ApiError`. */
export function call<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputAnd<E, Pick<Request, 'signal' | 'timeout' | 'retries'>>
): Promise<ResponseOf<E>> {
  return request(endpoint, { ...input, ...options });
}

/** The exact bytes of a call that `produces` a file. Read as text, it would lose its BOM. */
export function download<E extends Endpoint & { produces: string }>(
  endpoint: E,
  ...[input, options]: InputAnd<E, Pick<Request, 'signal' | 'timeout'>>
): Promise<ArrayBuffer> {
  const answer = request(endpoint, { ...input, ...options, responseType: 'arraybuffer' });
  return answer as Promise<ArrayBuffer>;
}
