import { type Balance, type EarningTotals, type Role, unpaidKrw } from '@bogosa/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type Db, onlyRow, preparedSql } from '../../platform/db';

/** The five figures, over rows of `balances`. */
export const balanceSums: SQL = sql`
  coalesce(sum(pending_krw), 0)::bigint as "pendingKrw",
  coalesce(sum(settled_krw), 0)::bigint as "settledKrw",
  coalesce(sum(payable_krw), 0)::bigint as "payableKrw",
  coalesce(sum(set_aside_krw), 0)::bigint as "setAsideKrw",
  coalesce(sum(paid_out_krw), 0)::bigint as "paidOutKrw"`;

/** A member's balance in one role, as a column. */
export function balanceOf(memberId: SQLWrapper, role: Role): SQL<Balance> {
  return sql`(select to_json(sums) from (
    select ${balanceSums} from balances where member_id = ${memberId} and role = ${role}) as sums)`;
}

const findBalance = preparedSql<{ memberId: string; role: Role }, EarningTotals>(
  ({ memberId, role }) => sql`
    select ${balanceSums}, coalesce(sum(version), 0)::bigint as version
    from balances where member_id = ${memberId} and role = ${role}`,
);

export async function readBalance(db: Db, memberId: string, role: Role): Promise<EarningTotals> {
  return onlyRow(await findBalance(db, { memberId, role }));
}

/** What a member would give up by leaving, as creator and seller together. */
export async function unpaidKrwOf(db: Db, memberId: string): Promise<number> {
  const creator = await readBalance(db, memberId, 'creator');
  return unpaidKrw(creator) + unpaidKrw(await readBalance(db, memberId, 'seller'));
}

type Proceeds = Record<'grossKrw' | 'commissionKrw' | 'netKrw', number>;

/** How the money kept for an order is split, as a column. */
export function proceedsOfOrder(orderId: SQLWrapper): SQL<Proceeds> {
  return sql`(
    select json_build_object(
      'grossKrw', coalesce(sum(pending_krw + settled_krw), 0),
      'commissionKrw', coalesce(sum(pending_krw + settled_krw) filter (where role = 'creator'), 0),
      'netKrw', coalesce(sum(pending_krw + settled_krw) filter (where role = 'seller'), 0))
    from ledger_entries where ledger_entries.order_id = ${orderId})`;
}
