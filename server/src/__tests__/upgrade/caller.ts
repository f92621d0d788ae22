// The first release is called by path, since today's contract no longer describes it.
import { createHash, randomUUID } from 'node:crypto';

import { createClient } from '../../../testing';

/** `call('POST /orders', body)` gives the JSON answer, and throws on a refusal. */
export function callerOf(url: () => string, token?: () => string) {
  const { send } = createClient(url, token);
  return async (request: string, body?: unknown) => {
    const [method, path] = request.split(' ');
    const reply = await send({ method, path } as never, { body, idempotencyKey: randomUUID() });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${request} answered ${reply.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

export async function digestAt(url: string, address: string): Promise<string> {
  const reply = await fetch(new URL(address, url));
  if (!reply.ok) throw new Error(`${address} answered ${reply.status}`);
  return createHash('sha256')
    .update(Buffer.from(await reply.arrayBuffer()))
    .digest('hex');
}
