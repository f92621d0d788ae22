import { randomUUID } from 'node:crypto';

import { api } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import { listProduct, openShop, publishVideo } from '../../../../testing';
import { columnsHolding } from '../../erasure/__tests__/traces';

const shop = await openShop();
afterAll(() => shop.close());
const [seller, creator] = [await shop.seller(), await shop.creator()];

async function idsIn(member, list, params?, cursor?) {
  const { items, nextCursor } = await member.call(list, { params, query: { cursor } });
  const ids = items.map(({ id }) => id);
  return nextCursor ? [...ids, ...(await idsIn(member, list, params, nextCursor))] : ids;
}

const like = (member, { id }) =>
  member.call(api.sendEvents, {
    body: { events: [{ id: randomUUID(), type: 'like', videoId: id }] },
  });

test('liked videos come latest like first, while they are liked and may be seen', async () => {
  const member = await shop.shopper();
  const [one, two, unliked, closed] = await Promise.all(
    [1, 2, 3, 4].map(() => publishVideo(shop, creator)),
  );
  for (const video of [two, unliked, closed, one]) await like(member, video);
  await member.call(api.unlikeVideo, { params: unliked });
  await creator.call(api.updateVideo, { params: closed, body: { visibility: 'followers' } });
  expect(await idsIn(member, api.listLikedVideos)).toEqual([one.id, two.id]);
  expect(await idsIn(creator, api.listLikedVideos)).toEqual([]);
});

test('saved products page latest first, and leave when unsaved or withdrawn', async () => {
  const member = await shop.shopper();
  const all = await Promise.all(Array.from({ length: 24 }, () => listProduct(seller)));
  for (const params of [...all, all[5]]) await member.call(api.saveProduct, { params });
  await member.call(api.unsaveProduct, { params: all[0] });
  await seller.call(api.deleteProduct, { params: all[1] });

  expect(await idsIn(member, api.listSavedProducts)).toEqual(
    all
      .slice(2)
      .map(({ id }) => id)
      .reverse(),
  );
  expect(await member.call(api.getProductSaved, { params: all[0] })).toEqual({ isSaved: false });
  expect(await member.call(api.getProductSaved, { params: all[2] })).toEqual({ isSaved: true });
  expect(await member.refusal(api.saveProduct, { params: all[1] })).toMatchObject({ status: 404 });
});

test('a product opened again moves to the top of those viewed, until they are cleared', async () => {
  const member = await shop.shopper();
  const [cup, tent] = [await listProduct(seller), await listProduct(seller)];
  for (const params of [cup, tent, cup]) await member.call(api.noteViewedProduct, { params });
  expect(await idsIn(member, api.listViewedProducts)).toEqual([cup.id, tent.id]);
  await member.call(api.clearViewedProducts);
  expect(await idsIn(member, api.listViewedProducts)).toEqual([]);
});

test('followers and following are listed, without whom the viewer reported', async () => {
  const [star, fan, pest] = [await shop.creator(), await shop.shopper(), await shop.shopper()];
  for (const member of [fan, pest]) await member.call(api.follow, { params: { id: star.id } });
  expect(await idsIn(fan, api.listFollowers, { id: star.id })).toEqual([pest.id, fan.id]);
  expect(await idsIn(star, api.listFollowing, { id: fan.id })).toEqual([star.id]);

  await fan.call(api.report, { body: { targetType: 'user', targetId: pest.id, reason: 'Spam' } });
  expect(await idsIn(fan, api.listFollowers, { id: star.id })).toEqual([fan.id]);
  expect(await fan.refusal(api.listFollowing, { params: { id: pest.id } })).toMatchObject({
    status: 404,
  });
});

test('Delete account erases all of them', async () => {
  const [member, params] = [await shop.shopper(), await listProduct(seller)];
  await like(member, await publishVideo(shop, creator));
  await member.call(api.saveProduct, { params });
  await member.call(api.noteViewedProduct, { params });
  await member.call(api.follow, { params: { id: creator.id } });
  await member.call(api.deleteAccount, { query: {} });
  expect(await columnsHolding(shop, [member.id])).toEqual(['users.id']);
});
