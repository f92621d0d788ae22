import { api } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import { heard, join, openShop, publishVideo, say } from '../../../../testing';

const shop = await openShop();
const { url: otherUrl } = await shop.addServer();
shop.clock.hold();
afterAll(() => shop.close());

test('DMs sent at once through two servers reach both, numbered without a gap', async () => {
  const [ann, bo] = [await shop.member(), await shop.member()];
  const { id } = await ann.call(api.startConversation, { body: { userId: bo.id } });
  const sockets = [await ann.connect(), await bo.at(otherUrl).connect()];
  const longest = '😀'.repeat(1000);
  await Promise.all(
    sockets.flatMap((socket) => ['a', 'b', longest].map((text) => say(socket, id, text))),
  );
  for (const socket of sockets) {
    await expect
      .poll(() =>
        socket
          .received('message:new')
          .map(({ seq }) => seq)
          .sort(),
      )
      .toEqual([1, 2, 3, 4, 5, 6]);
  }
});

test('the 2 s limit and the check on listeners hold across two servers', async () => {
  const [host, fan, former] = [await shop.creator(), await shop.member(), await shop.member()];
  const video = await publishVideo(shop, host, { visibility: 'followers' });
  const { id } = await host.call(api.startPremiere, { params: { id: video.id } });
  for (const member of [fan, former]) await member.call(api.follow, { params: { id: host.id } });
  const [here, there] = [await fan.connect(), await fan.at(otherUrl).connect()];
  const formerSocket = await former.at(otherUrl).connect();
  for (const socket of [here, there, formerSocket]) await join(socket, id);
  await former.call(api.unfollow, { params: { id: host.id } });

  const receipts = await Promise.all([say(here, id, 'Hi'), say(there, id, 'Hi')]);
  expect(receipts.filter(({ ok }) => ok)).toHaveLength(1);
  expect([here, there].flatMap((socket) => socket.received('error:rate'))).toEqual([
    { retryAfterMs: 2000 },
  ]);

  await say(await host.connect(), id, 'Welcome');
  for (const socket of [here, there])
    await expect.poll(() => heard(socket).sort()).toEqual(['Hi', 'Welcome']);
  expect(await join(formerSocket, id)).toMatchObject({ code: 'not_found' });
  expect(heard(formerSocket)).toEqual([]);
});
