import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { entryNumber } from '../../platform/db';
import { member } from '../accounts/tables';

const productMarks = (name: string) =>
  pgTable(name, { userId: member(), productId: uuid().notNull(), seq: entryNumber() }, (table) => [
    primaryKey({ columns: [table.userId, table.productId] }),
    index().on(table.userId, table.seq),
  ]);

export const savedProducts = productMarks('saved_products');
export const viewedProducts = productMarks('viewed_products');

export type ProductMarks = typeof savedProducts;
