import type { Page, Payee, PayeeFilter } from '@bogosa/contract';
import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { type Db, olderThan, PAGE_LIMIT, pageOf } from '../../platform/db';
import { users } from '../accounts';
import { balances } from '../ledger';
import { obstacleOf } from './amounts';
import { selectPayees, standingOf } from './standing';
import { payoutAccounts } from './tables';

const FILTERS: Record<PayeeFilter, SQL | undefined> = {
  owed: sql`(select sum(settled_krw - paid_out_krw) from ${balances} where member_id = ${users.id}) <> 0`,
  unverified: eq(payoutAccounts.verified, false),
  all: undefined,
};

export async function listPayees(
  db: Db,
  { filter, cursor }: { filter: PayeeFilter; cursor?: string },
): Promise<Page<Payee>> {
  const isPayee = sql`(${users.isCreator} or ${users.shopName} is not null)`;
  const which = and(isPayee, isNull(users.deletedAt), FILTERS[filter], olderThan(users.id, cursor));
  const rows = await selectPayees(db, which).orderBy(desc(users.id)).limit(PAGE_LIMIT);
  return pageOf(
    rows.map((row) => {
      const { isSeller, hasBusiness, isSuspended, ...payee } = row;
      const paidOutKrw = row.creator.paidOutKrw + row.seller.paidOutKrw;
      const owedKrw = row.creator.settledKrw + row.seller.settledKrw - paidOutKrw;
      return { ...payee, owedKrw, paidOutKrw, obstacle: obstacleOf(standingOf(row), isSeller) };
    }),
  );
}
