import { setTimeout as pause } from 'node:timers/promises';

import type { Endpoint, RefusalBody, ResponseOf } from '@bogosa/contract';

import { createClient, type RawInput } from '../server/testing';
import type { Dice } from './dice';

const DROPPED_SHARE = 0.05;
const RETRY_MS = 100;

/** Counts what callers had to get over. */
export interface Hardships {
  droppedReplies: number;
  retries: number;
}

/** A definite no. Anything else that goes wrong is retried. */
class Refused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Gives nothing for a refusal with one of these codes. */
export function unlessRefused<T>(fair: string[], call: Promise<T>): Promise<T | undefined> {
  return call.catch((error: unknown) => {
    if (error instanceof Refused && fair.includes(error.code)) return undefined;
    throw error;
  });
}

/** Resolves once a server has acknowledged the request. */
export type Caller = <E extends Endpoint>(endpoint: E, input?: RawInput) => Promise<ResponseOf<E>>;

/** Repeats a request at any server until it hears an answer, and sometimes fails to hear one. */
export function createCaller(
  urls: string[],
  token: string,
  dice: Dice,
  hardships: Hardships,
): Caller {
  const client = createClient(
    () => dice.pick(urls),
    () => token,
  );
  const attempt = async (endpoint: Endpoint, input?: RawInput) => {
    const reply = await client.send(endpoint, input);
    return { status: reply.status, text: await reply.text() };
  };

  return async (endpoint, input) => {
    for (;;) {
      const reply = await attempt(endpoint, input).catch(() => undefined);
      if (!reply || reply.status >= 500 || reply.status === 429) {
        hardships.retries += 1;
        await pause(RETRY_MS);
      } else if (dice.chance(DROPPED_SHARE)) {
        hardships.droppedReplies += 1;
      } else if (reply.status >= 400) {
        const { code } = JSON.parse(reply.text) as RefusalBody;
        throw new Refused(code, `${endpoint.method} ${endpoint.path} answered ${reply.text}`);
      } else {
        return JSON.parse(reply.text || 'null');
      }
    }
  };
}
