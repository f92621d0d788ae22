import {
  type Balance,
  type EarningTotals,
  type Outlook,
  type Role,
  unpaidKrw,
  waitingKrw,
} from '@bogosa/contract';
import { and, count, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { seoulDayOf } from '../../platform/clock';
import { type Db, onlyRow, preparedSql } from '../../platform/db';
import { positionOf } from './entries';
import { sales } from './tables';

/** The five figures, over rows of `balances`. */
const balanceSums: SQL = sql`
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

/** A member's settled money that is not payable yet, by what it waits for. */
export async function readWaiting(
  db: Db,
  memberId: string,
  role: Role,
): Promise<Pick<Outlook, 'releases' | 'heldKrw'>> {
  const { unitPriceKrw, keptQty, ratePercent, stage, isPrepaid, isHeld } = sales;
  const day = seoulDayOf(sales.payableAt);
  const alike = { day, unitPriceKrw, keptQty, ratePercent, stage, isPrepaid, isHeld };
  const groups = await db
    .select({ ...alike, count: count() })
    .from(sales)
    .where(and(eq(sales[`${role}Id`], memberId), sql`stage = 'settled'`))
    .groupBy(...Object.values(alike))
    .orderBy(day);

  let heldKrw = 0;
  const byDay = new Map<string, number>();
  for (const group of groups) {
    const amountKrw = group.count * waitingKrw(positionOf(group, role));
    if (group.isHeld) heldKrw += amountKrw;
    else if (amountKrw > 0) byDay.set(group.day, (byDay.get(group.day) ?? 0) + amountKrw);
  }
  return { releases: [...byDay].map(([date, amountKrw]) => ({ day: date, amountKrw })), heldKrw };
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
