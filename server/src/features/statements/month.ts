import type { Month, Role, StatementKind, StatementLine } from '@bogosa/contract';
import { and, asc, desc, eq, gte, lt, type SQL, sql } from 'drizzle-orm';

import { seoulDay, seoulMidnight } from '../../platform/clock';
import { type Db, onlyRow } from '../../platform/db';
import { balances, CHANGES_WHAT_IS_OWED, ledgerEntries, OWED_KRW, sales } from '../ledger';
import { orders } from '../orders';
import { payouts } from '../payouts';

export interface MonthOf {
  memberId: string;
  role: Role;
  /** YYYY-MM, in Seoul. */
  month: string;
}

export function seoulMonth(time: Date): string {
  return seoulDay(time).slice(0, 'YYYY-MM'.length);
}

function boundsOf(month: string): [start: Date, end: Date] {
  const next = new Date(month);
  next.setUTCMonth(next.getUTCMonth() + 1);
  return [seoulMidnight(`${month}-01`), seoulMidnight(seoulDay(next))];
}

const isOf = ({ memberId, role }: MonthOf): SQL =>
  sql`${eq(ledgerEntries.memberId, memberId)} and role = ${role} and ${CHANGES_WHAT_IS_OWED}`;

type Sums = Record<'nowKrw' | 'sinceKrw' | 'earnedKrw' | 'returnedKrw' | 'paidOutKrw', number> & {
  firstMs: number | null;
};

/** Works back from today's balance, so that a recent month costs the same however old the account. */
export async function readMonth(db: Db, wanted: MonthOf, now: Date): Promise<Month> {
  const { memberId, role, month } = wanted;
  const [start, end] = boundsOf(month);
  const sumOf = (kind: StatementKind): SQL =>
    sql`coalesce(sum(${OWED_KRW}) filter (where kind = ${kind} and ${lt(ledgerEntries.at, end)}), 0)::bigint`;
  const { rows } = await db.execute<Sums>(sql`
    select ${sumOf('sale')} as "earnedKrw", -${sumOf('refund')} as "returnedKrw",
      -${sumOf('payout')} as "paidOutKrw", coalesce(sum(${OWED_KRW}), 0)::bigint as "sinceKrw",
      (select coalesce(sum(${OWED_KRW}), 0)::bigint from ${balances}
        where member_id = ${memberId} and role = ${role}) as "nowKrw",
      (select (extract(epoch from min(at)) * 1000)::bigint from ${ledgerEntries}
        where ${isOf(wanted)}) as "firstMs"
    from ${ledgerEntries} where ${isOf(wanted)} and ${gte(ledgerEntries.at, start)}`);
  const { nowKrw, sinceKrw, firstMs, ...moves } = onlyRow(rows);
  const openingKrw = nowKrw - sinceKrw;
  return {
    month,
    firstMonth: seoulMonth(new Date(firstMs ?? now)),
    currentMonth: seoulMonth(now),
    openingKrw,
    ...moves,
    closingKrw: openingKrw + moves.earnedKrw - moves.returnedKrw - moves.paidOutKrw,
  };
}

interface Reading {
  first: 'newest' | 'oldest';
  cursor: string | undefined;
  limit: number;
}

export async function readLines(
  db: Db,
  wanted: MonthOf,
  { first, cursor, limit }: Reading,
): Promise<StatementLine[]> {
  const [start, end] = boundsOf(wanted.month);
  const { id, at, orderId, lineId, payoutId } = ledgerEntries;
  const [order, beyond] = first === 'newest' ? [desc, sql`<`] : [asc, sql`>`];
  const isAfterCursor = sql`(at, id) ${beyond} (select at, id from ${ledgerEntries} where id = ${cursor})`;
  // Lookups, since joins could be planned ahead of the limit and so read the whole month each time.
  const rows = await db
    .select({
      id,
      kind: sql<StatementKind>`kind`,
      amountKrw: sql<number>`${OWED_KRW}`,
      orderNumber: sql<
        string | null
      >`(select number::text from ${orders} where ${eq(orders.id, orderId)})`,
      productTitle: sql<string | null>`(
        select title from ${sales} where ${eq(sales.orderId, orderId)} and ${eq(sales.lineId, lineId)})`,
      units: ledgerEntries.units,
      reason: ledgerEntries.reason,
      reference: sql<
        string | null
      >`(select reference from ${payouts} where ${eq(payouts.id, payoutId)})`,
      at,
    })
    .from(ledgerEntries)
    .where(and(isOf(wanted), gte(at, start), lt(at, end), cursor ? isAfterCursor : undefined))
    .orderBy(order(at), order(id))
    .limit(limit);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
