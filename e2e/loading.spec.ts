import { listProduct, publishVideo } from '../server/testing';
import { expect, type Page, test } from './support';
import { button, shown } from './support/locators';
import { signedInState } from './support/session';
import { fingerOn } from './support/touch';

test.use({ ownShop: true });

/** Half of what version 0.1.0 sent. */
const FIRST_SCRIPT_BYTES = 452_000;
const SCRIPTS = '**/_expo/static/js/**';

const card = (page: Page) => page.getByTestId('current-card');
const secondsPlayed = (page: Page) =>
  card(page)
    .locator('video')
    .evaluate((video: { currentTime: number }) => video.currentTime);

test('the feed works on the first script alone, and a screen that failed to load can be retried', async ({
  shop,
  openWindow,
}) => {
  const [seller, creator, shopper] = [
    await shop.seller(),
    await shop.creator(),
    await shop.shopper(),
  ];
  const beans = await listProduct(seller, { title: 'Beans' });
  for (const caption of ['One', 'Two'])
    await publishVideo(shop, creator, {
      caption,
      productIds: [beans.id],
      demoClip: 'morning-drip',
    });

  const page = await openWindow('/health', { storageState: await signedInState(shop, shopper.id) });
  const html = await (await page.request.get('/app/feed')).text();
  await page.route(SCRIPTS, (route) =>
    html.includes(new URL(route.request().url()).pathname) ? route.continue() : route.abort(),
  );
  await page.goto('/app/feed');
  await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0);
  const sent = await page.evaluate<number>(`performance.getEntriesByType('resource')
    .filter(({ initiatorType }) => initiatorType === 'script')
    .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0)`);
  expect(sent).toBeGreaterThan(0);
  expect(sent).toBeLessThanOrEqual(FIRST_SCRIPT_BYTES);

  const caption = card(page).getByText(/^(One|Two)$/);
  const first = await caption.innerText();
  await (await fingerOn(page)).flick();
  await expect(caption).not.toHaveText(first);
  await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0);

  await button(card(page), /^Beans/).click();
  await expect(shown(page, "Couldn't load this")).toBeVisible();
  await page.unroute(SCRIPTS);
  // The app may try again by itself first.
  await expect(async () => {
    if (await button(page, 'Retry').isVisible())
      await button(page, 'Retry').click({ timeout: 2000 });
    await expect(button(page, 'Buy now')).toBeVisible({ timeout: 2000 });
  }).toPass();
});
