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

/** A payment that was opened at the provider. A checkout gets one each time that its page is opened. */
export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    id: uuid().primaryKey(),
    checkoutId: checkout(),
    /** Random, and in the return address alone. */
    returnKey: uuid().notNull().unique(),
    /** Where the browser goes on to from there. */
    resultUrl: text().notNull(),
    /** The module's own JSON. As text, so that it gets back exactly what it gave. */
    memo: text(),
    /** How many times the provider has been asked to take the money. */
    approvals: integer().notNull().default(0),
    /** Set while it is being asked. */
    approvingSince: moment(),
    /** Until then the last approval may still take the money. */
    inDoubtUntil: moment(),
    /** While an approval has no outcome: when to look it up. */
    dueAt: moment(),
  },
  (table) => [
    index().on(table.checkoutId),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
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
