import type { MediaKind } from '@bogosa/contract';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';
import { users } from '../accounts/tables';

export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<MediaKind>().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    createdAt: moment().notNull(),
    /** Null until a product, an avatar or a video uses it. */
    claimedAt: moment(),
  },
  (table) => [index().on(table.ownerId)],
);
