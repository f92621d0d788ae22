import { and, eq, inArray, sql } from 'drizzle-orm';

import { type Db, preparedSql, THIS_TRANSACTION, type Tx } from '../../platform/db';
import { likes, videoStats } from './tables';

/** What one member's doings add to, or take from, a video's counts. */
export interface CountChange {
  videoId: string;
  views?: number;
  likes?: number;
  comments?: number;
}

const applyChange = preparedSql<Required<CountChange> & { memberId: string }>(
  (change) => sql`
    update video_stats set
      views = views + ${change.views},
      likes = likes + ${change.likes},
      comments = comments + ${change.comments},
      reactions = reactions + case when videos.creator_id = ${change.memberId} then 0
        else ${change.likes}::int + ${change.comments}::int end,
      changed_in = ${THIS_TRANSACTION}
    from videos where videos.id = video_id and video_id = ${change.videoId}`,
);

export async function changeCounts(
  tx: Tx,
  memberId: string,
  changes: CountChange[],
): Promise<void> {
  // In one order everywhere, so that two members' batches cannot deadlock.
  for (const change of changes.toSorted((a, b) => a.videoId.localeCompare(b.videoId))) {
    await applyChange(tx, { views: 0, likes: 0, comments: 0, ...change, memberId });
  }
}

/** Tells every process's feed index that a video's status, visibility or tags changed. */
export async function markForRanking(db: Db, videoIds: string[]): Promise<void> {
  await db
    .update(videoStats)
    .set({ changedIn: THIS_TRANSACTION })
    .where(inArray(videoStats.videoId, videoIds));
}

/** Gives the videos that were not liked already. The caller changes their counts. */
export async function addLikes(tx: Tx, userId: string, videoIds: string[]): Promise<string[]> {
  if (videoIds.length === 0) return [];
  const added = await tx
    .insert(likes)
    .values(videoIds.map((videoId) => ({ userId, videoId })))
    .onConflictDoNothing()
    .returning();
  return added.map((like) => like.videoId);
}

/** Takes back the member's like of one video, or with none named, of all. */
export async function removeLikes(tx: Tx, userId: string, videoId?: string): Promise<void> {
  const removed = await tx
    .delete(likes)
    .where(and(eq(likes.userId, userId), videoId ? eq(likes.videoId, videoId) : undefined))
    .returning();
  await changeCounts(
    tx,
    userId,
    removed.map((like) => ({ videoId: like.videoId, likes: -1 })),
  );
}
