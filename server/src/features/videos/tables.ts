import type {
  Edit,
  Localized,
  Moment,
  PresetParams,
  RecipeSlot,
  VideoStatus,
  Visibility,
} from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { changeMark, entryNumber, moment, searchIndex } from '../../platform/db';
import { member } from '../accounts/tables';
import { products } from '../catalog/tables';

export const presets = pgTable('presets', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  nameKo: text().notNull(),
  params: jsonb().$type<PresetParams>().notNull(),
  /** A retired preset or recipe is no longer offered, but drafts that have it still publish. */
  active: boolean().notNull().default(true),
});

export const recipes = pgTable('recipes', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  nameKo: text().notNull(),
  slots: jsonb().$type<RecipeSlot[]>().notNull(),
  presetId: uuid().references(() => presets.id),
  active: boolean().notNull().default(true),
});

export const videos = pgTable(
  'videos',
  {
    id: uuid().primaryKey(),
    creatorId: member(),
    caption: text().notNull(),
    searchText: text().notNull(),
    visibility: text().$type<Visibility>().notNull(),
    status: text().$type<VideoStatus>().notNull(),
    durationMs: integer().notNull(),
    /** Names the rendered file and its cover, for as long as they are on disk. */
    mediaId: uuid(),
    /** False until a video that an earlier release rendered has been given one. */
    hasSmallRendition: boolean().notNull().default(false),
    /** When a worker last set out to give it one. */
    smallRenditionTriedAt: moment(),
    moments: jsonb().$type<Moment[]>().notNull().default([]),
    presetId: uuid(),
    recipeId: uuid(),
    failure: jsonb().$type<Localized>(),
    /** When others could first see it: published, and not a draft. It never moves again. */
    publishedAt: moment(),
    premiereId: uuid(),
    premiereEndsAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.creatorId, table.id),
    searchIndex('videos_search'),
    index('videos_failed')
      .on(table.id)
      .where(sql`status = 'failed'`),
    index('videos_to_shrink')
      .on(table.id)
      .where(sql`status = 'published' and not has_small_rendition`),
    index('videos_to_delete')
      .on(table.id)
      .where(sql`status = 'removed' and media_id is not null`),
  ],
);

const video = () =>
  uuid()
    .notNull()
    .references(() => videos.id);

/** The edit list that a video is rendered from, and how that work stands. */
export const renders = pgTable(
  'renders',
  {
    videoId: video().primaryKey(),
    creatorId: uuid().notNull(),
    requestKey: text(),
    requestHash: text().notNull(),
    edit: jsonb().$type<Edit>().notNull(),
    /** The preset as it was when the edit was checked against it. */
    look: jsonb().$type<PresetParams>().notNull(),
    coverMs: integer().notNull(),
    /** The attempt under way. Null while the render waits for a worker. */
    attemptId: uuid(),
    attempts: smallint().notNull().default(0),
    /** Past this, an attempt counts as stalled. With none, when the wait began. Null once it has ended. */
    leaseEndsAt: moment(),
  },
  (table) => [unique().on(table.creatorId, table.requestKey), index().on(table.leaseEndsAt)],
);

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
    ordinal: integer('slot').notNull().generatedByDefaultAsIdentity(),
    views: integer().notNull().default(0),
    likes: integer().notNull().default(0),
    comments: integer().notNull().default(0),
    shares: integer().notNull().default(0),
    /** Likes, and each member's first few comments, less the creator's own. */
    reactions: integer().notNull().default(0),
    /** Moves with these counts, and with the video's status, visibility and tags. */
    changedIn: changeMark(),
  },
  (table) => [index().on(table.changedIn), index().on(table.ordinal)],
);

/** Something that a member does to a video at most once. */
const memberMark = () => ({ userId: member(), videoId: video() });

export const likes = pgTable('likes', { ...memberMark(), seq: entryNumber() }, (table) => [
  primaryKey({ columns: [table.userId, table.videoId] }),
  index().on(table.userId, table.seq),
]);
export const shares = pgTable('shares', memberMark(), (table) => [
  primaryKey({ columns: [table.userId, table.videoId] }),
]);
