import * as yup from 'yup';

import { endpoint, page, pageQuery } from './endpoint';
import { choice, shown, text } from './fields';

export const EARNING_STATUSES = ['pending', 'settled', 'voided'] as const;
export type EarningStatus = (typeof EARNING_STATUSES)[number];

export const STUDIO_PERIODS = [7, 30, 90] as const;
export type StudioPeriod = (typeof STUDIO_PERIODS)[number];

export const earningSchema = yup.object({
  id: shown.id,
  creatorId: shown.id,
  orderId: shown.id,
  videoId: shown.id,
  amountKrw: shown.integer,
  status: choice(EARNING_STATUSES).required(),
  createdAt: shown.time,
});
export type Earning = yup.InferType<typeof earningSchema>;

/** All-time totals. `version` rises with every change, so a late update can be told from a new one. */
export const earningTotalsSchema = yup.object({
  pendingKrw: shown.integer,
  settledKrw: shown.integer,
  paidOutKrw: shown.integer,
  version: shown.integer,
});
export type EarningTotals = yup.InferType<typeof earningTotalsSchema>;

const metricsSchema = yup.object({
  views: shown.integer,
  avgWatchMs: shown.integer,
  productClicks: shown.integer,
  salesKrw: shown.integer,
});

export const studioSchema = earningTotalsSchema.shape({
  daily: shown.list(metricsSchema.shape({ date: shown.text })),
  videos: shown.list(metricsSchema.shape({ id: shown.id })),
});
export type Studio = yup.InferType<typeof studioSchema>;

export const payoutAccountSchema = yup.object({
  creatorId: shown.id,
  bankName: shown.text,
  accountMasked: shown.text,
  holderName: shown.text,
  verified: shown.flag,
});
export type PayoutAccount = yup.InferType<typeof payoutAccountSchema>;

export const studioCalls = {
  getStudio: endpoint({
    summary: 'Read your totals, daily figures and videos',
    method: 'get',
    path: '/studio',
    access: 'creator',
    query: yup.object({ days: yup.number<StudioPeriod>().oneOf(STUDIO_PERIODS) }),
    response: studioSchema,
  }),
  listEarnings: endpoint({
    summary: 'List your earnings, newest first',
    method: 'get',
    path: '/studio/earnings',
    access: 'creator',
    query: pageQuery.shape({ status: choice(EARNING_STATUSES) }),
    response: page(earningSchema),
  }),
  savePayoutAccount: endpoint({
    summary: 'Set the account that you are paid into',
    method: 'put',
    path: '/payout-account',
    access: 'creator',
    body: yup.object({
      bankName: text(40).required(),
      accountNumber: text(40).required(),
      holderName: text(40).required(),
    }),
    response: payoutAccountSchema,
  }),
};
