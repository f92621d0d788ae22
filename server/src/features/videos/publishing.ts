import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import type { api, BodyOf, Edit, VideoDetails } from '@bogosa/contract';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { lockByName, type Tx } from '../../platform/db';
import { digestOf } from '../../platform/digest';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { holdAccount } from '../accounts';
import { claimMedia, withScratchFolder } from '../media';
import { type CheckedEdit, checkEdit, clipIdsOf } from './edits';
import { keepVideoFiles } from './files';
import { insertVideo, moveVideo, publishVideo } from './lifecycle';
import { queueRender } from './render/queue';
import { renders, videos } from './tables';
import { lockOwnVideo, lockVideo, videoNotFound, type VideoRow } from './visibility';

type Retry = BodyOf<typeof api.retryVideo>;

export interface RenderedVideo extends VideoDetails {
  creatorId: string;
  videoFile: string;
  coverFile: string;
  durationMs: number;
}

/** The video that an earlier request with this key made. A simultaneous repeat waits here. */
async function findRepeat(
  tx: Tx,
  creatorId: string,
  key: string,
  hash: string,
): Promise<string | undefined> {
  await lockByName(tx, `publish ${creatorId}`);
  const [first] = await tx
    .select()
    .from(renders)
    .where(and(eq(renders.creatorId, creatorId), eq(renders.requestKey, key)));
  if (!first || first.requestHash === hash) return first?.videoId;
  throw new Refusal(
    409,
    'key_reused',
    {
      en: 'This video was already sent, with other details',
      ko: '이미 다른 내용으로 보낸 영상이에요',
    },
    { videoId: first.videoId },
  );
}

async function startRender(
  ctx: Context,
  tx: Tx,
  video: VideoRow,
  edit: Edit,
  checked: CheckedEdit,
): Promise<void> {
  const now = ctx.clock.now();
  await claimMedia(tx, { ownerId: video.creatorId, ids: clipIdsOf(edit), kind: 'video', now });
  await tx
    .update(videos)
    .set({
      durationMs: checked.durationMs,
      presetId: edit.presetId ?? null,
      recipeId: edit.recipeId ?? null,
    })
    .where(eq(videos.id, video.id));
  await queueRender(ctx, tx, video.id);
}

/** Gives the id of the video, which is `processing` unless the request is a repeat. */
export function createVideo(
  ctx: Context,
  creatorId: string,
  request: BodyOf<typeof api.createVideo>,
  requestKey?: string,
): Promise<string> {
  const { edit, coverMs = 0, ...details } = request;
  const requestHash = digestOf(request);
  return ctx.transaction(async (tx) => {
    await holdAccount(tx, creatorId);
    const repeat = requestKey && (await findRepeat(tx, creatorId, requestKey, requestHash));
    if (repeat) return repeat;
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

/** Renders a failed video again under the same id. A repeat while that is under way does nothing. */
export async function retryRender(
  ctx: Context,
  tx: Tx,
  id: string,
  retry: Retry = {},
): Promise<void> {
  const failed = await lockVideo(tx, id);
  if (failed.status === 'processing') return;
  const video = await moveVideo(tx, failed, 'uploading', { failure: null });
  const [last] = await tx.select().from(renders).where(eq(renders.videoId, id));
  if (!last) throw videoNotFound();
  const { edit = last.edit, coverMs = last.coverMs } = retry;
  const checked = await checkEdit(ctx, tx, video.creatorId, edit);
  await tx
    .update(renders)
    .set({ edit, coverMs, look: checked.look, attempts: 0 })
    .where(eq(renders.videoId, id));
  await startRender(ctx, tx, video, edit, checked);
  await moveVideo(tx, video, 'processing');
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
    const copies = { video: path.join(folder, 'video'), cover: path.join(folder, 'cover') };
    await copyFile(given.videoFile, copies.video);
    await copyFile(given.coverFile, copies.cover);
    await keepVideoFiles(ctx, mediaId, copies);
  });
  return ctx.transaction(async (tx) => {
    const now = ctx.clock.now();
    const video = await insertVideo(tx, given, now);
    await publishVideo(tx, video, mediaId, now);
    return video.id;
  });
}
