import { integer, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';

import { member } from '../accounts/tables';

/** A line names its product with no foreign key, whose check would lock a best-seller's row. */
export const cartItems = pgTable(
  'cart_items',
  {
    id: uuid().primaryKey(),
    userId: member(),
    productId: uuid().notNull(),
    option: text(),
    qty: smallint().notNull(),
    unitPriceKrw: integer().notNull(),
  },
  (table) => [
    unique('cart_line').on(table.userId, table.productId, table.option).nullsNotDistinct(),
  ],
);
