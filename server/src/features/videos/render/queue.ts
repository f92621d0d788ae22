import { limits, type Localized, MINUTE_MS, SECOND_MS } from '@bogosa/contract';
import { and, eq, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Tx } from '../../../platform/db';
import { newId } from '../../../platform/ids';
import { memberRoom } from '../../../platform/realtime';
import { letGoOfClips } from '../clips';
import { moveVideo, publishVideo } from '../lifecycle';
import { renders } from '../tables';
import { lockVideo } from '../visibility';

/** A job only wakes a worker. The render's row says whether there is work, and whose it is. */
export const RENDER_QUEUE = 'render';
export interface RenderJob {
  videoId: string;
}

export type Attempt = typeof renders.$inferSelect & { attemptId: string };
export type Outcome = { mediaId: string } | { failure: Localized };

const LEASE_MS = 10 * SECOND_MS;
/** How long a lapsed lease is watched for a heartbeat before its worker counts as dead. */
export const SILENCE_MS = 10 * SECOND_MS;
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

/**
 * Gives the sweep that queues stalled renders again. A jump of the clock makes every lease lapse,
 * so a worker loses its render only if the lease then stays as it is, by this process's own time.
 */
export function watchForStalledRenders(ctx: Context): () => Promise<void> {
  let lapsedSince = new Map<string, number>();
  return () =>
    ctx.transaction(async (tx) => {
      const lapsed = await tx
        .select({
          videoId: renders.videoId,
          attemptId: renders.attemptId,
          leaseEndsAt: renders.leaseEndsAt,
        })
        .from(renders)
        .where(lte(renders.leaseEndsAt, ctx.clock.now()))
        .orderBy(renders.videoId)
        .limit(SWEEP_BATCH)
        .for('update', { skipLocked: true });
      const watched = new Map<string, number>();
      for (const { videoId, attemptId, leaseEndsAt } of lapsed) {
        const lease = `${attemptId} ${leaseEndsAt?.getTime()}`;
        const since = lapsedSince.get(lease) ?? performance.now();
        if (attemptId && performance.now() - since < SILENCE_MS) watched.set(lease, since);
        else await queueRender(ctx, tx, videoId);
      }
      lapsedSince = watched;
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

    if ('failure' in outcome) await moveVideo(tx, video, 'failed', outcome);
    else await publishVideo(tx, video, outcome.mediaId, ctx.clock.now());
    await letGoOfClips(tx, attempt, ctx.clock.now());
    const status = 'failure' in outcome ? 'failed' : 'published';
    tx.afterCommit(() =>
      ctx.realtime.emit(memberRoom(video.creatorId), 'video:update', { videoId: video.id, status }),
    );
    return true;
  });
}
