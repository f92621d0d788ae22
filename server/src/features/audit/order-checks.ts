import { ORDER_STATUSES } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { type Check, IS_CANCELLED } from './check';

// An order only ever moves to a status further down this list.
const STATUS_PLACE = sql`array_position(${`{${ORDER_STATUSES.join()}}`}::text[], status)`;

export const stockChecks: Check[] = [
  {
    name: 'stock',
    recorded: sql`select id, stock from skus where stock <> 0`,
    recomputed: sql`
      select sku_id, sum(units) from stock_moves group by sku_id having sum(units) <> 0`,
  },
  {
    name: 'units taken by orders',
    recorded: sql`select id, taken from skus where taken <> 0`,
    recomputed: sql`
      select sku_id, -sum(units) from stock_moves
      where order_id is not null group by sku_id having sum(units) <> 0`,
  },
  {
    name: 'units awaiting payment',
    recorded: sql`select concat_ws('/', order_id, sku_id), units from stock_holds`,
    recomputed: sql`
      select concat_ws('/', order_id, sku_id), sum(qty)
      from order_lines join orders on orders.id = order_id
      where status = 'pending_payment' group by order_id, sku_id`,
  },
  {
    name: 'units held by an order',
    recorded: sql`
      select concat_ws('/', order_id, sku_id), -sum(units) from stock_moves
      where order_id is not null group by order_id, sku_id having sum(units) <> 0`,
    recomputed: sql`
      select concat_ws('/', order_id, sku_id), sum(qty - refunded_qty)
      from order_lines join orders on orders.id = order_id
      where not ${IS_CANCELLED} and refunded_qty < qty group by order_id, sku_id`,
  },
];

export const orderChecks: Check[] = [
  {
    name: 'order total',
    recorded: sql`select id, total_krw from orders`,
    recomputed: sql`
      select order_id, sum(unit_price_krw::bigint * qty) from order_lines group by order_id`,
  },
  {
    name: 'checkout total',
    recorded: sql`select id, total_krw from checkouts`,
    recomputed: sql`select checkout_id, sum(total_krw) from orders group by checkout_id`,
  },
  {
    name: 'order status',
    recorded: sql`select id, status from orders`,
    recomputed: sql`
      select distinct on (order_id) order_id, status from order_history
      order by order_id, ${STATUS_PLACE} desc`,
  },
  {
    name: 'paid order',
    recorded: sql`select id, 'paid' from orders where paid_at is not null`,
    recomputed: sql`
      select orders.id, 'paid' from orders join checkouts on checkouts.id = checkout_id
      where checkouts.status = 'paid'`,
  },
];

const REFUNDED_UNITS = sql`(
  select order_refunds.id as refund_id, units."lineId" as line_id, units.qty
  from order_refunds, jsonb_to_recordset(units) as units("lineId" uuid, qty integer)) refunded`;

export const refundChecks: Check[] = [
  {
    // With the lines' constraint, this says that no unit is refunded twice.
    name: 'refunded units',
    recorded: sql`select id, refunded_qty from order_lines where refunded_qty <> 0`,
    recomputed: sql`select line_id, sum(qty) from ${REFUNDED_UNITS} group by line_id`,
  },
  {
    name: 'refund amount',
    recorded: sql`select id, amount_krw from order_refunds`,
    recomputed: sql`
      select refund_id, sum(refunded.qty * unit_price_krw::bigint)
      from ${REFUNDED_UNITS} join order_lines on order_lines.id = line_id group by refund_id`,
  },
  {
    name: 'refund',
    recorded: sql`
      select id, concat(amount_krw, case when refunded_at is null then ' owed' else ' made' end)
      from refunds where order_id is not null`,
    recomputed: sql`
      select id, concat(amount_krw, case when refunded_at is null then ' owed' else ' made' end)
      from order_refunds`,
  },
  {
    name: 'whole refund',
    recorded: sql`
      select orders.id, orders.status = 'refunded' from orders join checkouts on checkouts.id = checkout_id
      where ${IS_CANCELLED} and payment_ref is not null`,
    recomputed: sql`
      select orders.id, bool_and(refunded_at is not null)
      from order_refunds join orders on orders.id = order_id group by orders.id
      having sum(amount_krw) >= total_krw and (${IS_CANCELLED} or bool_and(refunded_at is not null))`,
  },
  {
    name: 'claimed units',
    recorded: sql`
      select order_lines.id, 'more than are kept'
      from claims, jsonb_to_recordset(units) as units("lineId" uuid, qty integer, "refundedQty" integer)
        join order_lines on order_lines.id = units."lineId"
      where ended_at is null group by order_lines.id
      having sum(units.qty - units."refundedQty") > order_lines.qty - refunded_qty`,
    recomputed: sql`select null::uuid, null where false`,
  },
];

/** The local provider's books against ours, leaving out what is still on its way between them. */
export const testPaymentChecks: Check[] = [
  {
    name: 'test payment',
    recorded: sql`
      select checkouts.id, total_krw from checkouts join local_payments using (payment_ref)
      where checkout_id = checkouts.id and local_payments.due_at is null`,
    recomputed: sql`
      select checkout_id, amount_krw from local_payments as taken
      where status = 'success' and due_at is null and not exists (
        select from refunds where order_id is null
          and (checkout_id, payment_ref) = (taken.checkout_id, taken.payment_ref))`,
  },
  {
    name: 'test refund',
    recorded: sql`
      select id::text, refunds.amount_krw
      from refunds join local_payments using (checkout_id, payment_ref)
      where refunded_at is not null`,
    recomputed: sql`
      select idempotency_key, amount_krw from local_refunds
      where idempotency_key not in (select id::text from refunds where refunded_at is null)`,
  },
];
