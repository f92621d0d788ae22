import type { Standing } from '@bogosa/contract';
import { and, desc, eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, PAGE_LIMIT, type Tx } from '../../platform/db';
import { memberRoom } from '../../platform/realtime';
import { suspensionOf, versionToAccept } from '../accounts';
import { lockVideo, removeVideo, videos } from '../videos';
import { removalNotices } from './tables';

export function announceStanding(ctx: Context, tx: Tx, memberId: string): void {
  tx.afterCommit(() => ctx.realtime.emit(memberRoom(memberId), 'standing:update'));
}

export async function readStanding(db: Db, memberId: string): Promise<Standing> {
  const removals = await db
    .select({ videoId: videos.id, caption: videos.caption, reason: removalNotices.reason })
    .from(removalNotices)
    .innerJoin(videos, eq(videos.id, removalNotices.videoId))
    .where(eq(removalNotices.creatorId, memberId))
    .orderBy(desc(videos.id))
    .limit(PAGE_LIMIT);
  return {
    removals,
    suspension: await suspensionOf(db, memberId),
    versionToAccept: await versionToAccept(db, memberId),
  };
}

/** Removes a video and tells its creator why. One that is gone already is left so. */
export async function takeDownVideo(
  ctx: Context,
  tx: Tx,
  videoId: string,
  reason?: string,
): Promise<void> {
  const { creatorId, status } = await lockVideo(tx, videoId);
  if (status === 'removed') return;
  await removeVideo(tx, videoId, ctx);
  await tx.insert(removalNotices).values({ videoId, creatorId, reason });
  announceStanding(ctx, tx, creatorId);
}

/** Forgets the notice about that video of the creator's, or with none named, all. */
export async function dismissRemovals(db: Db, creatorId: string, videoId?: string): Promise<void> {
  await db
    .delete(removalNotices)
    .where(
      and(
        eq(removalNotices.creatorId, creatorId),
        videoId ? eq(removalNotices.videoId, videoId) : undefined,
      ),
    );
}
