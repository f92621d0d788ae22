import { type api, type BodyOf, type Comment, limits, MINUTE_MS } from '@bogosa/contract';
import { and, eq, not, sql } from 'drizzle-orm';

import { takeAllowance } from '../../platform/allowance';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { idForCreate } from '../../platform/request-keys';
import { isBlockedByAny, requireMayPost } from '../accounts';
import { recordImpliedView } from '../activity';
import { requireVisibleVideo } from '../videos';
import { countComments, lockAuthor } from './counting';
import { commentNotFound, readComment, requireVisibleComment } from './reading';
import { comments } from './tables';

type NewComment = BodyOf<typeof api.postComment>;

async function refuseIfBlocked(
  tx: Tx,
  memberId: string,
  ...others: (string | null)[]
): Promise<void> {
  const blockers = others.filter((id) => id !== null);
  if (!(await isBlockedByAny(tx, memberId, blockers))) return;
  throw new Refusal(403, 'blocked', { en: "You can't comment here", ko: '댓글을 남길 수 없어요' });
}

/** Counts one more reply in the thread of that comment, and gives the thread's top-level comment. */
async function enterThread(
  tx: Tx,
  memberId: string,
  videoId: string,
  answeredId: string,
): Promise<string> {
  const answered = await requireVisibleComment(tx, memberId, answeredId);
  if (answered.videoId !== videoId) throw commentNotFound();
  const [thread] = await tx
    .update(comments)
    .set({ replyCount: sql`${comments.replyCount} + 1` })
    .where(eq(comments.id, answered.parentId ?? answered.id))
    .returning({ id: comments.id, authorId: comments.authorId });
  if (!thread) throw commentNotFound();
  await refuseIfBlocked(tx, memberId, answered.authorId, thread.authorId);
  return thread.id;
}

async function addComment(
  ctx: Context,
  tx: Tx,
  { parentId: answeredId, ...comment }: NewComment & { id: string; authorId: string },
): Promise<void> {
  const { authorId, videoId } = comment;
  const createdAt = ctx.clock.now();
  await takeAllowance(tx, createdAt, {
    key: `comment:${authorId}`,
    limit: limits.comment.perMinute,
    windowMs: MINUTE_MS,
  });
  const parentId = answeredId ? await enterThread(tx, authorId, videoId, answeredId) : null;
  await tx.insert(comments).values({ ...comment, parentId, createdAt });
  await recordImpliedView(ctx, tx, authorId, videoId);
  await countComments(tx, authorId, [comment], 1);
}

export function postComment(
  ctx: Context,
  authorId: string,
  given: NewComment,
  idempotencyKey?: string,
): Promise<Comment> {
  const { videoId, text, parentId = null } = given;
  return ctx.transaction(async (tx) => {
    await lockAuthor(tx, authorId);
    await requireMayPost(tx, authorId, { text });
    const video = await requireVisibleVideo(tx, authorId, videoId);
    if (video.status !== 'published') {
      throw new Refusal(409, 'not_published', {
        en: 'Comments open once the video is published',
        ko: '영상이 게시된 뒤에 댓글을 남길 수 있어요',
      });
    }
    await refuseIfBlocked(tx, authorId, video.creatorId);

    const scope = ['comment', authorId, videoId, parentId];
    const { id, isRepeat } = await idForCreate(tx, { scope, idempotencyKey, now: ctx.clock.now() });
    if (isRepeat) {
      await tx
        .update(comments)
        .set({ text })
        .where(and(eq(comments.id, id), not(comments.deleted)));
    } else {
      await addComment(ctx, tx, { ...given, id, authorId });
    }
    return readComment(tx, authorId, id);
  });
}
