import type { MediaKind } from '@bogosa/contract';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';
import { member } from '../accounts/tables';
import type { ClipFacts } from './probe';

export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey(),
    ownerId: member(),
    kind: text().$type<MediaKind>().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    contentType: text().notNull(),
    /** Null for a photo. */
    clip: jsonb().$type<ClipFacts>(),
    createdAt: moment().notNull(),
    /** When the clean-up takes it. Null for a photo in use; a clip is only ever lent to a render. */
    expiresAt: moment(),
    /** It is its owner's avatar and nothing else, so it goes when the avatar changes. */
    isOnlyAvatar: boolean().notNull().default(false),
  },
  (table) => [index().on(table.ownerId), index().on(table.expiresAt)],
);
