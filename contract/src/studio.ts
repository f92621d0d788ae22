import * as yup from 'yup';

import { productSummarySchema } from './catalog';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, shown } from './fields';
import { balanceSchema, REFUND_REASONS } from './ledger';
import type { Localized } from './localized';
import { VISIBILITIES } from './videos';

export const EARNING_STATUSES = ['pending', 'settled', 'voided'] as const;
export type EarningStatus = (typeof EARNING_STATUSES)[number];

export const EARNING_STATUS_NAMES: Record<EarningStatus, Localized> = {
  pending: { en: 'Pending', ko: '확정 대기' },
  settled: { en: 'Settled', ko: '확정' },
  voided: { en: 'Voided', ko: '취소' },
};

/** `reduced`: some of its units were refunded. `voided`: the last of them were. */
export const EARNING_STEPS = [
  'earned',
  'shipped',
  'settled',
  'reduced',
  'voided',
  'paid_out',
] as const;
export type EarningStep = (typeof EARNING_STEPS)[number];

export const STUDIO_PERIODS = [7, 30, 90] as const;
export type StudioPeriod = (typeof STUDIO_PERIODS)[number];

export const VIDEO_SORTS = [
  'newest',
  'earnedKrw',
  'salesKrw',
  'views',
  'avgWatchMs',
  'productClicks',
] as const;
export type VideoSort = (typeof VIDEO_SORTS)[number];

const earningStepSchema = yup.object({
  step: choice(EARNING_STEPS).required(),
  at: shown.time,
  refund: yup
    .object({
      units: shown.integer,
      reason: choice(REFUND_REASONS).required(),
      fromKrw: shown.integer,
      toKrw: shown.integer,
    })
    .optional()
    .default(undefined),
});

/** A row of the statement. It says nothing of who bought. */
export const earningSchema = yup.object({
  id: shown.id,
  creatorId: shown.id,
  orderId: shown.id,
  orderNumber: shown.text,
  videoId: shown.id,
  videoCaption: shown.text,
  isVideoRemoved: shown.flag,
  productId: shown.id,
  productTitle: shown.text,
  unitPriceKrw: shown.integer,
  qty: shown.integer,
  /** The units that have not been refunded. */
  keptQty: shown.integer,
  ratePercent: shown.integer,
  /** On the units kept. Once voided, what it was when it was earned. */
  amountKrw: shown.integer,
  /** The second of the video in which the buyer tapped the product. */
  tapSecond: shown.integer.nullable(),
  status: choice(EARNING_STATUSES).required(),
  /** Set once the order has shipped: the latest time at which the earning settles. */
  settlesBy: shown.time.nullable(),
  /** Set once it has settled: when its order can no longer be claimed on. */
  payableAt: shown.time.nullable(),
  isPayable: shown.flag,
  /** Its order has an undecided claim. */
  isHeld: shown.flag,
  voidReason: choice(REFUND_REASONS).nullable().defined(),
  payoutId: shown.id.nullable(),
  history: shown.list(earningStepSchema),
  createdAt: shown.time,
});
export type Earning = yup.InferType<typeof earningSchema>;

/** All-time totals. `version` rises with every change, so a late update can be told from a new one. */
export const earningTotalsSchema = balanceSchema.shape({ version: shown.integer });
export type EarningTotals = yup.InferType<typeof earningTotalsSchema>;

const salesSchema = yup.object({
  productClicks: shown.integer,
  /** An order counts once for each attributed product in it. */
  orders: shown.integer,
  salesKrw: shown.integer,
  earnedKrw: shown.integer,
});

const metricsSchema = salesSchema.shape({
  views: shown.integer,
  /** By people who were not signed in. No other figure includes them. */
  visitorViews: shown.integer,
  avgWatchMs: shown.integer,
});
export type Metrics = yup.InferType<typeof metricsSchema>;

const studioDaySchema = metricsSchema.shape({ date: shown.text });
export type StudioDay = yup.InferType<typeof studioDaySchema>;

const studioVideoSchema = metricsSchema.shape({
  id: shown.id,
  caption: shown.text,
  coverUrl: shown.text.nullable(),
  visibility: choice(VISIBILITIES).required(),
  isRemoved: shown.flag,
  products: shown.list(productSummarySchema),
  createdAt: shown.time,
});
export type StudioVideo = yup.InferType<typeof studioVideoSchema>;

export const studioSchema = earningTotalsSchema.shape({
  /** The whole period. */
  summary: metricsSchema,
  daily: shown.list(studioDaySchema),
  /** The newest page of videos. */
  videos: shown.list(studioVideoSchema),
});
export type Studio = yup.InferType<typeof studioSchema>;

const funnelProductSchema = salesSchema.shape({
  product: productSummarySchema,
  /** False for a product that has figures in the period but is no longer tagged. */
  isTagged: shown.flag,
});
export type FunnelProduct = yup.InferType<typeof funnelProductSchema>;

const funnelSchema = studioVideoSchema.shape({
  /** Members, each counted once. Each step is part of the one before it. */
  people: yup.object({ viewed: shown.integer, tapped: shown.integer, bought: shown.integer }),
  byProduct: shown.list(funnelProductSchema),
});
export type Funnel = yup.InferType<typeof funnelSchema>;

const periodQuery = yup.object({
  days: yup.number<StudioPeriod>().oneOf(STUDIO_PERIODS, {
    en: 'Choose a period of 7, 30 or 90 days',
    ko: '기간은 7일, 30일, 90일 중에서 골라 주세요',
  }),
});
const statusQuery = yup.object({ status: choice(EARNING_STATUSES) });

export const studioCalls = {
  getStudio: endpoint({
    summary: 'Read your totals, daily figures and newest videos',
    method: 'get',
    path: '/studio',
    access: 'creator',
    query: periodQuery,
    response: studioSchema,
  }),
  listStudioVideos: endpoint({
    summary: 'List your videos with their figures, highest first',
    method: 'get',
    path: '/studio/videos',
    access: 'creator',
    query: pageQuery.concat(periodQuery).shape({ sort: choice(VIDEO_SORTS) }),
    response: page(studioVideoSchema),
  }),
  listDeadTags: endpoint({
    summary: 'List your videos that tag a sold-out or withdrawn product, and count those tags',
    method: 'get',
    path: '/studio/dead-tags',
    access: 'creator',
    query: pageQuery,
    response: yup.object({
      items: shown.list(studioVideoSchema),
      nextCursor: shown.text.nullable(),
      tagCount: shown.integer,
    }),
  }),
  getFunnel: endpoint({
    summary: "Read one of your videos' figures, product by product",
    method: 'get',
    path: '/studio/videos/:id',
    access: 'creator',
    query: periodQuery,
    response: funnelSchema,
  }),
  listEarnings: endpoint({
    summary: 'List your earnings, newest first',
    method: 'get',
    path: '/studio/earnings',
    access: 'creator',
    query: pageQuery.concat(statusQuery),
    response: page(earningSchema),
  }),
  exportEarnings: endpoint({
    summary: 'Download your statement, with headings in the language of the request',
    method: 'get',
    path: '/studio/earnings.csv',
    access: 'creator',
    query: statusQuery,
    produces: 'text/csv',
  }),
};
