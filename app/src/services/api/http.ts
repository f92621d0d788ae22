import { pathOf, type Endpoint, type ResponseOf } from '@bogosa/contract';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { SERVER_URL } from '@/config/server';
import { currentLanguage } from '@/context';
import { isOnline } from '@/services/online';
import { ApiError } from './errors';

export const http = create({ baseURL: SERVER_URL, timeout: 15_000 });

export interface Request extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'responseType'
> {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
}

export function headersFor(accessToken?: string): Record<string, string> {
  return {
    'Accept-Language': currentLanguage(),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
}

/** One attempt at one call. Features use `call`, which also looks after the token. */
export async function send<E extends Endpoint>(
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
    if (error.response) throw ApiError.fromAnswer(error.response.status, error.response.data);
    throw isCancel(error) ? error : ApiError.unanswered();
  }
}
