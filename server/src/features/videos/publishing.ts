import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { api, BodyOf, Edit, VideoDetails } from '@bogosa/contract';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { lockByName, type Tx } from '../../platform/db';
import { digestOf } from '../../platform/digest';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { withScratchFolder } from '../media';
import { holdClips, letGoOfClips } from './clips';
import { type CheckedEdit, checkEdit } from './edits';
import { keepVideoFiles } from './files';
import { changeDetails, insertVideo, moveVideo, publishVideo, removeVideo } from './lifecycle';
import { queueRender } from './render/queue';
import { renders, videos } from './tables';
import { lockOwnVideo, lockVideo, videoNotFound, type VideoRow } from './visibility';

type Retry = BodyOf<typeof api.retryVideo>;
type Render = typeof renders.$inferSelect;
type Cut = Pick<Render, 'edit' | 'coverMs'>;

interface Amendment {
  details: VideoDetails;
  cut: Cut;
  replace?: boolean;
}

export interface RenderedVideo extends VideoDetails {
  creatorId: string;
  videoFile: string;
  /** Left out, a worker makes it later. */
  smallFile?: string;
  coverFile: string;
  durationMs: number;
}

/** The render that an earlier request with this key began. Waits for one that is being saved. */
export async function findEarlierTry(
  tx: Tx,
  creatorId: string,
  key: string,
): Promise<Render | undefined> {
  await lockByName(tx, `publish ${creatorId}`);
  const [earlier] = await tx
    .select()
    .from(renders)
    .where(and(eq(renders.creatorId, creatorId), eq(renders.requestKey, key)));
  return earlier;
}

function keyReused({ videoId }: Render): Refusal {
  const text = {
    en: 'This video was already sent, with other details',
    ko: '이미 다른 내용으로 보낸 영상이에요',
  };
  return new Refusal(409, 'key_reused', text, { videoId });
}

function alreadyPublished(videoId: string): Refusal {
  const text = {
    en: 'An earlier cut of this video is already published',
    ko: '이 영상의 이전 편집본이 이미 게시됐어요',
  };
  return new Refusal(409, 'already_published', text, { videoId });
}

async function renderOf(tx: Tx, video: VideoRow): Promise<Render> {
  const [render] = await tx.select().from(renders).where(eq(renders.videoId, video.id));
  if (!render) throw videoNotFound();
  return render;
}

/** Through JSON, as the stored edit went, which leaves out what is undefined. */
function isCutAs(render: Render, { edit, coverMs }: Cut): boolean {
  const asStored: unknown = JSON.parse(JSON.stringify(edit));
  return render.coverMs === coverMs && isDeepStrictEqual(render.edit, asStored);
}

async function startRender(
  ctx: Context,
  tx: Tx,
  video: VideoRow,
  edit: Edit,
  checked: CheckedEdit,
): Promise<void> {
  await holdClips(tx, { creatorId: video.creatorId, edit }, ctx.clock.now());
  await tx
    .update(videos)
    .set({
      durationMs: checked.durationMs,
      presetId: edit.presetId ?? null,
      recipeId: edit.recipeId ?? null,
    })
    .where(eq(videos.id, video.id));
  await queueRender(tx, video.id, ctx.clock.now());
}

/**
 * Brings an earlier try's video up to date, and gives true. A published video never changes its
 * file, so one with another cut can only be replaced: it is removed, which frees its key.
 */
async function amendVideo(
  ctx: Context,
  tx: Tx,
  { creatorId, videoId }: Render,
  { details, cut, replace }: Amendment,
): Promise<boolean> {
  const video = await lockOwnVideo(tx, creatorId, videoId);
  if (video.status === 'published' && !isCutAs(await renderOf(tx, video), cut)) {
    if (!replace) throw alreadyPublished(videoId);
    await removeVideo(tx, videoId, ctx);
    await tx.update(renders).set({ requestKey: null }).where(eq(renders.videoId, videoId));
    return false;
  }
  // The cut comes first, since the moments must fit its length.
  if (video.status !== 'published') await retryRender(ctx, tx, videoId, cut);
  await changeDetails(tx, await lockVideo(tx, videoId), details, ctx.clock.now());
  return true;
}

/** Gives the id of the video, which is `processing` unless the request is a repeat. */
export function createVideo(
  ctx: Context,
  creatorId: string,
  { amend, replace, ...request }: BodyOf<typeof api.createVideo>,
  requestKey?: string,
): Promise<string> {
  const { edit, coverMs = 0, ...details } = request;
  const requestHash = digestOf(request);
  return ctx.transaction(async (tx) => {
    const earlier = requestKey && (await findEarlierTry(tx, creatorId, requestKey));
    if (earlier) {
      if (!amend && earlier.requestHash !== requestHash) throw keyReused(earlier);
      const amendment = { details, cut: { edit, coverMs }, replace };
      if (!amend || (await amendVideo(ctx, tx, earlier, amendment))) return earlier.videoId;
    }
    const checked = await checkEdit(ctx, tx, creatorId, edit);
    const { look, durationMs } = checked;
    const video = await insertVideo(tx, { ...details, creatorId, durationMs }, ctx.clock.now());
    await tx
      .insert(renders)
      .values({ videoId: video.id, creatorId, requestKey, requestHash, edit, look, coverMs });
    await startRender(ctx, tx, video, edit, checked);
    return video.id;
  });
}

/** Renders a failed video again under the same id. One under way restarts only for another cut. */
export async function retryRender(
  ctx: Context,
  tx: Tx,
  id: string,
  retry: Retry = {},
): Promise<void> {
  const video = await lockVideo(tx, id);
  const isUnderway = video.status === 'processing';
  if (!isUnderway) {
    await moveVideo(tx, await moveVideo(tx, video, 'uploading', { failure: null }), 'processing');
  }
  const last = await renderOf(tx, video);
  const { edit = last.edit, coverMs = last.coverMs } = retry;
  if (isUnderway && isCutAs(last, { edit, coverMs })) return;
  const checked = await checkEdit(ctx, tx, video.creatorId, edit);
  await tx
    .update(renders)
    .set({ edit, coverMs, look: checked.look, attempts: 0 })
    .where(eq(renders.videoId, id));
  await startRender(ctx, tx, video, edit, checked);
  // A shorter cut may leave moments past its end.
  await changeDetails(tx, await lockVideo(tx, id), {}, ctx.clock.now());
  await letGoOfClips(tx, last, ctx.clock.now());
}

export function retryOwnRender(
  ctx: Context,
  memberId: string,
  id: string,
  retry: Retry,
): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockOwnVideo(tx, memberId, id);
    await retryRender(ctx, tx, id, retry);
  });
}

/** Publishes copies of files that are already in the delivery format, and gives the video's id. */
export async function addRenderedVideo(ctx: Context, given: RenderedVideo): Promise<string> {
  const mediaId = newId();
  await withScratchFolder(ctx.settings, async (folder) => {
    const copy = async (file: string): Promise<string> => {
      const copied = path.join(folder, newId());
      await copyFile(file, copied);
      return copied;
    };
    await keepVideoFiles(ctx, mediaId, {
      video: await copy(given.videoFile),
      cover: await copy(given.coverFile),
      ...(given.smallFile && { small: await copy(given.smallFile) }),
    });
  });
  return ctx.transaction(async (tx) => {
    const now = ctx.clock.now();
    const video = await insertVideo(tx, given, now);
    await publishVideo(tx, video, { mediaId, hasSmallRendition: Boolean(given.smallFile) }, now);
    return video.id;
  });
}
