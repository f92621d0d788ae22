import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';

export const searchQueries = pgTable(
  'search_queries',
  { userId: uuid().notNull(), text: text().notNull(), at: moment().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.text] })],
);
