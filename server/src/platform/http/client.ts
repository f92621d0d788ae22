import { openAsBlob } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  api,
  type ArgumentsOf,
  type Endpoint,
  type Media,
  pathOf,
  type RefusalBody,
  type ResponseOf,
} from '@bogosa/contract';

export interface RawInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

type Refused = RefusalBody & { status: number } & Record<string, unknown>;

/** Talks to a server over HTTP, as one caller. The demo shop's history and the tests use it. */
export interface Client {
  /** The answer, checked against the contract. A refusal throws. */
  call<E extends Endpoint>(endpoint: E, ...input: ArgumentsOf<E>): Promise<ResponseOf<E>>;
  /** The refusal. A success throws. */
  refusal(endpoint: Endpoint, input?: RawInput): Promise<Refused>;
  /** The bare response, whatever it is. */
  send(endpoint: Endpoint, input?: RawInput): Promise<Response>;
  upload(file: string): Promise<Media>;
}

async function checked<E extends Endpoint>(endpoint: E, reply: Response): Promise<ResponseOf<E>> {
  const text = await reply.text();
  if (reply.status !== (endpoint.status ?? (endpoint.response ? 200 : 204))) {
    throw new Error(`${endpoint.method} ${endpoint.path} answered ${reply.status}: ${text}`);
  }
  const answer: unknown = text ? JSON.parse(text) : undefined;
  try {
    endpoint.response?.validateSync(answer, { strict: true });
  } catch (error) {
    const { path: field } = error as { path?: string };
    throw new Error(`${endpoint.path} broke the contract at "${field}": ${text}`, { cause: error });
  }
  return answer as ResponseOf<E>;
}

const OVERLOAD_RETRIES = 5;

export function createClient(url: () => string, token?: () => string): Client {
  const send: Client['send'] = (
    endpoint,
    { params, query, body, idempotencyKey, headers } = {},
  ) => {
    const address = new URL(pathOf(endpoint, params), url());
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value !== undefined && value !== null) address.searchParams.set(name, String(value));
    }
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Uint8Array);
    return fetch(address, {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(token && { Authorization: `Bearer ${token()}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  };

  /** An overloaded server has done nothing of the request, and asks for it to be sent again. */
  const sendPatiently: Client['send'] = async (endpoint, input) => {
    for (let retries = 0; ; retries++) {
      const reply = await send(endpoint, input);
      const refusal = reply.status === 503 && ((await reply.clone().json()) as Refused);
      if (!refusal || refusal.code !== 'overloaded' || retries === OVERLOAD_RETRIES) return reply;
      await sleep(Number(refusal.retryAfterMs));
    }
  };

  return {
    send,
    call: async (endpoint, ...[input]) =>
      checked(endpoint, await sendPatiently(endpoint, input as RawInput)),
    async refusal(endpoint, input) {
      const reply = await send(endpoint, input);
      if (reply.ok) throw new Error(`${endpoint.path} was not refused: ${await reply.text()}`);
      return { ...((await reply.json()) as RefusalBody), status: reply.status };
    },
    async upload(file) {
      const body = new FormData();
      body.set('file', await openAsBlob(file), path.basename(file));
      return checked(api.uploadMedia, await sendPatiently(api.uploadMedia, { body }));
    },
  };
}
