import { randomUUID } from 'node:crypto';

import { api, DAY_MS, HOUR_MS } from '@bogosa/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { listProduct, openShop, publishVideo, sendEvents, tap } from '../../../../testing';

const shop = await openShop();
afterAll(() => shop.close());
shop.clock.hold();
const seller = await shop.seller();
const cream = await listProduct(seller, { preferenceItemIds: [1, 10] });
const bag = await listProduct(seller, { preferenceItemIds: [10, 11] });

let creator, shopper, video, videoId;
beforeEach(async () => {
  [creator, shopper] = [await shop.creator(), await shop.shopper([1, 2, 3])];
  video = await publishVideo(shop, creator, { productIds: [cream.id, bag.id] });
  videoId = video.id;
});

const card = () => shopper.call(api.getVideo, { params: { id: videoId } });
const view = (member = shopper, ageMs) => sendEvents(member, { type: 'view', videoId, ageMs });
const like = (member = shopper) => sendEvents(member, { type: 'like', videoId });
const days = async () => (await creator.call(api.getStudio, { query: { days: 7 } })).daily;
const today = async () => (await days()).at(-1);
async function weights() {
  const { items } = await shopper.call(api.getPreferences);
  return Object.fromEntries(items.map(({ itemId, weight }) => [itemId, weight]));
}

describe('views', () => {
  test('one counts per member in 24 hours, and none for the creator', async () => {
    await Promise.all([view(), view(), view(), view(creator)]);
    shop.clock.advance(DAY_MS - 1);
    await view();
    expect((await card()).viewCount).toBe(1);
    shop.clock.advance(1);
    await view();
    expect((await card()).viewCount).toBe(2);
  });

  test('a view that does not count still marks the video seen', async () => {
    await view();
    shop.clock.advance(23 * HOUR_MS);
    await view();
    shop.clock.advance(2 * HOUR_MS);
    expect(await shopper.call(api.explainVideo, { params: { id: videoId } })).toMatchObject({
      isSeen: true,
      views: 1,
    });
  });

  test("watch time is capped at the video's length per view", async () => {
    const watch = (member, watchMs) => sendEvents(member, { type: 'watch', videoId, watchMs });
    await view();
    await watch(shopper, 1000);
    await watch(creator, 1000);
    expect(await today()).toMatchObject({ views: 1, avgWatchMs: 1000 });
    await watch(shopper, 1e12);
    await watch(shopper, 1000);
    expect(await today()).toMatchObject({ views: 1, avgWatchMs: video.durationSec * 1000 });
  });

  test('views that arrive late count on their own days, each with its own watch time', async () => {
    await view();
    await sendEvents(
      shopper,
      { type: 'watch', videoId, watchMs: 1500, ageMs: 3 * DAY_MS },
      { type: 'view', videoId, ageMs: 3 * DAY_MS },
    );
    await view(shopper, 3 * DAY_MS + HOUR_MS);
    await view(shopper, HOUR_MS);
    expect((await days()).map(({ views }) => views)).toEqual([0, 0, 0, 1, 0, 0, 1]);
    expect((await days()).map(({ avgWatchMs }) => avgWatchMs)).toEqual([0, 0, 0, 1500, 0, 0, 0]);
  });

  test('a null field counts as left out', async () => {
    await sendEvents(shopper, {
      type: 'view',
      videoId,
      productId: null,
      watchMs: null,
      ageMs: null,
    });
    expect((await card()).viewCount).toBe(1);
  });

  test('an age dates an event earlier, never later, and a stale one is dropped', async () => {
    await view(shopper, DAY_MS);
    await view(await shop.member(), -2 * DAY_MS);
    await view(await shop.member(), 7 * DAY_MS + 1);
    expect((await days()).map(({ views }) => views)).toEqual([0, 0, 0, 0, 0, 1, 1]);
    expect((await card()).viewCount).toBe(2);
  });
});

describe('likes', () => {
  test('a like is a view, counts once and can be taken back', async () => {
    await Promise.all([like(), like()]);
    expect(await card()).toMatchObject({ likeCount: 1, isLiked: true, viewCount: 1 });
    await shopper.call(api.unlikeVideo, { params: { id: videoId } });
    await shopper.call(api.unlikeVideo, { params: { id: videoId } });
    expect(await card()).toMatchObject({ likeCount: 0, isLiked: false, viewCount: 1 });
  });

  test('only the first like teaches', async () => {
    await like();
    await shopper.call(api.unlikeVideo, { params: { id: videoId } });
    await like();
    expect(await weights()).toEqual({ 1: 1, 2: 1, 3: 1, 10: 0.05, 11: 0.05 });
  });
});

test('a share counts once for each member', async () => {
  const share = (member) => member.call(api.shareVideo, { params: { id: videoId } });
  await Promise.all([share(shopper), share(shopper)]);
  expect(await share(creator)).toEqual({ shareCount: 2 });
  expect((await card()).shareCount).toBe(2);
});

describe('taps', () => {
  test("each teaches its product's items, up to 1", async () => {
    await tap(shopper, videoId, cream.id);
    await tap(shopper, videoId, cream.id);
    await tap(shopper, videoId, bag.id);
    expect(await weights()).toMatchObject({ 10: 0.15, 11: 0.05 });
    await sendEvents(
      shopper,
      ...Array(30).fill({ type: 'product_click', videoId, productId: bag.id }),
    );
    expect(await weights()).toMatchObject({ 10: 1, 11: 1 });
    expect((await today()).productClicks).toBe(33);
  });

  test('saving preferences again keeps what unchosen items learned', async () => {
    await tap(shopper, videoId, bag.id);
    await shopper.call(api.savePreferences, { body: { itemIds: [1, 2, 10] } });
    expect(await weights()).toEqual({ 1: 1, 2: 1, 10: 1, 11: 0.05 });
  });

  test('a repeated event counts once, in one batch or in several at once', async () => {
    const event = { id: randomUUID(), type: 'product_click', videoId, productId: bag.id };
    await Promise.all(
      [1, 2, 3].map(() => shopper.call(api.sendEvents, { body: { events: [event, event] } })),
    );
    expect((await today()).productClicks).toBe(1);
  });

  test('invalid events are dropped, and the rest of their batch is kept', async () => {
    const untagged = await listProduct(seller);
    const unseen = await publishVideo(shop, creator, {
      productIds: [bag.id],
      visibility: 'followers',
    });
    const click = (fields) => ({
      id: randomUUID(),
      type: 'product_click',
      videoId,
      productId: bag.id,
      ...fields,
    });
    const events = [
      ...[
        null,
        7,
        'view',
        {},
        click({ id: 'x' }),
        click({ type: 'share' }),
        click({ productId: undefined }),
      ],
      ...[
        click({ productId: untagged.id }),
        click({ videoId: unseen.id }),
        click({ videoId: randomUUID() }),
      ],
      click(),
    ];
    await shopper.call(api.sendEvents, { body: { events } });
    expect((await today()).productClicks).toBe(1);
  });

  test('a batch of over 100 is refused', async () => {
    const body = { events: Array(101).fill({}) };
    expect(await shopper.refusal(api.sendEvents, { body })).toMatchObject({ status: 400 });
  });
});

test('members whose batches cross never deadlock', async () => {
  const videoIds = [videoId, (await publishVideo(shop, creator, { productIds: [bag.id] })).id];
  const fans = await Promise.all(Array.from({ length: 12 }, () => shop.member()));
  await Promise.all(
    fans.map((fan, place) =>
      sendEvents(
        fan,
        ...(place % 2 ? videoIds : videoIds.toReversed()).flatMap((id) => [
          { type: 'product_click', videoId: id, productId: bag.id },
          { type: 'like', videoId: id },
        ]),
      ),
    ),
  );
  await shop.sweep();
  expect(await card()).toMatchObject({ viewCount: 12, likeCount: 12 });
  expect(await today()).toMatchObject({ views: 24, productClicks: 24 });
});
