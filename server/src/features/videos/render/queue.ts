import { limits, type Localized, MINUTE_MS, SECOND_MS } from '@bogosa/contract';
import { and, eq, inArray, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Tx } from '../../../platform/db';
import { newId } from '../../../platform/ids';
import { memberRoom } from '../../../platform/realtime';
import { releaseClips } from '../../media';
import { clipIdsOf } from '../edits';
import { moveVideo, publishVideo } from '../lifecycle';
import { renders, videos } from '../tables';
import { lockVideo } from '../visibility';

/** A job only wakes a worker. The render's row says whether there is work, and whose it is. */
export const RENDER_QUEUE = 'render';
export interface RenderJob {
  videoId: string;
}

export type Attempt = typeof renders.$inferSelect & { attemptId: string };
export type Outcome = { mediaId: string } | { failure: Localized };

const LEASE_MS = 20 * SECOND_MS;
/** A waiting render is offered again this often, in case a dying process took its job along. */
const OFFER_AGAIN_MS = MINUTE_MS;
const SWEEP_BATCH = 100;

export function openRenderQueue(ctx: Context): Promise<void> {
  return ctx.database.exclusively(() =>
    ctx.jobs.createQueue(RENDER_QUEUE, {
      name: RENDER_QUEUE,
      // At most one waiting job for each `singletonKey`.
      policy: 'short',
      retryLimit: 0,
      expireInSeconds: (limits.video.renderMs + MINUTE_MS) / SECOND_MS,
    }),
  );
}

export async function queueRender(ctx: Context, tx: Tx, videoId: string): Promise<void> {
  await tx
    .update(renders)
    .set({ attemptId: null, leaseEndsAt: later(ctx.clock.now(), OFFER_AGAIN_MS) })
    .where(eq(renders.videoId, videoId));
  const job: RenderJob = { videoId };
  await ctx.jobs.send(RENDER_QUEUE, job, { singletonKey: videoId, db: tx });
}

export function requeueStalledRenders(ctx: Context): Promise<void> {
  return ctx.transaction(async (tx) => {
    const stalled = await tx
      .select({ videoId: renders.videoId })
      .from(renders)
      .where(lte(renders.leaseEndsAt, ctx.clock.now()))
      .orderBy(renders.videoId)
      .limit(SWEEP_BATCH)
      .for('update', { skipLocked: true });
    for (const { videoId } of stalled) await queueRender(ctx, tx, videoId);
  });
}

/** Undefined if the render has ended, or another worker has it. */
export async function beginAttempt(ctx: Context, videoId: string): Promise<Attempt | undefined> {
  const attemptId = newId();
  const [render] = await ctx.db
    .update(renders)
    .set({
      attemptId,
      attempts: sql`${renders.attempts} + 1`,
      leaseEndsAt: later(ctx.clock.now(), LEASE_MS),
    })
    .where(
      and(eq(renders.videoId, videoId), isNull(renders.attemptId), isNotNull(renders.leaseEndsAt)),
    )
    .returning();
  return render && { ...render, attemptId };
}

function isStill({ videoId, attemptId }: Attempt): SQL | undefined {
  return and(eq(renders.videoId, videoId), eq(renders.attemptId, attemptId));
}

/** False once the video has been removed, or the render given to another worker. */
export async function renewLease(ctx: Context, attempt: Attempt): Promise<boolean> {
  const renewed = await ctx.db
    .update(renders)
    .set({ leaseEndsAt: later(ctx.clock.now(), LEASE_MS) })
    .where(isStill(attempt))
    .returning({ videoId: renders.videoId });
  return renewed.length > 0;
}

/** For a server that is stopping: the next sweep queues the render again, and this try is not counted. */
export async function giveBack(ctx: Context, attempt: Attempt): Promise<void> {
  await ctx.db
    .update(renders)
    .set({ attemptId: null, attempts: attempt.attempts - 1, leaseEndsAt: ctx.clock.now() })
    .where(isStill(attempt));
}

async function releaseClipsOf(tx: Tx, { creatorId, edit }: Attempt, now: Date): Promise<void> {
  const unfinished = await tx
    .select({ edit: renders.edit })
    .from(renders)
    .innerJoin(videos, eq(videos.id, renders.videoId))
    .where(and(eq(videos.creatorId, creatorId), inArray(videos.status, ['processing', 'failed'])));
  const stillNeeded = unfinished.flatMap((other) => clipIdsOf(other.edit));
  const ids = clipIdsOf(edit).filter((id) => !stillNeeded.includes(id));
  await releaseClips(tx, { ownerId: creatorId, ids, now });
}

/** Publishes or fails the video. False, with nothing changed, if the attempt had lost its lease. */
export function endAttempt(ctx: Context, attempt: Attempt, outcome: Outcome): Promise<boolean> {
  return ctx.transaction(async (tx) => {
    const video = await lockVideo(tx, attempt.videoId);
    const ended = await tx
      .update(renders)
      .set({ attemptId: null, leaseEndsAt: null })
      .where(isStill(attempt))
      .returning({ videoId: renders.videoId });
    if (ended.length === 0) return false;

    if ('failure' in outcome) {
      await moveVideo(tx, video, 'failed', outcome);
    } else {
      await publishVideo(tx, video, outcome.mediaId, ctx.clock.now());
      await releaseClipsOf(tx, attempt, ctx.clock.now());
    }
    const status = 'failure' in outcome ? 'failed' : 'published';
    tx.afterCommit(() =>
      ctx.realtime.emit(memberRoom(video.creatorId), 'video:update', { videoId: video.id, status }),
    );
    return true;
  });
}
