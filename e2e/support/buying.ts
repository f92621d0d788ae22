import { expect, type Page } from '@playwright/test';

import { button, field, heading } from './locators';

export async function typeAddress(page: Page) {
  await field(page, 'Recipient').fill('김보고');
  await field(page, 'Phone').fill('010 1234 5678');
  await field(page, 'Postcode').fill('04524');
  await field(page, 'Street address').fill('서울 중구 세종대로 110');
}

export async function payAndApprove(page: Page) {
  await button(page, /^Pay ₩/).click();
  await button(page, 'Approve payment').click();
  await expect(heading(page, 'Payment complete')).toBeVisible();
}

export const pendingEarnings = (studio: Page) => studio.getByRole('group', { name: /^Pending ₩/ });
