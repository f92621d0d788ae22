import { type api, type BodyOf, type Comment, limits, MINUTE_MS } from '@bogosa/contract';
import { eq, sql } from 'drizzle-orm';

import { takeAllowance } from '../../platform/allowance';
import type { Context } from '../../platform/context';
import { onlyRow, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { recordImpliedView } from '../activity';
import { changeCounts, requireVisibleVideo } from '../videos';
import { commentNotFound, loadComments, requireVisibleComment } from './reading';
import { comments } from './tables';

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
    .returning({ id: comments.id });
  if (!thread) throw commentNotFound();
  return thread.id;
}

export function postComment(
  ctx: Context,
  authorId: string,
  { videoId, text, parentId: answeredId }: BodyOf<typeof api.postComment>,
): Promise<Comment> {
  return ctx.transaction(async (tx) => {
    const video = await requireVisibleVideo(tx, authorId, videoId);
    if (video.status !== 'published') {
      throw new Refusal(409, 'not_published', {
        en: 'Comments open once the video is published',
        ko: '영상이 게시된 뒤에 댓글을 남길 수 있어요',
      });
    }
    const createdAt = ctx.clock.now();
    await takeAllowance(tx, createdAt, {
      key: `comment:${authorId}`,
      limit: limits.comment.perMinute,
      windowMs: MINUTE_MS,
    });
    const parentId = answeredId ? await enterThread(tx, authorId, videoId, answeredId) : null;
    const id = newId();
    await tx.insert(comments).values({ id, videoId, authorId, parentId, text, createdAt });
    await recordImpliedView(ctx, tx, authorId, videoId);
    await changeCounts(tx, authorId, [{ videoId, comments: 1 }]);
    return { ...onlyRow(await loadComments(tx, [id])), replyCount: 0, replies: [] };
  });
}
