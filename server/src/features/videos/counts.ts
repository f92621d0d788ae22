import { and, eq, inArray, sql } from 'drizzle-orm';

import { type Db, preparedSql, THIS_TRANSACTION, type Tx } from '../../platform/db';
import { hotRows } from '../../platform/hot-rows';
import { likes, videoStats } from './tables';

/** What one member's doings add to, or take from, a video's counts. */
export interface CountChange {
  videoId: string;
  views?: number;
  likes?: number;
  comments?: number;
  /** The change in those of their comments that the ranking counts. */
  ranked?: number;
}

export const videoCounts = hotRows<CountChange & { memberId: string }>(
  'counts',
  (change) => change.videoId,
  (steps) => sql`
    with ${steps}, sums as (
      select "videoId", sum(views) as views, sum(likes) as likes, sum(comments) as comments,
        sum(likes + ranked) filter (where "memberId" <> (
          select creator_id from videos where id = "videoId")) as reactions
      from ready, jsonb_to_record(change)
        as given ("videoId" uuid, "memberId" uuid, views int, likes int, comments int, ranked int)
      group by "videoId")
    update video_stats set
      views = video_stats.views + sums.views,
      likes = video_stats.likes + sums.likes,
      comments = video_stats.comments + sums.comments,
      reactions = video_stats.reactions + coalesce(sums.reactions, 0),
      changed_in = ${THIS_TRANSACTION}
    -- Written with any(), the join can only be a look-up for each video, never a scan of them all.
    from sums where video_id = any(array["videoId"])`,
);

export function changeCounts(tx: Tx, memberId: string, changes: CountChange[]): Promise<void> {
  const none = { views: 0, likes: 0, comments: 0, ranked: 0, memberId };
  return videoCounts.add(
    tx,
    changes.map((change) => ({ ...none, ...change })),
  );
}

/** Tells every process's feed index that a video's status, visibility or tags changed. */
export async function markForRanking(db: Db, videoIds: string[]): Promise<void> {
  await db
    .update(videoStats)
    .set({ changedIn: THIS_TRANSACTION })
    .where(inArray(videoStats.videoId, videoIds));
}

const insertLikes = preparedSql<{ userId: string; videoIds: string[] }, { videoId: string }>(
  ({ userId, videoIds }) => sql`
    insert into likes (user_id, video_id) select ${userId}::uuid, unnest(${videoIds}::uuid[])
    on conflict do nothing returning video_id as "videoId"`,
);

/** Gives the videos that were not liked already. The caller changes their counts. */
export async function addLikes(tx: Tx, userId: string, videoIds: string[]): Promise<string[]> {
  if (videoIds.length === 0) return [];
  const added = await insertLikes(tx, { userId, videoIds });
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
