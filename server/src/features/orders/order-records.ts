import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import {
  type Db,
  isAmong,
  jsonObjectOf,
  prepared,
  preparedSql,
  type Placeholders,
  together,
  type Tx,
} from '../../platform/db';
import { proceedsOfOrder } from '../ledger';
import { checkouts, claims, orderHistory, orderLines, orderRefunds, orders } from './tables';

export type LineRecord = typeof orderLines.$inferSelect;

/** The order's rows of another table, as one column. JSON has no times, so those are read back. */
function rowsOfOrder<Table extends PgTable>(
  table: Table,
  sortKey = sql`id`,
): SQL<Table['$inferSelect'][]> {
  const columns = getTableColumns(table);
  const times = Object.keys(columns).filter((name) => columns[name]?.dataType === 'date');
  return sql`(
    select coalesce(json_agg(${jsonObjectOf(columns)} order by ${sortKey}), '[]')
    from ${table} where order_id = orders.id
  )`.mapWith((rows: Record<string, unknown>[]) => {
    for (const row of rows) for (const name of times) row[name] &&= new Date(String(row[name]));
    return rows as Table['$inferSelect'][];
  });
}

// One statement, so that an order's status and its history always agree.
export const selectOrders = (db: Db, which: SQL | undefined) =>
  db
    .select({
      id: orders.id,
      number: orders.number,
      checkoutId: orders.checkoutId,
      buyerId: orders.buyerId,
      sellerId: orders.sellerId,
      shopName: orders.shopName,
      status: orders.status,
      totalKrw: orders.totalKrw,
      carrier: orders.carrier,
      trackingNo: orders.trackingNo,
      paidAt: orders.paidAt,
      addressChangedAt: orders.addressChangedAt,
      lateAt: orders.lateAt,
      shipmentCorrectedAt: orders.shipmentCorrectedAt,
      deliversAt: orders.deliversAt,
      createdAt: orders.createdAt,
      address: orders.address,
      paymentRef: checkouts.paymentRef,
      expiresAt: checkouts.expiresAt,
      fromCart: checkouts.fromCart,
      lines: rowsOfOrder(orderLines),
      history: rowsOfOrder(orderHistory, sql`at`),
      claims: rowsOfOrder(claims),
      refunds: rowsOfOrder(orderRefunds),
      proceeds: proceedsOfOrder(orders.id),
    })
    .from(orders)
    .innerJoin(checkouts, eq(checkouts.id, orders.checkoutId))
    .where(which);

/** Everything stored about an order, including what its parties are not shown. */
export type OrderRecord = Awaited<ReturnType<typeof selectOrders>>[number];

const byId = prepared((db, { id }: Placeholders<{ id: string }>) =>
  selectOrders(db, eq(orders.id, id)),
);

export async function findOrder(db: Db, id: string): Promise<OrderRecord | undefined> {
  return (await byId(db, { id }))[0];
}

const lockRow = preparedSql<{ id: string }>(
  ({ id }) => sql`select from orders where id = ${id} for no key update`,
);

/**
 * Everything that happens to a paid order takes this lock first, so the record stays true until
 * the commit. The read is a statement of its own, to see what the lock's last holder wrote.
 */
export async function lockOrder(tx: Tx, id: string): Promise<OrderRecord | undefined> {
  const [, order] = await together(lockRow(tx, { id }), findOrder(tx, id));
  return order;
}

const byCheckouts = prepared((db, { checkoutIds }: Placeholders<{ checkoutIds: string[] }>) =>
  selectOrders(db, isAmong(orders.checkoutId, checkoutIds)).orderBy(orders.id),
);

export function findOrdersOf(db: Db, ...checkoutIds: string[]): Promise<OrderRecord[]> {
  return byCheckouts(db, { checkoutIds });
}
