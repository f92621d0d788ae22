import { api, limits } from '@bogosa/contract';
import { afterAll, expect, test } from 'vitest';

import { listProduct, openShop, publishVideo } from '../../../../testing';
import { CLIP } from '../../../../testing/world';
import { on, request } from './helpers';

const shop = await openShop({ env: { RENDER_WORKERS: '0' } });
afterAll(() => shop.close());

const [creator, seller, viewer] = [await shop.creator(), await shop.seller(), await shop.shopper()];
const [cream, cup] = [await listProduct(seller), await listProduct(seller)];
const productIds = [cream.id, cup.id];
const at = ({ id }, startMs, endMs) => ({ productId: id, startMs, endMs });

test('moments are given earliest first, cut to the length, and follow a new cut', async () => {
  const { id: mediaId } = await creator.upload(CLIP);
  const cut = (endMs) => ({ clips: [{ mediaId, endMs }] });
  const send = (endMs, moments) =>
    creator.call(api.createVideo, {
      body: request(cut(endMs), { productIds, moments, amend: true }),
      idempotencyKey: 'draft',
    });
  expect((await send(3000, [at(cup, 2000, 9000), at(cream, 0, 2500)])).moments).toEqual([
    at(cream, 0, 2500),
    at(cup, 2000, 3000),
  ]);

  const longer = await send(5000, [at(cream, 1000, 5000), at(cup, 4000, 5000)]);
  expect(longer.moments).toHaveLength(2);
  const shorter = await creator.call(api.retryVideo, on(longer, { edit: cut(3000) }));
  expect(shorter.moments).toEqual([at(cream, 1000, 3000)]);
});

test('moments stay through other edits, and go with their tag', async () => {
  const moments = [at(cream, 0, 2000), at(cup, 1000, 4000)];
  const video = await publishVideo(shop, creator, { productIds });
  const edit = async (body) => (await creator.call(api.updateVideo, on(video, body))).moments;
  expect(await edit({ moments })).toEqual(moments);
  expect(await edit({ caption: 'Other' })).toEqual(moments);
  expect(await edit({ productIds: [cup.id] })).toEqual([moments[1]]);
  expect(await edit({ productIds })).toEqual([moments[1]]);
  expect(await edit({ moments: [] })).toEqual([]);
});

test('a withdrawn product takes its moments along, except for the creator', async () => {
  const gone = await listProduct(seller);
  const moments = [at(gone, 0, 2000)];
  const video = await publishVideo(shop, creator, { productIds: [gone.id], moments });
  await seller.call(api.deleteProduct, { params: gone });
  expect((await viewer.call(api.getVideo, on(video))).moments).toEqual([]);
  expect((await creator.call(api.getVideo, on(video))).moments).toEqual(moments);
});

test('a product that was withdrawn before it could be tagged is named', async () => {
  const gone = await listProduct(seller, { title: 'Fig candle' });
  await seller.call(api.deleteProduct, { params: gone });
  const video = await publishVideo(shop, creator);
  expect(
    await creator.refusal(api.updateVideo, on(video, { productIds: [cream.id, gone.id] })),
  ).toMatchObject({ status: 400, message: '“Fig candle” is no longer on sale. Remove its tag' });
});

test('a moment that could never show is refused with its cause, and changes nothing', async () => {
  const video = await publishVideo(shop, creator, { productIds: [cream.id] });
  for (const [moments, cause] of [
    [[at(cup, 0, 1000)], "isn't tagged"],
    [[at(cream, 1000, 1000)], 'end after it starts'],
    [[at(cream, 6000, 7000)], 'before the video ends'],
    [Array(limits.video.moments + 1).fill(at(cream, 0, 1000)), 'at most 30'],
  ]) {
    expect(
      await creator.refusal(api.updateVideo, on(video, { caption: 'Other', moments })),
    ).toMatchObject({ status: 400, message: expect.stringContaining(cause) });
  }
  expect(await creator.call(api.getVideo, on(video))).toEqual(video);
});
