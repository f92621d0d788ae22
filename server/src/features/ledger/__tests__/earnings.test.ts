import { api, DAY_MS, HOUR_MS, MINUTE_MS } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  buy,
  isPostgres,
  lineOf,
  listProduct,
  openShop,
  pay,
  placeOrder,
  publishVideo,
  sellAndDeliver,
  setScene,
  ship,
  statementOf,
  tap,
  type TestMember,
} from '../../../../testing';
import { runAudit } from '../../audit';
import { recordSales } from '..';

const shop = await openShop();
afterAll(() => shop.close());
afterEach(async () => expect(await runAudit(shop.context.db)).toEqual([]));

const studioOf = (creator: TestMember) => creator.call(api.getStudio);

describe('attribution', () => {
  test('of two videos that tag one product, the later tap wins', async () => {
    const { creator, buyer, product, tapChip } = await setScene(shop);
    const rival = await shop.creator();
    const rivalVideo = await publishVideo(shop, rival, { productIds: [product.id] });
    await tapChip(MINUTE_MS);
    await tap(buyer, rivalVideo.id, product.id);
    await buy(buyer, product, { qty: 3 });

    expect(await statementOf(creator)).toEqual([]);
    expect(await statementOf(rival)).toMatchObject([
      { videoId: rivalVideo.id, amountKrw: 2998, status: 'pending' },
    ]);
  });

  test('a tap on another product earns nothing', async () => {
    const { seller, creator, buyer, product } = await setScene(shop);
    const other = await listProduct(seller);
    const video = await publishVideo(shop, creator, { productIds: [product.id, other.id] });
    await tap(buyer, video.id, other.id);

    expect((await buy(buyer, product)).attributedVideoId).toBeNull();
    expect(await statementOf(creator)).toEqual([]);
  });

  test('an order 23 h 59 min after the tap earns, and one 24 h 1 min after does not', async () => {
    const { creator, buyer, product, tapChip } = await setScene(shop);
    await tapChip();
    await shop.pass(DAY_MS - MINUTE_MS);
    const inTime = await placeOrder(buyer, product);
    await shop.pass(2 * MINUTE_MS);
    const [order] = await pay(buyer, inTime);
    await buy(buyer, product);

    expect(await statementOf(creator)).toMatchObject([{ orderId: order?.id }]);
  });

  test('a cart with lines from two videos pays two creators', async () => {
    const first = await setScene(shop);
    const second = await setScene(shop, { priceKrw: 50_000 });
    const { buyer } = first;
    await first.tapChip();
    await tap(buyer, second.video.id, second.product.id);
    const lines = [lineOf(first.product), lineOf(second.product, { qty: 2 })];
    await pay(buyer, await placeOrder(buyer, lines));

    expect((await studioOf(first.creator)).pendingKrw).toBe(999);
    expect((await studioOf(second.creator)).pendingKrw).toBe(5000);
  });

  test("one's own purchase earns nobody anything, even after an earlier tap elsewhere", async () => {
    const { creator, product, video } = await setScene(shop);
    const other = await shop.creator();
    const otherVideo = await publishVideo(shop, other, { productIds: [product.id] });
    await tap(creator, otherVideo.id, product.id, MINUTE_MS);
    await tap(creator, video.id, product.id);
    await buy(creator, product);

    expect(await statementOf(creator)).toEqual([]);
    expect(await statementOf(other)).toEqual([]);
  });

  test('a seller earns on their own product, out of their own proceeds', async () => {
    const { creator, buyer } = await setScene(shop);
    await creator.call(api.setUpSeller, { body: { shopName: 'Mine' } });
    const product = await listProduct(creator);
    const video = await publishVideo(shop, creator, { productIds: [product.id] });
    await tap(buyer, video.id, product.id);
    const sale = await creator.call(api.getOrder, { params: await buy(buyer, product) });

    expect(sale.proceeds).toEqual({ grossKrw: 19_990, commissionKrw: 999, netKrw: 18_991 });
    expect((await studioOf(creator)).pendingKrw).toBe(999);
  });

  test('a tap made offline still counts, dated when it was made', async () => {
    const { creator, buyer, product, tapChip } = await setScene(shop);
    await shop.pass(20 * HOUR_MS);
    await tapChip(20 * HOUR_MS - MINUTE_MS);
    await buy(buyer, product);
    await shop.pass(5 * HOUR_MS);
    await buy(buyer, product);

    expect(await statementOf(creator)).toHaveLength(1);
  });

  test('a video removed after the sale still pays', async () => {
    const { seller, creator, buyer, product, video, tapChip } = await setScene(shop);
    await tapChip();
    const order = await buy(buyer, product);
    await creator.call(api.removeVideo, { params: video });
    await ship(seller, order);
    await buyer.call(api.receiveOrder, { params: order });

    expect(await statementOf(creator)).toMatchObject([{ status: 'settled', isVideoRemoved: true }]);
    expect(await studioOf(creator)).toMatchObject({
      settledKrw: 999,
      videos: [{ id: video.id, isRemoved: true, earnedKrw: 999 }],
    });
  });

  test('a line that earns ₩0 makes no earning, but is a sale until it is cancelled', async () => {
    const { creator, buyer, product, tapChip } = await setScene(shop, { priceKrw: 19 });
    await tapChip();
    const order = await buy(buyer, product);
    expect(await statementOf(creator)).toEqual([]);
    expect((await studioOf(creator)).summary).toMatchObject({ salesKrw: 19, orders: 1 });

    await buyer.call(api.cancelOrder, { params: order });
    expect((await studioOf(creator)).summary).toMatchObject({ salesKrw: 0, orders: 0 });
  });

  test('the dearest line there can be earns to the won', async () => {
    const scene = await setScene(shop, { priceKrw: 99_999_999 });
    await sellAndDeliver(scene, 99);
    expect(await studioOf(scene.creator)).toMatchObject({
      settledKrw: 494_999_995,
      summary: { salesKrw: 9_899_999_901 },
    });
  });
});

describe("an earning's life", () => {
  test('delivery after 7 days settles it, at the time that the statement promised', async () => {
    const { seller, creator, buyer, product, tapChip } = await setScene(shop);
    await tapChip();
    const { deliversAt } = await ship(seller, await buy(buyer, product));
    await shop.pass(7 * DAY_MS - MINUTE_MS);
    expect(await statementOf(creator)).toMatchObject([
      { status: 'pending', settlesBy: deliversAt },
    ]);

    await shop.pass(MINUTE_MS);
    expect(await statementOf(creator)).toMatchObject([
      {
        status: 'settled',
        history: [{ step: 'earned' }, { step: 'shipped' }, { step: 'settled' }],
      },
    ]);
    expect(await studioOf(creator)).toMatchObject({ pendingKrw: 0, settledKrw: 999 });
  });

  test('the creator hears of each change with rising versions, and nobody else does', async () => {
    const scene = await setScene(shop);
    const { seller, creator, buyer, product, video } = scene;
    const other = await setScene(shop, { priceKrw: 2000 });
    const [own, others, ...bystanders] = await Promise.all(
      [creator, other.creator, seller, buyer].map((member) => member.connect()),
    );
    await sellAndDeliver(scene, 3);
    await buyer.call(api.cancelOrder, { params: await buy(buyer, product) });
    await tap(buyer, other.video.id, other.product.id);
    await buy(buyer, other.product);

    const change = (status: string, amountKrw: number, reason?: string) => [
      { status, amountKrw, videoId: video.id, caption: video.caption, reason },
    ];
    const update = (
      version: number,
      pendingKrw: number,
      settledKrw: number,
      changes: object[],
    ) => ({
      version,
      pendingKrw,
      settledKrw,
      payableKrw: 0,
      setAsideKrw: 0,
      paidOutKrw: 0,
      changes,
    });
    await expect
      .poll(() => others?.received('earning:update'))
      .toMatchObject([{ pendingKrw: 100 }]);
    await expect
      .poll(() => own?.received('earning:update'))
      .toEqual([
        update(1, 2998, 0, change('pending', 2998)),
        update(2, 2998, 0, []),
        update(3, 0, 2998, change('settled', 2998)),
        update(4, 999, 2998, change('pending', 999)),
        update(5, 0, 2998, change('voided', 999, 'order_cancelled')),
      ]);
    expect(bystanders.flatMap((socket) => socket.received('earning:update'))).toEqual([]);
  });

  test('the database refuses to rewrite what happened', async () => {
    const scene = await setScene(shop);
    const order = await sellAndDeliver(scene);
    const ofOrder = `where order_id = '${order.id}'`;
    const refusedBy = (statement: string) =>
      shop.context.db.execute(sql.raw(statement)).then(
        () => 'nothing',
        (error: { cause: { constraint: string } }) => error.cause.constraint,
      );

    for (const [statement, rule] of Object.entries({
      [`update ledger_entries set settled_krw = 1 ${ofOrder}`]: 'ledger_is_append_only',
      [`delete from ledger_entries ${ofOrder}`]: 'ledger_is_append_only',
      [`update sales set rate_percent = 6 ${ofOrder}`]: 'sale_is_frozen',
      [`delete from sales ${ofOrder}`]: 'sale_is_frozen',
      [`update sales set kept_qty = kept_qty + 1 ${ofOrder}`]: 'refund_is_final',
      [`update sales set kept_qty = -1 ${ofOrder}`]: 'kept_in_range',
    })) {
      expect(await refusedBy(statement), statement).toBe(rule);
    }
  });

  test('a payment that rolls back earns and announces nothing', async () => {
    const { creator, buyer, product, video, tapChip } = await setScene(shop);
    const socket = await creator.connect();
    const ids = { creatorId: creator.id, attributedVideoId: video.id, productId: product.id };
    const line = { ...ids, id: video.id, title: '', unitPriceKrw: 100, qty: 1, viaLink: false };
    const failing = shop.context.transaction(async (tx) => {
      await recordSales(shop.context, tx, [{ id: video.id, sellerId: buyer.id, lines: [line] }]);
      throw new Error('Too late');
    });
    await expect(failing).rejects.toThrow('Too late');
    await tapChip();
    await buy(buyer, product);

    await expect
      .poll(() => socket.received('earning:update'))
      .toMatchObject([{ version: 1, pendingKrw: 999 }]);
  });

  test.runIf(isPostgres)('racing orders on two servers keep the totals exact', async () => {
    const scenes = [await setScene(shop), await setScene(shop)];
    const { url } = await shop.addServer();
    const sockets = await Promise.all(scenes.map(({ creator }) => creator.at(url).connect()));
    const buyers = await Promise.all(Array.from({ length: 12 }, () => shop.shopper()));

    await Promise.all(
      buyers.map(async (shopper, place) => {
        const buyer = place % 2 ? shopper.at(url) : shopper;
        const wanted = place % 3 ? scenes : scenes.toReversed();
        for (const { video, product } of wanted) await tap(buyer, video.id, product.id);
        const checkout = await placeOrder(
          buyer,
          wanted.map(({ product }) => lineOf(product)),
        );
        for (const order of await pay(buyer, checkout)) {
          const scene = scenes.find(({ seller }) => seller.id === order.sellerId);
          if (place < 4) await buyer.call(api.cancelOrder, { params: order });
          else if (scene)
            await buyer.call(api.receiveOrder, { params: await ship(scene.seller, order) });
        }
        expect(await runAudit(shop.context.db)).toEqual([]);
      }),
    );

    for (const [place, socket] of sockets.entries()) {
      // Payments of one moment share an update.
      const { version } = await scenes[place].creator.call(api.getStudio, { query: { days: 7 } });
      await expect.poll(() => socket.received('earning:update')).toHaveLength(version);
      const updates = socket.received('earning:update');
      expect(updates).toContainEqual(
        expect.objectContaining({ version, pendingKrw: 0, settledKrw: 8 * 999 }),
      );
      const earned = updates
        .flatMap(({ changes }) => changes)
        .filter(({ status }) => status === 'pending');
      expect(earned.reduce((sum, { amountKrw }) => sum + amountKrw, 0)).toBe(12 * 999);
    }
  });
});
