import { api, HOUR_MS, limits } from '@bogosa/contract';

import {
  buy,
  lineOf,
  listProduct,
  publishVideo,
  type Shop,
  stockOf,
  tap,
  type TestMember,
} from '../server/testing';
import { expect, expectAccessible, test } from './support';
import { payAndApprove, pendingEarnings, typeAddress } from './support/buying';
import { chooseFiles } from './support/files';
import { button, field, heading, shown } from './support/locators';

const ordersOf = async (buyer: TestMember) => (await buyer.call(api.listOrders)).items;

async function featuredProduct(shop: Shop, stock: number) {
  const [seller, creator] = [await shop.seller(), await shop.creator()];
  const product = await listProduct(seller, { title: 'Moisture Cream', priceKrw: 19_990, stock });
  const video = await publishVideo(shop, creator, {
    productIds: [product.id],
    demoClip: 'dewy-morning',
  });
  return { seller, creator, product, video };
}

/** A shopper whose address the server remembers from an earlier order. */
async function returningShopper(shop: Shop) {
  const shopper = await shop.shopper();
  await buy(shopper, await listProduct(await shop.seller(), { title: 'Earlier purchase' }));
  return shopper;
}

test('Acceptance check 5: Buy from a video', async ({ shop, openApp }) => {
  const { creator, product, video } = await featuredProduct(shop, 1);
  const buyer = await shop.shopper();
  const page = await openApp(buyer, `videos/${video.id}`);

  await button(page, /Moisture Cream/).click();
  await expect(shown(page, 'Only 1 left')).toBeVisible();
  await button(page, 'Buy now').click();
  await typeAddress(page);
  await payAndApprove(page);
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'paid', attributedVideoId: video.id }]);
  expect(await stockOf(buyer, product)).toBe(0);

  await button(page, 'Keep watching').click();
  await expect(page).toHaveURL(`/app/videos/${video.id}`);
  await button(page, /Moisture Cream/).click();
  await expect(button(page, 'Buy now')).toBeDisabled();
  await expect(shown(page, 'Sold out').last()).toBeVisible();
  await expectAccessible(page);

  const studio = await openApp(creator, 'studio');
  await expect(pendingEarnings(studio)).toHaveAccessibleName('Pending ₩999');
});

test('Acceptance check 6: Cancel an order', async ({ shop, openApp }) => {
  const { creator, product, video } = await featuredProduct(shop, 3);
  const buyer = await shop.shopper();
  await tap(buyer, video.id, product.id);
  await buy(buyer, product, { qty: 2 });
  const page = await openApp(buyer, 'orders');

  await button(page, /Moisture Cream/).click();
  await expect(button(page, 'Cancel order')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel order').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel order' }).click();

  await expect(page.getByRole('list', { name: 'Progress' })).toContainText(
    /Cancelled by the buyer.*Refunded in full/,
  );
  await expect(button(page, 'Cancel order')).toBeHidden();
  expect(await stockOf(buyer, product)).toBe(3);
  expect((await creator.call(api.listEarnings)).items).toMatchObject([
    { status: 'voided', amountKrw: 1999 },
  ]);
});

test('a wrong device clock and a closed app leave a payment to be resumed', async ({
  shop,
  openApp,
}) => {
  const { product } = await featuredProduct(shop, 1);
  const buyer = await returningShopper(shop);
  const page = await openApp(buyer, `checkout?productId=${product.id}`);
  await button(page, 'Pay ₩19,990').click();
  await expect(heading(page, 'Test payment')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 5 * HOUR_MS);
  await page.goto('/app/orders');
  await expect(page.getByRole('timer')).toContainText(/(2\d|30):\d\d left to pay/);
  await button(page, 'Review and pay').click();
  await button(page, 'Resume payment').click();

  // The app closes after the provider has taken the money, and before the server hears from it.
  await page.route('**/confirm', (confirmation) => confirmation.abort());
  await Promise.all([page.waitForRequest('**/confirm'), button(page, 'Approve payment').click()]);
  await page.reload();
  await expect(heading(page, 'Payment complete')).toBeVisible();
  expect((await ordersOf(buyer)).map(({ status }) => status)).toEqual(['paid', 'paid']);
});

test('a lost reply and a restart still make one order', async ({ shop, openApp }) => {
  const { product } = await featuredProduct(shop, 5);
  const buyer = await returningShopper(shop);
  const page = await openApp(buyer, `checkout?productId=${product.id}`);
  await page.route(`${shop.url}/orders`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Pay ₩19,990').click();
  await expect(page.getByRole('alert')).toContainText("won't order twice");

  await page.unrouteAll();
  await page.reload();
  await payAndApprove(page);
  expect(await stockOf(buyer, product)).toBe(4);
});

test('a cart of two sellers follows another device, and a changed price is accepted before paying', async ({
  shop,
  openApp,
}) => {
  const [clothes, kitchen] = [await shop.seller('Daily Wear'), await shop.seller('Slow Kitchen')];
  const hoodie = await listProduct(clothes, {
    title: 'Hoodie',
    priceKrw: 40_000,
    options: ['M', 'L'],
  });
  const mug = await listProduct(kitchen, { title: 'Mug', priceKrw: 12_000 });
  const buyer = await returningShopper(shop);
  const page = await openApp(buyer, `products/${hoodie.id}`);

  await button(page, 'Add to cart').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'L' }).click();
  await button(page, 'Add to cart · ₩40,000').click();
  await page.getByRole('alert').getByText('Added to your cart').click();
  await buyer.call(api.putCartItem, { body: lineOf(mug) });
  await expect(page.getByRole('tab', { name: 'Cart, 2' })).toBeVisible();

  const mugLine = page.getByRole('group', { name: 'Mug' });
  await mugLine.getByRole('button', { name: 'Increase quantity' }).click();
  await expect(mugLine).toContainText('₩24,000');
  await expectAccessible(page);
  await button(page, 'Check out').click();
  await expect(button(page, 'Pay ₩64,000')).toBeEnabled();

  await kitchen.call(api.updateProduct, { params: { id: mug.id }, body: { priceKrw: 13_000 } });
  await page.reload();
  await expect(mugLine).toContainText('The price changed from ₩12,000 to ₩13,000');
  await expect(button(page, 'Pay ₩64,000')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Accept').click();
  await payAndApprove(page);

  const totals = (await ordersOf(buyer)).slice(0, 2).map(({ totalKrw }) => totalKrw);
  expect(totals.sort()).toEqual([26_000, 40_000]);
  await button(page, 'Keep watching').click();
  await expect(page.getByRole('tab', { name: 'Cart', exact: true })).toBeVisible();
});

test("offline, orders read from the device and checkout says You're offline", async ({
  shop,
  openApp,
}) => {
  const buyer = await returningShopper(shop);
  await buyer.call(api.putCartItem, { body: lineOf(await listProduct(await shop.seller())) });
  const page = await openApp(buyer, 'cart');
  await button(page, 'Orders').click();
  await expect(button(page, /Earlier purchase/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Check out').click();
  await expect(button(page, /^Pay ₩/)).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await expect(button(page, /^Pay ₩/)).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Orders').click();
  await button(page, /Earlier purchase/).click();
  await expect(shown(page, '김보고 · 010-1234-5678')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeDisabled();
});

test('a seller opens a shop, lists a product with a photo and ships it, and the buyer follows live', async ({
  shop,
  openApp,
}) => {
  const [seller, buyer] = [await shop.shopper(), await shop.shopper()];
  const hub = await openApp(seller, 'seller/setup');
  await field(hub, 'Shop name').fill('Clay House');
  await button(hub, 'Open shop').click();
  await button(hub, 'Add product').click();

  await chooseFiles(button(hub, 'Add photos'), 'demo/media/products/ceramic-mug-1.jpg');
  await field(hub, 'Title').fill('Ceramic mug');
  await field(hub, 'Price').fill('12,900원');
  await field(hub, 'Stock').fill('4');
  await hub.getByRole('checkbox').first().click();
  await expectAccessible(hub);
  await button(hub, 'Save').click();
  await expect(button(hub, 'Edit Ceramic mug')).toBeVisible();

  const { items } = await buyer.call(api.listProducts, { query: { sellerId: seller.id } });
  expect(items).toMatchObject([
    { priceKrw: 12_900, stock: 4, images: [expect.any(String)], preferenceItemIds: [1] },
  ]);
  await hub.getByRole('tab', { name: 'To ship' }).click();
  await expect(shown(hub, 'Nothing to ship')).toBeVisible();
  const order = await buy(buyer, { id: String(items[0]?.id), priceKrw: 12_900 });
  const page = await openApp(buyer, `orders/${order.id}`);
  await expect(button(page, 'Cancel order')).toBeVisible();

  await button(hub, /Gross.*₩12,900.*Net/).click();
  await hub.getByRole('radio', { name: 'Korea Post' }).click();
  await field(hub, 'Tracking number').fill('6541-2345-6789');
  await button(hub, 'Mark shipped').click();

  await expect(shown(page, '6541-2345-6789')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeHidden();
  await button(page, 'Confirm received').click();
  await button(page, 'It arrived').click();
  await expect(hub.getByRole('list', { name: 'Progress' })).toContainText('Received');
});

// Last, because it leaves the shop's clock ahead.
test('Acceptance check 7: Payment timeout', async ({ shop, openApp }) => {
  const { product } = await featuredProduct(shop, 1);
  const buyer = await returningShopper(shop);
  const page = await openApp(buyer, `products/${product.id}`);
  await button(page, 'Buy now').click();
  await button(page, 'Pay ₩19,990').click();
  await expect(heading(page, 'Test payment')).toBeVisible();
  await button(page, 'Close').click();
  await expect(heading(page, 'Waiting for your payment')).toBeVisible();
  await expectAccessible(page);
  expect(await stockOf(buyer, product)).toBe(0);

  await shop.pass(limits.checkout.paymentMs);
  await expect(heading(page, 'The time to pay ran out')).toBeVisible();
  expect((await ordersOf(buyer))[0]?.status).toBe('cancelled');
  expect(await stockOf(buyer, product)).toBe(1);
  await button(page, 'Back').click();
  await expect(button(page, 'Buy now')).toBeEnabled();
});
