import type { api, SearchPage, QueryOf, ReviewedMember } from '@bogosa/contract';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, inOrderOf, type Tx } from '../../platform/db';
import {
  isSuspended,
  presentSuspension,
  requireMember,
  saveSuspension,
  searchMembers,
  suspensions,
  users,
  userSummaryColumns,
} from '../accounts';
import { comments, setCommentsHidden } from '../comments';
import { markForRanking, videos } from '../videos';
import { announceStanding } from './standing';
import { reports } from './tables';

export async function reviewMembers(
  db: Db,
  { filter, ...search }: QueryOf<typeof api.reviewMembers>,
): Promise<SearchPage<ReviewedMember>> {
  const isListed = and(
    isNull(users.deletedAt),
    filter === 'suspended' ? isSuspended(users.id) : undefined,
  );
  const { items, ...rest } = await searchMembers(db, isListed, search);
  const ids = items.map(({ id }) => id);
  const rows = await db
    .select({
      ...userSummaryColumns,
      shopName: users.shopName,
      createdAt: users.createdAt,
      suspension: suspensions,
      reportCount: db.$count(reports, eq(reports.authorId, users.id)),
      commentCount: db.$count(comments, eq(comments.authorId, users.id)),
    })
    .from(users)
    .leftJoin(suspensions, eq(suspensions.memberId, users.id))
    .where(inArray(users.id, ids));
  return {
    items: inOrderOf(ids, rows).map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      suspension: presentSuspension(row.suspension),
    })),
    ...rest,
  };
}

/** Suspends the member for that reason, or with null lifts it. Nothing of theirs is erased. */
export async function setSuspension(
  ctx: Context,
  tx: Tx,
  memberId: string,
  reason: string | null,
): Promise<void> {
  await requireMember(tx, memberId);
  // First, since its lock also makes a suspension and its lifting take turns.
  await setCommentsHidden(tx, memberId, reason !== null);
  await saveSuspension(tx, memberId, reason, ctx.clock.now());
  const theirs = await tx
    .select({ id: videos.id })
    .from(videos)
    .where(eq(videos.creatorId, memberId));
  await markForRanking(
    tx,
    theirs.map(({ id }) => id),
  );
  announceStanding(ctx, tx, memberId);
}
