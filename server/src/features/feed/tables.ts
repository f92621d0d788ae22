import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { FeedTab } from '@bogosa/contract';

import { moment } from '../../platform/db';

/** The frozen order of a feed that is being paged through. Any process can carry on from it. */
export const feedOrders = pgTable(
  'feed_orders',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    tab: text().$type<FeedTab>().notNull(),
    /** Grows by one ranking at a time, and is never reordered. */
    videoIds: uuid().array().notNull(),
    /** The last ranking left nothing over. */
    isComplete: boolean().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
