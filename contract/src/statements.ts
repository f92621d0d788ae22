import * as yup from 'yup';

import { endpoint, page, pageQuery } from './endpoint';
import { choice, shown } from './fields';
import { balanceSchema, REFUND_REASONS, ROLES } from './ledger';
import { HOUR_MS } from './limits';
import type { Localized } from './localized';
import { dayField, PAYOUT_OBSTACLES } from './payouts';

// Korea has kept UTC+9, with no summer time, since 1988.
export const SEOUL_OFFSET_MS = 9 * HOUR_MS;

export const STATEMENT_KINDS = ['sale', 'refund', 'payout'] as const;
export type StatementKind = (typeof STATEMENT_KINDS)[number];

export const STATEMENT_KIND_NAMES: Record<StatementKind, Localized> = {
  sale: { en: 'Sale', ko: '판매' },
  refund: { en: 'Refund', ko: '환불' },
  payout: { en: 'Payout', ko: '지급' },
};

/** Opening + earned − returned − paid out = closing. The balance is all that is unpaid, pending too. */
const monthSchema = yup.object({
  /** YYYY-MM, in Seoul, as are the two after it. */
  month: shown.text,
  firstMonth: shown.text,
  currentMonth: shown.text,
  openingKrw: shown.integer,
  earnedKrw: shown.integer,
  returnedKrw: shown.integer,
  paidOutKrw: shown.integer,
  closingKrw: shown.integer,
});
export type Month = yup.InferType<typeof monthSchema>;
export type MonthFigure = Extract<keyof Month, `${string}Krw`>;

export const MONTH_FIGURE_NAMES: Record<MonthFigure, Localized> = {
  openingKrw: { en: 'Opening balance', ko: '이월 잔액' },
  earnedKrw: { en: 'Earned', ko: '수익' },
  returnedKrw: { en: 'Returned', ko: '반품·취소' },
  paidOutKrw: { en: 'Paid out', ko: '지급 완료' },
  closingKrw: { en: 'Closing balance', ko: '마감 잔액' },
};

/** An entry of the ledger that changed what a member is owed. It says nothing of who bought. */
const statementLineSchema = yup.object({
  id: shown.id,
  kind: choice(STATEMENT_KINDS).required(),
  /** What it added to the balance. */
  amountKrw: shown.integer,
  orderNumber: shown.text.nullable(),
  productTitle: shown.text.nullable(),
  units: shown.integer.nullable(),
  reason: choice(REFUND_REASONS).nullable().defined(),
  reference: shown.text.nullable(),
  at: shown.time,
});
export type StatementLine = yup.InferType<typeof statementLineSchema>;

const outlookSchema = yup.object({
  /** Settled money by the Seoul day on which it becomes payable, soonest first. */
  releases: shown.list(yup.object({ day: shown.text, amountKrw: shown.integer })),
  /** Settled money whose orders have an undecided claim. */
  heldKrw: shown.integer,
  nextPayday: shown.text.nullable(),
  obstacle: choice(PAYOUT_OBSTACLES).nullable().defined(),
});
export type Outlook = yup.InferType<typeof outlookSchema>;

/** Taken − refunded = sellers' shares + commissions; opening + that − paid out = what is owed. */
const takingsSchema = yup.object({
  day: shown.text,
  today: shown.text,
  orders: shown.integer,
  takenKrw: shown.integer,
  refundedKrw: shown.integer,
  sellersKrw: shown.integer,
  commissionsKrw: shown.integer,
  paidOutKrw: shown.integer,
  openingKrw: shown.integer,
  owedToSellersKrw: shown.integer,
  owedToCreatorsKrw: shown.integer,
  /** The part of those two that members gave up by deleting their accounts. */
  forfeitedKrw: shown.integer,
});
export type Takings = yup.InferType<typeof takingsSchema>;

const roleQuery = yup.object({ role: choice(ROLES).required() });
const monthQuery = roleQuery.shape({
  month: yup.string().matches(/^2\d{3}-(0[1-9]|1[0-2])$/, {
    message: { en: 'Give the month as YYYY-MM', ko: '월은 YYYY-MM 형식으로 입력해 주세요' },
  }),
});

export const statementCalls = {
  getSellerBalance: endpoint({
    summary: 'Read what your sales have brought, net of commissions and refunds',
    method: 'get',
    path: '/seller/balance',
    access: 'seller',
    response: balanceSchema,
  }),
  getOutlook: endpoint({
    summary: 'Read when your settled money becomes payable, and the next payout day',
    method: 'get',
    path: '/statement/outlook',
    access: 'payee',
    query: roleQuery,
    response: outlookSchema,
  }),
  getMonth: endpoint({
    summary: 'Read the figures of a month of your statement, by default this one',
    method: 'get',
    path: '/statement/month',
    access: 'payee',
    query: monthQuery,
    response: monthSchema,
  }),
  listMonthLines: endpoint({
    summary: "List a month's sales, refunds and payouts, newest first",
    method: 'get',
    path: '/statement/month/lines',
    access: 'payee',
    query: pageQuery.concat(monthQuery),
    response: page(statementLineSchema),
  }),
  exportMonth: endpoint({
    summary: 'Download a month of your statement, with headings in the language of the request',
    method: 'get',
    path: '/statement/month.csv',
    access: 'payee',
    query: monthQuery,
    produces: 'text/csv',
  }),
  getTakings: endpoint({
    summary:
      "Read a Seoul day's takings, refunds, commissions and what is owed, by default today's",
    method: 'get',
    path: '/admin/api/takings',
    access: 'operator',
    query: yup.object({ day: dayField }),
    response: takingsSchema,
  }),
};
