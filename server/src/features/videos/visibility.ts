import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type Db, prepared, type Slots, type Tx } from '../../platform/db';
import { notFound, type Refusal } from '../../platform/refusal';
import { isFollowing, isHiddenFrom } from '../accounts';
import { videos } from './tables';

export type VideoRow = typeof videos.$inferSelect;

/** The one visibility rule, as a condition on `videos`. */
export function visibleTo(viewerId: string | SQLWrapper): SQL {
  return sql`(case when ${videos.creatorId} = ${viewerId} then ${videos.status} <> 'removed' else
    ${videos.status} = 'published'
    and (${videos.visibility} = 'public'
      or (${videos.visibility} = 'followers' and ${isFollowing(viewerId, videos.creatorId)}))
    and not ${isHiddenFrom(viewerId, videos.id)}
    and not ${isHiddenFrom(viewerId, videos.creatorId)} end)`;
}

/** For lists of everyone's videos, where the viewer's own drafts and renders have no place. */
export function listedFor(viewerId: string | SQLWrapper): SQL {
  return sql`(${videos.status} = 'published' and ${videos.visibility} <> 'draft' and ${visibleTo(viewerId)})`;
}

export function isPublic({ status, visibility }: Pick<VideoRow, 'status' | 'visibility'>): boolean {
  return status === 'published' && visibility === 'public';
}

export function videoNotFound(): Refusal {
  return notFound({ en: "This video isn't available", ko: '볼 수 없는 영상이에요' });
}

const findVisible = prepared((db, { id, viewerId }: Slots<{ id: string; viewerId: string }>) =>
  db
    .select()
    .from(videos)
    .where(and(eq(videos.id, id), visibleTo(viewerId))),
);

export async function requireVisibleVideo(db: Db, viewerId: string, id: string): Promise<VideoRow> {
  const [video] = await findVisible(db, { id, viewerId });
  if (!video) throw videoNotFound();
  return video;
}

/** Every change of a video starts here, so that changes queue up in one order. */
export async function lockVideo(tx: Tx, id: string): Promise<VideoRow> {
  const [video] = await tx.select().from(videos).where(eq(videos.id, id)).for('no key update');
  if (!video) throw videoNotFound();
  return video;
}

export async function lockOwnVideo(tx: Tx, memberId: string, id: string): Promise<VideoRow> {
  const video = await lockVideo(tx, id);
  if (video.creatorId !== memberId || video.status === 'removed') throw videoNotFound();
  return video;
}
