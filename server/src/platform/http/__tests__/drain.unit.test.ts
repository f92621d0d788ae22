import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer, get } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { prepareDrain } from '../drain';

// The last resort of closing everything never comes.
beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => void vi.useRealTimers());

async function serve(onRequest?) {
  const server = createServer(onRequest);
  const drain = prepareDrain(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { server, drain, address: { host: '127.0.0.1', port: server.address().port } };
}

it('drops a connection that never asked, and still answers a slow request', async () => {
  const { server, drain, address } = await serve();
  const silent = connect(address).resume();
  await once(server, 'connection');
  const slow = get(address);
  const [, response] = await once(server, 'request');

  const drained = drain();
  await once(silent, 'close');
  response.end('Done');
  expect(await text((await once(slow, 'response'))[0])).toBe('Done');
  await drained;
});

it('does not wait for a download that nobody reads', async () => {
  const { drain, address } = await serve((_, reply) => createReadStream('/dev/zero').pipe(reply));
  const [download] = await once(get(address), 'response');
  await drain();
  await expect(once(download.resume(), 'end')).rejects.toThrow('aborted');
});
