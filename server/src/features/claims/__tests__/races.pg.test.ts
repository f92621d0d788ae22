import { api, MINUTE_MS } from '@bogosa/contract';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, expect, test } from 'vitest';

import {
  ADDRESS,
  buy,
  claim,
  claimInput,
  createClient,
  createOperator,
  openShop,
  refundInput,
  setScene,
  ship,
  SHIPMENT,
  stockOf,
  tap,
} from '../../../../testing';
import { startServerProcess } from '../../../../testing/process';
import { runAudit } from '../../audit';
import { orders } from '../../orders';
import { readOrder } from '../../orders/__tests__/helpers';
import { localRefunds } from '../../payments';

const shop = await openShop();
const [left, right] = await Promise.all([
  startServerProcess(shop.env),
  startServerProcess(shop.env),
]);
const { db } = shop.context;

afterEach(async () => {
  await expect.poll(() => runAudit(db)).toEqual([]);
  expect(left.output() + right.output()).not.toMatch(/deadlock|failed/i);
});
afterAll(async () => {
  await Promise.all([left.stop(), right.stop()]);
  await shop.close();
});

const RACES = 16;

/** Runs the race on many orders of 2 units at once, with buyer and seller on different processes. */
async function race(run, { isShipped = true } = {}) {
  const { product, video, ...scene } = await setScene(shop, { priceKrw: 10_000 });
  const seller = scene.seller.at(right.url);
  const sales = await Promise.all(
    Array.from({ length: RACES }, async () => {
      const buyer = (await shop.member()).at(left.url);
      await tap(buyer, video.id, product.id);
      const order = await buy(buyer, product, { qty: 2 });
      if (isShipped) await ship(seller, order);
      return { buyer, seller, order, params: { id: order.id } };
    }),
  );
  const results = await Promise.all(sales.map(run));
  return { results, stock: await stockOf(seller, product) };
}

async function expectGivenBack(buyer, order, amounts) {
  await expect.poll(async () => (await readOrder(buyer, order)).isRefundOwed).toBe(false);
  const made = await db
    .select()
    .from(localRefunds)
    .where(eq(localRefunds.checkoutId, order.checkoutId));
  expect(made.map(({ amountKrw }) => amountKrw)).toEqual(amounts);
}

const count = (results) => results.filter(Boolean).length;

test('an order is never delivered automatically after a claim on it', async () => {
  await race(async ({ buyer, order }) => {
    // The processes keep the machine's time, so the deadline is moved in place of the clock.
    await db
      .update(orders)
      .set({ deliversAt: new Date(Date.now() - MINUTE_MS) })
      .where(eq(orders.id, order.id));
    const [made] = await Promise.all([claim(buyer, order), shop.sweep()]);
    const { status } = await readOrder(buyer, order);
    await shop.sweep();
    const after = await readOrder(buyer, order);
    expect(after).toMatchObject({ status, claims: [{ status: 'open' }] });
    const delivery = after.history.find(({ move }) => move === 'auto_deliver');
    expect(!delivery || delivery.at <= made.createdAt).toBe(true);
  });
});

test('approve racing withdraw has one winner', async () => {
  const { results, stock } = await race(async ({ buyer, seller, order }) => {
    const params = { id: (await claim(buyer, order)).id };
    const [approve, withdraw] = await Promise.all([
      seller.send(api.approveClaim, { params, body: { restock: true } }),
      buyer.send(api.withdrawClaim, { params }),
    ]);
    expect([approve.status, withdraw.status].sort()).toEqual([200, 409]);
    await expectGivenBack(buyer, order, approve.ok ? [10_000] : []);
    return approve.ok;
  });
  expect(stock).toBe(100 - 2 * RACES + count(results));
});

test("the seller's cancel racing the buyer's refunds once, and the stock follows the winner", async () => {
  const cancelTogether = async ({ buyer, seller, order, params }) => {
    await Promise.all([
      seller.call(api.cancelOrder, { params, body: { reason: 'out_of_stock' } }),
      buyer.call(api.cancelOrder, { params }),
    ]);
    await expectGivenBack(buyer, order, [20_000]);
    return (await readOrder(buyer, order)).history.some(({ move }) => move === 'cancel');
  };
  const { results, stock } = await race(cancelTogether, { isShipped: false });
  expect(stock).toBe(100 - 2 * RACES + 2 * count(results));
});

test('a change of address racing ship has one winner, so no parcel goes to an old address', async () => {
  const moveAndShip = async ({ buyer, seller, order, params }) => {
    const [change, shipping] = await Promise.all([
      buyer.send(api.changeOrderAddress, {
        params,
        body: { ...ADDRESS, line1: '부산 해운대로 1' },
      }),
      seller.send(api.shipOrder, { params, body: { ...SHIPMENT, addressChangedAt: null } }),
    ]);
    expect([change.status, shipping.status].sort()).toEqual([200, 409]);
    expect(await readOrder(seller, order)).toMatchObject(
      change.ok
        ? { status: 'paid', address: { line1: '부산 해운대로 1' } }
        : { status: 'shipped', address: ADDRESS },
    );
  };
  await race(moveAndShip, { isShipped: false });
});

test('claims, an approval and an operator racing for the same units refund each once', async () => {
  const { token } = await createOperator(shop);
  const operator = createClient(
    () => left.url,
    () => token,
  );
  await race(async ({ buyer, seller, order }) => {
    const replies = await Promise.all(
      [left, right].map(({ url }) => buyer.at(url).send(api.openClaim, claimInput(order, 2))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    const [{ id }] = (await readOrder(buyer, order)).claims;
    await Promise.all([
      seller.call(api.approveClaim, { params: { id } }),
      operator.send(api.refundOrder, refundInput(order, 2)),
    ]);
    await expectGivenBack(buyer, order, [20_000]);
  });
});
