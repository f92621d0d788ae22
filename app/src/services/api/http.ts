import { pathOf, type Endpoint, type ResponseOf } from '@bogosa/contract';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { SERVER_URL } from '@/config/server';
import { currentLanguage } from '@/context';
import { backoffMs } from '@/services/backoff';
import { isOnline } from '@/services/online';
import { ApiError, isOverloaded } from './errors';

export const http = create({ baseURL: SERVER_URL, timeout: 15_000 });

export interface Request extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'responseType'
> {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
  /** How many more times to ask a server that is overloaded. */
  retries?: number;
}

export function headersFor(accessToken?: string): Record<string, string> {
  return {
    'Accept-Language': currentLanguage(),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
}

/** The refusal of a download comes as bytes, as the file would have. A proxy's is not JSON. */
function jsonIn(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

async function sendOnce<E extends Endpoint>(
  endpoint: E,
  { params, query, body, idempotencyKey, ...transport }: Request,
  accessToken?: string,
): Promise<ResponseOf<E>> {
  if (!isOnline()) throw ApiError.unanswered();
  try {
    const response = await http.request<ResponseOf<E>>({
      ...transport,
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data: body,
      headers: { ...headersFor(accessToken), 'Idempotency-Key': idempotencyKey },
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (!error.response) throw isCancel(error) ? error : ApiError.unanswered();
    const { status, data } = error.response;
    throw ApiError.fromAnswer(
      status,
      transport.responseType === 'arraybuffer' ? jsonIn(data) : data,
    );
  }
}

/** One call. Features use `call`, which also looks after the token. */
export async function send<E extends Endpoint>(
  endpoint: E,
  { retries = 3, ...request }: Request,
  accessToken?: string,
): Promise<ResponseOf<E>> {
  for (let failures = 0; ; failures++) {
    try {
      return await sendOnce(endpoint, request, accessToken);
    } catch (error) {
      if (!isOverloaded(error) || failures === retries) throw error;
      const waitMs = backoffMs(Number(error.body.retryAfterMs), failures);
      await new Promise((resolve) => setTimeout(resolve, waitMs));
    }
  }
}
