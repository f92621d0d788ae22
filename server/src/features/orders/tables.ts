import type {
  Address,
  CancelReason,
  ClaimReason,
  ClaimStatus,
  OrderMove,
  OrderStatus,
  RefundCause,
} from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment, won } from '../../platform/db';
import { member } from '../accounts/tables';
import type { ClaimedUnits, Units } from './units';
import { tapOrigin } from '../activity/tables';

/** One payment for one or more orders. */
export const checkouts = pgTable(
  'checkouts',
  {
    id: uuid().primaryKey(),
    buyerId: member(),
    idempotencyKey: text().notNull(),
    requestHash: text().notNull(),
    fromCart: boolean().notNull(),
    totalKrw: won().notNull(),
    status: text().$type<'pending' | 'paid' | 'cancelled'>().notNull(),
    /** Set once its total has been taken. On a cancelled checkout, the money came too late. */
    paymentRef: text(),
    expiresAt: moment().notNull(),
    /** While pending: when to ask the provider, so as to expire it. */
    dueAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique('checkout_key').on(table.buyerId, table.idempotencyKey),
    index().on(table.buyerId, table.id),
    index('checkouts_pending')
      .on(table.buyerId)
      .where(sql`status = 'pending'`),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    check('paid_has_payment', sql`${table.status} <> 'paid' or ${table.paymentRef} is not null`),
  ],
);

export const checkout = () =>
  uuid()
    .notNull()
    .references(() => checkouts.id);

/** What one seller owes one buyer. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    /** Eight digits with no leading zero, which a spreadsheet leaves as they are. */
    number: integer().generatedByDefaultAsIdentity({ startWith: 10_000_001 }).unique(),
    checkoutId: checkout(),
    buyerId: uuid().notNull(),
    sellerId: member(),
    shopName: text().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    totalKrw: won().notNull(),
    /** Null once the buyer has deleted their account. */
    address: jsonb().$type<Address>(),
    carrier: text(),
    trackingNo: text(),
    /** From then on its seller sees it, whatever becomes of it. */
    paidAt: moment(),
    addressChangedAt: moment(),
    /** When it was flagged for not having shipped in time. */
    lateAt: moment(),
    shipmentCorrectedAt: moment(),
    /** While shipped: when it counts as delivered. */
    deliversAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.checkoutId),
    index().on(table.buyerId, table.id),
    index()
      .on(table.sellerId, table.id)
      .where(sql`paid_at is not null`),
    index().on(table.sellerId, table.status, table.id),
    index('orders_to_ship')
      .on(table.lateAt, table.paidAt)
      .where(sql`status = 'paid'`),
    index()
      .on(table.deliversAt)
      .where(sql`delivers_at is not null`),
  ],
);

export const order = () => uuid().references(() => orders.id);

/**
 * A copy of the product as it was bought, of which only refunds change anything. It names the product
 * and its SKU with no foreign key, whose check would lock a best-seller's row.
 */
export const orderLines = pgTable(
  'order_lines',
  {
    id: uuid().primaryKey(),
    orderId: order().notNull(),
    productId: uuid().notNull(),
    skuId: uuid().notNull(),
    title: text().notNull(),
    imageId: uuid(),
    option: text(),
    qty: smallint().notNull(),
    refundedQty: smallint().notNull().default(0),
    unitPriceKrw: integer().notNull(),
    preferenceItemIds: smallint().array().notNull(),
    attributedVideoId: uuid(),
    /** Who earns on the line. Null with no attributed video, and on a creator's own purchase. */
    creatorId: uuid(),
    ...tapOrigin(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.imageId),
    check('unit_is_refunded_once', sql`${table.refundedQty} between 0 and ${table.qty}`),
    check('line_is_positive', sql`${table.qty} > 0 and ${table.unitPriceKrw} > 0`),
  ],
);

/** One row for each status that an order has entered; the key lets it enter each only once. */
export const orderHistory = pgTable(
  'order_history',
  {
    orderId: order().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    move: text().$type<OrderMove>().notNull(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.status] })],
);

/** A buyer's request for the money of some units. */
export const claims = pgTable(
  'claims',
  {
    id: uuid().primaryKey(),
    orderId: order().notNull(),
    sellerId: member(),
    idempotencyKey: text().notNull(),
    requestHash: text().notNull(),
    status: text().$type<ClaimStatus>().notNull(),
    reason: text().$type<ClaimReason>().notNull(),
    units: jsonb().$type<ClaimedUnits[]>().notNull(),
    note: text(),
    photoIds: uuid().array().notNull(),
    sellerNote: text(),
    operatorNote: text(),
    /** While open: when it goes to the operator. */
    answerBy: moment(),
    disputedAt: moment(),
    endedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique('claim_key').on(table.orderId, table.idempotencyKey),
    index('claims_undecided')
      .on(table.sellerId)
      .where(sql`ended_at is null`),
    index()
      .on(table.answerBy)
      .where(sql`answer_by is not null`),
    check(
      'undecided_or_ended',
      sql`(${table.status} in ('open', 'disputed')) = (${table.endedAt} is null)`,
    ),
  ],
);

/** Which units an order gives the money back for, and why. The debt to pay has the same id. */
export const orderRefunds = pgTable(
  'order_refunds',
  {
    id: uuid().primaryKey(),
    orderId: order().notNull(),
    cause: text().$type<RefundCause>().notNull(),
    cancelReason: text().$type<CancelReason>(),
    note: text(),
    units: jsonb().$type<Units[]>().notNull(),
    amountKrw: won().notNull(),
    /** Of an operator's request. */
    idempotencyKey: text(),
    requestHash: text(),
    createdAt: moment().notNull(),
    refundedAt: moment(),
  },
  (table) => [unique('order_refund_key').on(table.orderId, table.idempotencyKey)],
);
