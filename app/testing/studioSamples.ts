import type { Earning, Metrics, Outlook, Studio, StudioVideo } from '@bogosa/contract';

export const NO_METRICS: Metrics = {
  views: 0,
  visitorViews: 0,
  avgWatchMs: 0,
  productClicks: 0,
  orders: 0,
  salesKrw: 0,
  earnedKrw: 0,
};
export const SOLD_AT = '2026-03-02T12:00:00.000Z';

export const aStudioVideo = (overrides: Partial<StudioVideo> = {}): StudioVideo => ({
  ...NO_METRICS,
  id: 'video-1',
  caption: 'Morning routine',
  coverUrl: null,
  visibility: 'public',
  isRemoved: false,
  products: [],
  createdAt: SOLD_AT,
  ...overrides,
});

/** A week from March 1, with these views. */
export const aStudio = (
  overrides: Partial<Studio> = {},
  views = [0, 0, 0, 0, 0, 0, 0],
): Studio => ({
  pendingKrw: 0,
  settledKrw: 0,
  payableKrw: 0,
  setAsideKrw: 0,
  paidOutKrw: 0,
  version: 0,
  summary: { ...NO_METRICS, views: views.reduce((sum, day) => sum + day) },
  daily: views.map((count, day) => ({ ...NO_METRICS, date: `2026-03-0${day + 1}`, views: count })),
  videos: [],
  ...overrides,
});

export const anEarning = (overrides: Partial<Earning> = {}): Earning => ({
  id: 'earning-1',
  creatorId: 'creator-1',
  orderId: 'order-1',
  orderNumber: '10000001',
  videoId: 'video-1',
  videoCaption: 'Morning routine',
  isVideoRemoved: false,
  productId: 'product-1',
  productTitle: '수분크림',
  unitPriceKrw: 19_990,
  qty: 3,
  keptQty: 3,
  ratePercent: 5,
  amountKrw: 2998,
  tapSecond: null,
  status: 'pending',
  settlesBy: null,
  payableAt: null,
  isPayable: false,
  isHeld: false,
  voidReason: null,
  payoutId: null,
  history: [{ step: 'earned', at: SOLD_AT }],
  createdAt: SOLD_AT,
  ...overrides,
});

export const anOutlook = (overrides: Partial<Outlook> = {}): Outlook => ({
  releases: [],
  heldKrw: 0,
  nextPayday: null,
  obstacle: null,
  ...overrides,
});
