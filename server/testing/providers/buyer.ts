import { api, type BodyOf } from '@bogosa/contract';

import type { Client } from '../../src/platform/http/client';

/** Gives the address of the provider's page. */
export async function openPage(
  buyer: Client,
  { checkoutId }: { checkoutId: string },
  body: BodyOf<typeof api.beginPayment> = {},
): Promise<string> {
  return (await buyer.call(api.beginPayment, { params: { id: checkoutId }, body })).url;
}

/** Visits a return address as a browser that is not signed in, and gives where it is sent next. */
export async function comeBack(returnUrl: string, init?: RequestInit): Promise<string> {
  const reply = await fetch(returnUrl, { ...init, redirect: 'manual' });
  const text = await reply.text();
  if (reply.status !== 303) throw new Error(`The return answered ${reply.status}: ${text}`);
  return String(reply.headers.get('Location'));
}
