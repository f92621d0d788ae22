import { api, limits } from '@bogosa/contract';
import { afterAll, afterEach, expect, test } from 'vitest';

import {
  lineOf,
  listProduct,
  openShop,
  orderInput,
  pay,
  placeOrder,
  stockOf,
} from '../../../../testing';
import { runAudit } from '../../audit';
import { movesOf, statusesOf } from '../../orders/__tests__/helpers';

const shop = await openShop();
const seller = await shop.seller();
afterEach(async () => expect(await runAudit(shop.context.db)).toEqual([]));
afterAll(() => shop.close());

const giveUp = async (buyer, { checkoutId }) =>
  (await buyer.call(api.abandonCheckout, { params: { id: checkoutId } })).orders;
const takeMoney = (buyer, { checkoutId }) =>
  buyer.call(api.payLocally, { body: { checkoutId, outcome: 'success' } });
const pendingOf = async (buyer) =>
  (await buyer.call(api.getCheckoutDetails)).pending.map(({ checkoutId }) => checkoutId);

function asTheApp(items) {
  const { idempotencyKey, body } = orderInput(items);
  return { idempotencyKey, body: { ...body, replacesPending: true } };
}

test('Give up returns the stock once, and money that comes after it goes back', async () => {
  const buyer = await shop.shopper();
  const product = await listProduct(seller, { stock: 1 });
  const checkout = await placeOrder(buyer, product);
  const answers = await Promise.all([giveUp(buyer, checkout), giveUp(buyer, checkout)]);
  expect(answers.flat()).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);

  await pay(buyer, checkout);
  await shop.sweep();
  expect(await movesOf(buyer, checkout.orders[0])).toEqual(['place', 'give_up', 'refund']);
  expect(await stockOf(buyer, product)).toBe(1);
});

test('Give up pays a checkout whose money the provider has', async () => {
  const buyer = await shop.shopper();
  const checkout = await placeOrder(buyer, await listProduct(seller));
  await takeMoney(buyer, checkout);
  expect(await giveUp(buyer, checkout)).toMatchObject([{ status: 'paid' }]);
});

test("a buyer's own hold on the last unit makes way for another option, and nothing else does", async () => {
  const buyer = await shop.shopper();
  const shoes = await listProduct(seller, { stock: 1, options: ['240', '250'] });
  const unrelated = await placeOrder(buyer, await listProduct(seller));
  const wrong = await placeOrder(buyer, shoes, { option: '240' });

  const again = asTheApp([lineOf(shoes, { option: '250' })]);
  expect(await (await shop.shopper()).refusal(api.placeOrder, again)).toMatchObject({
    code: 'out_of_stock',
  });
  const [right, repeat] = await Promise.all(
    [again, again].map((input) => buyer.call(api.placeOrder, input)),
  );
  expect(repeat.checkoutId).toBe(right.checkoutId);
  expect(await statusesOf(buyer, wrong)).toEqual(['cancelled']);
  expect(await pendingOf(buyer)).toEqual([right.checkoutId, unrelated.checkoutId]);
});

test('two tabs that check the same product out leave one checkout to pay', async () => {
  const buyer = await shop.shopper();
  const product = await listProduct(seller);
  await Promise.all(
    [1, 2].map((qty) => buyer.call(api.placeOrder, asTheApp([lineOf(product, { qty })]))),
  );
  expect(await pendingOf(buyer)).toHaveLength(1);
});

test('a sixth checkout is refused, unless it may replace the oldest', async () => {
  const buyer = await shop.shopper();
  const held = await listProduct(seller, { stock: 10 });
  for (let count = 0; count < limits.checkout.pending; count++) await placeOrder(buyer, held);
  const before = await pendingOf(buyer);

  const items = [lineOf(await listProduct(seller))];
  expect(await buyer.refusal(api.placeOrder, orderInput(items))).toMatchObject({
    code: 'too_many_pending',
  });
  const { checkoutId } = await buyer.call(api.placeOrder, asTheApp(items));
  expect(await pendingOf(buyer)).toEqual([checkoutId, ...before.slice(0, -1)]);
});
