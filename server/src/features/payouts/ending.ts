import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { api, BodyOf, Payout, PayoutRun } from '@bogosa/contract';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { notFound, Refusal } from '../../platform/refusal';
import { recordPayouts, takeTurnWithPayouts } from '../ledger';
import { logAction } from '../operators';
import { RUN_BATCH } from './opening';
import { awaitsTransferIn, type PayoutRow, presentPayout, requireRun } from './reading';
import { payouts } from './tables';

type Ending = { operatorId: string } & (
  { status: 'paid'; reference: string } | { status: 'failed'; note: string }
);

/** Ends those of the payouts that are still open. It needs the payouts' turn. */
export async function endPayouts(
  ctx: Context,
  tx: Tx,
  which: SQL,
  ending: Ending,
): Promise<PayoutRow[]> {
  const ended = await tx
    .update(payouts)
    .set({ ...ending, accountSealed: null, endedAt: ctx.clock.now() })
    .where(and(which, eq(payouts.status, 'open')))
    .returning();
  await recordPayouts(ctx, tx, ending.status === 'paid' ? 'payout' : 'payout_failure', ended);
  return ended;
}

function alreadyEnded({ status, reference }: PayoutRow): Refusal {
  const paid = {
    en: `This payout is already marked paid, with the reference ${reference}`,
    ko: `이미 지급 완료로 기록됐어요. 거래번호: ${reference}`,
  };
  const failed = {
    en: 'This payout is already marked failed, and its money goes into the next run',
    ko: '이미 실패로 기록됐어요. 이 금액은 다음 정산에 들어가요',
  };
  return new Refusal(409, 'payout_ended', status === 'paid' ? paid : failed);
}

/** A repeat changes nothing and gives the payout as it is. */
export function endPayout(ctx: Context, id: string, ending: Ending): Promise<Payout> {
  return ctx.transaction(async (tx) => {
    await takeTurnWithPayouts(tx);
    const [ended] = await endPayouts(ctx, tx, eq(payouts.id, id), ending);
    if (ended) {
      await logAction(
        ctx,
        tx,
        ending.operatorId,
        `mark_payout_${ending.status}`,
        id,
        ended.memberId,
      );
      return presentPayout(ended);
    }
    const [payout] = await tx.select().from(payouts).where(eq(payouts.id, id));
    if (!payout) throw notFound({ en: 'No such payout', ko: '지급 내역을 찾을 수 없어요' });
    const isRepeat =
      ending.status === 'paid' ? payout.reference === ending.reference : payout.status === 'failed';
    if (isRepeat) return presentPayout(payout);
    throw alreadyEnded(payout);
  });
}

function runChanged(): Refusal {
  return new Refusal(409, 'run_changed', {
    en: 'The open payouts of this run have changed. Check them again',
    ko: '이 정산의 이체 대기 내역이 바뀌었어요. 다시 확인해 주세요',
  });
}

export async function markRunPaid(
  ctx: Context,
  operatorId: string,
  runId: string,
  { reference, openCount }: BodyOf<typeof api.markRunPaid>,
): Promise<PayoutRun> {
  const run = await requireRun(ctx.db, runId);
  const open = await ctx.db.select({ id: payouts.id }).from(payouts).where(awaitsTransferIn(runId));
  if (open.length === 0) {
    const isRepeat = and(eq(payouts.runId, runId), eq(payouts.reference, reference));
    if ((await ctx.db.$count(payouts, isRepeat)) > 0) return run;
  }
  if (run.open.count !== openCount) throw runChanged();

  for (let from = 0; from < open.length; from += RUN_BATCH) {
    const ids = open.slice(from, from + RUN_BATCH).map(({ id }) => id);
    await ctx.transaction(async (tx) => {
      await takeTurnWithPayouts(tx);
      const ending = { operatorId, status: 'paid', reference } as const;
      const ended = await endPayouts(ctx, tx, inArray(payouts.id, ids), ending);
      if (from === 0 && ended.length > 0)
        await logAction(ctx, tx, operatorId, 'mark_run_paid', runId);
    });
    await letOthersRun();
  }
  return requireRun(ctx.db, runId);
}
