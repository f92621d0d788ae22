import { bigint, date, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

/** A creator's viewing figures for a Seoul day that no event can reach any more. Only a cache. */
export const closedDays = pgTable(
  'closed_days',
  {
    creatorId: uuid().notNull(),
    day: date().notNull(),
    views: integer().notNull(),
    watchMs: bigint({ mode: 'number' }).notNull(),
    productClicks: integer().notNull(),
    visitorViews: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.creatorId, table.day] })],
);
