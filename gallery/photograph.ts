import { type Browser, type BrowserContext, expect, type Page } from '@playwright/test';

import { placeholders } from '../e2e/support/locators';
import { signedInState } from '../e2e/support/session';
import { findFaults } from './faults';
import type { Stage } from './stage';
import type { View } from './views/view';

const SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const LOCALES = ['ko-KR', 'en-US'];
const THEMES = ['light', 'dark'] as const;
const PATIENCE_MS = 40_000;
/** Outlasts the app's animations. */
const SETTLE_MS = 500;

export interface Shot {
  picture: Buffer;
  faults: string[];
}

async function settle(page: Page, { isLoading }: View): Promise<void> {
  await page.locator('#root :is([role], button)').filter({ visible: true }).first().waitFor();

  if (!isLoading) await expect(placeholders(page)).toHaveCount(0, { timeout: PATIENCE_MS });
  await page.waitForTimeout(SETTLE_MS);
}

async function reach(phone: BrowserContext, view: View): Promise<Page> {
  phone.setDefaultTimeout(PATIENCE_MS);
  const page = await phone.newPage();
  await view.before?.(page);
  await page.goto(view.at);
  for (const step of view.steps) {
    await settle(page, view);
    await step(page);
  }
  await settle(page, view);
  return page;
}

/** A row for each size: Korean light and dark, then English. A quick look has the first two. */
export async function photograph(
  browser: Browser,
  { shop }: Stage,
  view: View,
  quick: boolean,
): Promise<Shot[]> {
  const count = quick ? 1 : undefined;
  const rows = SIZES.slice(0, count).map((size) => ({ size, shots: [] as Shot[] }));
  for (const locale of LOCALES.slice(0, count)) {
    await using phone = await browser.newContext({
      baseURL: `${shop.url}/app/`,
      viewport: SIZES[0],
      locale,
      isMobile: true,
      hasTouch: true,
      timezoneId: 'Asia/Seoul',
      storageState: await signedInState(shop, view.as?.id),
    });
    const page = await reach(phone, view);
    for (const { size, shots } of rows) {
      await page.setViewportSize(size);
      for (const colorScheme of THEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await view.scroll?.(page);
        const faults = quick && shots.length > 0 ? [] : await findFaults(page);
        shots.push({ picture: await page.screenshot(), faults });
      }
    }
  }
  return rows.flatMap(({ shots }) => shots);
}
