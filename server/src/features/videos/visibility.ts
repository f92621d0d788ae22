import type { UserSummary } from '@bogosa/contract';
import { and, eq, gt, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type Db, prepared, type Placeholders, type Tx } from '../../platform/db';
import { notFound, type Refusal } from '../../platform/refusal';
import { isFollowing, isHiddenFrom, isSuspended, users, userSummaryColumns } from '../accounts';
import { videos } from './tables';

export type VideoRow = typeof videos.$inferSelect;

/** How far a video reaches, besides its creator. */
export const NOBODY = 0;
export const FOLLOWERS = 1;
export const EVERYONE = 2;
export type Audience = typeof NOBODY | typeof FOLLOWERS | typeof EVERYONE;

const level = (audience: Audience): SQL => sql.raw(String(audience));

/** The half of the visibility rule that is the same for all viewers. The feed's index holds it. */
export const audience: SQL<Audience> = sql`(case
  when ${videos.status} <> 'published' or ${videos.visibility} = 'draft'
    or ${isSuspended(videos.creatorId)} then ${level(NOBODY)}
  when ${videos.visibility} = 'followers' then ${level(FOLLOWERS)}
  else ${level(EVERYONE)} end)`;

function isReportedBy(viewerId: string | SQLWrapper): SQL {
  return sql`(${isHiddenFrom(viewerId, videos.id)} or ${isHiddenFrom(viewerId, videos.creatorId)})`;
}

/** The one visibility rule, as a condition on `videos`. A visitor has made and follows nothing. */
export function visibleTo(viewerId: string | SQLWrapper): SQL {
  return sql`(case when ${videos.creatorId} = ${viewerId} then ${videos.status} <> 'removed' else
    case ${audience}
      when ${level(EVERYONE)} then true
      when ${level(FOLLOWERS)} then ${isFollowing(viewerId, videos.creatorId)}
      else false end
    and not ${isReportedBy(viewerId)} end)`;
}

/** For lists of everyone's videos, where the viewer's own drafts and renders have no place. */
export function listedFor(viewerId: string | SQLWrapper): SQL {
  return sql`(${audience} > ${level(NOBODY)} and ${visibleTo(viewerId)})`;
}

/** Whom to follow in order to see a video, which is all that its link tells anyone else. */
export async function readCreatorOf(db: Db, viewerId: string, id: string): Promise<UserSummary> {
  const [creator] = await db
    .select(userSummaryColumns)
    .from(videos)
    .innerJoin(users, eq(users.id, videos.creatorId))
    .where(and(eq(videos.id, id), gt(audience, NOBODY), not(isReportedBy(viewerId))));
  if (!creator) throw videoNotFound();
  return creator;
}

export function videoNotFound(): Refusal {
  return notFound({ en: "This video isn't available", ko: '볼 수 없는 영상이에요' });
}

const findVisible = prepared(
  (db, { id, viewerId }: Placeholders<{ id: string; viewerId: string }>) =>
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
