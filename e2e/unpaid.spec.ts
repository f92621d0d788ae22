import { api } from '@bogosa/contract';
import type { Page } from '@playwright/test';

import {
  ADDRESS,
  buy,
  lineOf,
  listProduct,
  placeOrder,
  type Shop,
  type TestMember,
} from '../server/testing';
import { expect, expectAccessible, test } from './support';
import { payAndApprove } from './support/buying';
import { button, field, heading, shown } from './support/locators';

async function setUp(shop: Shop) {
  const [seller, buyer] = [await shop.seller(), await shop.shopper()];
  await buyer.call(api.addAddress, { body: { address: ADDRESS } });
  return {
    seller,
    buyer,
    tea: await listProduct(seller, { title: 'Tea', priceKrw: 9000, stock: 10 }),
  };
}

const ordersOf = async (buyer: TestMember) => (await buyer.call(api.listOrders)).items;
const cartOf = async (buyer: TestMember) => (await buyer.call(api.getCart)).items;

async function abandon(page: Page) {
  await button(page, /^Pay ₩/).click();
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(heading(page, 'Waiting for your payment')).toBeVisible();
}

test('after abandoning the last pair in the wrong size, the size on screen is bought', async ({
  shop,
  openApp,
}) => {
  const { seller, buyer } = await setUp(shop);
  const shoes = await listProduct(seller, { stock: 1, options: ['240', '250'] });
  const page = await openApp(buyer, `products/${shoes.id}`);
  await page.getByRole('radio', { name: '240' }).click();
  await button(page, 'Buy now').click();
  await abandon(page);

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: '250' }).click();
  await button(page, 'Buy now').click();
  await expect(shown(page, /^This replaces your unfinished payment/)).toBeVisible();
  await payAndApprove(page);
  expect(await ordersOf(buyer)).toMatchObject([
    { status: 'paid', items: [{ option: '250' }] },
    { status: 'cancelled', items: [{ option: '240' }] },
  ]);
});

test('paying for the rest of an abandoned cart leaves nothing to pay', async ({
  shop,
  openApp,
}) => {
  const { seller, buyer, tea } = await setUp(shop);
  const tent = await listProduct(seller, { title: 'Tent', priceKrw: 159_000 });
  for (const product of [tea, tent]) await buyer.call(api.putCartItem, { body: lineOf(product) });
  const page = await openApp(buyer, 'checkout');
  await abandon(page);

  await page.goto('/app/checkout');
  await button(page.getByRole('group', { name: 'Tent' }), /^Remove/).click();
  await expect(button(page, 'Pay ₩9,000')).toBeVisible();
  await payAndApprove(page);
  expect((await buyer.call(api.getCheckoutDetails)).pending).toEqual([]);
  expect(await ordersOf(buyer)).toMatchObject([
    { status: 'paid', totalKrw: 9000 },
    { status: 'cancelled' },
  ]);
});

test('resuming a checkout for 1 leaves 3 of a line that was raised to 4', async ({
  shop,
  openApp,
}) => {
  const { buyer, tea } = await setUp(shop);
  await buyer.call(api.putCartItem, { body: lineOf(tea) });
  const page = await openApp(buyer, 'checkout');
  await abandon(page);
  await buyer.call(api.putCartItem, { body: lineOf(tea, { qty: 4 }) });
  await button(page, 'Resume payment').click();
  await button(page, 'Approve payment').click();
  await expect(heading(page, 'Payment complete')).toBeVisible();
  expect(await cartOf(buyer)).toMatchObject([{ qty: 3 }]);
});

test('a checkout of two sellers is one thing to resume, shown whole, or to give up', async ({
  shop,
  openApp,
}) => {
  const { buyer, tea } = await setUp(shop);
  const mug = await listProduct(await shop.seller(), { title: 'Mug', priceKrw: 12_000 });
  await placeOrder(buyer, [lineOf(tea), lineOf(mug)]);
  const page = await openApp(buyer, 'orders');
  await expect(shown(page, '₩21,000')).toBeVisible();
  await button(page, 'Review and pay').click();
  for (const text of ['Tea', 'Mug', '₩21,000', /^김보고/])
    await expect(shown(page, text).last()).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Give up').click();
  await button(page.getByRole('alertdialog'), 'Give up').click();
  await expect(heading(page, 'Payment given up')).toBeVisible();
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
});

async function addMother(page: Page) {
  await button(page, 'Change address').click();
  await button(page, 'New address').click();
  await field(page, 'Recipient').fill('박엄마');
  await field(page, 'Phone').fill('051-123-4567');
  await field(page, 'Postcode').fill('48094');
  await field(page, 'Street address').fill('부산 해운대구 해운대로 1');
  await page.getByRole('checkbox', { name: 'Leave with security' }).click();
  await expectAccessible(page);
  await button(page, 'Save and ship here').click();
}

test('Try again keeps a gift as it was, asks about a new price, and leaves the default alone', async ({
  shop,
  openApp,
}) => {
  const { seller, buyer, tea } = await setUp(shop);
  await buyer.call(api.putCartItem, { body: lineOf(tea) });
  const page = await openApp(buyer, `checkout?productId=${tea.id}&qty=3`);
  await addMother(page);
  await button(page, 'Pay ₩27,000').click();
  await seller.call(api.updateProduct, { params: { id: tea.id }, body: { priceKrw: 9500 } });
  await button(page, 'Decline').click();
  await button(page, 'Try again').click();

  await expect(shown(page, 'The price changed from ₩9,000 to ₩9,500')).toBeVisible();
  await button(page, 'Accept').click();
  await payAndApprove(page);
  expect((await ordersOf(buyer))[0]).toMatchObject({
    totalKrw: 28_500,
    address: { recipient: '박엄마', note: '경비실에 맡겨 주세요' },
  });
  expect(await cartOf(buyer)).toMatchObject([{ qty: 1 }]);

  await page.goto('/app/checkout');
  await expect(shown(page, /^김보고/)).toBeVisible();
});

test('a paid order is sent elsewhere, and its seller is told', async ({ shop, openApp }) => {
  const { seller, buyer, tea } = await setUp(shop);
  const order = await buy(buyer, tea);
  const hub = await openApp(seller, 'profile');
  const page = await openApp(buyer, `orders/${order.id}`);
  await addMother(page);
  await button(page, 'Send it here').click();

  await hub.getByText('A buyer changed their delivery address').click();
  await expect(shown(hub, /^The address was changed/)).toBeVisible();
  for (const side of [page, hub]) await expect(shown(side, /^박엄마/)).toBeVisible();
});
