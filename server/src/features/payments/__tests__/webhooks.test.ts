import { randomUUID } from 'node:crypto';

import { api, limits } from '@bogosa/contract';
import { expect, test } from 'vitest';

import { comeBack, startGateway, webhookOf } from '../../../../testing/providers';
import { openProviderShop } from './provider-shop';

const { shop, provider, setUp, hold } = await openProviderShop(startGateway);

const post = async (body) => (await shop.nobody.send(api.receivePaymentCallback, { body })).status;
const statusesOf = async (count, body) => {
  const statuses = [];
  while (statuses.length < count) statuses.push(await post(body));
  return statuses;
};

test('an unsigned webhook is answered 200, and only the look-up is believed', async () => {
  const { reachReturn, status, trades } = await setUp();
  const returnUrl = await reachReturn();
  const [trade] = trades();
  for (const state of ['taken', 'declined']) {
    expect(await post(webhookOf({ ...trade, state }))).toBe(200);
    expect(await status()).toBe('pending_payment');
  }

  const approval = hold('approve', 'after');
  const returning = comeBack(returnUrl);
  await approval.arrived();
  expect(await post(webhookOf(trade))).toBe(200);
  expect(await status()).toBe('paid');
  approval.release();
  await returning;
});

test("a flood about one checkout reaches the provider a few times, and doesn't stop its buyer", async () => {
  const { reachReturn, status, trades } = await setUp();
  const returnUrl = await reachReturn();
  const before = provider.calls.lookUp;
  const { lookUps } = limits.payment;
  expect(await statusesOf(lookUps + 5, webhookOf(trades()[0]))).toEqual([
    ...Array(lookUps).fill(200),
    ...Array(5).fill(429),
  ]);
  expect(provider.calls.lookUp - before).toBe(lookUps);
  await comeBack(returnUrl);
  expect(await status()).toBe('paid');
});

test('a checkout has only so many attempts', async () => {
  const { buyer, params, reachReturn } = await setUp();
  for (let count = 0; count < limits.payment.attempts; count++) await reachReturn('close');
  expect(await buyer.refusal(api.beginPayment, { params })).toMatchObject({
    code: 'too_many_attempts',
  });
});

test('webhooks that name nothing of ours are refused, and soon turned away unread', async () => {
  const unknown = { eventType: 'PAYMENT_STATUS_CHANGED', data: { orderId: randomUUID() } };
  const before = provider.calls.lookUp;
  expect([await post(undefined), await post({}), await post(unknown)]).toEqual([400, 400, 404]);
  expect((await statusesOf(limits.payment.refusedCallbacksPerMinute, {})).at(-1)).toBe(429);
  expect(provider.calls.lookUp).toBe(before);
});
