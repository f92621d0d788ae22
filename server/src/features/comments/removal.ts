import { and, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import { changeCounts } from '../videos';
import { commentNotFound } from './reading';
import { comments } from './tables';

/** Takes down one of an author's comments, or with none named, all. Gives how many went. */
async function takeDown(tx: Tx, authorId: string, commentId?: string): Promise<number> {
  const isTarget = and(
    eq(comments.authorId, authorId),
    commentId ? eq(comments.id, commentId) : undefined,
  );
  const threadIds = tx
    .select({ id: sql`coalesce(${comments.parentId}, ${comments.id})` })
    .from(comments)
    .where(isTarget);
  const threads = await tx
    .select({ id: comments.id })
    .from(comments)
    .where(inArray(comments.id, threadIds))
    .orderBy(comments.id)
    .for('update');
  const namesThread = (column: SQLWrapper): SQL =>
    sql`${column} = any(${sql.param(threads.map(({ id }) => id))}::uuid[])`;

  const erased = await tx
    .update(comments)
    .set({ deleted: true, text: '', authorId: null })
    .where(isTarget)
    .returning({ videoId: comments.videoId });
  await tx.delete(comments).where(and(namesThread(comments.parentId), comments.deleted));
  await tx
    .update(comments)
    .set({
      replyCount: sql`(select count(*) from comments reply where reply.parent_id = comments.id)`,
    })
    .where(namesThread(comments.id));
  await tx
    .delete(comments)
    .where(and(namesThread(comments.id), comments.deleted, eq(comments.replyCount, 0)));

  await changeCounts(
    tx,
    authorId,
    erased.map(({ videoId }) => ({ videoId, comments: -1 })),
  );
  return erased.length;
}

export async function deleteOwnComment(tx: Tx, memberId: string, id: string): Promise<void> {
  if ((await takeDown(tx, memberId, id)) === 0) throw commentNotFound();
}

/** For operators. A comment that is already gone is left so. */
export async function removeComment(tx: Tx, id: string): Promise<void> {
  const [comment] = await tx
    .select({ authorId: comments.authorId })
    .from(comments)
    .where(eq(comments.id, id));
  if (comment?.authorId) await takeDown(tx, comment.authorId, id);
}

export async function eraseCommentsOf(tx: Tx, memberId: string): Promise<void> {
  await takeDown(tx, memberId);
}
