import { and, count, eq, not, sql } from 'drizzle-orm';

import { lockByName, type Tx } from '../../platform/db';
import { changeCounts } from '../videos';
import { comments } from './tables';

/** So that nobody can lift a video over everyone's feed. */
const RANKED_PER_MEMBER = 3;

/** Changes to one author's comments take turns, so that no count and no suspension misses one. */
export function lockAuthor(tx: Tx, authorId: string): Promise<void> {
  return lockByName(tx, `comments of ${authorId}`);
}

/** Brings videos' counts in line with these comments of one author, which just came (1) or went (-1). */
export async function countComments(
  tx: Tx,
  authorId: string,
  changed: { videoId: string }[],
  each: 1 | -1,
): Promise<void> {
  const changes = new Map<string, number>();
  for (const { videoId } of changed) changes.set(videoId, (changes.get(videoId) ?? 0) + each);
  if (changes.size === 0) return;
  const rows = await tx
    .select({ videoId: comments.videoId, written: count() })
    .from(comments)
    .where(
      and(
        eq(comments.authorId, authorId),
        not(comments.hidden),
        sql`${comments.videoId} = any(${sql.param([...changes.keys()])}::uuid[])`,
      ),
    )
    .groupBy(comments.videoId);
  const written = new Map(rows.map((row) => [row.videoId, row.written]));
  const counts = [...changes].map(([videoId, change]) => {
    const now = written.get(videoId) ?? 0;
    const ranked = Math.min(now, RANKED_PER_MEMBER) - Math.min(now - change, RANKED_PER_MEMBER);
    return { memberId: authorId, videoId, comments: change, ranked };
  });
  await changeCounts(tx, counts);
}
