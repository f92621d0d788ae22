import { api } from '@bogosa/contract';

import { listSizes, publishVideo } from '../server/testing';
import { expect, expectAccessible, test } from './support';
import { payAndApprove, typeAddress } from './support/buying';
import { button, field, shown } from './support/locators';

test('a size is bought from a video, sells out, and is cancelled back', async ({
  shop,
  openApp,
}) => {
  const knit = await listSizes(await shop.seller(), {
    '블랙 / M': [39_000, 5],
    '블랙 / XL': [42_000, 1],
    '크림 / M': [39_000, 5],
    '크림 / XL': [42_000, 5],
  });
  const video = await publishVideo(shop, await shop.creator(), {
    productIds: [knit.id],
    demoClip: 'daily-look',
  });
  const page = await openApp(await shop.shopper(), `videos/${video.id}`);
  const radio = (name: string) => page.getByRole('radio', { name, exact: true });
  const chooseBlack = async () => {
    await button(page, /from ₩39,000/).click();
    await radio('블랙').or(radio('블랙, ₩39,000')).click();
  };

  await chooseBlack();
  await radio('XL, ₩42,000').click();
  await button(page, 'Buy now').click();
  await typeAddress(page);
  await payAndApprove(page);

  await button(page, 'Keep watching').click();
  await chooseBlack();
  await expect(radio('XL, Sold out')).toBeDisabled();
  await expect(radio('M')).toBeEnabled();
  await expect(shown(page, '1 sold')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/app/orders');
  await button(page, new RegExp(knit.title)).click();
  await button(page, 'Cancel order').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(button(page, 'Cancel order')).toBeHidden();

  await page.goto(`/app/videos/${video.id}`);
  await chooseBlack();
  await expect(radio('XL, ₩42,000')).toBeEnabled();
});

test('a seller types a grid, and a double tap on Save lists it once and goes back once', async ({
  shop,
  openApp,
}) => {
  const seller = await shop.seller();
  const page = await openApp(seller, 'seller');
  await page.getByRole('tab', { name: /Products/ }).click();
  await button(page, 'Add product').first().click();
  const typed = {
    Title: 'Knit',
    'Colour 1': '블랙',
    'Colour 2': '크림',
    'Size 1': 'M',
    'Size 2': 'L',
    'Fill every price': '39,000',
    'Fill every stock': '4',
    '크림 / L Stock': '0',
  };
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await button(page, 'Save').dblclick();

  await expect(shown(page, '12 in stock')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/seller$/);
  const { items } = await seller.call(api.listProducts, { query: { sellerId: seller.id } });
  expect(items).toMatchObject([{ options: ['블랙 / M', '블랙 / L', '크림 / M', '크림 / L'] }]);
});
