import type { Balance, PayoutObstacle, Role } from '@bogosa/contract';
import { eq, type SQL, sql } from 'drizzle-orm';

import { type Db, onlyRow } from '../../platform/db';
import { isSuspended, users, userSummaryColumns } from '../accounts';
import { balanceOf } from '../ledger';
import { obstacleOf, type Standing } from './amounts';
import { payoutAccountColumns } from './payout-accounts';
import { payoutAccounts } from './tables';

/** Members with all that decides what they can be paid. */
export const selectPayees = (db: Db, which: SQL | undefined) =>
  db
    .select({
      ...userSummaryColumns,
      isSeller: sql<boolean>`${users.shopName} is not null`,
      hasBusiness: sql<boolean>`${users.business} is not null`,
      isSuspended: isSuspended(users.id),
      creator: balanceOf(users.id, 'creator'),
      seller: balanceOf(users.id, 'seller'),
      account: payoutAccountColumns,
    })
    .from(users)
    .leftJoin(payoutAccounts, eq(payoutAccounts.creatorId, users.id))
    .where(which);

type PayeeRow = Record<'creator' | 'seller', Balance> &
  Pick<Standing, 'hasBusiness' | 'isSuspended'> & { account: { verified: boolean } | null };

export function standingOf({ creator, seller, account, ...flags }: PayeeRow): Standing {
  const payable = { creatorKrw: creator.payableKrw, sellerKrw: seller.payableKrw };
  return { ...flags, payable, isVerified: account?.verified ?? null };
}

export async function findObstacle(
  db: Db,
  memberId: string,
  role: Role,
): Promise<PayoutObstacle | null> {
  const payee = onlyRow(await selectPayees(db, eq(users.id, memberId)));
  return obstacleOf(standingOf(payee), role === 'seller');
}
