import type { VideoStatus, Visibility } from '@bogosa/contract';
import { index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { changeMark, moment, searchIndex } from '../../platform/db';
import { users } from '../accounts/tables';
import { products } from '../catalog/tables';

export const videos = pgTable(
  'videos',
  {
    id: uuid().primaryKey(),
    creatorId: uuid()
      .notNull()
      .references(() => users.id),
    caption: text().notNull(),
    searchText: text().notNull(),
    visibility: text().$type<Visibility>().notNull(),
    status: text().$type<VideoStatus>().notNull(),
    durationMs: integer().notNull(),
    /** When others could first see it: published, and not a draft. It never moves again. */
    publishedAt: moment(),
    premiereId: uuid(),
    premiereEndsAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.creatorId, table.id), searchIndex('videos_search')],
);

const video = () =>
  uuid()
    .notNull()
    .references(() => videos.id);

export const productTags = pgTable(
  'product_tags',
  {
    videoId: video(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    position: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.videoId, table.productId] }),
    index().on(table.productId, table.videoId),
  ],
);

/** Every video has one, made with it. */
export const videoStats = pgTable(
  'video_stats',
  {
    videoId: video().primaryKey(),
    /** The video's place in each process's feed index. */
    slot: integer().notNull().generatedByDefaultAsIdentity(),
    views: integer().notNull().default(0),
    likes: integer().notNull().default(0),
    comments: integer().notNull().default(0),
    /** Likes and comments, less the creator's own. */
    reactions: integer().notNull().default(0),
    /** Moves with these counts, and with the video's status, visibility and tags. */
    changedIn: changeMark(),
  },
  (table) => [index().on(table.changedIn), index().on(table.slot)],
);

export const likes = pgTable(
  'likes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    videoId: video(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.videoId] })],
);
