import type { EarningStatus, RefundReason, Role } from '@bogosa/contract';
import { type SQL, sql } from 'drizzle-orm';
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
import { tapOrigin } from '../activity/tables';

export type Stage = 'pending' | 'settled' | 'payable';

export type EntryKind =
  'sale' | 'settlement' | 'release' | 'hold' | 'refund' | 'set_aside' | 'payout' | 'payout_failure';

/** The entries that change what is owed. The rest move it from one figure to another. */
export const CHANGES_WHAT_IS_OWED: SQL = sql`kind in ('sale', 'refund', 'payout')`;
/** What an entry adds to what is owed, or a balance's row holds of it. */
export const OWED_KRW: SQL = sql`(pending_krw + settled_krw - paid_out_krw)`;
export const AWAITS_RELEASE: SQL = sql`stage = 'settled' and not is_held`;
export const AWAITS_PAYOUT: SQL = sql`stage = 'payable' and earning_status = 'settled' and payout_id is null`;

/** Each paid order line, and where its money stands. A trigger freezes what was sold. */
export const sales = pgTable(
  'sales',
  {
    orderId: uuid().notNull(),
    lineId: uuid().notNull(),
    sellerId: uuid().notNull(),
    /** With the video, null unless a tap in someone else's video led to the sale. */
    creatorId: uuid(),
    videoId: uuid(),
    ...tapOrigin(),
    productId: uuid().notNull(),
    title: text().notNull(),
    unitPriceKrw: integer().notNull(),
    qty: integer().notNull(),
    /** The commission's rate on the day of the sale, or 0 with no creator. */
    ratePercent: smallint().notNull(),
    paidAt: moment().notNull(),
    /** With its status, null unless the line earned a creator at least a won. */
    earningId: uuid(),
    earningStatus: text().$type<EarningStatus>(),
    keptQty: integer().notNull(),
    /** Of the latest refund. */
    refundReason: text().$type<RefundReason>(),
    stage: text().$type<Stage>().notNull(),
    shippedAt: moment(),
    settlesBy: moment(),
    /** Once delivered: when the order can no longer be claimed on. */
    payableAt: moment(),
    /** The order has an undecided claim. */
    isHeld: boolean().notNull(),
    /** The payout that covers the earning. */
    payoutId: uuid(),
    /** The earning was paid out on delivery, before there was a claim window to wait for. */
    isPrepaid: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.lineId] }),
    index()
      .on(table.creatorId, table.earningId)
      .where(sql`earning_id is not null`),
    index()
      .on(table.creatorId, table.earningStatus, table.earningId)
      .where(sql`earning_id is not null`),
    index()
      .on(table.videoId, table.paidAt)
      .where(sql`video_id is not null`),
    index('sales_awaiting_release').on(table.payableAt).where(AWAITS_RELEASE),
    index('sales_awaiting_payout').on(table.creatorId).where(AWAITS_PAYOUT),
    index('settled_sales_of_creator')
      .on(table.creatorId)
      .where(sql`stage = 'settled'`),
    index('settled_sales_of_seller')
      .on(table.sellerId)
      .where(sql`stage = 'settled'`),
    index()
      .on(table.payoutId)
      .where(sql`payout_id is not null`),
    check('kept_in_range', sql`${table.keptQty} between 0 and ${table.qty}`),
  ],
);

/** `settled` is all-time, and so includes the three after it. */
const figures = () => ({
  pendingKrw: won().notNull(),
  settledKrw: won().notNull(),
  payableKrw: won().notNull(),
  setAsideKrw: won().notNull(),
  paidOutKrw: won().notNull(),
});

/**
 * Each is a signed change to one member's figures, for an order line or a payout. A trigger lets
 * them only be appended. They name members with no foreign key, whose check would lock a row.
 */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey(),
    memberId: uuid().notNull(),
    role: text().$type<Role>().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    ...figures(),
    orderId: uuid(),
    lineId: uuid(),
    /** The units sold or refunded. */
    units: integer(),
    reason: text().$type<RefundReason>(),
    payoutId: uuid(),
    at: moment().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    index('entries_of_statement')
      .on(table.memberId, table.role, table.at, table.id)
      .where(CHANGES_WHAT_IS_OWED),
    index('entries_by_time').on(table.at).where(CHANGES_WHAT_IS_OWED),
    uniqueIndex('payout_ends_once')
      .on(table.payoutId, table.role, sql`(kind = 'set_aside')`)
      .where(sql`payout_id is not null`),
    check('entry_has_cause', sql`(${table.orderId} is null) <> (${table.payoutId} is null)`),
    check('refund_has_reason', sql`(${table.kind} = 'refund') = (${table.reason} is not null)`),
  ],
);

/**
 * The entries, added up. A seller's sums are spread over stripes, so that their buyers do not queue
 * for one row. A creator has one row, which numbers their updates and guards their daily sales.
 */
export const balances = pgTable(
  'balances',
  {
    memberId: uuid().notNull(),
    role: text().$type<Role>().notNull(),
    stripe: smallint().notNull(),
    ...figures(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.role, table.stripe] })],
);

const daySales = () => ({
  day: date().notNull(),
  orders: integer().notNull(),
  salesKrw: won().notNull(),
  earnedKrw: won().notNull(),
});

/** What one of a video's products sold on one Seoul day, less what was refunded since. */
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
