import type { Order } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { lockOrder, type OrderRecord } from './order-records';
import { readOrder, requireVisible } from './reading';
import { onlyFor } from './refusals';

export type Party = 'buyer' | 'seller';

interface Actor {
  memberId: string;
  orderId: string;
  /** Left out, either party may act. */
  party?: Party;
}

export function requireParty(order: OrderRecord, memberId: string, party: Party): void {
  if (memberId !== order[`${party}Id`]) throw onlyFor(party);
}

export async function lockOrderFor(
  tx: Tx,
  { memberId, orderId, party }: Actor,
): Promise<OrderRecord> {
  const order = requireVisible(memberId, await lockOrder(tx, orderId));
  if (party) requireParty(order, memberId, party);
  return order;
}

/** Carries out a member's action under the order's lock, and gives the order as it then is. */
export function actOnOrder(
  ctx: Context,
  actor: Actor,
  act: (tx: Tx, order: OrderRecord) => Promise<void>,
): Promise<Order> {
  return ctx.transaction(async (tx) => {
    await act(tx, await lockOrderFor(tx, actor));
    return readOrder(tx, actor.memberId, actor.orderId);
  });
}
