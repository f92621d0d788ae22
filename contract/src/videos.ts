import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { productSummarySchema } from './catalog';
import { editSchema, presetSchema, recipeSchema, subtitleSchema, timeField } from './edits';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, flag, id, list, shown, text, withoutRepeats } from './fields';
import { limits } from './limits';
import { LANGUAGES } from './localized';
import { signedQuery } from './media';
import { momentSchema } from './moments';

export const VISIBILITIES = ['public', 'followers', 'draft'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const VIDEO_STATUSES = [
  'uploading',
  'processing',
  'published',
  'failed',
  'removed',
] as const;
export type VideoStatus = (typeof VIDEO_STATUSES)[number];

export const VIDEO_TRANSITIONS: Record<VideoStatus, readonly VideoStatus[]> = {
  uploading: ['processing', 'failed', 'removed'],
  processing: ['published', 'failed', 'removed'],
  published: ['removed'],
  failed: ['uploading', 'removed'],
  removed: [],
};

export const videoSchema = yup.object({
  id: shown.id,
  creatorId: shown.id,
  creator: userSummarySchema,
  /** The rendered file. It, `url` and `coverUrl` are null until the video is published. */
  mediaId: shown.id.nullable(),
  url: shown.text.nullable(),
  /** The sizes in which it can be played, tallest first. The first is `url`. */
  renditions: shown.list(yup.object({ height: shown.integer, url: shown.text })),
  coverUrl: shown.text.nullable(),
  caption: shown.text,
  durationSec: shown.integer,
  durationMs: shown.integer,
  visibility: choice(VISIBILITIES).required(),
  status: choice(VIDEO_STATUSES).required(),
  /** Why the render failed. */
  failure: shown.localized.nullable(),
  presetId: shown.text.nullable(),
  recipeId: shown.text.nullable(),
  products: shown.list(productSummarySchema),
  /** Earliest first, and only of `products`. */
  moments: shown.list(momentSchema),
  viewCount: shown.integer,
  likeCount: shown.integer,
  commentCount: shown.integer,
  /** How many members have shared its link. */
  shareCount: shown.integer,
  /** The viewer likes the video. */
  isLiked: shown.flag,
  /** The viewer follows its creator. */
  isFollowed: shown.flag,
  premiere: yup.object({ conversationId: shown.id, endsAt: shown.time }).nullable(),
  createdAt: shown.time,
});
export type Video = yup.InferType<typeof videoSchema>;

const { video } = limits;

export const TOO_MANY_TAGS = {
  en: `You can tag up to ${video.tags} products`,
  ko: `상품은 ${video.tags}개까지 태그할 수 있어요`,
};
const tagsField = list(id().required(), video.tags, TOO_MANY_TAGS).transform(withoutRepeats);
const momentsField = list(momentSchema, video.moments);

/** What a creator says about a video, as opposed to how it is cut. */
export const videoDetailsSchema = yup.object({
  caption: text(video.caption).defined(),
  visibility: choice(VISIBILITIES).required(),
  productIds: tagsField.required(),
  moments: momentsField,
});
export type VideoDetails = yup.InferType<typeof videoDetailsSchema>;

const sentVideoSchema = yup.object({
  video: videoSchema,
  edit: editSchema.required(),
  coverMs: shown.integer,
});
export type SentVideo = yup.InferType<typeof sentVideoSchema>;

export const videoCalls = {
  createVideo: endpoint({
    summary: 'Publish a video from an edit list',
    method: 'post',
    path: '/videos',
    access: 'creator',
    idempotencyKey: 'optional',
    body: videoDetailsSchema.shape({
      coverMs: timeField,
      edit: editSchema.required(),
      /** If this key has made a video already, make it what this request says. Otherwise 409. */
      amend: flag(),
      /** With `amend`: if that video is published with another cut, remove it. Otherwise 409. */
      replace: flag(),
    }),
    response: videoSchema,
    status: 202,
  }),
  getSentVideo: endpoint({
    summary: 'Read what has become of the video that you sent with an idempotency key',
    method: 'get',
    path: '/me/sent-video',
    access: 'creator',
    query: yup.object({ key: text(200).required() }),
    response: sentVideoSchema,
  }),
  getVideo: endpoint({
    summary: 'Read a video',
    method: 'get',
    path: '/videos/:id',
    access: 'visitor',
    response: videoSchema,
  }),
  updateVideo: endpoint({
    summary: "Edit your video's caption, visibility, tags or moments",
    method: 'patch',
    path: '/videos/:id',
    access: 'member',
    body: yup.object({
      caption: text(video.caption),
      visibility: choice(VISIBILITIES),
      productIds: tagsField,
      /** The whole list. Left out, a product's moments stay for as long as its tag does. */
      moments: momentsField,
    }),
    response: videoSchema,
  }),
  removeVideo: endpoint({
    summary: 'Remove your video',
    method: 'delete',
    path: '/videos/:id',
    access: 'member',
  }),
  retryVideo: endpoint({
    summary: 'Render your failed video again',
    method: 'post',
    path: '/videos/:id/retry',
    access: 'member',
    body: yup.object({ edit: editSchema.optional().default(undefined), coverMs: timeField }),
    response: videoSchema,
  }),
  shareVideo: endpoint({
    summary: "Record that you shared a video's link, which counts once",
    method: 'put',
    path: '/videos/:id/share',
    access: 'member',
    response: videoSchema.pick(['shareCount']),
  }),
  getVideoFile: endpoint({
    summary: "Load a video's bytes",
    method: 'get',
    path: '/videos/:id/video.mp4',
    access: 'public',
    query: signedQuery,
    produces: 'video/mp4',
  }),
  getSmallVideoFile: endpoint({
    summary: "Load a video's small rendition",
    method: 'get',
    path: '/videos/:id/small.mp4',
    access: 'public',
    query: signedQuery,
    produces: 'video/mp4',
  }),
  getVideoCover: endpoint({
    summary: "Load a video's cover",
    method: 'get',
    path: '/videos/:id/cover.jpg',
    access: 'public',
    query: signedQuery,
    produces: 'image/jpeg',
  }),
  listMemberVideos: endpoint({
    summary: "List a member's videos, newest first",
    method: 'get',
    path: '/users/:id/videos',
    access: 'visitor',
    query: pageQuery,
    response: page(videoSchema),
  }),
  listProductVideos: endpoint({
    summary: 'List the videos that tag a product, newest first',
    method: 'get',
    path: '/products/:id/videos',
    access: 'visitor',
    query: pageQuery,
    response: page(videoSchema),
  }),
  listPresets: endpoint({
    summary: 'List the presets',
    method: 'get',
    path: '/presets',
    access: 'member',
    response: page(presetSchema),
  }),
  listRecipes: endpoint({
    summary: 'List the recipes',
    method: 'get',
    path: '/recipes',
    access: 'member',
    response: page(recipeSchema),
  }),
  draftSubtitles: endpoint({
    summary: "Draft subtitles from an edit's speech",
    method: 'post',
    path: '/subtitles/draft',
    access: 'creator',
    body: yup.object({ edit: editSchema.required(), language: choice(LANGUAGES) }),
    response: yup.object({ subtitles: shown.list(subtitleSchema) }),
  }),
};
