import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';

import { changeMark, moment, searchIndex } from '../../platform/db';
import { member } from '../accounts/tables';

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey(),
    sellerId: member(),
    title: text().notNull(),
    description: text().notNull(),
    priceKrw: integer().notNull(),
    /** Units on sale now: what checkouts hold is already taken off. */
    stock: integer().notNull(),
    imageIds: uuid().array().notNull(),
    options: text().array().notNull(),
    preferenceItemIds: smallint().array().notNull(),
    /** Set once it is withdrawn from sale. */
    hiddenBy: text().$type<'seller' | 'operator'>(),
    searchText: text().notNull(),
    /** A digest of the idempotency key and the body of the request that made it. */
    requestHash: text(),
    /** Moves when what the product means to the ranking changes, and not with stock or price. */
    changedIn: changeMark(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.sellerId, table.id),
    unique().on(table.sellerId, table.requestHash),
    index().on(table.changedIn),
    searchIndex('products_search'),
    check('stock_not_negative', sql`${table.stock} >= 0`),
  ],
);

/** A product's stock is the sum of its moves. */
export const stockMoves = pgTable(
  'stock_moves',
  {
    id: uuid().primaryKey(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    units: integer().notNull(),
    reason: text().$type<'listed' | 'edited' | 'reserved' | 'released'>().notNull(),
    orderId: uuid(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.productId)],
);
