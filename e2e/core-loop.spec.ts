import { api } from '@bogosa/contract';

import { buy, listProduct, publishVideo } from '../server/testing';
import { expect, type Page, test } from './support';
import { payAndApprove, pendingEarnings, typeAddress } from './support/buying';
import { button, field } from './support/locators';

test.use({ ownShop: true });

async function expectToPlay(page: Page, videoId: string) {
  const player = page.locator(`video[src*="${videoId}"]`);
  const position = () => player.evaluate((video: { currentTime: number }) => video.currentTime);
  await expect(player).toBeInViewport({ ratio: 0.9 });
  await expect.poll(position).toBeGreaterThan(0);
  const earlier = await position();
  await expect.poll(position).not.toBe(earlier);
}

async function swipeUp(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', y?: number) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 180, y }] : [] });
  await touch('touchStart', 540);
  for (let y = 500; y >= 100; y -= 40) await touch('touchMove', y);
  await touch('touchEnd');
}

test("a new shopper watches, taps and pays, and the creator's open studio shows the 5%", async ({
  shop,
  openApp,
}) => {
  const [seller, creator] = [await shop.seller(), await shop.creator()];
  const cream = await listProduct(seller, { title: 'Cream', preferenceItemIds: [1] });
  const hoodie = await listProduct(seller, {
    title: 'Hoodie',
    priceKrw: 49_000,
    preferenceItemIds: [34],
  });
  const suited = await publishVideo(shop, creator, {
    productIds: [cream.id],
    demoClip: 'dewy-morning',
  });
  const newer = await publishVideo(shop, creator, {
    productIds: [hoodie.id],
    demoClip: 'daily-look',
  });
  const studio = await openApp(creator, 'studio');
  await expect(pendingEarnings(studio)).toHaveAccessibleName('Pending ₩0');

  const page = await openApp(null);
  await button(page, 'Get started').click();
  await field(page, 'Phone or e-mail').fill('010-9876-5432');
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await shop.codeSentTo('+821098765432'));
  for (const position of [0, 1, 2]) await page.getByRole('checkbox').nth(position).click();
  await button(page, 'Save').click();

  await expectToPlay(page, suited.id);
  await swipeUp(page);
  await expectToPlay(page, newer.id);

  await button(page, /^Hoodie/).click();
  await button(page, 'Buy now').click();
  await typeAddress(page);
  await payAndApprove(page);
  await expect(pendingEarnings(studio)).toHaveAccessibleName('Pending ₩2,450');

  await button(page, 'Keep watching').click();
  await expectToPlay(page, newer.id);
});

test('a returning shopper buys from the feed in three taps', async ({ shop, openApp }) => {
  const [seller, creator, shopper] = [
    await shop.seller(),
    await shop.creator(),
    await shop.shopper(),
  ];
  const cream = await listProduct(seller, { title: 'Cream', priceKrw: 19_990 });
  const video = await publishVideo(shop, creator, {
    productIds: [cream.id],
    demoClip: 'dewy-morning',
  });
  const { address } = await buy(shopper, await listProduct(seller));
  const page = await openApp(shopper, 'feed');

  for (const name of [/^Cream/, 'Buy now', 'Pay ₩19,990']) await button(page, name).tap();
  await button(page, 'Approve payment').tap();

  await expect
    .poll(async () => (await shopper.call(api.listOrders)).items[0])
    .toMatchObject({ status: 'paid', attributedVideoId: video.id, address: { ...address } });
});
