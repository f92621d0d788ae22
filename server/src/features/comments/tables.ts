import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';
import { users } from '../accounts/tables';
import { videos } from '../videos/tables';

/** A deleted comment keeps its row, without text or author, only while it has replies. */
export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    videoId: uuid()
      .notNull()
      .references(() => videos.id),
    authorId: uuid().references(() => users.id),
    /** Always a top-level comment, whose row is locked by every change to its thread. */
    parentId: uuid(),
    text: text().notNull(),
    deleted: boolean().notNull().default(false),
    /** While its author is suspended. It is then in no count. */
    hidden: boolean().notNull().default(false),
    replyCount: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('comments_top_level')
      .on(table.videoId, table.id)
      .where(sql`parent_id is null`),
    index('comments_replies')
      .on(table.parentId, table.id)
      .where(sql`parent_id is not null`),
    index().on(table.authorId),
    check('deleted_is_erased', sql`not deleted or (text = '' and author_id is null)`),
  ],
);
