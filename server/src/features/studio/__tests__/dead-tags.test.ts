import { api } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import { buy, listProduct, listSizes, openShop, publishVideo } from '../../../../testing';

const shop = await openShop();
afterAll(() => shop.close());

test('tags that cannot sell are counted on every video, and listed page by page', async () => {
  const [seller, creator, buyer] = [
    await shop.seller(),
    await shop.creator(),
    await shop.shopper(),
  ];
  const [knit, cup] = [
    await listSizes(seller, { M: [900, 0], L: [900, 1] }),
    await listProduct(seller),
  ];
  const oldest = await publishVideo(shop, creator, { productIds: [knit.id, cup.id] });
  const removed = await publishVideo(shop, creator, { productIds: [cup.id] });
  await creator.call(api.removeVideo, { params: removed });
  await publishVideo(shop, await shop.creator(), { productIds: [cup.id] });
  for (let more = 0; more < 20; more++) await publishVideo(shop, creator, { productIds: [cup.id] });
  const list = (cursor?: string) => creator.call(api.listDeadTags, { query: { cursor } });
  expect(await list()).toEqual({ items: [], nextCursor: null, tagCount: 0 });

  await buy(buyer, knit, { option: 'L' });
  expect(await list()).toMatchObject({ items: [{ id: oldest.id }], tagCount: 1 });

  await seller.call(api.deleteProduct, { params: cup });
  const { nextCursor, tagCount } = await list();
  expect(tagCount).toBe(22);
  expect(await list(nextCursor)).toMatchObject({
    items: [{ id: oldest.id, products: [{ status: 'soldout' }, { status: 'hidden' }] }],
    nextCursor: null,
  });
});
