import type { PaymentOutcome } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment, won } from '../../platform/db';
import { checkout, order } from '../orders/tables';

/** Money owed back, and then money given back. The id is the provider's idempotency key. */
export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey(),
    checkoutId: checkout(),
    /** Null for a stray payment: one of the wrong amount, or a second one for a checkout. */
    orderId: order(),
    paymentRef: text().notNull(),
    amountKrw: won().notNull(),
    /** While owed: when to try next. */
    dueAt: moment(),
    failures: integer().notNull().default(0),
    lastError: text(),
    refundedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    uniqueIndex('stray_payment')
      .on(table.checkoutId, table.paymentRef)
      .where(sql`order_id is null`),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    check('owed_or_refunded', sql`(${table.dueAt} is null) <> (${table.refundedAt} is null)`),
  ],
);

/** The local provider's own books. Its key lets it take money once for a checkout. */
export const localPayments = pgTable(
  'local_payments',
  {
    checkoutId: uuid().notNull(),
    status: text().$type<PaymentOutcome>().notNull(),
    paymentRef: text().notNull(),
    amountKrw: won().notNull(),
    at: moment().notNull(),
    /** Until its callback is acknowledged: when to send it. */
    dueAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.checkoutId, table.status] }),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);

export const localRefunds = pgTable('local_refunds', {
  idempotencyKey: text().primaryKey(),
  checkoutId: uuid().notNull(),
  amountKrw: won().notNull(),
  at: moment().notNull(),
});
