import type { MediaKind } from '@bogosa/contract';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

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
  },
  (table) => [index().on(table.ownerId), index().on(table.expiresAt)],
);
