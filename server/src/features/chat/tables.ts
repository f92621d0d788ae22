import type { ConversationKind } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';
import { member } from '../accounts/tables';
import { products } from '../catalog/tables';
import { videos } from '../videos/tables';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    kind: text().$type<ConversationKind>().notNull(),
    /** A DM's two member ids, in order, so that a pair has one conversation. */
    pair: text().unique(),
    videoId: uuid().references(() => videos.id),
    endsAt: moment(),
    /** Taken under this row's lock, so messages commit in the order of their numbers. */
    lastSeq: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  () => [
    check(
      'dm_or_live',
      sql`case kind when 'dm' then pair is not null else video_id is not null and ends_at is not null end`,
    ),
  ],
);

const conversation = () =>
  uuid()
    .notNull()
    .references(() => conversations.id);

/** Each member's side of a DM. A live chat has none: whoever sees its video is in. */
export const dmSides = pgTable(
  'dm_sides',
  {
    conversationId: conversation(),
    memberId: member(),
    peerId: member(),
    readSeq: integer().notNull().default(0),
    /** Orders the inbox. A DM with no message yet is in nobody's. */
    lastMessageId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.memberId] }),
    index().on(table.memberId, table.lastMessageId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: conversation(),
    seq: integer().notNull(),
    senderId: member(),
    clientId: text().notNull(),
    text: text().notNull(),
    productId: uuid().references(() => products.id),
    createdAt: moment().notNull(),
    /** The row stays, emptied, so that sending its `clientId` again cannot bring it back. */
    removedAt: moment(),
  },
  (table) => [
    unique('messages_in_order').on(table.conversationId, table.seq),
    unique('messages_sent_once').on(table.senderId, table.clientId, table.conversationId),
  ],
);
