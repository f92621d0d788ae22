import { api, DAY_MS, limits, SECOND_MS } from '@bogosa/contract';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  buy,
  lineOf,
  listProduct,
  openShop,
  pay,
  placeOrder,
  setScene,
  ship,
  SHIPMENT,
  stockOf,
  type TestMember,
} from '../../../../testing';
import { runAudit } from '../../audit';
import { localRefunds } from '../../payments';
import { signedCallback } from '../../payments/local-provider';
import { eraseOrdersOf, hasOpenOrders } from '..';
import {
  cancel,
  confirmation,
  earningsOf,
  movesOf,
  ordersOf,
  PAST_EXPIRY_MS,
  readOrder,
  receive,
  statusesOf,
} from './helpers';

const shop = await openShop();
shop.clock.hold();
afterEach(async () => {
  await shop.sweep();
  expect(await runAudit(shop.context.db)).toEqual([]);
});
afterAll(() => shop.close());

/** A buyer who has just tapped the chip of a ₩10,000 product. */
async function setUp(stock = 10) {
  const scene = await setScene(shop, { priceKrw: 10_000, stock });
  await scene.tapChip();
  return scene;
}

const takeMoney = (buyer: TestMember, { checkoutId }: { checkoutId: string }) =>
  buyer.call(api.payLocally, { body: { checkoutId, outcome: 'success' } });

async function refundsAtProvider({ checkoutId }: { checkoutId: string }) {
  const rows = await shop.context.db
    .select()
    .from(localRefunds)
    .where(eq(localRefunds.checkoutId, checkoutId));
  return rows.map((row) => row.amountKrw);
}

describe('paying', () => {
  test("the app's word is never enough", async () => {
    const { buyer, seller, product } = await setUp();
    const checkout = await placeOrder(buyer, product);
    const { paymentRef } = await takeMoney(buyer, await placeOrder(buyer, product));

    for (const claimed of [paymentRef, 'made-up']) {
      expect(
        await buyer.refusal(api.confirmPayment, confirmation(checkout, claimed)),
      ).toMatchObject({
        status: 400,
        code: 'unknown_payment',
      });
    }
    const body = { checkoutId: checkout.checkoutId, outcome: 'success' };
    expect((await seller.refusal(api.payLocally, { body })).status).toBe(404);
    expect(
      (await seller.refusal(api.confirmPayment, confirmation(checkout, paymentRef))).status,
    ).toBe(404);
    expect(await statusesOf(buyer, checkout)).toEqual(['pending_payment']);
  });

  test('the callback pays the order when the app never confirms', async () => {
    const { buyer, seller, creator, product } = await setUp();
    const [buyerSocket, sellerSocket] = [await buyer.connect(), await seller.connect()];
    const checkout = await placeOrder(buyer, product);
    await takeMoney(buyer, checkout);

    await expect
      .poll(() => buyerSocket.received('order:update').map((update) => update.status))
      .toEqual(['pending_payment', 'paid']);
    await expect
      .poll(() => sellerSocket.received('order:update'))
      .toMatchObject([{ status: 'paid', move: 'pay', role: 'seller' }]);
    expect((await earningsOf(creator)).pendingKrw).toBe(500);
  });

  test('a callback counts only with the signature of its exact bytes', async () => {
    const { buyer, product } = await setUp();
    const checkout = await placeOrder(buyer, product);
    const attempt = { checkoutId: checkout.checkoutId, outcome: 'failure' } as const;
    const { paymentRef } = await buyer.call(api.payLocally, { body: attempt });
    const signed = signedCallback(shop.context, { checkoutId: checkout.checkoutId, paymentRef });
    const post = async (body?: string, headers: object = signed.headers) =>
      (
        await fetch(`${shop.url}/payment-callbacks`, {
          method: 'POST',
          body,
          headers: { ...headers },
        })
      ).status;

    expect(await post(signed.body.toString(), {})).toBe(400);
    expect(await post(`${signed.body} `)).toBe(400);
    expect(await post()).toBe(400);
    expect(await post('x'.repeat(limits.request.bodyBytes + 1))).toBe(413);
    expect(await statusesOf(buyer, checkout)).toEqual(['pending_payment']);
    expect(await post(signed.body.toString())).toBe(200);
    expect(await statusesOf(buyer, checkout)).toEqual(['cancelled']);
  });

  test('money is taken once, and every later attempt gives that success', async () => {
    const { buyer, creator, product } = await setUp();
    const checkout = await placeOrder(buyer, product);
    const [order] = await pay(buyer, checkout);

    for (const outcome of ['success', 'failure', 'timeout'] as const) {
      const body = { checkoutId: checkout.checkoutId, outcome };
      expect(await buyer.call(api.payLocally, { body })).toEqual({
        status: 'success',
        paymentRef: order?.paymentRef,
      });
      expect(await pay(buyer, checkout, outcome)).toEqual([order]);
    }
    expect((await earningsOf(creator)).pendingKrw).toBe(500);
  });

  test('a failure cancels at once and returns the stock once', async () => {
    const { buyer, product } = await setUp();
    const checkout = await placeOrder(buyer, product, { qty: 4 });
    await pay(buyer, checkout, 'failure');
    expect(await pay(buyer, checkout, 'failure')).toMatchObject([
      {
        status: 'cancelled',
        isRefundOwed: false,
        history: [{ move: 'place' }, { move: 'fail_payment' }],
      },
    ]);
    await shop.pass(PAST_EXPIRY_MS);
    expect(await stockOf(buyer, product)).toBe(10);
  });

  test('after a timeout the payment can be resumed, with no more time', async () => {
    const { buyer, product } = await setUp();
    const checkout = await placeOrder(buyer, product);
    await shop.pass(limits.checkout.paymentMs - 1);
    expect(await pay(buyer, checkout, 'timeout')).toMatchObject([
      { status: 'pending_payment', expiresAt: checkout.expiresAt },
    ]);
    expect(await pay(buyer, checkout)).toMatchObject([{ status: 'paid' }]);
  });

  test('test payments refuse a request that came through a proxy', async () => {
    const { buyer, product } = await setUp();
    const { checkoutId } = await placeOrder(buyer, product);
    const input = {
      body: { checkoutId, outcome: 'success' },
      headers: { 'X-Forwarded-For': '127.0.0.1' },
    };
    expect(await buyer.refusal(api.payLocally, input)).toMatchObject({
      status: 403,
      code: 'local_only',
    });
  });
});

describe('expiry', () => {
  test("a checkout's orders expire together after 30 minutes, across a restart", async () => {
    const { buyer, product } = await setUp();
    const other = await listProduct(await shop.seller());
    const checkout = await placeOrder(buyer, [lineOf(product, { qty: 10 }), lineOf(other)]);

    await shop.pass(limits.checkout.paymentMs - 1);
    expect(await statusesOf(buyer, checkout)).toEqual(['pending_payment', 'pending_payment']);
    await shop.restart();
    await shop.pass(1);
    expect(await statusesOf(buyer, checkout)).toEqual(['cancelled', 'cancelled']);
    expect([await stockOf(buyer, product), await stockOf(buyer, other)]).toEqual([10, 100]);
  });

  test('more checkouts than one batch expire in one sweep', async () => {
    const { product, seller } = await setUp(40);
    for (let count = 0; count < 8; count++) {
      const buyer = await shop.member();
      await Promise.all([1, 2, 3, 4, 5].map(() => placeOrder(buyer, product)));
    }
    await shop.pass(PAST_EXPIRY_MS);
    expect(await stockOf(seller, product)).toBe(40);
  });

  test.each([
    ['after the sweep', (ms: number) => shop.pass(ms)],
    ['before the sweep', async (ms: number) => shop.clock.advance(ms)],
  ])('late money, %s, is refunded in full with no earning and no confirm', async (_when, wait) => {
    const { buyer, seller, creator, product } = await setUp();
    const checkout = await placeOrder(buyer, [
      lineOf(product),
      lineOf(await listProduct(await shop.seller())),
    ]);
    await wait(PAST_EXPIRY_MS);
    await takeMoney(buyer, checkout);

    await expect.poll(() => statusesOf(buyer, checkout)).toEqual(['refunded', 'refunded']);
    const [order = { id: '' }] = await ordersOf(buyer, checkout);
    expect(await movesOf(buyer, order)).toEqual(['place', 'expire', 'refund']);
    expect((await refundsAtProvider(checkout)).sort()).toEqual([10_000, 19_990]);
    expect(await stockOf(buyer, product)).toBe(10);
    expect((await earningsOf(creator)).pendingKrw).toBe(0);
    expect((await seller.refusal(api.getOrder, { params: { id: order.id } })).status).toBe(404);
  });

  test('money taken after a failure does not revive the order', async () => {
    const { buyer, product } = await setUp();
    const checkout = await placeOrder(buyer, product);
    await pay(buyer, checkout, 'failure');
    await pay(buyer, checkout);
    await expect.poll(() => statusesOf(buyer, checkout)).toEqual(['refunded']);
    expect(await refundsAtProvider(checkout)).toEqual([10_000]);
  });
});

describe('after payment', () => {
  test('a cancel is refunded, restocked and voided once, however often it is repeated', async () => {
    const { buyer, seller, creator, product } = await setUp();
    const order = await buy(buyer, product, { qty: 2 });

    expect(await cancel(buyer, order)).toMatchObject({ status: 'cancelled', isRefundOwed: true });
    await cancel(buyer, order);
    await expect.poll(() => movesOf(seller, order)).toEqual(['place', 'pay', 'cancel', 'refund']);
    expect(await cancel(buyer, order)).toMatchObject({ status: 'refunded', isRefundOwed: false });
    expect(await refundsAtProvider(order)).toEqual([20_000]);
    expect(await stockOf(buyer, product)).toBe(10);
    expect(await earningsOf(creator)).toEqual({ pendingKrw: 0, settledKrw: 0 });
  });

  test("one order of a checkout is cancelled while another's is shipped and received", async () => {
    const { buyer, seller, creator, product } = await setUp();
    const other = await listProduct(await shop.seller());
    const checkout = await placeOrder(buyer, [lineOf(product), lineOf(other)]);
    const [kept = { id: '' }, dropped = { id: '' }] = await pay(buyer, checkout);

    await cancel(buyer, dropped);
    const shipped = await ship(seller, kept);
    expect(shipped).toMatchObject({ status: 'shipped', ...SHIPMENT });
    expect(await ship(seller, kept)).toEqual(shipped);
    const delivered = await receive(buyer, kept);
    expect(await receive(buyer, kept)).toEqual(delivered);

    await expect.poll(() => statusesOf(buyer, checkout)).toEqual(['delivered', 'refunded']);
    expect(await refundsAtProvider(checkout)).toEqual([19_990]);
    expect(await earningsOf(creator)).toEqual({ pendingKrw: 0, settledKrw: 500 });
  });

  test('a shipped order is delivered after 7 days, across a restart', async () => {
    const { buyer, seller, creator, product } = await setUp();
    const order = await buy(buyer, product);
    await shop.pass(DAY_MS);
    const { deliversAt } = await ship(seller, order);
    expect(Date.parse(deliversAt ?? '')).toBe(shop.clock.now().getTime() + 7 * DAY_MS);

    await shop.pass(7 * DAY_MS - SECOND_MS);
    expect((await readOrder(buyer, order)).status).toBe('shipped');
    await shop.restart();
    await shop.pass(SECOND_MS);
    expect((await receive(buyer, order)).history.at(-1)?.move).toBe('auto_deliver');
    expect(await earningsOf(creator)).toEqual({ pendingKrw: 0, settledKrw: 500 });
  });

  test('each action is open to one party, in one status', async () => {
    const { buyer, seller, creator, product } = await setUp();
    const [pending, failed, paid, shipped] = [
      await buy(buyer, product, { outcome: 'timeout' }),
      await buy(buyer, product, { outcome: 'failure' }),
      await buy(buyer, product),
      await ship(seller, await buy(buyer, product)),
    ];
    const body = { ...SHIPMENT, trackingNo: '689100000000' };

    for (const [member, endpoint, { id }, status] of [
      [buyer, api.cancelOrder, pending, 409],
      [buyer, api.cancelOrder, failed, 409],
      [buyer, api.cancelOrder, shipped, 409],
      [buyer, api.receiveOrder, paid, 409],
      [buyer, api.shipOrder, paid, 403],
      [seller, api.cancelOrder, paid, 400],
      [seller, api.receiveOrder, shipped, 403],
      [seller, api.shipOrder, pending, 404],
      [seller, api.shipOrder, shipped, 409],
      [creator, api.cancelOrder, paid, 404],
      [creator, api.shipOrder, paid, 404],
    ] as const) {
      expect((await member.refusal(endpoint, { params: { id }, body })).status).toBe(status);
    }
  });
});

describe('who sees an order', () => {
  test('its buyer, and its seller from payment on', async () => {
    const { buyer, seller, creator, product } = await setUp();
    const unpaid = await buy(buyer, product, { outcome: 'timeout' });
    const failed = await buy(buyer, product, { outcome: 'failure' });
    const cancelled = await cancel(buyer, await buy(buyer, product));
    const toShip = await buy(buyer, product);
    const sales = async (status?: 'paid' | 'pending_payment') =>
      (await seller.call(api.listSales, { query: { status } })).items.map((order) => order.id);

    expect(await sales()).toEqual([toShip.id, cancelled.id]);
    expect(await sales('paid')).toEqual([toShip.id]);
    expect(await sales('pending_payment')).toEqual([]);
    for (const [member, { id }] of [
      [seller, unpaid],
      [seller, failed],
      [creator, toShip],
    ] as const) {
      expect((await member.refusal(api.getOrder, { params: { id } })).status).toBe(404);
    }
    expect(
      (await seller.refusal(api.getCheckout, { params: { id: toShip.checkoutId } })).status,
    ).toBe(404);
    expect((await buyer.call(api.listOrders)).items).toHaveLength(4);
  });

  test('both lists page through every order, newest first', async () => {
    const { buyer, seller, product } = await setUp(30);
    const ids = [];
    for (let count = 0; count < 23; count++) ids.unshift((await buy(buyer, product)).id);

    for (const [member, list] of [
      [buyer, api.listOrders],
      [seller, api.listSales],
    ] as const) {
      const first = await member.call(list);
      const second = await member.call(list, { query: { cursor: first.nextCursor ?? undefined } });
      expect([...first.items, ...second.items].map((order) => order.id)).toEqual(ids);
      expect(second.nextCursor).toBeNull();
    }
  });

  test('an order is open for both parties until it ends, and outlives its address', async () => {
    const { buyer, seller, product } = await setUp();
    const { transaction } = shop.context;
    const areOpen = () =>
      Promise.all(
        [buyer, seller].map(({ id }) =>
          transaction((tx) => hasOpenOrders(tx, id, shop.clock.now())),
        ),
      );
    const order = await buy(buyer, product, { outcome: 'timeout' });
    for (const next of [
      () => pay(buyer, order),
      () => ship(seller, order),
      () => receive(buyer, order),
    ]) {
      expect(await areOpen()).toEqual([true, true]);
      await next();
    }
    expect(await areOpen()).toEqual([false, true]);
    await shop.pass(limits.claim.windowMs);
    expect(await areOpen()).toEqual([false, false]);

    await transaction((tx) => eraseOrdersOf(tx, buyer.id));
    expect(await readOrder(seller, order)).toMatchObject({
      totalKrw: 10_000,
      address: null,
      trackingNo: null,
    });
  });
});
