import { randomUUID } from 'node:crypto';

import { api, type BodyOf, type Claim, type Order, type WantedUnits } from '@bogosa/contract';

import type { Client } from '../src/platform/http/client';

type NewClaim = BodyOf<typeof api.openClaim>;

interface Keyed<Body> {
  params: { id: string };
  idempotencyKey: string;
  body: Body;
}

/** So many units of each of the order's lines. */
export function unitsOf({ items }: Order, qty = 1): WantedUnits[] {
  return items.map(({ productId, option }) => ({ productId, option, qty }));
}

/** The input of `api.openClaim`, with a fresh idempotency key. */
export function claimInput(
  order: Order,
  qty = 1,
  details: Partial<NewClaim> = {},
): Keyed<NewClaim> {
  const body = { reason: 'changed_mind' as const, items: unitsOf(order, qty), ...details };
  return { params: { id: order.id }, idempotencyKey: randomUUID(), body };
}

export function claim(buyer: Client, ...input: Parameters<typeof claimInput>): Promise<Claim> {
  return buyer.call(api.openClaim, claimInput(...input));
}

export function approve(seller: Client, { id }: Claim, restock = false): Promise<Claim> {
  return seller.call(api.approveClaim, { params: { id }, body: { restock } });
}

export function decline(seller: Client, { id }: Claim, note = 'It was worn'): Promise<Claim> {
  return seller.call(api.declineClaim, { params: { id }, body: { note } });
}

/** The input of `api.refundOrder`, with a fresh idempotency key. */
export function refundInput(order: Order, qty = 1): Keyed<BodyOf<typeof api.refundOrder>> {
  const body = { items: unitsOf(order, qty), note: 'Goodwill' };
  return { params: { id: order.id }, idempotencyKey: randomUUID(), body };
}
