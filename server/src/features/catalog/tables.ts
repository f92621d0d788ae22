import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { changeMark, moment, searchIndex } from '../../platform/db';
import { member } from '../accounts/tables';

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey(),
    sellerId: member(),
    title: text().notNull(),
    description: text().notNull(),
    imageIds: uuid().array().notNull(),
    options: text().array().notNull(),
    optionLabels: text().array().notNull().default([]),
    preferenceItemIds: smallint().array().notNull(),
    /** Set once it is withdrawn from sale. */
    hiddenBy: text().$type<'seller' | 'operator'>(),
    searchText: text().notNull(),
    /** Moves when what the product means to the ranking changes, and not with stock or price. */
    changedIn: changeMark(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.sellerId, table.id),
    index().on(table.changedIn),
    searchIndex('products_search'),
  ],
);

/**
 * What is priced and counted: one row for each option, or one for the product if its options share.
 * A purchase locks these rows and never the product's.
 */
export const skus = pgTable(
  'skus',
  {
    id: uuid().primaryKey(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** Null on the row that all options share. */
    option: text(),
    priceKrw: integer().notNull(),
    /** Units on sale now: what checkouts hold is already taken off. */
    stock: integer().notNull(),
    /** Units that orders hold or have bought, less those cancelled or refunded. */
    taken: integer().notNull().default(0),
    /** The seller set its stock to 0, so cancelled units stay off sale. */
    isMarkedSoldOut: boolean().notNull().default(false),
    /** Its option was removed. The row stays for the orders that name it. */
    isRetired: boolean().notNull().default(false),
    /** Rises with every change to the product, other than by an order. */
    revision: integer().notNull().default(0),
  },
  (table) => [index().on(table.productId), check('stock_not_negative', sql`${table.stock} >= 0`)],
);

/** The taken units that are not paid for yet. Kept apart, so that paying locks no shared row. */
export const stockHolds = pgTable(
  'stock_holds',
  { orderId: uuid().notNull(), skuId: uuid().notNull(), units: integer().notNull() },
  (table) => [primaryKey({ columns: [table.orderId, table.skuId] }), index().on(table.skuId)],
);

/** A SKU's stock is the sum of its moves. */
export const stockMoves = pgTable(
  'stock_moves',
  {
    id: uuid().primaryKey(),
    skuId: uuid()
      .notNull()
      .references(() => skus.id),
    units: integer().notNull(),
    reason: text().$type<'listed' | 'edited' | 'reserved' | 'released' | 'written_off'>().notNull(),
    /** Set on moves to and from an order. */
    orderId: uuid(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.skuId)],
);
