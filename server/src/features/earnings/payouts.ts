import { formatWon, type Page, type Payout } from '@bogosa/contract';
import { and, count, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, olderThan, PAGE_LIMIT, pageOf, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { earningHistory, earnings, earningTotals, payoutAccounts, payouts } from './tables';
import { announce, totalsColumns } from './totals';

export interface NewPayout {
  creatorId: string;
  /** What the operator saw owed, and transferred. */
  amountKrw: number;
  reference: string;
  operatorId: string;
}

/** Settled and not yet paid out, as a column of `earningTotals`. */
export const owedKrw: SQL<number> = sql`${earningTotals.settledKrw} - ${earningTotals.paidOutKrw}`;

function presentPayout(row: typeof payouts.$inferSelect): Payout {
  const { id, amountKrw, earningCount, bankName, accountMasked, reference } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, amountKrw, earningCount, bankName, accountMasked, reference, createdAt };
}

async function lockVerifiedAccount(
  tx: Tx,
  creatorId: string,
): Promise<Pick<Payout, 'bankName' | 'accountMasked'>> {
  const [account] = await tx
    .select({ bankName: payoutAccounts.bankName, accountMasked: payoutAccounts.accountMasked })
    .from(payoutAccounts)
    .where(and(eq(payoutAccounts.creatorId, creatorId), eq(payoutAccounts.verified, true)))
    .for('share');
  if (account) return account;
  throw new Refusal(409, 'account_not_verified', {
    en: "Verify the creator's payout account first",
    ko: '크리에이터의 정산 계좌를 먼저 확인해 주세요',
  });
}

/** Holds the creator's totals, so that nothing settles or is paid out until the commit. */
async function lockOwed(tx: Tx, creatorId: string, expectedKrw: number): Promise<void> {
  const [totals] = await tx
    .select({ owedKrw })
    .from(earningTotals)
    .where(eq(earningTotals.creatorId, creatorId))
    .for('no key update');
  if (!totals?.owedKrw) {
    throw new Refusal(409, 'nothing_owed', {
      en: 'Nothing is owed to this creator',
      ko: '지급할 수익이 없어요',
    });
  }
  if (totals.owedKrw === expectedKrw) return;
  const owed = formatWon(totals.owedKrw);
  const text = { en: `The amount owed is now ${owed}`, ko: `지급할 금액이 바뀌었어요: ${owed}` };
  throw new Refusal(409, 'amount_changed', text, totals);
}

/** Records a transfer that covers every settled earning that no payout has covered yet. */
export async function recordPayout(ctx: Context, tx: Tx, payout: NewPayout): Promise<Payout> {
  const { creatorId, amountKrw } = payout;
  const account = await lockVerifiedAccount(tx, creatorId);
  await lockOwed(tx, creatorId, amountKrw);

  const isOwed = and(
    eq(earnings.creatorId, creatorId),
    eq(earnings.status, 'settled'),
    isNull(earnings.payoutId),
  );
  const [owed] = await tx.select({ count: count() }).from(earnings).where(isOwed);
  const createdAt = ctx.clock.now();
  const row = { ...payout, ...account, id: newId(), earningCount: owed?.count ?? 0, createdAt };
  await tx.insert(payouts).values(row);
  await tx.execute(sql`
    with covered as (update ${earnings} set payout_id = ${row.id} where ${isOwed} returning id)
    insert into ${earningHistory} (earning_id, step, at)
    select id, 'paid_out', ${createdAt.toISOString()}::timestamptz from covered`);

  const updated = await tx
    .update(earningTotals)
    .set({ paidOutKrw: earningTotals.settledKrw, version: sql`${earningTotals.version} + 1` })
    .where(eq(earningTotals.creatorId, creatorId))
    .returning(totalsColumns);
  announce(
    ctx,
    tx,
    updated.map((totals) => ({ ...totals, creatorId, changes: [] })),
  );
  return presentPayout(row);
}

export async function listPayouts(
  db: Db,
  creatorId: string,
  cursor: string | undefined,
): Promise<Page<Payout>> {
  const rows = await db
    .select()
    .from(payouts)
    .where(and(eq(payouts.creatorId, creatorId), olderThan(payouts.id, cursor)))
    .orderBy(desc(payouts.id))
    .limit(PAGE_LIMIT);
  return pageOf(rows.map(presentPayout));
}
