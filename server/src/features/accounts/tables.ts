import type { Business, ReportTarget } from '@bogosa/contract';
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
  uuid,
} from 'drizzle-orm/pg-core';

import { moment, searchIndex } from '../../platform/db';
import { policyVersions } from '../policies/tables';

export const HANDLE_TAKEN = 'users_handle_unique';

/** A deleted account keeps its row, emptied, so that orders and earnings still add up. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    contact: text().unique(),
    handle: text().notNull().unique(HANDLE_TAKEN),
    hasChosenHandle: boolean().notNull().default(false),
    displayName: text().notNull().default(''),
    bio: text().notNull().default(''),
    avatarUrl: text(),
    isCreator: boolean().notNull().default(false),
    /** Set for sellers only. */
    shopName: text(),
    /** The shop's name as it is searched for and compared. */
    shopKey: text(),
    business: jsonb().$type<Business>(),
    searchText: text().notNull().default(''),
    createdAt: moment().notNull(),
    deletedAt: moment(),
  },
  (table) => [
    searchIndex('users_search'),
    searchIndex('shops_search', 'shop_key'),
    index()
      .on(table.shopKey)
      .where(sql`shop_key is not null`),
    index('creators')
      .on(table.id)
      .where(sql`is_creator`),
  ],
);

/** A column that names a member. */
export const member = () =>
  uuid()
    .notNull()
    .references(() => users.id);

/** A row for as long as the member is suspended. */
export const suspensions = pgTable('suspensions', {
  memberId: member().primaryKey(),
  reason: text().notNull(),
  createdAt: moment().notNull(),
});

/** The member agreed to that version of the terms and privacy policy, and said they were 14 or over. */
export const agreements = pgTable(
  'agreements',
  {
    userId: member(),
    version: integer()
      .notNull()
      .references(() => policyVersions.version),
    acceptedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

/** A contact's latest code. */
export const signInCodes = pgTable('sign_in_codes', {
  contact: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: smallint().notNull(),
  expiresAt: moment().notNull(),
});

export const refreshTokens = pgTable(
  'refresh_tokens',
  { tokenHash: text().primaryKey(), userId: member(), expiresAt: moment().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const follows = pgTable(
  'follows',
  { followerId: member(), followeeId: member(), createdAt: moment().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId),
  ],
);

export const blocks = pgTable('blocks', { blockerId: member(), blockedId: member() }, (table) => [
  primaryKey({ columns: [table.blockerId, table.blockedId] }),
  index().on(table.blockedId),
]);

/** What a member has reported, and so no longer sees. */
export const hiddenItems = pgTable(
  'hidden_items',
  {
    userId: member(),
    targetId: uuid().notNull(),
    targetType: text().$type<ReportTarget>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.targetId] })],
);

export const preferenceItems = pgTable('preference_items', {
  id: smallint().primaryKey(),
  category: text().notNull(),
  categoryKo: text().notNull(),
  label: text().notNull(),
  labelKo: text().notNull(),
  emoji: text().notNull(),
  active: boolean().notNull().default(true),
});

export const userPreferences = pgTable(
  'user_preferences',
  {
    userId: member(),
    itemId: smallint().notNull(),
    /** The weight × 100, so that twenty steps of 0.05 make exactly 1. */
    hundredths: smallint().notNull(),
    chosen: boolean().notNull(),
    updatedAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.itemId] }),
    check('weight_in_range', sql`${table.hundredths} between 0 and 100`),
  ],
);
