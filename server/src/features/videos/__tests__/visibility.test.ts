import { existsSync } from 'node:fs';

import { api, DAY_MS, HOUR_MS } from '@bogosa/contract';
import { afterAll, describe, expect, test } from 'vitest';

import {
  listProduct,
  openShop,
  publishVideo,
  STAND_IN_BYTES,
  storedPath,
} from '../../../../testing';
import { hideFromMember } from '../../accounts';
import { eraseVideosOf, loadVideos, operatorVideoUrls, requireVisibleVideo, setPremiere } from '..';
import { on } from './helpers';

const shop = await openShop({ env: { RENDER_WORKERS: '0' } });
afterAll(() => shop.close());

const seller = await shop.seller();
const load = (address, headers?) => fetch(new URL(address, shop.url), { headers });
const statusesOf = ({ url, coverUrl }) =>
  Promise.all([url, coverUrl].map(async (each) => (await load(each)).status));
const idsOf = (page) => page.items.map((item) => item.id);

async function setUp(visibility) {
  const [creator, follower, stranger] = [
    await shop.creator(),
    await shop.shopper(),
    await shop.shopper(),
  ];
  await follower.call(api.follow, on(creator));
  const product = await listProduct(seller);
  const video = await publishVideo(shop, creator, { visibility, productIds: [product.id] });
  return { creator, follower, stranger, product, video };
}

async function expectUnreachable(viewer, { creator, product, video }) {
  for (const call of [api.getVideo, api.updateVideo, api.removeVideo, api.retryVideo]) {
    expect(await viewer.refusal(call, on(video))).toMatchObject({ status: 404 });
  }
  expect(idsOf(await viewer.call(api.listMemberVideos, on(creator)))).toEqual([]);
  expect(idsOf(await viewer.call(api.listProductVideos, on(product)))).toEqual([]);
}

async function expectNoPublicAddress(video) {
  for (const call of [api.getVideoFile, api.getVideoCover]) {
    expect(await shop.nobody.refusal(call, on(video))).toMatchObject({ status: 404 });
  }
  expect(await shop.nobody.refusal(api.getMedia, on({ id: video.mediaId }))).toMatchObject({
    status: 404,
  });
}

describe('who may see a video', () => {
  test('a public video has one address for everyone, which serves ranges with no header', async () => {
    const { stranger, video } = await setUp('public');
    shop.clock.advance(3 * DAY_MS);
    expect(await stranger.call(api.getVideo, on(video))).toMatchObject({
      url: video.url,
      coverUrl: video.coverUrl,
    });

    const part = await load(video.url, { Range: 'bytes=6-10' });
    expect([part.status, part.headers.get('content-type'), await part.text()]).toEqual([
      206,
      'video/mp4',
      STAND_IN_BYTES.slice(6, 11),
    ]);
    expect(part.headers.get('cache-control')).toContain('no-cache');
    expect((await load(video.url, { Range: 'bytes=9999-' })).status).toBe(416);
    expect((await load(video.coverUrl)).headers.get('content-type')).toBe('image/jpeg');
  });

  test('a followers-only video is for followers, and only while they follow', async () => {
    const scene = await setUp('followers');
    await expectUnreachable(scene.stranger, scene);
    await expectNoPublicAddress(scene.video);
    const seen = await scene.follower.call(api.getVideo, on(scene.video));
    expect(seen.isFollowed).toBe(true);
    expect(await statusesOf(seen)).toEqual([200, 200]);

    await scene.follower.call(api.unfollow, on(scene.creator));
    expect(await statusesOf(seen)).toEqual([404, 404]);
    await expectUnreachable(scene.follower, scene);
  });

  test('a signed address expires within a day, and fits no other viewer or video', async () => {
    const { creator, follower, video } = await setUp('followers');
    const other = await publishVideo(shop, creator, { visibility: 'followers' });
    const { url } = await follower.call(api.getVideo, on(video));
    for (const altered of [
      url.replace(video.id, other.id),
      url.replace(follower.id, creator.id),
      url.replace(follower.id, 'operator'),
      `${url}x`,
    ]) {
      expect((await load(altered)).status).toBe(404);
    }
    shop.clock.advance(11 * HOUR_MS);
    expect((await load(url)).status).toBe(200);
    shop.clock.advance(13 * HOUR_MS);
    expect((await load(url)).status).toBe(404);
  });

  test("a draft is its owner's alone until it is published", async () => {
    const scene = await setUp('draft');
    const { creator, follower, product, video } = scene;
    await expectUnreachable(follower, scene);
    await expectNoPublicAddress(video);
    expect(await statusesOf(video)).toEqual([200, 200]);
    expect(await statusesOf(operatorVideoUrls(shop.context, video.id))).toEqual([200, 200]);
    expect(idsOf(await creator.call(api.listMemberVideos, on(creator)))).toEqual([video.id]);
    expect(idsOf(await creator.call(api.listProductVideos, on(product)))).toEqual([]);

    await creator.call(api.updateVideo, on(video, { visibility: 'public' }));
    expect(idsOf(await follower.call(api.listProductVideos, on(product)))).toEqual([video.id]);
  });

  test('age runs from the first publication, not from the draft or a later one', async () => {
    const { creator, video } = await setUp('draft');
    const publishedAtAfter = async (visibility) => {
      shop.clock.advance(DAY_MS);
      await creator.call(api.updateVideo, on(video, { visibility }));
      return (await requireVisibleVideo(shop.context.db, creator.id, video.id)).publishedAt;
    };
    expect(await publishedAtAfter('draft')).toBeNull();
    const first = await publishedAtAfter('followers');
    expect(first.getTime() - Date.parse(video.createdAt)).toBeGreaterThanOrEqual(2 * DAY_MS);
    await publishedAtAfter('draft');
    expect(await publishedAtAfter('public')).toEqual(first);
  });

  test('a public address stops working once the video is no longer public', async () => {
    const { creator, video } = await setUp('public');
    await creator.call(api.updateVideo, on(video, { visibility: 'followers' }));
    expect(await statusesOf(video)).toEqual([404, 404]);
  });

  test('a removed video is gone for everyone, and so are its files', async () => {
    const scene = await setUp('followers');
    const { creator, follower, video } = scene;
    const seen = await follower.call(api.getVideo, on(video));
    const file = storedPath(shop.context.settings, video.mediaId, '.mp4');
    expect(await follower.refusal(api.removeVideo, on(video))).toMatchObject({ status: 404 });
    expect(existsSync(file)).toBe(true);

    await creator.call(api.removeVideo, on(video));
    for (const viewer of [creator, follower]) await expectUnreachable(viewer, scene);
    for (const addresses of [video, seen, operatorVideoUrls(shop.context, video.id)]) {
      expect(await statusesOf(addresses)).toEqual([404, 404]);
    }
    await shop.sweep();
    expect(existsSync(file)).toBe(false);
  });

  test('reporting a video, or its creator, hides it from the reporter only', async () => {
    const scene = await setUp('public');
    const { db } = shop.context;
    await hideFromMember(db, scene.stranger.id, { targetType: 'video', targetId: scene.video.id });
    await hideFromMember(db, scene.follower.id, { targetType: 'user', targetId: scene.creator.id });
    await expectUnreachable(scene.stranger, scene);
    await expectUnreachable(scene.follower, scene);
    expect(await seller.call(api.getVideo, on(scene.video))).toMatchObject({ id: scene.video.id });
  });

  test('erasing a member removes their videos and what they wrote on them', async () => {
    const scene = await setUp('public');
    await shop.context.transaction((tx) => eraseVideosOf(tx, scene.creator.id));
    await expectUnreachable(scene.stranger, scene);
    await expectNoPublicAddress(scene.video);
  });
});

describe('cards', () => {
  test('chips keep their order, show the present price and stock, and leave out withdrawn products', async () => {
    const { creator, stranger, video, product: first } = await setUp('public');
    const [second, third] = [await listProduct(seller), await listProduct(seller)];
    await creator.call(api.updateVideo, on(video, { productIds: [third.id, first.id, second.id] }));
    await seller.call(api.updateProduct, on(third, { priceKrw: 500, stock: 0, stockSeen: 100 }));
    await seller.call(api.deleteProduct, on(first));

    expect((await stranger.call(api.getVideo, on(video))).products).toMatchObject([
      { id: third.id, priceKrw: 500, stock: 0, status: 'soldout' },
      { id: second.id, status: 'active' },
    ]);
    const own = await creator.call(api.updateVideo, on(video, { productIds: [first.id] }));
    expect(own.products).toMatchObject([{ id: first.id, status: 'hidden' }]);
  });

  test('a sixth tag, or one of a withdrawn product, is refused and changes nothing', async () => {
    const { creator, video } = await setUp('public');
    const six = await Promise.all(
      Array.from({ length: 6 }, async () => (await listProduct(seller)).id),
    );
    await seller.call(api.deleteProduct, on({ id: six[0] }));
    expect(await creator.refusal(api.updateVideo, on(video, { productIds: six }))).toMatchObject({
      status: 400,
      message: 'You can tag up to 5 products',
    });
    expect(
      await creator.refusal(
        api.updateVideo,
        on(video, { caption: 'New', productIds: six.slice(0, 2) }),
      ),
    ).toMatchObject({ status: 400, code: 'product_unavailable' });
    expect(await creator.call(api.getVideo, on(video))).toEqual(video);
  });

  test('a premiere shows until it ends', async () => {
    const { stranger, video } = await setUp('public');
    const endsAt = new Date(shop.clock.now().getTime() + HOUR_MS);
    await setPremiere(shop.context.db, video.id, { conversationId: stranger.id, endsAt });
    expect((await stranger.call(api.getVideo, on(video))).premiere).toEqual({
      conversationId: stranger.id,
      endsAt: endsAt.toISOString(),
    });
    shop.clock.advance(HOUR_MS);
    expect((await stranger.call(api.getVideo, on(video))).premiere).toBeNull();
  });

  test('lists page newest first, and cards load in the order asked for', async () => {
    const [creator, product] = [await shop.creator(), await listProduct(seller)];
    const ids = [];
    for (let made = 0; made < 22; made++)
      ids.unshift((await publishVideo(shop, creator, { productIds: [product.id] })).id);
    for (const [call, subject] of [
      [api.listMemberVideos, creator],
      [api.listProductVideos, product],
    ]) {
      const first = await seller.call(call, on(subject));
      const second = await seller.call(call, {
        ...on(subject),
        query: { cursor: first.nextCursor },
      });
      expect([[...idsOf(first), ...idsOf(second)], second.nextCursor]).toEqual([ids, null]);
    }
    const wanted = [ids[5], ids[20], ids[0]];
    expect((await loadVideos(shop.context, seller.id, wanted)).map((video) => video.id)).toEqual(
      wanted,
    );
  });
});
