import type { Business } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';

/** Every version stays, since members' agreements name them. */
export const policyVersions = pgTable('policy_versions', {
  version: integer().primaryKey(),
  terms: text().notNull(),
  privacy: text().notNull(),
  publishedAt: moment().notNull(),
});

export const marketplace = pgTable(
  'marketplace',
  { id: boolean().primaryKey(), supportContact: text(), business: jsonb().$type<Business>() },
  () => [check('one_row', sql`id`)],
);

export const refusedWords = pgTable('refused_words', {
  id: uuid().primaryKey(),
  word: text().notNull(),
  /** The word as search folds it. */
  key: text().notNull().unique(),
});
