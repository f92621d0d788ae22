import { api, type BodyOf, type Endpoint, type ResponseOf } from '@bogosa/contract';
import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

export interface Call<E extends Endpoint = Endpoint> {
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: BodyOf<E>;
  headers: Record<string, unknown>;
}

type Handler<E extends Endpoint> = (call: Call<E>) => ResponseOf<E> | Promise<ResponseOf<E>>;

class Refusal {
  constructor(
    readonly status: number,
    readonly data: object,
  ) {}
}

class LostReply extends Error {}

/** Call inside a handler to answer with a refusal. */
export function refuse(status: number, code: string, message: string, extra = {}): never {
  throw new Refusal(status, { code, message, ...extra });
}

/** Call inside a handler to let the network swallow the answer. */
export function loseReply(): never {
  throw new LostReply();
}

const handlers = new Map<Endpoint, unknown>();
let calls: (Call & { endpoint: Endpoint })[] = [];

function route(method = '', url = '') {
  for (const endpoint of Object.values<Endpoint>(api)) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (match && endpoint.method === method) return { endpoint, params: { ...match.groups } };
  }
  throw new Error(`The contract has no ${method} ${url}`);
}

const adapter: AxiosAdapter = async (config) => {
  const { endpoint, params } = route(config.method, config.url);
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const call = {
    endpoint,
    params,
    query: config.params ?? {},
    body,
    headers: config.headers.toJSON(),
  };
  const response = (status: number, data: unknown): AxiosResponse => ({
    status,
    data,
    statusText: '',
    headers: {},
    config,
  });
  calls.push(call);
  try {
    if (!handlers.has(endpoint))
      refuse(404, 'not_found', `The test does not answer ${endpoint.path}`);
    const answer = handlers.get(endpoint);
    return response(
      endpoint.status ?? 200,
      typeof answer === 'function' ? await answer(call) : answer,
    );
  } catch (error) {
    if (error instanceof LostReply)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!(error instanceof Refusal)) throw error;
    const data =
      config.responseType === 'arraybuffer'
        ? new TextEncoder().encode(JSON.stringify(error.data)).buffer
        : error.data;
    throw new AxiosError('Refused', undefined, config, undefined, response(error.status, data));
  }
};

/** Answers the app's HTTP calls from below axios, so the real client and its token rules run. */
export const fakeServer = {
  adapter,
  /** Answers with a value, with a handler's result, or with nothing (204). */
  on<E extends Endpoint>(endpoint: E, answer?: ResponseOf<E> | Handler<E>) {
    handlers.set(endpoint, answer);
  },
  calls<E extends Endpoint>(endpoint: E) {
    return calls.filter((call) => call.endpoint === endpoint) as unknown as Call<E>[];
  },
  reset() {
    handlers.clear();
    calls = [];
  },
};
