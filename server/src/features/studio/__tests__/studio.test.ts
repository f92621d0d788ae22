import {
  api,
  DAY_MS,
  type Earning,
  type EarningStatus,
  MINUTE_MS,
  type VideoSort,
} from '@bogosa/contract';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  ADDRESS,
  buy,
  lineOf,
  listProduct,
  openShop,
  pay,
  placeOrder,
  publishVideo,
  sendEvents,
  setScene,
  ship,
  tap,
  type TestMember,
} from '../../../../testing';
import { runAudit } from '../../audit';

const shop = await openShop();
afterAll(() => shop.close());
afterEach(async () => expect(await runAudit(shop.context.db)).toEqual([]));

const watch = (viewer: TestMember, videoId: string, watchMs: number) =>
  sendEvents(viewer, { type: 'view', videoId }, { type: 'watch', videoId, watchMs });

describe('the studio', () => {
  test("a sale at 00:30 in Seoul lands on the Seoul day, whatever the server's zone", async () => {
    shop.clock.set('2099-03-01T23:30:00+09:00');
    const { creator, buyer, product, tapChip } = await setScene(shop);
    await tapChip();
    await buy(buyer, product);
    shop.clock.set('2099-03-02T00:30:00+09:00');
    await buy(buyer, product, { qty: 3 });

    expect(new Date().getTimezoneOffset()).not.toBe(-9 * 60);
    expect((await creator.call(api.getStudio)).daily.slice(-2)).toMatchObject([
      { date: '2099-03-01', salesKrw: 19_990, productClicks: 1 },
      { date: '2099-03-02', salesKrw: 59_970, productClicks: 0 },
    ]);
    expect(await (await creator.send(api.exportEarnings)).text()).toContain('"2099-03-02 00:30"');
  });

  test.each([7, 30, 90] as const)(
    "a new creator's %i days are all there, at zero",
    async (days) => {
      const studio = await (await shop.creator()).call(api.getStudio, { query: { days } });
      const dates = studio.daily.map(({ date }) => date);

      expect(studio).toMatchObject({ pendingKrw: 0, settledKrw: 0, paidOutKrw: 0, videos: [] });
      expect(dates).toEqual([...new Set(dates)].sort());
      expect(dates).toHaveLength(days);
      expect(studio.daily[0]).toMatchObject({
        views: 0,
        visitorViews: 0,
        avgWatchMs: 0,
        productClicks: 0,
        salesKrw: 0,
      });
    },
  );

  test('the period drives the figures but not the totals, and a cancelled sale leaves its day', async () => {
    const { creator, buyer, product, video, tapChip } = await setScene(shop);
    await watch(buyer, video.id, 6000);
    await tapChip();
    await buy(buyer, product, { qty: 3 });
    const regretted = await buy(buyer, product);
    await shop.pass(7 * DAY_MS);
    await buyer.call(api.cancelOrder, { params: regretted });
    await watch(buyer, video.id, 1000);
    await watch(await shop.shopper(), video.id, 2000);

    const week = { views: 2, avgWatchMs: 1500, productClicks: 0, salesKrw: 0 };
    const month = { views: 3, avgWatchMs: 3000, productClicks: 1, salesKrw: 59_970, orders: 1 };
    for (const [days, figures] of [
      [7, week],
      [30, month],
    ] as const) {
      const studio = await creator.call(api.getStudio, { query: { days } });
      expect(studio).toMatchObject({ pendingKrw: 2998, summary: figures, videos: [figures] });
      expect(studio.daily.at(-1)).toMatchObject(week);
    }
  });

  test('a day takes late events for as long as they are accepted, and then keeps its figures', async () => {
    const { creator, buyer, video } = await setScene(shop);
    const viewsInMonth = async () =>
      (await creator.call(api.getStudio, { query: { days: 30 } })).summary.views;
    await shop.pass(7 * DAY_MS);
    expect(await viewsInMonth()).toBe(0);

    await sendEvents(buyer, { type: 'view', videoId: video.id, ageMs: 7 * DAY_MS - MINUTE_MS });
    expect(await viewsInMonth()).toBe(1);
    await shop.pass(14 * DAY_MS);
    expect(await Promise.all([viewsInMonth(), viewsInMonth()])).toEqual([1, 1]);
    expect(await viewsInMonth()).toBe(1);
  });

  test('it is for creators, about their own videos, over the three periods', async () => {
    const { creator, buyer, video } = await setScene(shop);
    const stranger = await shop.creator();
    for (const endpoint of [api.getStudio, api.listEarnings, api.exportEarnings, api.listPayouts]) {
      expect((await buyer.refusal(endpoint)).status).toBe(403);
    }
    expect((await stranger.refusal(api.getFunnel, { params: { id: video.id } })).status).toBe(404);
    for (const days of [14, 'week']) {
      expect((await creator.refusal(api.getStudio, { query: { days } })).status).toBe(400);
    }
  });

  test('videos come a page at a time, in any order, each once', async () => {
    const { creator, buyer, product, video: selling, tapChip } = await setScene(shop);
    const ids = [selling.id];
    while (ids.length < 23) ids.unshift((await publishVideo(shop, creator)).id);
    const [watched = '', skimmed = ''] = ids.slice(10);
    await watch(buyer, watched, 6000);
    for (const viewer of [buyer, await shop.shopper()]) await watch(viewer, skimmed, 1000);
    await tapChip();
    await buy(buyer, product);

    const walk = async (sort: VideoSort) => {
      const first = await creator.call(api.listStudioVideos, { query: { sort } });
      const query = { sort, cursor: first.nextCursor ?? undefined };
      const second = await creator.call(api.listStudioVideos, { query });
      expect(second.nextCursor).toBeNull();
      return [...first.items, ...second.items].map(({ id }) => id);
    };
    const ledBy = (...leaders: string[]) => [...new Set([...leaders, ...ids])];
    expect(await walk('newest')).toEqual(ids);
    expect(await walk('views')).toEqual(ledBy(skimmed, watched));
    expect(await walk('avgWatchMs')).toEqual(ledBy(watched, skimmed));
    for (const sort of ['productClicks', 'salesKrw', 'earnedKrw'] as const) {
      expect(await walk(sort)).toEqual(ledBy(selling.id));
    }
    expect((await creator.call(api.getStudio)).videos).toHaveLength(20);
  });

  test("a funnel goes by product, flags dead tags, and keeps a replaced tag's figures", async () => {
    const { seller, creator, buyer } = await setScene(shop);
    const scarce = await listProduct(seller, { stock: 2, options: ['S', 'M'] });
    const [withdrawn, successor] = [await listProduct(seller), await listProduct(seller)];
    const { id } = await publishVideo(shop, creator, { productIds: [scarce.id, withdrawn.id] });
    await watch(buyer, id, 3000);
    for (const product of [scarce, scarce, withdrawn]) await tap(buyer, id, product.id);
    const bothSizes = ['S', 'M'].map((option) => lineOf(scarce, { option }));
    await pay(buyer, await placeOrder(buyer, bothSizes));
    await seller.call(api.deleteProduct, { params: withdrawn });

    expect(await creator.call(api.getFunnel, { params: { id } })).toMatchObject({
      views: 1,
      productClicks: 3,
      orders: 1,
      byProduct: [
        { product: { status: 'soldout' }, productClicks: 2, orders: 1, earnedKrw: 1998 },
        { product: { status: 'hidden' }, productClicks: 1, orders: 0, earnedKrw: 0 },
      ],
    });

    await creator.call(api.updateVideo, { params: { id }, body: { productIds: [successor.id] } });
    expect((await creator.call(api.getFunnel, { params: { id } })).byProduct).toMatchObject([
      { product: { id: successor.id }, isTagged: true },
      { product: { id: scarce.id }, isTagged: false, salesKrw: 39_980 },
      { product: { id: withdrawn.id }, isTagged: false },
    ]);
  });

  test('a funnel counts people, so that no step is wider than the one before it', async () => {
    const { creator, buyer, product, video, tapChip } = await setScene(shop);
    const people = async (days = 7) =>
      (await creator.call(api.getFunnel, { params: video, query: { days } })).people;
    const [watcher, returner] = [await shop.shopper(), await shop.shopper()];
    await watch(watcher, video.id, 3000);
    await tap(creator, video.id, product.id);
    for (let times = 0; times < 3; times++) await tapChip().then(() => buy(buyer, product));
    await tap(returner, video.id, product.id);
    await returner.call(api.cancelOrder, { params: await buy(returner, product) });
    expect(await people()).toEqual({ viewed: 3, tapped: 2, bought: 1 });

    await shop.pass(8 * DAY_MS);
    await watch(buyer, video.id, 3000);
    expect(await people()).toEqual({ viewed: 1, tapped: 0, bought: 0 });
    expect(await people(30)).toEqual({ viewed: 3, tapped: 2, bought: 1 });
  });
});

describe('the statement', () => {
  async function wholeStatement(creator: TestMember, status?: EarningStatus) {
    const rows: Earning[] = [];
    let cursor: string | undefined;
    do {
      const page = await creator.call(api.listEarnings, { query: { status, cursor } });
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return rows;
  }
  const sum = (rows: Earning[]) => rows.reduce((total, row) => total + row.amountKrw, 0);

  test('its rows add up to the headline, explain themselves, and never say who bought', async () => {
    const options = Array.from({ length: 22 }, (_, size) => `Size ${size}`);
    const { seller, creator, buyer, product, tapChip } = await setScene(shop, { options });
    await tapChip();
    const everySize = options.map((option) => lineOf(product, { option }));
    await pay(buyer, await placeOrder(buyer, everySize));
    const delivered = await ship(seller, await buy(buyer, product, { option: 'Size 1', qty: 2 }));
    await buyer.call(api.receiveOrder, { params: delivered });
    const cancelled = await buy(buyer, product, { option: 'Size 1', qty: 3 });
    await buyer.call(api.cancelOrder, { params: cancelled });
    await seller.call(api.updateProduct, { params: product, body: { title: 'New', priceKrw: 1 } });

    const studio = await creator.call(api.getStudio);
    expect(studio).toMatchObject({ pendingKrw: 22 * 999, settledKrw: 1999 });
    expect(sum(await wholeStatement(creator, 'pending'))).toBe(studio.pendingKrw);
    expect(sum(await wholeStatement(creator, 'settled'))).toBe(studio.settledKrw);

    const rows = await wholeStatement(creator);
    expect(rows).toHaveLength(24);
    expect(rows[0]).toMatchObject({
      productTitle: product.title,
      unitPriceKrw: 19_990,
      qty: 3,
      amountKrw: 2998,
      status: 'voided',
      voidReason: 'order_cancelled',
      history: [{ step: 'earned' }, { step: 'voided' }],
    });

    const { handle } = await buyer.call(api.getMe);
    const csv = await (await creator.send(api.exportEarnings)).text();
    for (const secret of [buyer.id, buyer.contact, handle, ADDRESS.recipient, ADDRESS.line1]) {
      expect(JSON.stringify([studio, rows]) + csv).not.toContain(secret);
    }
    const order = await creator.refusal(api.getOrder, { params: { id: delivered.id } });
    expect(order.status).toBe(404);
  });

  test('the CSV keeps Korean intact for Excel, and no cell is a formula', async () => {
    const title = '=HYPERLINK("x","크림")';
    const { creator, buyer, product, video, tapChip } = await setScene(shop, { title });
    await creator.call(api.updateVideo, { params: video, body: { caption: '@오늘;=1+1\n추천' } });
    await tapChip();
    await buy(buyer, product, { qty: 3 });

    const reply = await creator.send(api.exportEarnings, { headers: { 'Accept-Language': 'ko' } });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const [heading, row] = bytes.subarray(3).toString().split('\r\n');
    expect(reply.headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
    expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
    expect(heading).toMatch(/^"판매 일시","상태","상품"/);
    expect(row).toContain(
      `"확정 대기","'=HYPERLINK(""x"",""크림"")","'@오늘;=1+1\n추천",19990,3,5,2998,0,0,`,
    );

    const empty = await creator.send(api.exportEarnings, { query: { status: 'voided' } });
    expect(await empty.text()).toMatch(/^"Sold \(Seoul time\)".*"Payable from"\r\n$/);
  });

  test('the CSV holds every row of a statement longer than one batch', async () => {
    const options = Array.from({ length: 30 }, (_, size) => `Size ${size}`);
    const { creator, buyer, product, tapChip } = await setScene(shop, { options, stock: 1000 });
    await tapChip();
    const lines = options.map((option) => lineOf(product, { option }));
    for (let order = 0; order < 17; order++) await pay(buyer, await placeOrder(buyer, lines));

    const rows = (await (await creator.send(api.exportEarnings)).text()).trim().split('\r\n');
    expect(new Set(rows).size).toBe(1 + 17 * 30);
    expect(rows).toHaveLength(1 + 17 * 30);
  });
});
