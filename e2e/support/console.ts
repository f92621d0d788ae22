import { expect, type Page } from '@playwright/test';

import { createOperator } from '../../server/testing';
import { test as base } from './fixtures';

const DESKTOP = { viewport: { width: 1180, height: 800 }, isMobile: false, hasTouch: false };

/** `admin` is the console, signed in. */
export const test = base.extend<{ admin: Page }>({
  async admin({ shop, openWindow }, provide) {
    const { name, password } = await createOperator(shop);
    const page = await openWindow('/admin', DESKTOP);
    await page.getByLabel('Name').fill(name);
    await page.getByLabel('Password').fill(password);
    await press(page, 'Sign in');
    await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
    await provide(page);
  },
});

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
export const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();
export const goTo = (page: Page, name: string) => page.getByRole('link', { name }).click();
