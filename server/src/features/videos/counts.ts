import { and, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type Db, preparedSql, THIS_TRANSACTION, type Tx } from '../../platform/db';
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

type Count = Exclude<keyof CountChange, 'videoId'>;

const lockCounts = preparedSql<{ videoIds: string[] }>(
  ({ videoIds }) => sql`
    select from video_stats where video_id = any(${videoIds}::uuid[])
    order by video_id for no key update`,
);

function addToCounts(change: Record<Count | 'memberId', SQLWrapper>): SQL {
  return sql`update video_stats set
    views = video_stats.views + ${change.views},
    likes = video_stats.likes + ${change.likes},
    comments = video_stats.comments + ${change.comments},
    reactions = reactions + case when videos.creator_id = ${change.memberId} then 0
      else ${change.likes}::int + ${change.ranked}::int end,
    changed_in = ${THIS_TRANSACTION}`;
}

const applyOne = preparedSql<Required<CountChange> & { memberId: string }>(
  (change) => sql`${addToCounts(change)}
    from videos where videos.id = video_id and video_id = ${change.videoId}`,
);

const applyMany = preparedSql<{ memberId: string; videoIds: string[] } & Record<Count, number[]>>(
  ({ memberId, videoIds, views, likes, comments, ranked }) => sql`
    ${addToCounts({ memberId, views: sql`sums.views`, likes: sql`sums.likes`, comments: sql`sums.comments`, ranked: sql`sums.ranked` })}
    from videos join (
      select id, sum(views) as views, sum(likes) as likes, sum(comments) as comments,
        sum(ranked) as ranked
      from unnest(${videoIds}::uuid[], ${views}::int[], ${likes}::int[], ${comments}::int[],
        ${ranked}::int[]) as given (id, views, likes, comments, ranked)
      group by id
    ) sums using (id)
    where videos.id = video_id`,
);

export async function changeCounts(
  tx: Tx,
  memberId: string,
  changes: CountChange[],
): Promise<void> {
  const [first, second] = changes;
  if (!first) return;
  if (!second) {
    await applyOne(tx, { views: 0, likes: 0, comments: 0, ranked: 0, ...first, memberId });
    return;
  }
  const videoIds = changes.map(({ videoId }) => videoId);
  const each = (count: Count): number[] => changes.map((change) => change[count] ?? 0);
  // In one order everywhere, so that two members' batches cannot deadlock.
  await lockCounts(tx, { videoIds });
  await applyMany(tx, {
    memberId,
    videoIds,
    views: each('views'),
    likes: each('likes'),
    comments: each('comments'),
    ranked: each('ranked'),
  });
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
