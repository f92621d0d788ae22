// The `renders` table is the queue. A row with a lease and no attempt waits for a worker.
import { type Localized, SECOND_MS } from '@bogosa/contract';
import { and, eq, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db';
import { newId } from '../../../platform/ids';
import { memberRoom } from '../../../platform/realtime';
import { letGoOfClips } from '../clips';
import { moveVideo, publishVideo } from '../lifecycle';
import { renders } from '../tables';
import { lockVideo } from '../visibility';

export type Attempt = typeof renders.$inferSelect & { attemptId: string };
export type Outcome = { mediaId: string } | { failure: Localized };

const LEASE_MS = 10 * SECOND_MS;
/** How long a lapsed lease is watched for a heartbeat before its worker counts as dead. */
export const SILENCE_MS = 10 * SECOND_MS;
const SWEEP_BATCH = 100;

const isWaiting = and(isNull(renders.attemptId), isNotNull(renders.leaseEndsAt));

export async function queueRender(db: Db, videoId: string, since: Date): Promise<void> {
  await db
    .update(renders)
    .set({ attemptId: null, leaseEndsAt: since })
    .where(eq(renders.videoId, videoId));
}

export function countWaitingRenders(db: Db): Promise<number> {
  return db.$count(renders, isWaiting);
}

/** The video whose render has waited longest. */
export async function findWaitingRender(db: Db): Promise<string | undefined> {
  const [render] = await db
    .select({ videoId: renders.videoId })
    .from(renders)
    .where(isWaiting)
    .orderBy(renders.leaseEndsAt)
    .limit(1);
  return render?.videoId;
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
        .where(and(isNotNull(renders.attemptId), lte(renders.leaseEndsAt, ctx.clock.now())))
        .orderBy(renders.videoId)
        .limit(SWEEP_BATCH)
        .for('update', { skipLocked: true });
      const watched = new Map<string, number>();
      for (const { videoId, attemptId, leaseEndsAt } of lapsed) {
        const lease = `${attemptId} ${leaseEndsAt?.getTime()}`;
        const since = lapsedSince.get(lease) ?? performance.now();
        if (performance.now() - since < SILENCE_MS) watched.set(lease, since);
        else await queueRender(tx, videoId, ctx.clock.now());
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
    .where(and(eq(renders.videoId, videoId), isWaiting))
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

/** For a server that is stopping: the render waits again, and this try is not counted. */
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
    else await publishVideo(tx, video, { ...outcome, hasSmallRendition: true }, ctx.clock.now());
    await letGoOfClips(tx, attempt, ctx.clock.now());
    const status = 'failure' in outcome ? 'failed' : 'published';
    tx.afterCommit(() =>
      ctx.realtime.emit(memberRoom(video.creatorId), 'video:update', { videoId: video.id, status }),
    );
    return true;
  });
}
