import * as yup from 'yup';

import { endpoint, page, pageQuery } from './endpoint';
import { choice, digitText, shown, text } from './fields';
import { limits } from './limits';

const { payout } = limits;
const DAY = /^2\d{3}-\d{2}-\d{2}$/;
const ACCOUNT_NUMBER = new RegExp(`^\\d{${payout.minAccountDigits},${payout.maxAccountDigits}}$`);

export const payoutAccountInputSchema = yup.object({
  bankName: text(payout.name).required(),
  accountNumber: digitText(payout.name, /[\s\p{Dash}]/gu)
    .required()
    .matches(ACCOUNT_NUMBER, {
      excludeEmptyString: true,
      message: {
        en: `Enter the ${payout.minAccountDigits} to ${payout.maxAccountDigits} digits of the account number`,
        ko: `계좌번호를 숫자 ${payout.minAccountDigits}~${payout.maxAccountDigits}자리로 입력해 주세요`,
      },
    }),
  holderName: text(payout.name).required(),
});
export type PayoutAccountInput = yup.InferType<typeof payoutAccountInputSchema>;

export const payoutAccountSchema = yup.object({
  creatorId: shown.id,
  bankName: shown.text,
  accountMasked: shown.text,
  holderName: shown.text,
  verified: shown.flag,
});
export type PayoutAccount = yup.InferType<typeof payoutAccountSchema>;

/** `open`: set aside, and waiting for the operator's transfer. */
export const PAYOUT_STATUSES = ['open', 'paid', 'failed'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

/** What keeps a member's money out of payout runs. `no_business` keeps only their sales out. */
export const PAYOUT_OBSTACLES = ['suspended', 'no_account', 'unverified', 'no_business'] as const;
export type PayoutObstacle = (typeof PAYOUT_OBSTACLES)[number];

export const PAYDAY_INTERVALS = ['week', 'fortnight', 'month'] as const;
export type PaydayInterval = (typeof PAYDAY_INTERVALS)[number];

/** A calendar day, as YYYY-MM-DD. */
export const dayField = yup
  .string()
  .test(
    'day',
    { en: 'Give a day as YYYY-MM-DD', ko: '날짜는 YYYY-MM-DD 형식으로 입력해 주세요' },
    (day) => day === undefined || (DAY.test(day) && new Date(day).toJSON()?.startsWith(day)),
  );

export const paydayScheduleSchema = yup.object({
  firstDay: dayField.required(),
  every: choice(PAYDAY_INTERVALS).required(),
});
export type PaydaySchedule = yup.InferType<typeof paydayScheduleSchema>;

const paydaySchema = yup.object({
  schedule: paydayScheduleSchema.nullable(),
  nextDay: shown.text.nullable(),
});
export type Payday = yup.InferType<typeof paydaySchema>;

export const payoutSchema = yup.object({
  id: shown.id,
  memberId: shown.id,
  amountKrw: shown.integer,
  /** The amount's two parts. One is negative where it makes up for a refund after a payout. */
  creatorKrw: shown.integer,
  sellerKrw: shown.integer,
  earningCount: shown.integer,
  bankName: shown.text,
  accountMasked: shown.text,
  status: choice(PAYOUT_STATUSES).required(),
  /** Once paid: the bank's reference for the transfer. */
  reference: shown.text.nullable(),
  /** Once failed: why. */
  note: shown.text.nullable(),
  createdAt: shown.time,
  endedAt: shown.time.nullable(),
});
export type Payout = yup.InferType<typeof payoutSchema>;

export const payoutCalls = {
  getPayoutAccount: endpoint({
    summary: 'Read the account that you are paid into',
    method: 'get',
    path: '/payout-account',
    access: 'payee',
    response: yup.object({ account: payoutAccountSchema.nullable() }),
  }),
  savePayoutAccount: endpoint({
    summary: 'Set the account that you are paid into; it then awaits verification',
    method: 'put',
    path: '/payout-account',
    access: 'payee',
    body: payoutAccountInputSchema,
    response: payoutAccountSchema,
  }),
  listPayouts: endpoint({
    summary: 'List your payouts, open, paid and failed, newest first',
    method: 'get',
    path: '/studio/payouts',
    access: 'payee',
    query: pageQuery,
    response: page(payoutSchema),
  }),
  getPayday: endpoint({
    summary: 'Read the payout days that members are told of',
    method: 'get',
    path: '/admin/api/payday',
    access: 'operator',
    response: paydaySchema,
  }),
  setPayday: endpoint({
    summary: 'Set the payout days that members are told of. Nothing is paid by itself',
    method: 'put',
    path: '/admin/api/payday',
    access: 'operator',
    body: paydayScheduleSchema,
  }),
};
