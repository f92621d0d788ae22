import type { MediaKind } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';
import { member } from '../accounts/tables';
import type { ClipFacts } from './probe';

export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey(),
    ownerId: member(),
    /** A `private_image` is served only at an address that was signed for its viewer. */
    kind: text().$type<MediaKind | 'private_image'>().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    contentType: text().notNull(),
    /** Null for a photo. */
    clip: jsonb().$type<ClipFacts>(),
    createdAt: moment().notNull(),
    /** When the clean-up takes it. Null for a photo in use, and for a clip that a render is using. */
    expiresAt: moment(),
    /** Something has stopped showing this photo. A sweep will find out if anything else does. */
    mayBeUnused: boolean().notNull().default(false),
    /** Nothing shows this photo any more, so it is not served. Until it expires, it can be claimed. */
    isReleased: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.expiresAt),
    index('photos_to_check')
      .on(table.id)
      .where(sql`may_be_unused`),
  ],
);

/** Files that are entering the store, and that no upload's or video's row names yet. */
export const orphanFiles = pgTable('loose_files', {
  id: uuid().primaryKey(),
  extensions: text().array().notNull(),
  expiresAt: moment().notNull(),
});
