// Retakes the README's picture, by buying from a running demo shop with the same PORT and DATA_DIR.
//   npx tsx demo/screenshots.ts
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { chromium, expect, type Browser, type Page } from '@playwright/test';
import sharp from 'sharp';
import { payAndApprove, pendingEarnings } from '../e2e/support/buying';
import { button, field, placeholders } from '../e2e/support/locators';
import { readSettings } from '../server/src/platform/settings';
import { findChromium } from '../server/testing/programs';
import { codeSentTo } from '../server/testing/sign-in';
import { videos } from './catalogue';

const PICTURE = 'docs/images/core-loop.png';
const SCREEN = { width: 390, height: 844 };
const GAP = 24;
const CORNER = 28;
const SHOPPER = 'shopper_1';
const VIDEO = 'daily-look';
const PRODUCT = /후드티/;
const OPTION = [/^레귤러/, /^L\b/];
/** When that product is on screen. */
const SECOND = 1;
const SETTLE_MS = 900;
const PATIENCE_MS = 30_000;

const { port, dataDir } = readSettings(process.env);

async function signIn(browser: Browser, handle: string, screen: string): Promise<Page> {
  const contact = `${handle}@example.com`;
  const page = await browser.newPage({ viewport: SCREEN, locale: 'en-US', isMobile: true });
  await page.goto(`http://127.0.0.1:${port}/app/${screen}`);
  await button(page, 'Get started').click();
  await field(page, 'Phone or e-mail').fill(contact);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await codeSentTo(dataDir, contact));
  return page;
}

async function photograph(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  await expect(placeholders(page)).toHaveCount(0, { timeout: PATIENCE_MS });
  return page.screenshot();
}

async function walkTheLoop(browser: Browser): Promise<Buffer[]> {
  const video = videos.find(({ slug }) => slug === VIDEO);
  if (!video) throw new Error(`The demo catalogue has no video ${VIDEO}`);
  const studio = await signIn(browser, video.creator, 'studio');
  await pendingEarnings(studio).waitFor();

  const shopper = await signIn(browser, SHOPPER, 'feed');
  const card = shopper.getByTestId('current-card');
  for (let caption = await card.innerText(); !caption.includes(video.caption);) {
    await shopper.keyboard.press('ArrowDown');
    await expect(card).not.toHaveText(caption, { useInnerText: true });
    caption = await card.innerText();
  }
  await shopper.locator('video').evaluateAll((players: HTMLVideoElement[], currentTime) => {
    for (const player of players) Object.assign(player, { playbackRate: 0, currentTime });
  }, SECOND);
  const feed = await photograph(shopper);

  await card.getByRole('button', { name: PRODUCT }).first().click();
  const buyNow = button(shopper, 'Buy now');
  await buyNow.waitFor();
  for (const name of OPTION) await shopper.getByRole('radio', { name }).click();
  const product = await photograph(shopper);

  await buyNow.click();
  const earning = studio
    .getByRole('alert')
    .waitFor()
    .then(() => photograph(studio));
  await payAndApprove(shopper);
  const [result, earned] = [await photograph(shopper), await earning];

  await studio.getByRole('button', { name: video.caption }).last().click();
  await button(studio, /^Most sold/).click();
  await expect(studio.getByRole('alert')).toBeHidden();
  return [feed, product, result, earned, await photograph(studio)];
}

async function saveSideBySide(screens: Buffer[]): Promise<void> {
  const { width, height } = SCREEN;
  const frame = (paint: string): Buffer =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="${CORNER}" ${paint}/></svg>`,
    );
  const tiles = await Promise.all(
    screens.map(async (screen, index) => ({
      input: await sharp(screen)
        .composite([
          { input: frame(''), blend: 'dest-in' },
          { input: frame('fill="none" stroke="#8c959f"') },
        ])
        .toBuffer(),
      left: index * (width + GAP),
      top: 0,
    })),
  );
  const fullWidth = screens.length * (width + GAP) - GAP;
  await mkdir(dirname(PICTURE), { recursive: true });
  await sharp({ create: { width: fullWidth, height, channels: 4, background: 'transparent' } })
    .composite(tiles)
    .png({ palette: true, effort: 10 })
    .toFile(PICTURE);
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  await saveSideBySide(await walkTheLoop(browser));
  console.log(`Wrote ${PICTURE}`);
} finally {
  await browser.close();
}
