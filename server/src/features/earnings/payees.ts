import type { Page, Payee, PayeeFilter } from '@bogosa/contract';
import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { type Db, olderThan, PAGE_LIMIT, pageOf } from '../../platform/db';
import { users, userSummaryColumns } from '../accounts';
import { payoutAccountColumns } from './payout-accounts';
import { owedKrw } from './payouts';
import { earningTotals, payoutAccounts } from './tables';

const FILTERS: Record<PayeeFilter, SQL | undefined> = {
  owed: sql`${owedKrw} > 0`,
  unverified: eq(payoutAccounts.verified, false),
  all: undefined,
};

export async function listPayees(
  db: Db,
  { filter, cursor }: { filter: PayeeFilter; cursor?: string },
): Promise<Page<Payee>> {
  const rows = await db
    .select({
      ...userSummaryColumns,
      owedKrw: sql<number>`coalesce(${owedKrw}, 0)`,
      paidOutKrw: sql<number>`coalesce(${earningTotals.paidOutKrw}, 0)`,
      account: payoutAccountColumns,
    })
    .from(users)
    .leftJoin(earningTotals, eq(earningTotals.creatorId, users.id))
    .leftJoin(payoutAccounts, eq(payoutAccounts.creatorId, users.id))
    .where(
      and(
        eq(users.isCreator, true),
        isNull(users.deletedAt),
        FILTERS[filter],
        olderThan(users.id, cursor),
      ),
    )
    .orderBy(desc(users.id))
    .limit(PAGE_LIMIT);
  return pageOf(rows);
}
