import { api, type Checkout } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { call } from '@/services/api';
import { flushTaps } from '@/services/events';
import { lastAttempt, type Attempt } from './lastAttempt';
import { isPayable } from './paying';

export type OrderRequest = Attempt['body'];

async function findAttempt(body: OrderRequest): Promise<Attempt | undefined> {
  const attempt = await lastAttempt.read();
  return JSON.stringify(attempt?.body) === JSON.stringify(body) ? attempt : undefined;
}

/** Saved before it is sent, so that its key outlives a lost reply and a restart. */
async function saveAttempt(body: OrderRequest): Promise<Attempt> {
  const attempt = { idempotencyKey: randomUUID(), body };
  await lastAttempt.write(attempt);
  return attempt;
}

/** The same request leads to the same checkout, for as long as that one can still be paid. */
export async function placeOrder(body: OrderRequest): Promise<Checkout> {
  // The server credits a creator from the taps that it has at this moment.
  await flushTaps();
  const earlier = await findAttempt(body);
  const checkout = earlier && (await call(api.placeOrder, earlier));
  if (checkout && isPayable(checkout)) return checkout;
  return call(api.placeOrder, await saveAttempt(body));
}
