import type { OrderMove, OrderStatus } from '@bogosa/contract';
import { and, desc, eq, isNotNull, lt, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { MAX as AFTER_EVERY_ID } from 'uuid';

import { type Db, PAGE_LIMIT, prepared, type Slots } from '../../platform/db';
import { checkouts, type orderLines, orders } from './tables';

export type LineRecord = typeof orderLines.$inferSelect;

export interface Step {
  move: OrderMove;
  status: OrderStatus;
  at: string;
}

const linesOfOrder = sql<LineRecord[]>`(
  select json_agg(json_build_object(
    'id', id, 'orderId', order_id, 'productId', product_id, 'skuId', sku_id, 'title', title,
    'imageId', image_id, 'option', option, 'qty', qty, 'unitPriceKrw', unit_price_krw,
    'preferenceItemIds', preference_item_ids,
    'attributedVideoId', attributed_video_id, 'creatorId', creator_id,
    'tapSecond', tap_second, 'viaLink', via_link
  ) order by id)
  from order_lines where order_id = orders.id
)`;

const historyOfOrder = sql<Step[]>`(
  select json_agg(json_build_object('move', move, 'status', status, 'at', at))
  from order_history where order_id = orders.id
)`;

// One statement, so that an order's status and its history always agree.
const selectOrders = (db: Db, which: SQL | undefined) =>
  db
    .select({
      id: orders.id,
      checkoutId: orders.checkoutId,
      buyerId: orders.buyerId,
      sellerId: orders.sellerId,
      shopName: orders.shopName,
      status: orders.status,
      totalKrw: orders.totalKrw,
      carrier: orders.carrier,
      trackingNo: orders.trackingNo,
      paidAt: orders.paidAt,
      deliversAt: orders.deliversAt,
      createdAt: orders.createdAt,
      address: checkouts.address,
      paymentRef: checkouts.paymentRef,
      expiresAt: checkouts.expiresAt,
      lines: linesOfOrder,
      history: historyOfOrder,
    })
    .from(orders)
    .innerJoin(checkouts, eq(checkouts.id, orders.checkoutId))
    .where(which);

/** Everything stored about an order, including what its parties are not shown. */
export type OrderRecord = Awaited<ReturnType<typeof selectOrders>>[number];

const byId = prepared((db, { id }: Slots<{ id: string }>) => selectOrders(db, eq(orders.id, id)));

export async function findOrder(db: Db, id: string): Promise<OrderRecord | undefined> {
  return (await byId(db, { id }))[0];
}

const byCheckout = prepared((db, { checkoutId }: Slots<{ checkoutId: string }>) =>
  selectOrders(db, eq(orders.checkoutId, checkoutId)).orderBy(orders.id),
);

export function findOrdersOf(db: Db, checkoutId: string): Promise<OrderRecord[]> {
  return byCheckout(db, { checkoutId });
}

const selectPage = (db: Db, cursor: Placeholder, ...conditions: SQL[]) =>
  selectOrders(db, and(lt(orders.id, cursor), ...conditions))
    .orderBy(desc(orders.id))
    // Written into the statement: planned without its value, a limit is taken for a tenth of all.
    .limit(sql.raw(String(PAGE_LIMIT)) as unknown as Placeholder);

interface Listing {
  memberId: string;
  cursor: string;
}

const wasPaid = isNotNull(orders.paidAt);

const bought = prepared((db, { memberId, cursor }: Slots<Listing>) =>
  selectPage(db, cursor, eq(orders.buyerId, memberId)),
);
const sold = prepared((db, { memberId, cursor }: Slots<Listing>) =>
  selectPage(db, cursor, eq(orders.sellerId, memberId), wasPaid),
);
const soldWithStatus = prepared(
  (db, { memberId, cursor, status }: Slots<Listing & { status: OrderStatus }>) =>
    selectPage(db, cursor, eq(orders.sellerId, memberId), wasPaid, eq(orders.status, status)),
);

export function findPurchases(
  db: Db,
  memberId: string,
  cursor: string = AFTER_EVERY_ID,
): Promise<OrderRecord[]> {
  return bought(db, { memberId, cursor });
}

export function findSales(
  db: Db,
  memberId: string,
  { cursor = AFTER_EVERY_ID, status }: { cursor?: string; status?: OrderStatus },
): Promise<OrderRecord[]> {
  return status ? soldWithStatus(db, { memberId, cursor, status }) : sold(db, { memberId, cursor });
}
