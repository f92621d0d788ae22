import { api, type Checkout, limits, MINUTE_MS } from '@bogosa/contract';
import { afterAll, afterEach, expect, test } from 'vitest';

import {
  lineOf,
  listProduct,
  openShop,
  orderInput,
  placeOrder,
  stockOf,
} from '../../../../testing';
import { runAudit } from '../../audit';
import { listStuckRefunds, retryRefund } from '../refunds';
import {
  cancel,
  confirmation,
  PAST_EXPIRY_MS,
  readOrder,
  statusesOf,
} from '../../orders/__tests__/helpers';
import {
  books,
  CALLBACK_HEADERS,
  PAYMENT_PROVIDER,
  recordPayment,
  refundsOf,
} from './scripted-provider';

const shop = await openShop({ env: { PAYMENT_PROVIDER, LOG_LEVEL: 'error' } });
shop.clock.hold();
const seller = await shop.seller();
afterEach(async () => {
  books.fault = undefined;
  await shop.pass(PAST_EXPIRY_MS);
  expect(await runAudit(shop.context.db)).toEqual([]);
});
afterAll(() => shop.close());

async function setUp() {
  const buyer = await shop.shopper();
  const product = await listProduct(seller, { priceKrw: 10_000, stock: 1 });
  return { buyer, product, checkout: await placeOrder(buyer, product) };
}

const takeMoney = ({ checkoutId, totalKrw }: Checkout, amountKrw = totalKrw) =>
  recordPayment(checkoutId, { status: 'success', amountKrw, at: shop.clock.now() });

const callBack = async ({ checkoutId }: Checkout, paymentRef: string) =>
  (
    await shop.nobody.send(api.receivePaymentCallback, {
      body: { checkoutId, paymentRef },
      headers: CALLBACK_HEADERS,
    })
  ).status;

test("an owner's provider takes the place of test payments", async () => {
  const { buyer, checkout } = await setUp();
  const body = { checkoutId: checkout.checkoutId, outcome: 'success' };
  expect((await buyer.refusal(api.payLocally, { body })).status).toBe(404);

  const paymentRef = takeMoney(checkout);
  const unsigned = { body: { checkoutId: checkout.checkoutId, paymentRef } };
  expect(await shop.nobody.refusal(api.receivePaymentCallback, unsigned)).toMatchObject({
    code: 'bad_signature',
  });

  const lookUpsBefore = books.lookUps;
  expect(await callBack(checkout, paymentRef)).toBe(200);
  const { orders } = await buyer.call(api.confirmPayment, confirmation(checkout, paymentRef));
  expect(await callBack(checkout, paymentRef)).toBe(200);
  expect(orders).toMatchObject([{ status: 'paid', paymentRef }]);
  expect(books.lookUps - lookUpsBefore).toBe(1);
});

test('money taken in time pays the order at expiry, though nobody said so', async () => {
  const { buyer, checkout } = await setUp();
  shop.clock.advance(limits.checkout.paymentMs - 1);
  takeMoney(checkout);
  await shop.pass(MINUTE_MS);
  expect(await statusesOf(buyer, checkout)).toEqual(['paid']);
});

test('money taken as the time ends is late', async () => {
  const { buyer, checkout } = await setUp();
  shop.clock.advance(limits.checkout.paymentMs);
  await callBack(checkout, takeMoney(checkout));
  await expect.poll(() => statusesOf(buyer, checkout)).toEqual(['refunded']);
});

test('a payment of the wrong amount, and a second payment, buy nothing and are given back', async () => {
  const { buyer, checkout } = await setUp();
  const short = takeMoney(checkout, 9999);
  await buyer.call(api.confirmPayment, confirmation(checkout, short));
  expect(await statusesOf(buyer, checkout)).toEqual(['pending_payment']);

  const right = takeMoney(checkout);
  await callBack(checkout, right);
  const second = takeMoney(checkout);
  for (const paymentRef of [second, second, short]) await callBack(checkout, paymentRef);
  await shop.sweep();

  expect(await statusesOf(buyer, checkout)).toEqual(['paid']);
  expect(refundsOf(checkout.checkoutId)).toMatchObject([
    { paymentRef: short, amountKrw: 9999 },
    { paymentRef: second, amountKrw: 10_000 },
  ]);
});

test.each(['down', 'garbled'] as const)(
  'a provider that is %s neither pays nor expires an order',
  async (fault) => {
    const { buyer, product, checkout } = await setUp();
    const paymentRef = takeMoney(checkout);
    books.fault = fault;

    expect(
      await buyer.refusal(api.confirmPayment, confirmation(checkout, paymentRef)),
    ).toMatchObject({
      status: 503,
      code: 'provider_unavailable',
    });
    expect(await callBack(checkout, paymentRef)).toBe(503);
    await shop.pass(PAST_EXPIRY_MS);
    expect(await statusesOf(buyer, checkout)).toEqual(['pending_payment']);
    expect(await stockOf(buyer, product)).toBe(0);

    books.fault = undefined;
    await shop.pass(MINUTE_MS);
    expect(await statusesOf(buyer, checkout)).toEqual(['paid']);
  },
);

test('a silent provider is given up on, and locks nothing meanwhile', async () => {
  const { buyer, checkout } = await setUp();
  const input = confirmation(checkout, takeMoney(checkout));
  const lookUpsBefore = books.lookUps;
  books.fault = 'silent';
  const waiting = buyer.refusal(api.confirmPayment, input);
  await expect.poll(() => books.lookUps).toBeGreaterThan(lookUpsBefore);

  books.fault = undefined;
  expect((await buyer.call(api.confirmPayment, input)).orders).toMatchObject([{ status: 'paid' }]);
  expect((await waiting).status).toBe(503);
});

test.each(['down', 'loses_replies'] as const)(
  'a refund is retried, across a restart, until it is made once (%s)',
  async (fault) => {
    const { buyer, checkout } = await setUp();
    await callBack(checkout, takeMoney(checkout));
    const [order = { id: '' }] = checkout.orders;
    books.fault = fault;
    await cancel(buyer, order);
    await shop.sweep();
    await shop.restart();
    for (let round = 0; round < 11; round++) await shop.pass(limits.refund.longestRetryMs);

    expect(await readOrder(buyer, order)).toMatchObject({
      status: 'cancelled',
      isRefundOwed: true,
    });
    expect(await buyer.refusal(api.deleteAccount)).toMatchObject({ code: 'open_orders' });
    const { items } = await listStuckRefunds(shop.context.db);
    expect(items).toMatchObject([
      { orderId: order.id, failures: 12, lastError: expect.stringMatching(/down|lost/) },
    ]);

    books.fault = undefined;
    const retry = () =>
      shop.context.transaction((tx) => retryRefund(shop.context, tx, items[0]?.id ?? ''));
    await retry();
    await shop.sweep();
    expect((await readOrder(buyer, order)).status).toBe('refunded');
    expect(refundsOf(checkout.checkoutId)).toMatchObject([{ amountKrw: 10_000 }]);
    await expect(retry()).rejects.toMatchObject({ status: 404 });
  },
);

test('checking out again orders nothing if the earlier checkout turns out to be paid', async () => {
  const { buyer, product, checkout } = await setUp();
  takeMoney(checkout);
  const { idempotencyKey, body } = orderInput([lineOf(product)]);
  const again = { idempotencyKey, body: { ...body, replacesPending: true } };
  expect(await buyer.refusal(api.placeOrder, again)).toMatchObject({
    code: 'already_paid',
    checkoutId: checkout.checkoutId,
  });
  expect((await buyer.call(api.listOrders)).items).toMatchObject([{ status: 'paid' }]);
});
