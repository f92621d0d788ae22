import { type Comment, limits, type Page, type Reply } from '@bogosa/contract';
import {
  and,
  asc,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  lt,
  not,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { MAX, NIL } from 'uuid';

import {
  type Db,
  fixedLimit,
  PAGE_LIMIT,
  pageOf,
  prepared,
  type Placeholders,
} from '../../platform/db';
import { notFound, type Refusal } from '../../platform/refusal';
import { hiddenItems, isShownTo, users, userSummaryColumns } from '../accounts';
import { requireVisibleVideo, videos, visibleTo } from '../videos';
import { comments } from './tables';

type Id = string | SQLWrapper;
type PageAfter = { viewerId: string; id: string; cursor: string };

const replies = alias(comments, 'replies');

export function commentNotFound(): Refusal {
  return notFound({ en: 'This comment is no longer here', ko: '사라진 댓글이에요' });
}

/** Its author is not suspended, and the viewer has reported neither it nor them. */
function shownTo(
  viewerId: Id,
  row: Record<'id' | 'authorId' | 'hidden', SQLWrapper>,
): SQL<boolean> {
  return sql`(not ${row.hidden} and ${isShownTo(viewerId, row.id, row.authorId)})`;
}

const repliesShownTo = (db: Db, viewerId: Id) =>
  db
    .select({ id: replies.id })
    .from(replies)
    .where(and(eq(replies.parentId, comments.id), shownTo(viewerId, replies)));

/** The stored count, unless the viewer has reported something that it might include. */
function replyCountFor(db: Db, viewerId: Id): SQL<number> {
  const reports = db
    .select({ id: hiddenItems.targetId })
    .from(hiddenItems)
    .where(
      and(eq(hiddenItems.userId, viewerId), inArray(hiddenItems.targetType, ['comment', 'user'])),
    );
  return sql`case when ${comments.replyCount} > 0 and exists ${reports}
    then (select count(*)::int from ${repliesShownTo(db, viewerId)} shown)
    else ${comments.replyCount} end`;
}

const commentColumns = {
  id: comments.id,
  videoId: comments.videoId,
  authorId: comments.authorId,
  author: userSummaryColumns,
  parentId: comments.parentId,
  text: comments.text,
  deleted: comments.deleted,
  createdAt: comments.createdAt,
};
const isAuthor = eq(users.id, comments.authorId);

const selectComments = (db: Db) =>
  db.select(commentColumns).from(comments).leftJoin(users, isAuthor);

function present(row: Awaited<ReturnType<typeof selectComments>>[number]): Reply {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

const selectThreads = (db: Db, viewerId: Id) =>
  db
    .select({
      ...commentColumns,
      isShown: shownTo(viewerId, comments),
      replyCount: replyCountFor(db, viewerId),
      replyIds: sql<string[]>`array${repliesShownTo(db, viewerId)
        .orderBy(asc(replies.id))
        .limit(fixedLimit(limits.comment.repliesShown))}::text[]`,
    })
    .from(comments)
    .leftJoin(users, isAuthor);

type ThreadRow = Awaited<ReturnType<typeof selectThreads>>[number];

const findThreads = prepared((db, { viewerId, id, cursor }: Placeholders<PageAfter>) =>
  selectThreads(db, viewerId)
    .where(
      and(
        eq(comments.videoId, id),
        isNull(comments.parentId),
        lt(comments.id, cursor),
        // Other people's replies outlast the comment that they answer.
        or(
          and(not(comments.deleted), shownTo(viewerId, comments)),
          sql`${replyCountFor(db, viewerId)} > 0`,
        ),
      ),
    )
    .orderBy(desc(comments.id))
    .limit(fixedLimit(PAGE_LIMIT)),
);

const findByIds = prepared((db, { ids }: Placeholders<{ ids: string[] }>) =>
  selectComments(db)
    .where(sql`${comments.id} = any(${ids}::uuid[])`)
    .orderBy(asc(comments.id)),
);

const WITHHELD = { author: null, authorId: null, text: '' };

async function presentThreads(db: Db, threads: ThreadRow[]): Promise<Comment[]> {
  const ids = threads.flatMap((thread) => thread.replyIds);
  const firstReplies = ids.length > 0 ? (await findByIds(db, { ids })).map(present) : [];
  return threads.map(({ isShown, replyIds, replyCount, ...thread }) => ({
    ...present(thread),
    ...(isShown ? {} : WITHHELD),
    replyCount,
    replies: firstReplies.filter((reply) => replyIds.includes(reply.id)),
  }));
}

export async function listComments(
  db: Db,
  viewerId: string,
  { videoId, cursor = MAX }: { videoId: string; cursor?: string },
): Promise<Page<Comment>> {
  await requireVisibleVideo(db, viewerId, videoId);
  const { items, nextCursor } = pageOf(await findThreads(db, { viewerId, id: videoId, cursor }));
  return { items: await presentThreads(db, items), nextCursor };
}

type One = { viewerId: string; id: string };

const findThread = prepared((db, { viewerId, id }: Placeholders<One>) =>
  selectThreads(db, viewerId).where(and(eq(comments.id, id), not(comments.deleted))),
);

export async function readComment(db: Db, viewerId: string, id: string): Promise<Comment> {
  const [comment] = await presentThreads(db, await findThread(db, { viewerId, id }));
  if (!comment) throw commentNotFound();
  return comment;
}

const findOnVisibleVideo = prepared((db, { viewerId, id }: Placeholders<One>) =>
  db
    .select({
      id: comments.id,
      videoId: comments.videoId,
      authorId: comments.authorId,
      parentId: comments.parentId,
      isShown: shownTo(viewerId, comments),
    })
    .from(comments)
    .innerJoin(videos, eq(videos.id, comments.videoId))
    .where(and(eq(comments.id, id), visibleTo(viewerId))),
);

export async function requireVisibleComment(
  db: Db,
  viewerId: string,
  id: string,
): Promise<Pick<Reply, 'id' | 'videoId' | 'authorId' | 'parentId'>> {
  const [comment] = await findOnVisibleVideo(db, { viewerId, id });
  if (!comment?.isShown) throw commentNotFound();
  return comment;
}

const findReplies = prepared((db, { viewerId, id, cursor }: Placeholders<PageAfter>) =>
  selectComments(db)
    .where(and(eq(comments.parentId, id), gt(comments.id, cursor), shownTo(viewerId, comments)))
    .orderBy(asc(comments.id))
    .limit(fixedLimit(PAGE_LIMIT)),
);

export async function listReplies(
  db: Db,
  viewerId: string,
  id: string,
  cursor: string = NIL,
): Promise<Page<Reply>> {
  const [comment] = await findOnVisibleVideo(db, { viewerId, id });
  if (!comment) throw commentNotFound();
  return pageOf((await findReplies(db, { viewerId, id, cursor })).map(present));
}
