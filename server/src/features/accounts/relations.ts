import type { Page, Profile, ReportTarget, UserSummary } from '@bogosa/contract';
import { and, desc, eq, inArray, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, lockByName, olderThan, PAGE_LIMIT, pageOf, type Tx } from '../../platform/db';
import { VISITOR } from '../../platform/gate';
import { memberNotFound, notFound, Refusal } from '../../platform/refusal';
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

export function hasBlocked(blockerId: Id, blockedId: Id): SQL<boolean> {
  return exists(
    sql`select from ${blocks} where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId}`,
  );
}

export async function isBlockedByAny(db: Db, memberId: string, others: string[]): Promise<boolean> {
  const isBlock = and(inArray(blocks.blockerId, others), eq(blocks.blockedId, memberId));
  return (await db.$count(blocks, isBlock)) > 0;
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

export function reportedMember(): Refusal {
  return notFound({
    en: 'You reported this member. You can undo that in Settings',
    ko: '신고한 회원이에요. 설정에서 다시 볼 수 있어요',
  });
}

export async function readProfile(db: Db, viewerId: string, id: string): Promise<Profile> {
  const user = await requireMember(db, id);
  if (viewerId === VISITOR && !user.isCreator && !user.isSeller) throw memberNotFound();
  const [relation] = await db
    .select({
      followerCount: db.$count(follows, eq(follows.followeeId, id)),
      followingCount: db.$count(follows, eq(follows.followerId, id)),
      isFollowed: isFollowing(viewerId, id),
      isBlocked: hasBlocked(viewerId, id),
    })
    .from(users)
    .where(and(eq(users.id, id), sql`not ${isHiddenFrom(viewerId, id)}`));
  if (!relation) throw reportedMember();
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

/** A follow and a block of that follower take turns, so that no follow outlives the block. */
function lockFollow(tx: Tx, followerId: string, followeeId: string): Promise<void> {
  return lockByName(tx, `follow ${followerId} ${followeeId}`);
}

export function follow(ctx: Context, followerId: string, followeeId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await requireOther(tx, followerId, followeeId);
    await lockFollow(tx, followerId, followeeId);
    if (await isBlockedByAny(tx, followerId, [followeeId])) {
      throw new Refusal(403, 'blocked', {
        en: "You can't follow this member",
        ko: '팔로우할 수 없는 회원이에요',
      });
    }
    await tx
      .insert(follows)
      .values({ followerId, followeeId, createdAt: ctx.clock.now() })
      .onConflictDoNothing();
  });
}

export async function unfollow(db: Db, followerId: string, followeeId: string): Promise<void> {
  await db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
}

export async function block(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  await requireOther(tx, blockerId, blockedId);
  await lockFollow(tx, blockedId, blockerId);
  await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
  await unfollow(tx, blockedId, blockerId);
}

export async function unblock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

/** A page of the members who meet the condition, newest first. */
async function listMembers(db: Db, which: SQL, cursor?: string): Promise<Page<UserSummary>> {
  const rows = await db
    .select(userSummaryColumns)
    .from(users)
    .where(and(which, isNull(users.deletedAt), olderThan(users.id, cursor)))
    .orderBy(desc(users.id))
    .limit(PAGE_LIMIT);
  return pageOf(rows);
}

export function listBlocked(db: Db, memberId: string, cursor?: string): Promise<Page<UserSummary>> {
  return listMembers(db, hasBlocked(memberId, users.id), cursor);
}

export function listReported(
  db: Db,
  memberId: string,
  cursor?: string,
): Promise<Page<UserSummary>> {
  return listMembers(db, isHiddenFrom(memberId, users.id), cursor);
}

export async function listFollows(
  db: Db,
  viewerId: string,
  { id, side, cursor }: { id: string; side: 'followers' | 'following'; cursor?: string },
): Promise<Page<UserSummary>> {
  await readProfile(db, viewerId, id);
  const isListed = side === 'followers' ? isFollowing(users.id, id) : isFollowing(id, users.id);
  return listMembers(db, sql`${isListed} and not ${isHiddenFrom(viewerId, users.id)}`, cursor);
}

export async function hideFromMember(
  db: Db,
  userId: string,
  target: { targetType: ReportTarget; targetId: string },
): Promise<void> {
  const { targetType, targetId } = target;
  await db.insert(hiddenItems).values({ userId, targetType, targetId }).onConflictDoNothing();
}

export async function unhideMember(db: Db, userId: string, otherId: string): Promise<void> {
  await db
    .delete(hiddenItems)
    .where(
      and(
        eq(hiddenItems.userId, userId),
        eq(hiddenItems.targetId, otherId),
        eq(hiddenItems.targetType, 'user'),
      ),
    );
}
