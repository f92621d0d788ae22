import { and, eq, inArray, sql } from 'drizzle-orm';

import { type Db, preparedSql, THIS_TRANSACTION, type Tx } from '../../platform/db';
import { hotRows } from '../../platform/hot-rows';
import { likes, videoStats } from './tables';

/** What one member's doings add to, or take from, a video's counts. */
export interface CountChange {
  memberId: string;
  videoId: string;
  views?: number;
  likes?: number;
  comments?: number;
  /** The change in those of their comments that the ranking counts. */
  ranked?: number;
}

export const videoCounts = hotRows<CountChange>(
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

export function changeCounts(tx: Tx, changes: CountChange[]): Promise<void> {
  return videoCounts.add(
    tx,
    changes.map((change) => ({ views: 0, likes: 0, comments: 0, ranked: 0, ...change })),
  );
}

/** Tells every process's feed index that a video's status, visibility or tags changed. */
export async function markForRanking(db: Db, videoIds: string[]): Promise<void> {
  await db
    .update(videoStats)
    .set({ changedIn: THIS_TRANSACTION })
    .where(inArray(videoStats.videoId, videoIds));
}

type Like = Pick<CountChange, 'memberId' | 'videoId'>;

const insertLikes = preparedSql<{ given: string }, Like>(
  ({ given }) => sql`
    insert into likes (user_id, video_id)
    select * from json_to_recordset(${given}) as given("memberId" uuid, "videoId" uuid) order by 1, 2
    on conflict do nothing returning user_id as "memberId", video_id as "videoId"`,
);

/** Gives those that are new. The caller changes their videos' counts. */
export async function addLikes(tx: Tx, given: Like[]): Promise<Like[]> {
  if (given.length === 0) return [];
  return insertLikes(tx, { given: JSON.stringify(given, ['memberId', 'videoId']) });
}

/** Takes back the member's like of one video, or with none named, of all. */
export async function removeLikes(tx: Tx, userId: string, videoId?: string): Promise<void> {
  const removed = await tx
    .delete(likes)
    .where(and(eq(likes.userId, userId), videoId ? eq(likes.videoId, videoId) : undefined))
    .returning();
  await changeCounts(
    tx,
    removed.map((like) => ({ memberId: userId, videoId: like.videoId, likes: -1 })),
  );
}
