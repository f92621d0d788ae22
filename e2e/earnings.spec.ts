import { readFile } from 'node:fs/promises';

import { api, DAY_MS } from '@bogosa/contract';
import type { WebSocketRoute } from '@playwright/test';

import { runAudit } from '../server/src/features/audit';
import {
  buy,
  CLAIM_WINDOW_MS,
  createOperator,
  payEveryone,
  verifyAccount,
  listProduct,
  type Scene,
  sendEvents,
  setScene,
  ship,
} from '../server/testing';
import { expect, expectAccessible, type Page, test } from './support';
import { button, field, shown } from './support/locators';

test.afterEach(async ({ shop }) => expect(await runAudit(shop.context.db)).toEqual([]));

async function expectTotals(page: Page, pending: string, settled: string) {
  await expect(page.getByRole('group', { name: `Pending ${pending}`, exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: `Settled ${settled}`, exact: true })).toBeVisible();
}

/** Takes one sale from pending to settled and another to voided, in front of an open studio. */
async function watchSales(page: Page, scene: Scene, expectNews?: (news: string) => Promise<void>) {
  const { seller, buyer, product, tapChip } = scene;
  await expectTotals(page, '₩0', '₩0');
  let loads = 0;
  page.on('load', () => (loads += 1));
  await tapChip();

  const kept = await buy(buyer, product, { qty: 3 });
  await expectNews?.('You earned ₩2,998');
  await expectTotals(page, '₩2,998', '₩0');
  await buyer.call(api.receiveOrder, { params: await ship(seller, kept) });
  await expectNews?.('₩2,998 settled');
  await expectTotals(page, '₩0', '₩2,998');

  const regretted = await buy(buyer, product);
  await expectTotals(page, '₩999', '₩2,998');
  await buyer.call(api.cancelOrder, { params: regretted });
  await expectNews?.('₩999 voided');
  await expectTotals(page, '₩0', '₩2,998');
  await expect(page.getByRole('radio', { name: 'Attributed sales, ₩59,970' })).toBeVisible();
  expect(loads).toBe(0);
}

test('a studio goes from pending to settled and to voided, live, and its statement says why', async ({
  shop,
  openApp,
}) => {
  const scene = await setScene(shop);
  const page = await openApp(scene.creator, 'studio');
  await expect(shown(page, 'Live')).toBeVisible();
  await expect(shown(page, 'On the way to your first sale')).toBeVisible();
  await watchSales(page, scene, (news) =>
    expect(page.getByRole('alert').filter({ hasText: news })).toContainText(scene.video.caption),
  );
  await expectAccessible(page);

  await button(page, 'Statement').click();
  await expect(page.getByRole('article')).toHaveText([
    /₩19,990 × 1 × 5% = ₩999.*The buyer cancelled before it shipped/,
    /₩19,990 × 3 × 5% = ₩2,998.*Shipped.*Delivered and settled/,
  ]);
  await expectAccessible(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Sold/);
  expect(csv).toContain(`"Settled","${scene.product.title}"`);
});

test('with the socket cut the studio says that it polls, keeps up, and goes live again', async ({
  shop,
  openApp,
}) => {
  const scene = await setScene(shop);
  const page = await openApp(scene.creator, 'profile');
  const links: WebSocketRoute[] = [];
  let isCut = false;
  await page.routeWebSocket(/socket\.io/, (link) =>
    isCut ? link.close() : links.push(link.connectToServer()),
  );
  await page.goto('/app/studio');
  await expect(shown(page, 'Live')).toBeVisible();

  isCut = true;
  await Promise.all(links.map((link) => link.close()));
  await expect(shown(page, 'Checking every 5 s')).toBeVisible();
  await watchSales(page, scene);

  isCut = false;
  await expect(shown(page, 'Live')).toBeVisible();
});

test('a chart reads out the day under the finger, and a sold-out tag gets replaced', async ({
  shop,
  openApp,
}) => {
  const { seller, creator, buyer, product, video, tapChip } = await setScene(shop, { stock: 1 });
  const successor = await listProduct(seller, { title: '진정 토너 Toner', priceKrw: 30_000 });
  await sendEvents(buyer, { type: 'view', videoId: video.id, ageMs: 3 * DAY_MS });
  await tapChip();
  await buy(buyer, product);
  const page = await openApp(creator, 'studio');

  const chart = page.getByRole('img', { name: /^Views by day over 7 days/ });
  await chart.hover({ position: { x: 40, y: 80 } });
  await page.mouse.down();
  const box = await chart.boundingBox();
  await page.mouse.move((box?.x ?? 0) + (box?.width ?? 0) / 2, (box?.y ?? 0) + 80, { steps: 8 });
  await expect(shown(page, /^Views · \w+ \d+$/).locator('..')).toHaveText(/^Views · \w+ \d+1$/);
  await page.mouse.up();

  await button(page, /1 tag can't sell/).click();
  await expect(shown(page, 'Sold out')).toBeVisible();
  await expectAccessible(page);
  await button(page, `Replace ${product.title}`).click();
  await page.getByRole('searchbox').fill('토너');
  await page.getByRole('checkbox', { name: /You earn ₩1,500 a sale/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();

  await expect(shown(page, 'No longer tagged')).toBeVisible();
  const { products } = await buyer.call(api.getVideo, { params: video });
  expect(products).toMatchObject([{ id: successor.id }]);
});

test('a creator adds an account, and sees it verified and paid without a reload', async ({
  shop,
  openApp,
}) => {
  const { seller, creator, buyer, product, tapChip } = await setScene(shop);
  await tapChip();
  await buyer.call(api.receiveOrder, { params: await ship(seller, await buy(buyer, product)) });
  await shop.pass(CLAIM_WINDOW_MS);
  const page = await openApp(creator, 'studio');

  await button(page, 'Add').click();
  await page.getByRole('radio', { name: 'Shinhan' }).click();
  await field(page, 'Account number').fill('110-123-456789');
  await field(page, 'Account holder').fill('김보고');
  await expectAccessible(page);
  await button(page, 'Save account').click();
  await expect(shown(page, 'Awaiting verification')).toBeVisible();

  const operator = await createOperator(shop);
  await verifyAccount(operator, creator);
  await expect(shown(page, 'Verified')).toBeVisible();

  await payEveryone(operator, 'T-77');
  await expect(page.getByRole('article')).toHaveText(
    /₩999.*Paid.*Shinhan \*{8}67891 earning · Ref. T-77/,
  );
  await expectAccessible(page);
});
