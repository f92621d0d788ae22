import type { EarningStatus, EarningStep, VoidReason } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment, won } from '../../platform/db';
import { member } from '../accounts/tables';
import { tapOrigin } from '../activity/tables';

/** A copy of each paid order line that a video led to, even one too small to earn a won. */
export const attributedSales = pgTable(
  'attributed_sales',
  {
    lineId: uuid().primaryKey(),
    orderId: uuid().notNull(),
    creatorId: uuid().notNull(),
    videoId: uuid().notNull(),
    productId: uuid().notNull(),
    title: text().notNull(),
    unitPriceKrw: integer().notNull(),
    qty: integer().notNull(),
    ...tapOrigin(),
    /** The Seoul day on which it was paid. */
    day: date().notNull(),
    isCancelled: boolean().notNull().default(false),
  },
  (table) => [index().on(table.orderId)],
);

export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey(),
    creatorId: member(),
    amountKrw: won().notNull(),
    earningCount: integer().notNull(),
    /** The account as it was then. Both are emptied when the creator deletes their account. */
    bankName: text().notNull(),
    accountMasked: text().notNull(),
    reference: text().notNull(),
    operatorId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.creatorId, table.id),
    check('payout_is_positive', sql`${table.amountKrw} > 0`),
  ],
);

/** A trigger in the migrations freezes what was earned, and lets each leave pending only once. */
export const earnings = pgTable(
  'earnings',
  {
    id: uuid().primaryKey(),
    lineId: uuid()
      .notNull()
      .unique('one_earning_per_line')
      .references(() => attributedSales.lineId),
    orderId: uuid().notNull(),
    creatorId: uuid().notNull(),
    videoId: uuid().notNull(),
    amountKrw: won().notNull(),
    status: text().$type<EarningStatus>().notNull().default('pending'),
    settlesBy: moment(),
    voidReason: text().$type<VoidReason>(),
    payoutId: uuid().references(() => payouts.id),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.creatorId, table.id),
    index().on(table.creatorId, table.status, table.id),
    check('earning_is_positive', sql`${table.amountKrw} > 0`),
    check('void_has_reason', sql`(${table.status} = 'voided') = (${table.voidReason} is not null)`),
    check('only_settled_is_paid', sql`${table.payoutId} is null or ${table.status} = 'settled'`),
  ],
);

/** Append-only, by a trigger in the migrations. */
export const earningHistory = pgTable(
  'earning_history',
  {
    earningId: uuid()
      .notNull()
      .references(() => earnings.id),
    step: text().$type<EarningStep>().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.earningId, table.step] }),
    uniqueIndex('one_ending_per_earning')
      .on(table.earningId)
      .where(sql`step in ('settled', 'voided')`),
  ],
);

/** A creator's running totals. The row is also the lock on their sales roll-ups. */
export const earningTotals = pgTable(
  'earning_totals',
  {
    creatorId: member().primaryKey(),
    pendingKrw: won().notNull(),
    settledKrw: won().notNull().default(0),
    paidOutKrw: won().notNull().default(0),
    version: bigint({ mode: 'number' }).notNull().default(1),
  },
  (table) => [
    check(
      'totals_in_range',
      sql`${table.pendingKrw} >= 0 and ${table.paidOutKrw} between 0 and ${table.settledKrw}`,
    ),
  ],
);

const daySales = () => ({
  day: date().notNull(),
  orders: integer().notNull(),
  salesKrw: won().notNull(),
  earnedKrw: won().notNull(),
});

/** What one of a video's products sold on one Seoul day, less cancelled orders. */
export const videoSaleDays = pgTable(
  'video_sale_days',
  { videoId: uuid().notNull(), productId: uuid().notNull(), ...daySales() },
  (table) => [primaryKey({ columns: [table.videoId, table.day, table.productId] })],
);

/** The same, over all of a creator's videos. */
export const creatorSaleDays = pgTable(
  'creator_sale_days',
  { creatorId: uuid().notNull(), ...daySales() },
  (table) => [primaryKey({ columns: [table.creatorId, table.day] })],
);

/** What the taps in one of a video's seconds have sold over all time, less what was refunded. */
export const videoSaleSeconds = pgTable(
  'video_sale_seconds',
  {
    videoId: uuid().notNull(),
    second: smallint().notNull(),
    salesKrw: won().notNull(),
    /** The part of those sales that came from shared links. */
    linkSalesKrw: won().notNull(),
    earnedKrw: won().notNull(),
  },
  (table) => [primaryKey({ columns: [table.videoId, table.second] })],
);

export const payoutAccounts = pgTable('payout_accounts', {
  creatorId: member().primaryKey(),
  bankName: text().notNull(),
  holderName: text().notNull(),
  accountMasked: text().notNull(),
  /** The full number, encrypted. */
  accountSealed: text().notNull(),
  verified: boolean().notNull(),
  /** Rises with every edit, so that an operator verifies only what they looked at. */
  revision: integer().notNull().default(1),
  updatedAt: moment().notNull(),
});
