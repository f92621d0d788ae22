import { eq, inArray, or } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import { forgetRolesOf } from './access';
import { randomHandle } from './members';
import {
  agreements,
  blocks,
  follows,
  hiddenItems,
  refreshTokens,
  signInCodes,
  suspensions,
  userPreferences,
  users,
} from './tables';

export async function eraseAccountOf(tx: Tx, memberId: string, now: Date): Promise<void> {
  const isMember = eq(users.id, memberId);
  const contact = tx.select({ contact: users.contact }).from(users).where(isMember);
  await tx.delete(signInCodes).where(inArray(signInCodes.contact, contact));
  await tx.delete(refreshTokens).where(eq(refreshTokens.userId, memberId));
  await tx.delete(userPreferences).where(eq(userPreferences.userId, memberId));
  await tx.delete(agreements).where(eq(agreements.userId, memberId));
  await tx.delete(suspensions).where(eq(suspensions.memberId, memberId));
  await tx.delete(hiddenItems).where(eq(hiddenItems.userId, memberId));
  await tx
    .delete(follows)
    .where(or(eq(follows.followerId, memberId), eq(follows.followeeId, memberId)));
  await tx.delete(blocks).where(or(eq(blocks.blockerId, memberId), eq(blocks.blockedId, memberId)));
  await tx
    .update(users)
    .set({
      contact: null,
      handle: randomHandle('deleted'),
      hasChosenHandle: false,
      displayName: '',
      bio: '',
      avatarUrl: null,
      isCreator: false,
      shopName: null,
      business: null,
      shopKey: null,
      searchText: '',
      deletedAt: now,
    })
    .where(isMember);
  tx.afterCommit(() => forgetRolesOf(memberId));
}
