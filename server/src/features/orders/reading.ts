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
import { checkouts } from './tables';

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

export async function readCheckoutDetails(
  db: Db,
  buyerId: string,
): Promise<ResponseOf<typeof api.getCheckoutDetails>> {
  const newestFirst = (status?: 'pending') =>
    db
      .select({ id: checkouts.id, address: checkouts.address })
      .from(checkouts)
      .where(and(eq(checkouts.buyerId, buyerId), status && eq(checkouts.status, status)))
      .orderBy(desc(checkouts.id));
  const [[last], pending] = await Promise.all([newestFirst().limit(1), newestFirst('pending')]);
  return {
    address: last?.address ?? null,
    pending: await Promise.all(pending.map(({ id }) => readCheckout(db, buyerId, id))),
  };
}
