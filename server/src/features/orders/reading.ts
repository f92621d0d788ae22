import type { api, Checkout, Order, Page, QueryOf, ResponseOf } from '@bogosa/contract';
import { and, desc, eq } from 'drizzle-orm';

import { type Db, pageOf } from '../../platform/db';
import {
  findOrder,
  findOrdersOf,
  findPurchases,
  findSales,
  type OrderRecord,
} from './order-records';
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

export async function listPurchases(
  db: Db,
  buyerId: string,
  cursor?: string,
): Promise<Page<Order>> {
  const orders = await findPurchases(db, buyerId, cursor);
  return pageOf(orders.map((order) => presentOrder(order, buyerId)));
}

export async function listSales(
  db: Db,
  sellerId: string,
  query: QueryOf<typeof api.listSales>,
): Promise<Page<Order>> {
  const orders = await findSales(db, sellerId, query);
  return pageOf(orders.map((order) => presentOrder(order, sellerId)));
}

/** Newest first. */
export async function readPendingCheckouts(db: Db, buyerId: string): Promise<Checkout[]> {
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
