import type { api, Checkout, Order, ResponseOf } from '@bogosa/contract';
import { and, desc, eq } from 'drizzle-orm';

import { type Db } from '../../platform/db';
import { findOrder, findOrdersOf, type OrderRecord } from './order-records';
import { presentCheckout, presentOrder } from './presenting';
import { orderNotFound } from './refusals';
import { checkouts, orders } from './tables';

export function requireFound(order: OrderRecord | undefined): OrderRecord {
  if (!order) throw orderNotFound();
  return order;
}

/** An order is there for its buyer, and for its seller once it has been paid. */
export function isVisibleTo(viewerId: string, order: OrderRecord): boolean {
  return order.buyerId === viewerId || (order.sellerId === viewerId && order.paidAt !== null);
}

export function requireVisible(viewerId: string, order: OrderRecord | undefined): OrderRecord {
  if (!order || !isVisibleTo(viewerId, order)) throw orderNotFound();
  return order;
}

export async function readOrder(db: Db, viewerId: string, id: string): Promise<Order> {
  return presentOrder(requireVisible(viewerId, await findOrder(db, id)), viewerId);
}

export async function readCheckout(db: Db, buyerId: string, id: string): Promise<Checkout> {
  return presentCheckout(await findOrdersOf(db, id), buyerId);
}

/** Newest first. */
async function readPendingCheckouts(db: Db, buyerId: string): Promise<Checkout[]> {
  const pending = await db
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(and(eq(checkouts.buyerId, buyerId), eq(checkouts.status, 'pending')))
    .orderBy(desc(checkouts.id));
  return Promise.all(pending.map(({ id }) => readCheckout(db, buyerId, id)));
}

export async function readCheckoutDetails(
  db: Db,
  buyerId: string,
): Promise<ResponseOf<typeof api.getCheckoutDetails>> {
  const [[last], pending] = await Promise.all([
    db
      .select({ address: orders.address })
      .from(orders)
      .where(eq(orders.buyerId, buyerId))
      .orderBy(desc(orders.id))
      .limit(1),
    readPendingCheckouts(db, buyerId),
  ]);
  return { address: last?.address ?? null, pending };
}
