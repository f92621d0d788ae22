import type { Workload } from '@bogosa/contract';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../../platform/db';
import { hasClaim, isLate, orderLines, orders } from '../orders';

export function awaitsShippingBy(sellerId: string): SQL | undefined {
  return and(eq(orders.sellerId, sellerId), eq(orders.status, 'paid'));
}

/** Of the parcel that went out last, or with none on its way, of the newest delivered order. */
export async function findLastCarrier(db: Db, sellerId: string): Promise<string | null> {
  const latest = (status: 'shipped' | 'delivered', newestFirst: SQL) =>
    db
      .select({ carrier: orders.carrier })
      .from(orders)
      .where(and(eq(orders.sellerId, sellerId), eq(orders.status, status)))
      .orderBy(newestFirst)
      .limit(1);
  const [shipped] = await latest('shipped', sql`${orders.deliversAt} desc nulls last`);
  return (shipped ?? (await latest('delivered', desc(orders.id)))[0])?.carrier ?? null;
}

function countUnits(db: Db, sellerId: string): Promise<Workload['units']> {
  const { productId, option } = orderLines;
  const title = sql<string>`min(${orderLines.title})`;
  const qty = sql`sum(${orderLines.qty} - ${orderLines.refundedQty})`.mapWith(Number);
  return db
    .select({ productId, title, option, qty })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(awaitsShippingBy(sellerId))
    .groupBy(productId, option)
    .having(sql`${qty} > 0`)
    .orderBy(title, productId, option);
}

export async function readWorkload(db: Db, sellerId: string): Promise<Workload> {
  const [toShip, late, claims, units, lastCarrier] = await Promise.all([
    db.$count(orders, awaitsShippingBy(sellerId)),
    db.$count(orders, and(awaitsShippingBy(sellerId), isLate)),
    db.$count(orders, hasClaim(sql`seller_id = ${sellerId} and status = 'open'`)),
    countUnits(db, sellerId),
    findLastCarrier(db, sellerId),
  ]);
  return { toShip, late, claims, units, lastCarrier };
}
