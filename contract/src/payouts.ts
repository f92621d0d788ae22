import * as yup from 'yup';

import { endpoint, page, pageQuery } from './endpoint';
import { digitText, shown, text } from './fields';
import { limits } from './limits';

const { payout } = limits;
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

export const payoutSchema = yup.object({
  id: shown.id,
  amountKrw: shown.integer,
  earningCount: shown.integer,
  bankName: shown.text,
  accountMasked: shown.text,
  /** The bank's reference for the transfer. */
  reference: shown.text,
  createdAt: shown.time,
});
export type Payout = yup.InferType<typeof payoutSchema>;

export const payoutCalls = {
  getPayoutAccount: endpoint({
    summary: 'Read the account that you are paid into',
    method: 'get',
    path: '/payout-account',
    access: 'creator',
    response: yup.object({ account: payoutAccountSchema.nullable() }),
  }),
  savePayoutAccount: endpoint({
    summary: 'Set the account that you are paid into; it then awaits verification',
    method: 'put',
    path: '/payout-account',
    access: 'creator',
    body: payoutAccountInputSchema,
    response: payoutAccountSchema,
  }),
  listPayouts: endpoint({
    summary: 'List the payouts made to you, newest first',
    method: 'get',
    path: '/studio/payouts',
    access: 'creator',
    query: pageQuery,
    response: page(payoutSchema),
  }),
};
