import sharp from 'sharp';

import { buy, listProduct, publishVideo, sendEvents } from '../server/testing';
import { openFixtures } from '../server/testing/clips';
import { expect, expectAccessible, test, type Page } from './support';
import { button } from './support/locators';

const positionOf = (page: Page) =>
  page
    .locator('video:visible')
    .last()
    .evaluate((video: HTMLVideoElement) => video.currentTime);

test('a marked moment starts the video on its product page, and a sale shows at its second', async ({
  shop,
  openApp,
}) => {
  const [creator, buyer] = [await shop.creator(), await shop.shopper()];
  const product = await listProduct(await shop.seller(), { title: 'Kettle', priceKrw: 40_000 });
  const video = await publishVideo(shop, creator, {
    caption: 'Home cafe',
    demoClip: 'home-cafe',
    productIds: [product.id],
  });
  const studio = await openApp(creator, `studio/videos/${video.id}`);
  await expect(studio.getByText('The curve begins with the first view')).toBeVisible();
  await button(studio, 'Mark when products appear').click();
  await studio.getByRole('group', { name: 'Add a moment' }).getByRole('button').click();
  await studio.getByRole('textbox', { name: 'End' }).fill('6');
  await studio.getByRole('textbox', { name: 'Start' }).fill('4');
  await expect.poll(() => positionOf(studio)).toBe(4);
  await button(studio, 'Done').click();
  await button(studio, 'Save').click();
  await expect(button(studio, 'Edit moments')).toBeVisible();

  const page = await openApp(buyer, `products/${product.id}`);
  await button(page, /Home cafe/).click();
  await expect(page).toHaveURL(/startMs=4000/);

  const videoId = video.id;
  await sendEvents(
    buyer,
    { type: 'view', videoId },
    { type: 'watch', videoId, fromMs: 0, watchMs: 5000 },
    { type: 'product_click', videoId, productId: product.id, positionMs: 4400 },
  );
  await buy(buyer, product);
  const chart = studio.getByRole('slider', { name: 'Second of the video' });
  await expect(chart).toHaveAttribute('aria-valuetext', /^0:04.*₩40,000, You earned ₩2,000/);
  await expect.poll(() => positionOf(studio)).toBe(4.5);
  await expectAccessible(studio);
  await chart.click({ position: { x: 5, y: 50 } });
  await expect.poll(() => positionOf(studio)).toBe(0.5);
  await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /^0:01/);
});

test('a long product picture reads top to bottom at the width of the page', async ({
  shop,
  openApp,
}) => {
  const [seller, fixtures] = [await shop.seller(), await openFixtures()];
  await sharp({ create: { width: 860, height: 20_000, channels: 3, background: 'teal' } })
    .jpeg()
    .toFile(fixtures.path('details.jpg'));
  const { id } = await seller.upload(fixtures.path('details.jpg'));
  await fixtures.remove();
  const product = await listProduct(seller, { imageIds: [id] });

  const page = await openApp(await shop.shopper(), `products/${product.id}`);
  const shapeOf = async () => {
    const box = await page.getByRole('img', { name: 'Photo 1 of 1' }).last().boundingBox();
    return box && [box.width > 350, Math.round((860 * box.height) / box.width / 100)];
  };
  await expect.poll(shapeOf).toEqual([true, 200]);
  await button(page, 'Enlarge photo 1').click();
  await expect.poll(shapeOf).toEqual([true, 200]);
});
