import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { endpoint, page } from './endpoint';
import { choice, decimal, flag, id, list, shown, text } from './fields';
import { limits } from './limits';
import { videoSchema } from './videos';

export const FEED_TABS = ['for_you', 'following'] as const;
export type FeedTab = (typeof FEED_TABS)[number];

/** score = (match × cosine + recency × e^(−age / decay) + engagement × rate) × followed */
export const RANKING = {
  match: 0.5,
  recency: 0.3,
  engagement: 0.2,
  followed: 2,
  decayHours: 72,
} as const;

/** The terms that a video's place in this viewer's feed comes from, before their weights. */
export const rankingTermsSchema = yup.object({
  score: shown.decimal,
  cosine: shown.decimal,
  /** The viewer's preference items that the video's products share, strongest first. */
  matchingItemIds: shown.list(shown.integer),
  recency: shown.decimal,
  ageHours: shown.decimal,
  engagement: shown.decimal,
  views: shown.integer,
  /** Likes and comments, less the creator's own. */
  reactions: shown.integer,
  isFollowed: shown.flag,
  isSeen: shown.flag,
});
export type RankingTerms = yup.InferType<typeof rankingTermsSchema>;

export const EVENT_TYPES = ['view', 'watch', 'like', 'product_click'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

const durationField = decimal(0, Number.MAX_SAFE_INTEGER);

export const videoEventSchema = yup.object({
  id: id().required(),
  type: choice(EVENT_TYPES).required(),
  videoId: id().required(),
  productId: id(),
  watchMs: durationField,
  /** Of a `watch`: where in the video it began. It goes on from the start if the video loops. */
  fromMs: durationField,
  /** Of a `product_click`: where the video was. */
  positionMs: durationField,
  /** Of a `product_click`: the video was opened from a shared link. */
  viaLink: flag(),
  /** How long ago it happened. A negative age counts as none. */
  ageMs: decimal(-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
});
export type VideoEvent = yup.InferType<typeof videoEventSchema>;

export const feedCalls = {
  getFeed: endpoint({
    summary: 'Read a page of your feed. 409 `cursor_expired` after an hour',
    method: 'get',
    path: '/feed',
    access: 'visitor',
    query: yup.object({ tab: choice(FEED_TABS), cursor: text(100) }),
    response: page(videoSchema),
  }),
  explainVideo: endpoint({
    summary: 'Read why a video ranks where it does for you',
    method: 'get',
    path: '/videos/:id/ranking',
    access: 'member',
    response: rankingTermsSchema,
  }),
  sendEvents: endpoint({
    summary:
      'Record events, each `{id, type, videoId, productId?, watchMs?, ageMs?}`. Repeated, stale and invalid ones are dropped',
    method: 'post',
    path: '/events',
    access: 'member',
    // Each is checked on its own later, so that one bad event cannot block a device's queue.
    body: yup.object({
      events: list(yup.mixed<VideoEvent>().defined().nullable(), limits.events.batch).required(),
    }),
  }),
  sendVisitorViews: endpoint({
    summary: "Count a visitor's views, which the studio shows apart and the ranking ignores",
    method: 'post',
    path: '/visitor-views',
    access: 'visitor',
    body: yup.object({ videoIds: list(id().required(), limits.request.pageSize).required() }),
  }),
  getVideoCreator: endpoint({
    summary: 'Read who made a public or followers-only video',
    method: 'get',
    path: '/videos/:id/creator',
    access: 'visitor',
    response: userSummarySchema,
  }),
  unlikeVideo: endpoint({
    summary: 'Take back your like',
    method: 'delete',
    path: '/videos/:id/like',
    access: 'member',
  }),
};
