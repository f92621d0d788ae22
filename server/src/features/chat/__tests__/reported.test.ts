import { api, DAY_MS } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import {
  buy,
  heard,
  join,
  listProduct,
  openShop,
  publishVideo,
  say,
  ship,
} from '../../../../testing';

const shop = await openShop();
afterAll(() => shop.close());

const report = (member, { id }) =>
  member.call(api.report, { body: { targetType: 'user', targetId: id, reason: 'Fake goods' } });

test('reporting a seller leaves messages open while an order is under way, and can be undone', async () => {
  const [buyer, seller] = [await shop.shopper(), await shop.seller()];
  const order = await buy(buyer, await listProduct(seller));
  await report(buyer, seller);
  const toSeller = { body: { userId: seller.id } };
  const { id } = await buyer.call(api.startConversation, toSeller);
  const [asking, answering] = [await buyer.connect(), await seller.connect()];
  const seenByBuyer = async () => [
    (await buyer.call(api.listConversations)).items.map(({ lastMessage }) => lastMessage.text),
    (await buyer.call(api.countUnread)).count,
  ];

  await say(asking, id, 'Where is it?');
  await say(answering, id, 'On its way');
  await expect.poll(() => heard(asking)).toEqual(['Where is it?', 'On its way']);
  expect(await seenByBuyer()).toEqual([['On its way'], 1]);
  expect((await buyer.call(api.listMessages, { params: { id } })).items).toHaveLength(2);

  await ship(seller, order);
  await buyer.call(api.receiveOrder, { params: { id: order.id } });
  await shop.pass(8 * DAY_MS);
  await say(await seller.connect(), id, 'Buy more!');
  expect(await seenByBuyer()).toEqual([[], 0]);
  expect((await buyer.refusal(api.startConversation, toSeller)).message).toMatch(/undo/);

  expect((await buyer.call(api.listReported)).items).toMatchObject([{ id: seller.id }]);
  await buyer.call(api.undoReport, { params: { id: seller.id } });
  expect(await seenByBuyer()).toEqual([['Buy more!'], 2]);
  await report(buyer, seller);
  expect(await seenByBuyer()).toEqual([[], 0]);
});

test("a host's block puts a heckler out of the live chat that they are in", async () => {
  const [host, heckler] = [await shop.creator(), await shop.member()];
  const video = await publishVideo(shop, host);
  const { id } = await host.call(api.startPremiere, { params: { id: video.id } });
  const [hosting, heckling] = [await host.connect(), await heckler.connect()];
  await Promise.all([join(hosting, id), join(heckling, id)]);

  await host.call(api.block, { params: { id: heckler.id } });
  expect(await say(heckling, id, 'Boo')).toMatchObject({ ok: false });
  await say(hosting, id, 'Peace');
  await expect.poll(() => heard(hosting)).toEqual(['Peace']);
  expect(await join(heckling, id)).toMatchObject({ ok: false });
  expect(heard(heckling)).toEqual([]);
});
