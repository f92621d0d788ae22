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

/** Repeats a request until it hears an answer, and sometimes fails to hear one. */
async function insist(
  send: () => Promise<Response>,
  dice: Dice,
  hardships: Hardships,
): Promise<string> {
  const attempt = async () => {
    const reply = await send();
    return { url: reply.url, status: reply.status, text: await reply.text() };
  };
  for (;;) {
    const reply = await attempt().catch(() => undefined);
    if (!reply || reply.status >= 500 || reply.status === 429) {
      hardships.retries += 1;
      await pause(RETRY_MS);
    } else if (dice.chance(DROPPED_SHARE)) {
      hardships.droppedReplies += 1;
    } else if (reply.status >= 400) {
      const { code } = JSON.parse(reply.text) as RefusalBody;
      throw new Refused(code, `${reply.url} answered ${reply.text}`);
    } else {
      return reply.text;
    }
  }
}

/** Each try goes to any of the servers. */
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
  return async (endpoint, input) =>
    JSON.parse((await insist(() => client.send(endpoint, input), dice, hardships)) || 'null');
}

/** Gives a file's content, from any of the servers or from one of those named. */
export type Downloader = (address: string, from?: string[]) => Promise<string>;

export function createDownloader(urls: string[], dice: Dice, hardships: Hardships): Downloader {
  return (address, from = urls) => insist(() => fetch(dice.pick(from) + address), dice, hardships);
}
