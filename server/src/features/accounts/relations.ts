import type { Page, Profile, ReportTarget, UserSummary } from '@bogosa/contract';
import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, olderThan, PAGE_LIMIT, pageOf } from '../../platform/db';
import { notFound, Refusal } from '../../platform/refusal';
import { requireMember, userSummaryColumns } from './members';
import { blocks, follows, hiddenItems, users } from './tables';

type Id = string | SQLWrapper;

// Nested, because Drizzle drops the table names from the outermost columns of a one-table select.
const exists = (query: SQL): SQL<boolean> => sql`exists (${query})`;

export function isFollowing(followerId: Id, followeeId: Id): SQL<boolean> {
  return exists(
    sql`select from ${follows} where ${follows.followerId} = ${followerId} and ${follows.followeeId} = ${followeeId}`,
  );
}

/** The member reported that video, comment, message or member. */
export function isHiddenFrom(memberId: Id, targetId: Id): SQL<boolean> {
  return exists(
    sql`select from ${hiddenItems} where ${hiddenItems.userId} = ${memberId} and ${hiddenItems.targetId} = ${targetId}`,
  );
}

/** The member reported neither that comment or message nor its author. */
export function isShownTo(memberId: Id, targetId: Id, authorId: Id): SQL {
  // Written as two NOTs, this is planned as a join that reads all their reports again for each row.
  return sql`not (${isHiddenFrom(memberId, targetId)} or ${isHiddenFrom(memberId, authorId)})`;
}

const isBlock = (blockerId: string, blockedId: string) =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

export async function readProfile(db: Db, viewerId: string, id: string): Promise<Profile> {
  const user = await requireMember(db, id);
  const [relation] = await db
    .select({
      followerCount: db.$count(follows, eq(follows.followeeId, id)),
      followingCount: db.$count(follows, eq(follows.followerId, id)),
      isFollowed: isFollowing(viewerId, id),
      isBlocked: exists(sql`select from ${blocks} where ${isBlock(viewerId, id)}`),
    })
    .from(users)
    .where(and(eq(users.id, id), sql`not ${isHiddenFrom(viewerId, id)}`));
  if (!relation) throw notFound({ en: 'You reported this member', ko: '신고한 회원이에요' });
  return { ...user, ...relation };
}

async function requireOther(db: Db, memberId: string, otherId: string): Promise<void> {
  if (memberId === otherId) {
    throw new Refusal(400, 'own_account', {
      en: "You can't do that to your own account",
      ko: '내 계정에는 할 수 없어요',
    });
  }
  await requireMember(db, otherId);
}

export async function follow(ctx: Context, followerId: string, followeeId: string): Promise<void> {
  await requireOther(ctx.db, followerId, followeeId);
  await ctx.db
    .insert(follows)
    .values({ followerId, followeeId, createdAt: ctx.clock.now() })
    .onConflictDoNothing();
}

export async function unfollow(db: Db, followerId: string, followeeId: string): Promise<void> {
  await db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
}

export async function block(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await requireOther(db, blockerId, blockedId);
  await db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function unblock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(isBlock(blockerId, blockedId));
}

export async function listBlocked(
  db: Db,
  blockerId: string,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const rows = await db
    .select(userSummaryColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), olderThan(blocks.blockedId, cursor)))
    .orderBy(desc(blocks.blockedId))
    .limit(PAGE_LIMIT);
  return pageOf(rows);
}

export async function hideFromMember(
  db: Db,
  userId: string,
  target: { targetType: ReportTarget; targetId: string },
): Promise<void> {
  const { targetType, targetId } = target;
  await db.insert(hiddenItems).values({ userId, targetType, targetId }).onConflictDoNothing();
}
