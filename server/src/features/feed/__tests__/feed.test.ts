import { api, DAY_MS, HOUR_MS } from '@bogosa/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { isPostgres, listProduct, openShop, publishVideo, sendEvents } from '../../../../testing';
import { updatePreferenceItem } from '../../accounts';
import { markForRanking } from '../../videos/counts';

const shop = await openShop();
afterAll(() => shop.close());
shop.clock.hold();
const seller = await shop.seller();
const skincare = await listProduct(seller, { preferenceItemIds: [1] });
const pets = await listProduct(seller, { preferenceItemIds: [31, 34] });

let creator, shopper;
const published = [];
beforeEach(async () => {
  for (const [owner, id] of published.splice(0))
    await owner.send(api.removeVideo, { params: { id } });
  [creator, shopper] = [await shop.creator(), await shop.shopper([1, 2, 3])];
});

async function publish(products = [], { by = creator, ...options } = {}) {
  const video = await publishVideo(shop, by, {
    productIds: products.map(({ id }) => id),
    ...options,
  });
  published.push([by, video.id]);
  return video.id;
}
async function publishMany(count) {
  const ids = [];
  while (ids.length < count) ids.push(await publish([skincare]));
  return ids;
}
const page = (query, member = shopper) => member.call(api.getFeed, { query });
const idsOf = ({ items }) => items.map(({ id }) => id);
const feed = async (query, member) => idsOf(await page(query, member));
const explain = (id) => shopper.call(api.explainVideo, { params: { id } });

describe('ranking', () => {
  test('with no videos the feed is empty', async () => {
    expect(await page()).toEqual({ items: [], nextCursor: null });
  });

  test('the score has the four terms of the formula', async () => {
    const videoId = await publish([skincare, pets]);
    shop.clock.advance(72 * HOUR_MS);
    await sendEvents(await shop.member(), { type: 'like', videoId });
    await sendEvents(await shop.member(), { type: 'view', videoId });
    await sendEvents(creator, { type: 'like', videoId });
    await shopper.call(api.follow, { params: { id: creator.id } });

    const terms = await explain(videoId);
    expect(terms).toMatchObject({
      matchingItemIds: [1],
      views: 2,
      reactions: 1,
      ageHours: 72,
      isFollowed: true,
    });
    expect(terms.score).toBeCloseTo(2 * (0.5 / 3 + 0.3 / Math.E + 0.2 * 0.5), 12);
  });

  test('a match beats a fresher video, and ties go by id', async () => {
    const matching = await publish([skincare]);
    shop.clock.advance(DAY_MS);
    const others = [await publish([pets]), await publish([])];
    expect(await feed()).toEqual([matching, ...others.sort()]);
  });

  test('a seen video goes last for 24 hours, and is never dropped', async () => {
    const [best, other] = [await publish([skincare]), await publish([pets])];
    await sendEvents(shopper, { type: 'view', videoId: best });
    expect(await feed()).toEqual([other, best]);
    shop.clock.advance(DAY_MS);
    expect(await feed()).toEqual([best, other]);
  });

  test("it follows edits to a product's items, to tags and to the active items", async () => {
    const product = await listProduct(seller, { preferenceItemIds: [20] });
    const [plain, tagged] = [await publish([]), await publish([product])];
    expect(await feed()).toEqual([plain, tagged]);
    await seller.call(api.updateProduct, {
      params: { id: product.id },
      body: { preferenceItemIds: [2] },
    });
    expect(await feed()).toEqual([tagged, plain]);
    await shop.context.transaction((tx) => updatePreferenceItem(tx, { id: 2, active: false }));
    expect(await feed()).toEqual([plain, tagged]);
    await shop.context.transaction((tx) => updatePreferenceItem(tx, { id: 2, active: true }));
    await creator.call(api.updateVideo, { params: { id: tagged }, body: { productIds: [] } });
    expect(await feed()).toEqual([plain, tagged]);
  });

  test('each tab holds what its viewer may see', async () => {
    const open = await publish([]);
    const forFollowers = await publish([], { visibility: 'followers' });
    await publish([], { visibility: 'draft' });
    const elsewhere = await publish([], { by: await shop.creator() });
    expect(await feed()).toEqual([open, elsewhere]);
    expect(await feed({ tab: 'following' })).toEqual([]);
    expect(await feed({}, creator)).toEqual([open, forFollowers, elsewhere]);

    await shopper.call(api.follow, { params: { id: creator.id } });
    expect(await feed({ tab: 'following' })).toEqual([open, forFollowers]);
  });

  test('the index is rebuilt after a restart', async () => {
    const ids = [await publish([skincare]), await publish([pets])];
    await shop.restart();
    expect(await feed()).toEqual(ids);
  });
});

describe('paging', () => {
  test('a walk past the frozen 200 repeats and skips nothing while scores move', async () => {
    const ids = await publishMany(205);
    const fan = await shop.member();
    const walked = [];
    let cursor;
    do {
      const next = await page({ cursor });
      walked.push(...idsOf(next));
      await sendEvents(shopper, ...idsOf(next).map((videoId) => ({ type: 'view', videoId })));
      await sendEvents(fan, { type: 'like', videoId: ids.at(-walked.length) });
      cursor = next.nextCursor;
    } while (cursor);
    expect(walked.slice(0, 200)).toEqual(ids.slice(0, 200));
    expect(walked.toSorted()).toEqual(ids);
  });

  test('a later page has current prices, and passes over what has gone', async () => {
    const ids = await publishMany(41);
    const { nextCursor: cursor } = await page();
    for (const id of ids.slice(20, 40)) {
      await creator.call(api.updateVideo, { params: { id }, body: { visibility: 'followers' } });
    }
    await seller.call(api.updateProduct, { params: { id: skincare.id }, body: { priceKrw: 777 } });
    expect(await page({ cursor })).toMatchObject({
      items: [{ id: ids[40], products: [{ priceKrw: 777 }] }],
      nextCursor: null,
    });
  });

  test("a cursor is its member's alone, and expires after an hour", async () => {
    await publishMany(21);
    const query = { cursor: (await page()).nextCursor };
    expect(await creator.refusal(api.getFeed, { query })).toMatchObject({ status: 409 });
    expect(await shopper.refusal(api.getFeed, { query: { cursor: 'x.1' } })).toMatchObject({
      status: 400,
    });
    shop.clock.advance(HOUR_MS);
    expect(await shopper.refusal(api.getFeed, { query })).toMatchObject({
      status: 409,
      code: 'cursor_expired',
    });
  });
});

describe.runIf(isPostgres)('with two servers', () => {
  test('each sees what the other published and removed, and takes its cursors', async () => {
    const elsewhere = shopper.at((await shop.addServer()).url);
    const ids = await publishMany(22);
    await creator.call(api.removeVideo, { params: { id: ids[0] } });
    const first = await page({}, elsewhere);
    expect([...idsOf(first), ...(await feed({ cursor: first.nextCursor }))]).toEqual(ids.slice(1));
  });

  test('a change that commits after a later one is not missed', async () => {
    const videoId = await publish([], { visibility: 'draft' });
    let later;
    await shop.context.transaction(async (tx) => {
      await tx.executeSql(`update videos set visibility = 'public' where id = $1`, [videoId]);
      await markForRanking(tx, [videoId]);
      later = await publish([]);
      expect(await feed()).toEqual([later]);
    });
    expect(await feed()).toEqual([videoId, later]);
  });
});
