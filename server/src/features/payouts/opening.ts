import { setImmediate as letOthersRun } from 'node:timers/promises';

import { type api, limits, type ResponseOf } from '@bogosa/contract';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { NIL as BEFORE_EVERY_ID } from 'uuid';

import type { Context } from '../../platform/context';
import { jsonOfRows, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { users } from '../accounts';
import {
  balances,
  coverEarnings,
  lockEarnings,
  recordPayouts,
  releaseDueSales,
  takeTurnWithPayouts,
} from '../ledger';
import { logAction } from '../operators';
import { partsToPay } from './amounts';
import { selectPayees, standingOf } from './standing';
import { payoutAccounts, payoutRuns, payouts } from './tables';

/** Members to a transaction. Their next sales wait for it, as does all else on the embedded database. */
export const RUN_BATCH = 100;

type Run = typeof payoutRuns.$inferInsert;
type NewPayout = typeof payouts.$inferInsert;
type Account = typeof payoutAccounts.$inferSelect;
type OpenedRun = ResponseOf<typeof api.openPayoutRun>;

/** Locked, so that a change of account comes wholly before the run or after it. */
function lockNextAccounts(tx: Tx, afterId: string, count: number): Promise<Account[]> {
  const hasPayable = sql`(
    select max(payable_krw) from ${balances} where member_id = ${payoutAccounts.creatorId}) > 0`;
  return tx
    .select()
    .from(payoutAccounts)
    .where(
      and(gt(payoutAccounts.creatorId, afterId), eq(payoutAccounts.verified, true), hasPayable),
    )
    .orderBy(payoutAccounts.creatorId)
    .limit(count)
    .for('share');
}

async function draftPayouts(tx: Tx, run: Run, accounts: Account[]): Promise<NewPayout[]> {
  const memberIds = accounts.map(({ creatorId }) => creatorId);
  await lockEarnings(tx, memberIds);
  const payees = await selectPayees(tx, inArray(users.id, memberIds));
  const partsOf = new Map(payees.map((payee) => [payee.id, partsToPay(standingOf(payee))]));
  return accounts.flatMap(({ creatorId, bankName, holderName, accountMasked, accountSealed }) => {
    const parts = partsOf.get(creatorId);
    if (!parts) return [];
    return {
      id: newId(),
      memberId: creatorId,
      runId: run.id,
      ...parts,
      amountKrw: parts.creatorKrw + parts.sellerKrw,
      earningCount: 0,
      bankName,
      holderName,
      accountMasked,
      accountSealed,
      status: 'open',
      operatorId: run.operatorId,
      createdAt: run.createdAt,
    };
  });
}

async function setAside(ctx: Context, tx: Tx, run: Run, drafts: NewPayout[]): Promise<void> {
  const isFirst = await tx.insert(payoutRuns).values(run).onConflictDoNothing().returning();
  if (isFirst.length > 0) {
    await logAction(ctx, tx, run.operatorId, 'open_payout_run', run.id);
  }
  const counts = await coverEarnings(tx, drafts);
  const rows = drafts.map((draft) => ({ ...draft, earningCount: counts.get(draft.id) ?? 0 }));
  await tx.execute(sql`
    insert into ${payouts} select * from json_populate_recordset(null::payouts, ${jsonOfRows(rows)})`);
  await recordPayouts(ctx, tx, 'set_aside', drafts);
}

/** Goes through the members in batches. A run that a crash cuts short is a valid, smaller run. */
export async function openPayoutRun(ctx: Context, operatorId: string): Promise<OpenedRun> {
  await releaseDueSales(ctx);
  const run = { id: newId(), operatorId, createdAt: ctx.clock.now() };
  const opened: OpenedRun['payouts'] = [];
  let afterId: string | undefined = BEFORE_EVERY_ID;
  while (afterId) {
    const from: string = afterId;
    const count = Math.min(RUN_BATCH, limits.payout.runMembers - opened.length);
    const { accounts, drafts } = await ctx.transaction(async (tx) => {
      await takeTurnWithPayouts(tx);
      const locked = await lockNextAccounts(tx, from, count);
      const drafted = await draftPayouts(tx, run, locked);
      if (drafted.length > 0) await setAside(ctx, tx, run, drafted);
      return { accounts: locked, drafts: drafted };
    });
    opened.push(...drafts.map(({ id, memberId, amountKrw }) => ({ id, memberId, amountKrw })));
    afterId = accounts[count - 1]?.creatorId;
    await letOthersRun();
  }
  if (opened.length > 0) return { id: run.id, payouts: opened };
  throw new Refusal(409, 'nothing_payable', {
    en: 'Nobody with a verified account can be paid now',
    ko: '계좌가 확인된 회원 중에 지금 지급할 금액이 없어요',
  });
}
