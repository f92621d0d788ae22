import { setImmediate as yieldToOthers } from 'node:timers/promises';

import {
  type Earning,
  EARNING_STATUS_NAMES,
  type EarningStatus,
  type EarningStep,
  type Language,
  type Localized,
  REFUND_REASON_TEXTS,
} from '@bogosa/contract';
import type { Response } from 'express';

import { seoulDay, seoulMinute } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { type Cell, sendCsv } from '../../platform/csv';
import type { Db } from '../../platform/db';
import { readStatement } from './statement';

const BATCH = 500;

type Column = Localized & { cell: (earning: Earning, language: Language) => Cell };

const inSeoul = (time?: string | null): Cell => (time ? seoulMinute(new Date(time)) : null);
const timeOf = (wanted: EarningStep) => (earning: Earning) =>
  inSeoul(earning.history.find(({ step }) => step === wanted)?.at);
// A column for each status, so that summing one gives the studio's headline.
const amountIf = (status: EarningStatus) => (earning: Earning) =>
  earning.status === status ? earning.amountKrw : 0;

const COLUMNS: Column[] = [
  { en: 'Sold (Seoul time)', ko: '판매 일시', cell: timeOf('earned') },
  { en: 'Status', ko: '상태', cell: (row, language) => EARNING_STATUS_NAMES[row.status][language] },
  { en: 'Product', ko: '상품', cell: (row) => row.productTitle },
  { en: 'Video', ko: '영상', cell: (row) => row.videoCaption },
  { en: 'Unit price (KRW)', ko: '단가(원)', cell: (row) => row.unitPriceKrw },
  { en: 'Quantity', ko: '수량', cell: (row) => row.qty },
  { en: 'Rate (%)', ko: '수수료율(%)', cell: (row) => row.ratePercent },
  { en: 'Pending (KRW)', ko: '확정 대기(원)', cell: amountIf('pending') },
  { en: 'Settled (KRW)', ko: '확정(원)', cell: amountIf('settled') },
  { en: 'Voided (KRW)', ko: '취소(원)', cell: amountIf('voided') },
  { en: 'Settles by', ko: '확정 예정 일시', cell: (row) => inSeoul(row.settlesBy) },
  { en: 'Settled', ko: '확정 일시', cell: timeOf('settled') },
  { en: 'Paid out', ko: '지급 일시', cell: timeOf('paid_out') },
  { en: 'Voided', ko: '취소 일시', cell: timeOf('voided') },
  {
    en: 'Why voided',
    ko: '취소 사유',
    cell: ({ voidReason }, language) => voidReason && REFUND_REASON_TEXTS[voidReason][language],
  },
  { en: 'Order number', ko: '주문 번호', cell: (row) => row.orderNumber },
  { en: 'Earning ID', ko: '수익 번호', cell: (row) => row.id },
  { en: 'Units refunded', ko: '환불 수량', cell: (row) => row.qty - row.keptQty },
  { en: 'Payable from', ko: '지급 가능 일시', cell: (row) => inSeoul(row.payableAt) },
];

interface Export {
  creatorId: string;
  status: EarningStatus | undefined;
  language: Language;
}

async function* rowsOf(db: Db, { creatorId, status, language }: Export): AsyncGenerator<Cell[]> {
  let cursor: string | undefined;
  do {
    const batch = await readStatement(db, creatorId, { status, cursor }, BATCH);
    for (const earning of batch) yield COLUMNS.map(({ cell }) => cell(earning, language));
    cursor = batch[BATCH - 1]?.id;
    await yieldToOthers();
  } while (cursor);
}

/** Streams every earning, a batch at a time. */
export function sendStatementCsv(ctx: Context, wanted: Export, response: Response): Promise<void> {
  return sendCsv(response, {
    fileName: `earnings-${seoulDay(ctx.clock.now())}.csv`,
    columns: COLUMNS.map((column) => column[wanted.language]),
    rows: rowsOf(ctx.db, wanted),
  });
}
