import { and, eq, inArray, ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import { videos } from '../videos';
import { countComments, lockAuthor } from './counting';
import { commentNotFound } from './reading';
import { comments } from './tables';

const REPLIES = sql`from comments reply where reply.parent_id = comments.id`;

/** Makes a change to those comments while their threads are locked, then sets the threads right. */
async function withinThreads<Result>(
  tx: Tx,
  which: SQL | undefined,
  change: () => PromiseLike<Result>,
): Promise<Result> {
  const threadIds = tx
    .select({ id: sql`coalesce(${comments.parentId}, ${comments.id})` })
    .from(comments)
    .where(which);
  const threads = await tx
    .select({ id: comments.id })
    .from(comments)
    .where(inArray(comments.id, threadIds))
    .orderBy(comments.id)
    .for('update');
  const namesThread = (column: SQLWrapper): SQL =>
    sql`${column} = any(${sql.param(threads.map(({ id }) => id))}::uuid[])`;

  const result = await change();
  await tx.delete(comments).where(and(namesThread(comments.parentId), comments.deleted));
  await tx
    .update(comments)
    .set({ replyCount: sql`(select count(*) ${REPLIES} and not reply.hidden)` })
    .where(namesThread(comments.id));
  await tx
    .delete(comments)
    .where(and(namesThread(comments.id), comments.deleted, sql`not exists (select ${REPLIES})`));
  return result;
}

/** Takes down one of an author's comments, or with none named, all. Gives those that went. */
async function takeDown(tx: Tx, authorId: string, commentId?: string): Promise<string[]> {
  await lockAuthor(tx, authorId);
  const which = and(
    eq(comments.authorId, authorId),
    commentId ? eq(comments.id, commentId) : undefined,
  );
  const erased = await withinThreads(tx, which, () =>
    tx
      .update(comments)
      .set({ deleted: true, text: '', authorId: null })
      .where(which)
      .returning({ id: comments.id, videoId: comments.videoId, hidden: comments.hidden }),
  );
  const counted = erased.filter(({ hidden }) => !hidden);
  await countComments(tx, authorId, counted, -1);
  return erased.map(({ id }) => id);
}

/** Gives its author, unless it was gone already or fails the condition. */
async function takeDownOne(tx: Tx, id: string, condition?: SQL): Promise<string | undefined> {
  const [comment] = await tx
    .select({ authorId: comments.authorId })
    .from(comments)
    .innerJoin(videos, eq(videos.id, comments.videoId))
    .where(and(eq(comments.id, id), condition));
  if (!comment?.authorId) return undefined;
  return (await takeDown(tx, comment.authorId, id)).length > 0 ? comment.authorId : undefined;
}

/** For its author, and for the creator of the video. */
export async function deleteComment(tx: Tx, memberId: string, id: string): Promise<void> {
  const isTheirs = or(eq(comments.authorId, memberId), eq(videos.creatorId, memberId));
  if (!(await takeDownOne(tx, id, isTheirs))) throw commentNotFound();
}

/** For operators. Gives its author; a comment that is already gone is left so. */
export function removeComment(tx: Tx, id: string): Promise<string | undefined> {
  return takeDownOne(tx, id);
}

/** Gives the ids of those that went. */
export function removeCommentsOf(tx: Tx, memberId: string): Promise<string[]> {
  return takeDown(tx, memberId);
}

export async function eraseCommentsOf(tx: Tx, memberId: string): Promise<void> {
  await takeDown(tx, memberId);
}

/** Takes all of an author's comments out of sight and out of the counts, or brings them back. */
export async function setCommentsHidden(tx: Tx, authorId: string, hidden: boolean): Promise<void> {
  await lockAuthor(tx, authorId);
  const which = and(eq(comments.authorId, authorId), ne(comments.hidden, hidden));
  const changed = await withinThreads(tx, which, () =>
    tx.update(comments).set({ hidden }).where(which).returning({ videoId: comments.videoId }),
  );
  await countComments(tx, authorId, changed, hidden ? -1 : 1);
}
