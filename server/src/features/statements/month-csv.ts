import { setImmediate as letOthersRun } from 'node:timers/promises';

import {
  type Language,
  type Localized,
  MONTH_FIGURE_NAMES,
  REFUND_REASON_TEXTS,
  STATEMENT_KIND_NAMES,
  type StatementLine,
} from '@bogosa/contract';
import type { Response } from 'express';

import { seoulMinute } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { type Cell, sendCsv } from '../../platform/csv';
import { type MonthOf, readLines, readMonth } from './month';

const BATCH = 500;

const inWon = ({ en, ko }: Localized): Localized => ({ en: `${en} (KRW)`, ko: `${ko}(원)` });

const COLUMNS: Localized[] = [
  { en: 'Seoul time', ko: '일시' },
  { en: 'Type', ko: '구분' },
  { en: 'Order number', ko: '주문 번호' },
  { en: 'Product', ko: '상품' },
  { en: 'Quantity', ko: '수량' },
  { en: 'Reason or reference', ko: '사유 또는 이체 번호' },
  inWon(MONTH_FIGURE_NAMES.earnedKrw),
  inWon(MONTH_FIGURE_NAMES.returnedKrw),
  inWon(MONTH_FIGURE_NAMES.paidOutKrw),
  inWon({ en: 'Balance', ko: '잔액' }),
];

function cellsOf(line: StatementLine, language: Language): Cell[] {
  const { kind, amountKrw, reason } = line;
  return [
    seoulMinute(new Date(line.at)),
    STATEMENT_KIND_NAMES[kind][language],
    line.orderNumber,
    line.productTitle,
    line.units,
    reason ? REFUND_REASON_TEXTS[reason][language] : line.reference,
    kind === 'sale' ? amountKrw : null,
    kind === 'refund' ? -amountKrw : null,
    kind === 'payout' ? -amountKrw : null,
  ];
}

function balanceRow(name: string, balanceKrw: number): Cell[] {
  return [null, name, ...Array<Cell>(COLUMNS.length - 3).fill(null), balanceKrw];
}

/** Oldest first, as a bank lists them. Each amount column adds up to the month's figure. */
export async function sendMonthCsv(
  { db, clock }: Context,
  wanted: MonthOf,
  language: Language,
  response: Response,
): Promise<void> {
  const { openingKrw } = await readMonth(db, wanted, clock.now());
  async function* rows(): AsyncGenerator<Cell[]> {
    let balanceKrw = openingKrw;
    let cursor: string | undefined;
    yield balanceRow(MONTH_FIGURE_NAMES.openingKrw[language], balanceKrw);
    do {
      const batch = await readLines(db, wanted, { first: 'oldest', cursor, limit: BATCH });
      for (const line of batch) {
        balanceKrw += line.amountKrw;
        yield [...cellsOf(line, language), balanceKrw];
      }
      cursor = batch[BATCH - 1]?.id;
      await letOthersRun();
    } while (cursor);
    yield balanceRow(MONTH_FIGURE_NAMES.closingKrw[language], balanceKrw);
  }
  await sendCsv(response, {
    fileName: `${wanted.role}-statement-${wanted.month}.csv`,
    columns: COLUMNS.map((column) => column[language]),
    rows: rows(),
  });
}
