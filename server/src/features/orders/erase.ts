import { and, eq, inArray, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import type { Photo } from '../media';
import { checkouts, orderLines, orders } from './tables';

export function isPartyTo(memberId: string): SQL | undefined {
  return or(eq(orders.buyerId, memberId), eq(orders.sellerId, memberId));
}

/**
 * Whether an order that the member bought or sold is pending, paid or shipped. With
 * the member's `users` row locked FOR UPDATE, no new order can name them until the commit.
 */
export async function hasOpenOrders(tx: Tx, memberId: string): Promise<boolean> {
  const open = await tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(isPartyTo(memberId), inArray(orders.status, ['pending_payment', 'paid', 'shipped'])))
    .limit(1);
  return open.length > 0;
}

/** An order line keeps its picture, whatever becomes of the product or its seller. */
export function isOrderPicture({ id }: Photo): SQL {
  return sql`exists (select from ${orderLines} where ${orderLines.imageId} = ${id})`;
}

/** Keeps the orders and their amounts, without what would tell who the member was. */
export async function eraseOrdersOf(tx: Tx, memberId: string): Promise<void> {
  await tx
    .update(checkouts)
    .set({ address: null, requestHash: '' })
    .where(eq(checkouts.buyerId, memberId));
  await tx
    .update(orders)
    .set({ trackingNo: null })
    .where(and(eq(orders.buyerId, memberId), isNotNull(orders.trackingNo)));
  await tx.update(orders).set({ shopName: '' }).where(eq(orders.sellerId, memberId));
}
