// Where an order stands, as a rule on its record and as a condition for queries.
import { limits, type OrderStatus } from '@bogosa/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { OrderRecord } from './order-records';
import { orders } from './tables';

export function enteredAt({ history }: OrderRecord, status: OrderStatus): Date | undefined {
  return history.find((step) => step.status === status)?.at;
}

export function refundedKrwOf({ refunds }: OrderRecord): number {
  return refunds.reduce((sum, { amountKrw }) => sum + amountKrw, 0);
}

export function claimWindowEnd(deliveredAt: Date): Date {
  return later(deliveredAt, limits.claim.windowMs);
}

/** Known once the order is delivered. */
export function claimableUntil(order: OrderRecord): Date | undefined {
  const deliveredAt = enteredAt(order, 'delivered');
  return deliveredAt && claimWindowEnd(deliveredAt);
}

export const isLate: SQL = sql`(${orders.status} = 'paid' and ${orders.lateAt} is not null)`;

/** The order has an undecided claim that meets the condition. */
export function hasClaim(which: SQL = sql`true`): SQL {
  return sql`exists (select from claims where order_id = ${orders.id} and ended_at is null and ${which})`;
}

/** Somebody has yet to pay, ship, receive, decide or be refunded. */
export const isUnfinished: SQL = sql`(
  ${orders.status} in ('pending_payment', 'paid', 'shipped') or ${hasClaim()}
  or exists (select from order_refunds where order_id = ${orders.id} and refunded_at is null))`;

export function isInClaimWindow(now: Date | SQLWrapper): SQL {
  const window = sql.raw(`interval '${limits.claim.windowMs} ms'`);
  return sql`(${orders.status} = 'delivered' and exists (
    select from order_history where order_id = ${orders.id} and status = 'delivered'
      and at > ${now}::timestamptz - ${window}))`;
}

/** Its parties may still need one another. */
export function isUnderWay(now: Date | SQLWrapper): SQL {
  return sql`(${isUnfinished} or ${isInClaimWindow(now)})`;
}
