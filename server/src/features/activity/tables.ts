import type { EventType } from '@bogosa/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { moment } from '../../platform/db';

/** Accepted events, kept for as long as a repeat could still arrive. Nothing reads them back. */
export const videoEvents = pgTable(
  'video_events',
  {
    userId: uuid().notNull(),
    id: uuid().notNull(),
    videoId: uuid().notNull(),
    type: text().$type<EventType>().notNull(),
    productId: uuid(),
    watchMs: integer(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.at)],
);

export interface CountedView {
  atMs: number;
  /** The watch time counted for it so far. */
  watchedMs: number;
  /** A hexadecimal number with a bit for each of the video's seconds that it has covered. */
  seconds?: string;
}

/** What one member has done with one video. */
export const viewings = pgTable(
  'viewings',
  {
    userId: uuid().notNull(),
    videoId: uuid().notNull(),
    seenAt: moment(),
    tappedAt: moment(),
    /** Oldest first, as far back as an event that was made offline can still reach. */
    countedViews: jsonb().$type<CountedView[]>().notNull().default([]),
    hasEverLiked: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.videoId] }),
    index().on(table.userId, table.seenAt),
    index().on(table.videoId),
    index('viewings_to_forget')
      .on(sql`greatest(seen_at, tapped_at)`)
      .where(sql`not has_ever_liked`),
  ],
);

/** Where a tap was made. It is copied to the order line and the sale that the tap leads to. */
export const tapOrigin = () => ({
  /** The video's second, if the app said. */
  tapSecond: smallint(),
  /** The video was opened from a shared link. */
  viaLink: boolean().notNull().default(false),
});

/** The video in which a member last tapped a product's chip. */
export const lastTaps = pgTable(
  'last_taps',
  {
    userId: uuid().notNull(),
    productId: uuid().notNull(),
    videoId: uuid().notNull(),
    creatorId: uuid().notNull(),
    ...tapOrigin(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] }), index().on(table.at)],
);

/** A video's figures for one Seoul day. */
export const videoDays = pgTable(
  'video_days',
  {
    videoId: uuid().notNull(),
    day: date().notNull(),
    creatorId: uuid().notNull(),
    views: integer().notNull(),
    watchMs: bigint({ mode: 'number' }).notNull(),
    productClicks: integer().notNull(),
    visitorViews: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.videoId, table.day] }),
    index().on(table.creatorId, table.day),
  ],
);

/** The taps on one of a video's chips on one Seoul day. */
export const chipDays = pgTable(
  'chip_days',
  {
    videoId: uuid().notNull(),
    day: date().notNull(),
    productId: uuid().notNull(),
    productClicks: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.videoId, table.day, table.productId] })],
);

/** Stands in a roll-up's key for the second of a tap that named none. */
export const NO_SECOND = -1;

/** A video's all-time figures for one of its own seconds. */
export const videoSeconds = pgTable(
  'video_seconds',
  {
    videoId: uuid().notNull(),
    second: smallint().notNull(),
    /** How many more views covered this second than the one before, so a watch writes two rows. */
    watchingChange: integer().notNull(),
    taps: integer().notNull(),
    linkTaps: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.videoId, table.second] })],
);
