import { api, limits, type Page as Listed, type Video } from '@bogosa/contract';

import { listProduct, publishVideo, sendEvents, type Shop } from '../server/testing';
import { expect, expectAccessible, type Page, test } from './support';
import { payAndApprove, typeAddress } from './support/buying';
import { button, field, heading, shown, tab } from './support/locators';
import { fingerOn } from './support/touch';

const demoClip = 'dewy-morning';
const EMPTY = 'Follow creators or widen your preferences';

const card = (page: Page) => page.getByTestId('current-card').filter({ visible: true });
const caption = (page: Page) => card(page).getByText(/^Clip \d+$/);
const playing = (page: Page) =>
  page
    .locator('video')
    .evaluateAll((all: HTMLVideoElement[]) =>
      all.filter((video) => !video.paused).map(({ src, muted }) => ({ src, muted })),
    );
const secondsOf = (page: Page) =>
  card(page)
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);

async function expectMoving(page: Page) {
  const before = await secondsOf(page);
  await expect.poll(() => secondsOf(page)).not.toBe(before);
  expect(await playing(page)).toHaveLength(1);
}

async function turn(
  page: Page,
  by: () => Promise<unknown> = () => page.keyboard.press('ArrowDown'),
) {
  const before = await caption(page).innerText();
  await by();
  await expect(caption(page)).not.toHaveText(before);
  return caption(page).innerText();
}

/** Captions count down, so that the newest, which ranks first, is Clip 1. */
async function publishClips(shop: Shop, count: number, options = {}) {
  const creator = await shop.creator('hana');
  const videos: Video[] = [];
  for (let number = count; number > 0; number -= 1) {
    videos.unshift(await publishVideo(shop, creator, { caption: `Clip ${number}`, ...options }));
    await shop.pass(1000);
  }
  return { creator, videos };
}

test.describe('an empty shop', () => {
  test.use({ ownShop: true });

  test('Acceptance check 2: Empty feed', async ({ shop, openApp }) => {
    const page = await openApp(await shop.shopper(), 'feed');
    await expect(shown(page, EMPTY)).toBeVisible();
    await expectAccessible(page);
    await tab(page, 'Following').click();
    await expect(button(page, 'Find creators')).toBeVisible();
    await expect(shown(page, EMPTY)).toBeVisible();
  });
});

test.describe('a long feed', () => {
  test.use({ ownShop: true });

  test('is not left between two cards when the browser scrolls to one', async ({
    shop,
    openApp,
  }) => {
    await publishClips(shop, 2);
    const page = await openApp(await shop.shopper(), 'feed');
    const next = page.getByTestId('card').first();
    await next.evaluate((element) => element.scrollIntoView());
    await expect(card(page)).toBeInViewport({ ratio: 0.99 });
  });

  test('has no repeat or gap, and keeps its card through a purchase and an expired cursor', async ({
    shop,
    openApp,
  }) => {
    const product = await listProduct(await shop.seller(), { title: 'Cream', stock: 3 });
    const { creator, videos } = await publishClips(shop, 64, { productIds: [product.id] });
    const shopper = await shop.shopper();
    const fan = await shop.shopper();
    const ranked: Listed<Video> = await shopper.call(api.getFeed, { query: { tab: 'for_you' } });
    expect(ranked.items[0]?.caption).toBe('Clip 1');
    const page = await openApp(shopper, 'feed');
    await expect(caption(page)).toHaveText('Clip 1');

    // Any of these would move cards across the page boundary if the order were not frozen.
    for (const { id: videoId } of videos.slice(20, 30))
      await sendEvents(fan, { type: 'like', videoId });
    for (const { id: videoId } of videos.slice(0, 5))
      await sendEvents(shopper, { type: 'view', videoId });
    await publishVideo(shop, creator, { caption: 'Clip 0', productIds: [product.id] });

    const walked = ['Clip 1'];
    while (walked.length < 23) walked.push(await turn(page));
    expect(walked).toEqual(videos.slice(0, 23).map((video) => video.caption));

    await card(page).getByRole('button', { name: 'Cream, ₩19,990, 3 left' }).click();
    await button(page, 'Buy now').click();
    await typeAddress(page);
    await payAndApprove(page);
    await button(page, 'Keep watching').click();
    await expect(caption(page)).toHaveText('Clip 23');
    await expect(card(page).getByRole('button', { name: 'Cream, ₩19,990, 2 left' })).toBeVisible();
    expect((await shopper.call(api.listOrders)).items[0]?.attributedVideoId).toBe(videos[22]?.id);
    walked.push(await turn(page));
    expect(walked.at(-1)).toBe('Clip 24');

    await shop.pass(limits.feed.cursorMs + 1000);
    const expiry = page.waitForResponse((response) => response.status() === 409);
    while (walked.length < 33) walked.push(await turn(page));
    await expiry;
    await expect(caption(page)).toHaveText('Clip 33');
    while (walked.length < 65) walked.push(await turn(page));
    expect(new Set(walked).size).toBe(65);
    await page.keyboard.press('ArrowDown');
    await expect(shown(page, "You're all caught up")).toBeVisible();
  });
});

test.describe('a feed of real clips', () => {
  test.use({ ownShop: true });

  test('turns by touch, wheel and keys, with three players and silence off screen', async ({
    shop,
    openApp,
  }) => {
    const product = await listProduct(await shop.seller(), { title: 'Cream' });
    const other = await listProduct(await shop.seller(), { title: 'Toner', stock: 0 });
    const { creator, videos } = await publishClips(shop, 5, {
      demoClip,
      productIds: [product.id, other.id],
    });
    const page = await openApp(await shop.shopper(), 'feed');
    const finger = await fingerOn(page);
    await expectMoving(page);
    await expect(card(page).getByText('Creator earns a commission on purchases')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Toner, ₩19,990, Sold out' })).toHaveCount(1);
    await button(page, 'Turn sound on').click();

    await test.step('the next video starts before the finger lifts', async () => {
      await finger.down({ x: 170, y: 460 });
      await finger.moveBy({ y: -300 });
      await expect
        .poll(() => playing(page))
        .toEqual([{ src: expect.stringContaining(`${videos[1]?.id}`), muted: false }]);
      expect(await turn(page, finger.up)).toBe('Clip 2');
    });

    await page.mouse.move(170, 300);
    expect(await turn(page, () => page.mouse.wheel(0, 120))).toBe('Clip 3');
    expect(await turn(page, () => page.keyboard.press('ArrowUp'))).toBe('Clip 2');
    // A busy machine can pass for a slow link, on which the previous video gets no player.
    await expect.poll(async () => [2, 3].includes(await page.locator('video').count())).toBe(true);
    await expectMoving(page);

    await test.step('a tap pauses, and the bar seeks', async () => {
      await button(page, 'Pause, Video by @hana').tap();
      await expect.poll(() => playing(page)).toEqual([]);
      await expectAccessible(page);
      const bar = await page.getByRole('slider').boundingBox();
      if (!bar) throw new Error('The progress bar is not on screen');
      await finger.down({ x: bar.x + 10, y: bar.y + bar.height / 2 });
      await finger.moveBy({ x: bar.width * 0.75 - 10 });
      await finger.up();
      await expect.poll(() => secondsOf(page)).toBeCloseTo(4.5, 0);
      await button(page, 'Play, Video by @hana').tap();
      await expect.poll(() => playing(page)).toHaveLength(1);
    });

    await test.step('nothing leaks through the comments', async () => {
      await button(page, 'Comments, 0').click();
      await field(page, 'Add a comment').fill('Lovely');
      await page.keyboard.press('ArrowDown');
      await page.mouse.move(170, 500);
      await page.mouse.wheel(0, 400);
      await finger.flick();
      await button(page, 'Send').click();
      await expectMoving(page);
      await button(page, 'Close').click();
      await expect(button(page, 'Comments, 1')).toBeVisible();
      await expect(caption(page)).toHaveText('Clip 2');
    });

    await test.step('other screens and tabs silence it', async () => {
      await card(page)
        .getByRole('button', { name: /^Cream/ })
        .click();
      await expect(button(page, 'Buy now')).toBeVisible();
      expect(await playing(page)).toEqual([]);
      await page.getByRole('button', { name: 'Clip 4' }).click();
      await expect(caption(page)).toHaveText('Clip 4');
      await expectMoving(page);
      expect(await page.locator('video').count()).toBeLessThanOrEqual(3);
      await page.goBack();
      await expect(button(page, 'Buy now')).toBeVisible();
      await page.goBack();
      await expect(caption(page)).toHaveText('Clip 2');
      await tab(page, 'Search').click();
      await expect.poll(() => playing(page)).toEqual([]);
      await tab(page, 'Feed').click();
      await expectMoving(page);
    });

    await test.step('each tab keeps its place', async () => {
      await button(page, 'Follow @hana').click();
      await expect
        .poll(
          async () =>
            (await creator.call(api.getProfile, { params: { id: creator.id } })).followerCount,
        )
        .toBe(1);
      await tab(page, 'Following').click();
      await expect(button(page, 'Unfollow @hana')).toBeVisible();
      const second = await turn(page);
      await tab(page, 'For you').click();
      await expect(caption(page)).toHaveText('Clip 2');
      await tab(page, 'Following').click();
      await expect(caption(page)).toHaveText(second);
      await tab(page, 'For you').click();
    });

    await test.step('a pull ranks anew', async () => {
      await turn(page, () => page.keyboard.press('ArrowUp'));
      const fresh = await publishVideo(shop, creator, {
        demoClip,
        caption: 'Clip 0',
        productIds: [product.id],
      });
      await sendEvents(await shop.shopper(), { type: 'like', videoId: fresh.id });
      await expect(async () => {
        await finger.down({ x: 170, y: 200 });
        await finger.moveBy({ y: 260 });
        await finger.up();
        await expect(caption(page)).toHaveText('Clip 0', { timeout: 3000 });
      }).toPass();
    });

    await test.step('the background silences it', async () => {
      await expectMoving(page);
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await expect.poll(() => playing(page)).toEqual([]);
    });
  });

  test('plays from its cache after a reload without the server, and reports the view later', async ({
    shop,
    openApp,
  }) => {
    const { creator, videos } = await publishClips(shop, 3, { demoClip });
    const page = await openApp(await shop.shopper(), 'feed');
    const viewsOfFirst = async () =>
      (await creator.call(api.getVideo, { params: { id: `${videos[0]?.id}` } })).viewCount;
    const stored = (pattern: string) =>
      page.evaluate((part) => JSON.stringify({ ...localStorage }).includes(part), pattern);
    const savedFiles = () =>
      page.evaluate(async () => {
        const opening = indexedDB.open('video-files');
        await new Promise((opened) => (opening.onsuccess = opened));
        const counting = opening.result.transaction('files').objectStore('files').count();
        await new Promise((counted) => (counting.onsuccess = counted));
        return counting.result;
      });

    await page.route('**/events', (route) => route.abort());
    await expectMoving(page);
    await expect.poll(savedFiles).toBe(1);
    await expect.poll(() => stored('Clip 3')).toBe(true);
    await expect.poll(() => stored('watchMs')).toBe(true);

    const isApp = ({ pathname }: URL) => pathname.startsWith('/app/');
    await page.route(
      (url) => url.protocol === 'http:' && !isApp(url),
      (route) => route.abort(),
    );
    await page.reload();
    await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
    await expect(caption(page)).toHaveText('Clip 1');
    await expectMoving(page);
    await turn(page);
    await expect(card(page).getByText("This video isn't saved for offline")).toBeVisible();
    expect(await turn(page)).toBe('Clip 3');
    expect(await viewsOfFirst()).toBe(0);

    await page.unrouteAll();
    await expect.poll(viewsOfFirst).toBe(1);
    await expectMoving(page);
    await expect(caption(page)).toHaveText('Clip 3');
  });

  test('a followers-only link plays once its creator is followed', async ({ shop, openApp }) => {
    const product = await listProduct(await shop.seller(), { title: 'Cream' });
    const { creator, videos } = await publishClips(shop, 1, {
      demoClip,
      visibility: 'followers',
      productIds: [product.id],
    });
    const path = `videos/${videos[0]?.id}`;
    const owner = await openApp(creator, path, {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await button(owner, 'Share, 0').click();
    await expect(shown(owner, 'Link copied')).toBeVisible();
    expect(await owner.evaluate(() => navigator.clipboard.readText())).toBe(
      `${shop.url}/app/${path}`,
    );
    await owner.close();

    const friend = await shop.shopper();
    const page = await openApp(null, path);
    await button(page, 'Go to @hana').click();
    await expect(page.locator('video')).toHaveCount(0);
    await button(page, 'Follow').click();
    await field(page, 'Phone or e-mail').fill(friend.contact);
    await button(page, 'Send code').click();
    await expect(field(page, 'Code')).toBeVisible();
    await field(page, 'Code').fill(await shop.codeSentTo(friend.contact));
    await expect
      .poll(() => friend.call(api.getProfile, { params: { id: creator.id } }))
      .toMatchObject({ isFollowed: true });

    await button(page, 'Back').click();
    await expectMoving(page);
    await expect(button(page, 'Cream, ₩19,990')).toBeVisible();
    await button(page, 'More').click();
    await button(page, /Why this video/).click();
    await expect(heading(page, 'Why this video')).toBeVisible();
    await expect(shown(page, 'You follow @hana')).toBeVisible();
  });
});
