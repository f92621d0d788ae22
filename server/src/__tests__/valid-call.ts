import { randomUUID } from 'node:crypto';

import { api, SECOND_MS } from '@bogosa/contract';

import { createClient } from '../../testing';
import { CALLS } from '../../testing/calls';
import { OK } from '../../testing/outcomes';
import { createWorld } from '../../testing/world';

/** A valid input, and a way to send others to `url` as a caller who may make the call. */
export async function prepareCall({ shop, url, operator }, name) {
  const [expected, prepare = () => undefined] = CALLS[name];
  const world = await createWorld(shop, operator);
  const valid = (await prepare(world)) ?? {};
  const role = ['owner', 'party', 'operator'].find((one) => expected[one] === OK) ?? 'owner';
  const { token } = world[api[name].access === 'operator' ? 'operator' : role];
  const bearer = typeof token === 'string' ? token : token();
  const client = createClient(
    () => url,
    () => bearer,
  );

  async function send(changes) {
    for (;;) {
      const reply = await client.send(api[name], {
        ...valid,
        idempotencyKey: randomUUID(),
        ...changes,
      });
      const text = await reply.text();
      const isFloodLimit = reply.status === 429 && JSON.parse(text).retryAfterMs === SECOND_MS;
      if (!isFloodLimit) return { status: reply.status, text };
    }
  }
  return { valid, send, bearer, world };
}
