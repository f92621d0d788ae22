import {
  fitMoments,
  type Moment,
  momentProblem,
  VIDEO_TRANSITIONS,
  type VideoDetails,
  type VideoStatus,
} from '@bogosa/contract';
import { eq, inArray } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, searchKey, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { products } from '../catalog';
import { adoptFiles } from '../media';
import { letGoOfClips } from './clips';
import { markForRanking } from './counts';
import { productTags, renders, shares, videos, videoStats } from './tables';
import { lockOwnVideo, lockVideo, type VideoRow } from './visibility';

type NewVideo = VideoDetails & Pick<VideoRow, 'creatorId' | 'durationMs'>;

/** Writes to a video that the caller has locked, and lets the feed know. */
async function changeVideo(tx: Tx, video: VideoRow, changes: Partial<VideoRow>): Promise<VideoRow> {
  await tx.update(videos).set(changes).where(eq(videos.id, video.id));
  await markForRanking(tx, [video.id]);
  return { ...video, ...changes };
}

export async function moveVideo(
  tx: Tx,
  video: VideoRow,
  status: VideoStatus,
  changes: Partial<VideoRow> = {},
): Promise<VideoRow> {
  if (VIDEO_TRANSITIONS[video.status].includes(status)) {
    return changeVideo(tx, video, { ...changes, status });
  }
  throw new Refusal(409, 'wrong_state', {
    en: `This video is already ${video.status}`,
    ko: '영상의 지금 상태에서는 할 수 없어요',
  });
}

/** A video's age runs from when others could first see it, so hiding it does not renew it. */
function firstPublication(video: VideoRow, now: Date): Date | null {
  const isShown = video.status === 'published' && video.visibility !== 'draft';
  return video.publishedAt ?? (isShown ? now : null);
}

function untaggable(title?: string): Refusal {
  return new Refusal(400, 'product_unavailable', {
    en: `${title ? `“${title}”` : 'A tagged product'} is no longer on sale. Remove its tag`,
    ko: `${title ? `‘${title}’ 상품은` : '태그한 상품 중 하나는'} 이제 판매하지 않아요. 태그를 지워 주세요`,
  });
}

/** A tag that a video already has may stay, even if its product has since been withdrawn. */
async function setTags(tx: Tx, videoId: string, productIds: string[]): Promise<void> {
  const before = await tx.delete(productTags).where(eq(productTags.videoId, videoId)).returning();
  if (productIds.length === 0) return;
  const found = await tx
    .select({ id: products.id, title: products.title, hiddenBy: products.hiddenBy })
    .from(products)
    .where(inArray(products.id, productIds));
  const withdrawn = found.find(
    ({ id, hiddenBy }) => hiddenBy && !before.some((tag) => tag.productId === id),
  );
  if (withdrawn || found.length !== productIds.length) throw untaggable(withdrawn?.title);
  await tx
    .insert(productTags)
    .values(productIds.map((productId, index) => ({ videoId, productId, position: index + 1 })));
}

/** Moments that were sent must all be able to show. Stored ones give way to the tags and the length. */
async function momentsFor(tx: Tx, video: VideoRow, sent?: Moment[]): Promise<Moment[]> {
  const tags = await tx.select().from(productTags).where(eq(productTags.videoId, video.id));
  const tagged = { productIds: tags.map((tag) => tag.productId), durationMs: video.durationMs };
  const problem = sent && momentProblem(sent, tagged);
  if (problem) throw new Refusal(400, 'wrong_moment', problem);
  return fitMoments(sent ?? video.moments, tagged);
}

/** Gives the new video, which is `processing`. */
export async function insertVideo(tx: Tx, given: NewVideo, now: Date): Promise<VideoRow> {
  const { creatorId, caption, visibility, durationMs } = given;
  const id = newId();
  await tx.insert(videos).values({
    id,
    creatorId,
    caption,
    searchText: searchKey(caption),
    visibility,
    status: 'processing',
    durationMs,
    createdAt: now,
  });
  await tx.insert(videoStats).values({ videoId: id });
  return changeDetails(tx, await lockVideo(tx, id), given, now);
}

export async function publishVideo(
  tx: Tx,
  video: VideoRow,
  files: { mediaId: string; hasSmallRendition: boolean },
  now: Date,
): Promise<void> {
  const publishedAt = firstPublication({ ...video, status: 'published' }, now);
  await adoptFiles(tx, files.mediaId);
  await moveVideo(tx, video, 'published', { ...files, publishedAt });
}

export async function changeDetails(
  tx: Tx,
  video: VideoRow,
  details: Partial<VideoDetails>,
  now: Date,
): Promise<VideoRow> {
  const { caption = video.caption, visibility = video.visibility, productIds } = details;
  if (productIds) await setTags(tx, video.id, productIds);
  return changeVideo(tx, video, {
    moments: await momentsFor(tx, video, details.moments),
    caption,
    searchText: searchKey(caption),
    visibility,
    publishedAt: firstPublication({ ...video, visibility }, now),
  });
}

export function updateVideo(
  ctx: Context,
  memberId: string,
  id: string,
  details: Partial<VideoDetails>,
): Promise<VideoRow> {
  return ctx.transaction(async (tx) =>
    changeDetails(tx, await lockOwnVideo(tx, memberId, id), details, ctx.clock.now()),
  );
}

/** Safe to repeat. A render under way stops at its next heartbeat, and a sweep deletes the files. */
export async function removeVideo(tx: Tx, id: string, ctx: Context): Promise<void> {
  const video = await lockVideo(tx, id);
  if (video.status === 'removed') return;
  const [render] = await tx
    .update(renders)
    .set({ attemptId: null, leaseEndsAt: null })
    .where(eq(renders.videoId, id))
    .returning();
  await moveVideo(tx, video, 'removed', { searchText: '', premiereId: null, premiereEndsAt: null });
  if (render && video.status !== 'published') await letGoOfClips(tx, render, ctx.clock.now());
}

export function removeOwnVideo(ctx: Context, memberId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await lockOwnVideo(tx, memberId, id);
    await removeVideo(tx, id, ctx);
  });
}

/** Puts the premiere badge on a video's card until `endsAt`, or with null takes it off. */
export async function setPremiere(
  db: Db,
  videoId: string,
  premiere: { conversationId: string; endsAt: Date } | null,
): Promise<void> {
  await db
    .update(videos)
    .set({ premiereId: premiere?.conversationId ?? null, premiereEndsAt: premiere?.endsAt ?? null })
    .where(eq(videos.id, videoId));
}

/** The emptied rows stay, because orders and earnings point at them. */
export async function eraseVideosOf(tx: Tx, memberId: string): Promise<void> {
  const theirs = await tx
    .update(videos)
    .set({ status: 'removed', caption: '', searchText: '', premiereId: null, premiereEndsAt: null })
    .where(eq(videos.creatorId, memberId))
    .returning({ id: videos.id });
  await tx.delete(renders).where(eq(renders.creatorId, memberId));
  await markForRanking(
    tx,
    theirs.map((video) => video.id),
  );
  await tx.delete(shares).where(eq(shares.userId, memberId));
}
