import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import type { Photo } from '../media';
import { isInClaimWindow, isUnfinished } from './standing';
import { checkouts, claims, orderLines, orderRefunds, orders } from './tables';

function isPartyTo(memberId: string): SQL | undefined {
  return or(eq(orders.buyerId, memberId), eq(orders.sellerId, memberId));
}

/**
 * Whether an order that the member bought or sold is unfinished, or a sale can still be claimed on.
 * With the member's `users` row locked FOR UPDATE, no new order or claim can name them meanwhile.
 */
export async function hasOpenOrders(tx: Tx, memberId: string, now: Date): Promise<boolean> {
  const isClaimableSale = and(eq(orders.sellerId, memberId), isInClaimWindow(now));
  const open = await tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(isPartyTo(memberId), or(isUnfinished, isClaimableSale)))
    .limit(1);
  return open.length > 0;
}

/** An order line keeps its picture, whatever becomes of the product or its seller. */
export function isOrderPicture({ id }: Photo): SQL {
  return sql`exists (select from ${orderLines} where ${orderLines.imageId} = ${id})`;
}

/** Keeps the orders and their amounts, without what would tell who the member was. */
export async function eraseOrdersOf(tx: Tx, memberId: string): Promise<void> {
  await tx.update(checkouts).set({ requestHash: '' }).where(eq(checkouts.buyerId, memberId));
  await tx
    .update(orders)
    .set({ address: null, trackingNo: null })
    .where(eq(orders.buyerId, memberId));
  await tx.update(orders).set({ shopName: '' }).where(eq(orders.sellerId, memberId));

  // Whoever wrote a note, it may speak of either party.
  const theirOrders = tx.select({ id: orders.id }).from(orders).where(isPartyTo(memberId));
  await tx
    .update(claims)
    .set({ note: null, sellerNote: null, operatorNote: null, requestHash: '' })
    .where(inArray(claims.orderId, theirOrders));
  await tx
    .update(claims)
    .set({ photoIds: [] })
    .where(
      inArray(
        claims.orderId,
        tx.select({ id: orders.id }).from(orders).where(eq(orders.buyerId, memberId)),
      ),
    );
  await tx
    .update(orderRefunds)
    .set({ note: null, requestHash: null })
    .where(inArray(orderRefunds.orderId, theirOrders));
}
