import { type api, type Order, type Page, plainText, type QueryOf } from '@bogosa/contract';
import { and, asc, desc, eq, gt, isNotNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { MAX as AFTER_EVERY_ID } from 'uuid';

import {
  type Db,
  fixedLimit,
  holdsText,
  PAGE_LIMIT,
  pageOf,
  prepared,
  type Placeholders,
} from '../../platform/db';
import { selectOrders } from './order-records';
import { presentOrder } from './presenting';
import { hasClaim } from './standing';
import { orders } from './tables';

const bought = prepared(
  (db, { buyerId, cursor }: Placeholders<{ buyerId: string; cursor: string }>) =>
    selectOrders(db, and(lt(orders.id, cursor), eq(orders.buyerId, buyerId)))
      .orderBy(desc(orders.id))
      .limit(fixedLimit(PAGE_LIMIT)),
);

export async function listPurchases(
  db: Db,
  buyerId: string,
  cursor: string = AFTER_EVERY_ID,
): Promise<Page<Order>> {
  const found = await bought(db, { buyerId, cursor });
  return pageOf(found.map((order) => presentOrder(order, buyerId)));
}

/** Reads an order's number as people write it, such as `#1000-0042`. */
export function parseOrderNumber(typed: string): number | undefined {
  const digits = plainText(typed).replace(/^[#']|[\s,-]/g, '');
  return /^[1-9]\d{7,8}$/.test(digits) ? Number(digits) : undefined;
}

export function hasNumber(typed: string): SQL | undefined {
  const number = parseOrderNumber(typed);
  return number ? eq(orders.number, number) : undefined;
}

/** What a seller has in front of them: a label, a message from the buyer, or the goods. */
const SALE_TEXT = sql`concat_ws(' ', ${orders.number}, ${orders.trackingNo},
  ${orders.address} ->> 'recipient', replace(${orders.address} ->> 'phone', '+82', '0'),
  (select string_agg(concat_ws(' ', title, option), ' ') from order_lines where order_id = ${orders.id}))`;

export async function listSales(
  db: Db,
  sellerId: string,
  { status, claimed, q, sort, cursor }: QueryOf<typeof api.listSales>,
): Promise<Page<Order>> {
  const [isPast, inOrder] = sort === 'oldest' ? [gt, asc] : [lt, desc];
  const which = and(
    eq(orders.sellerId, sellerId),
    isNotNull(orders.paidAt),
    status && eq(orders.status, status),
    claimed ? hasClaim(sql`seller_id = ${sellerId}`) : undefined,
    q ? or(hasNumber(q), holdsText(SALE_TEXT, q)) : undefined,
    cursor ? isPast(orders.id, cursor) : undefined,
  );
  const found = await selectOrders(db, which).orderBy(inOrder(orders.id)).limit(PAGE_LIMIT);
  return pageOf(found.map((order) => presentOrder(order, sellerId)));
}
