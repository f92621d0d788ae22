import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { Language } from '@bogosa/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { Response } from 'express';
import { NIL as BEFORE_EVERY_ID } from 'uuid';

import { seoulDay } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { type Cell, sendSpreadsheet } from '../../platform/spreadsheet';
import { users } from '../accounts';
import { takeTurnWithPayouts } from '../ledger';
import { asOperator } from '../operators';
import { openNumber } from './account-number';
import { awaitsTransferIn, requireRun } from './reading';
import { payoutRuns, payouts } from './tables';

const BATCH = 200;

const COLUMNS = [
  { en: 'Bank', ko: '입금은행', width: 16 },
  { en: 'Account number', ko: '입금계좌번호', width: 22 },
  { en: 'Amount (KRW)', ko: '입금액', width: 16 },
  { en: 'Account holder', ko: '예금주', width: 20 },
  { en: 'Member', ko: '회원', width: 22 },
];

async function readTransfers({ db, secrets }: Context, runId: string): Promise<Cell[][]> {
  const rows: Cell[][] = [];
  let afterId: string | undefined = BEFORE_EVERY_ID;
  while (afterId) {
    const batch: { payout: typeof payouts.$inferSelect; handle: string }[] = await db
      .select({ payout: payouts, handle: users.handle })
      .from(payouts)
      .innerJoin(users, eq(users.id, payouts.memberId))
      .where(and(awaitsTransferIn(runId), gt(payouts.id, afterId)))
      .orderBy(payouts.id)
      .limit(BATCH);
    for (const { payout, handle } of batch) {
      const accountNumber = openNumber(secrets, payout.memberId, payout.accountSealed ?? '');
      rows.push([payout.bankName, accountNumber, payout.amountKrw, payout.holderName, handle]);
    }
    afterId = batch[BATCH - 1]?.payout.id;
    await letOthersRun();
  }
  return rows;
}

interface Download {
  runId: string;
  operatorId: string;
  language: Language;
  /** The run's latest download as the operator saw it. */
  downloadedAt?: string | null;
}

function alreadyDownloaded(name: string | null): Refusal {
  return new Refusal(409, 'already_downloaded', {
    en: `${name} has downloaded this file meanwhile. Check that it has not gone to the bank`,
    ko: `그사이 ${name} 님이 이 파일을 내려받았어요. 이미 은행에 보냈는지 먼저 확인해 주세요`,
  });
}

/** Holds only the payouts that are still open, so a later download repeats no finished transfer. */
export async function sendBankFile(
  ctx: Context,
  { runId, operatorId, language, downloadedAt: seen }: Download,
  response: Response,
): Promise<void> {
  const run = await requireRun(ctx.db, runId);
  const rows = await readTransfers(ctx, runId);
  if (rows.length === 0) {
    throw new Refusal(409, 'nothing_to_transfer', {
      en: 'This run has nothing left to transfer',
      ko: '이 정산에는 이체할 내역이 남아 있지 않아요',
    });
  }
  await asOperator(ctx, { operatorId, action: 'download_bank_file', target: runId }, async (tx) => {
    await takeTurnWithPayouts(tx);
    const { downloadedAt, downloadedBy } = await requireRun(tx, runId);
    if (seen !== undefined && seen !== downloadedAt) throw alreadyDownloaded(downloadedBy);
    await tx
      .update(payoutRuns)
      .set({ downloadedBy: operatorId, downloadedAt: ctx.clock.now() })
      .where(eq(payoutRuns.id, runId));
  });
  await sendSpreadsheet(response, {
    fileName: `payouts-${seoulDay(new Date(run.createdAt))}-${runId.slice(-6)}.xlsx`,
    columns: COLUMNS.map((column) => ({ title: column[language], width: column.width })),
    rows,
  });
}
