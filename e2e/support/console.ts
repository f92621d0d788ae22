import { expect, type Page } from '@playwright/test';

import { createOperator, type Shop } from '../../server/testing';
import { test as base } from './fixtures';

const DESKTOP = { viewport: { width: 1180, height: 800 }, isMobile: false, hasTouch: false };

/** Signs a new operator in, for twelve hours of the shop's clock. */
export async function openConsole(
  shop: Shop,
  openWindow: (address: string, options: typeof DESKTOP) => Promise<Page>,
): Promise<Page> {
  const { name, password } = await createOperator(shop);
  const page = await openWindow('/admin', DESKTOP);
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  return page;
}

/** `admin` is the console, signed in. */
export const test = base.extend<{ admin: Page }>({
  admin: async ({ shop, openWindow }, provide) => provide(await openConsole(shop, openWindow)),
});

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
export const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();
export const goTo = (page: Page, name: string) => page.getByRole('link', { name }).click();
