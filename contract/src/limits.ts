export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE = 1024 * 1024;

/** Every stated limit. Text lengths count code points. */
export const limits = {
  request: {
    bodyBytes: 256 * 1024,
    packetBytes: 32 * 1024,
    perMemberPerSecond: 300,
    perVisitingAddressPerSecond: 600,
    pageSize: 20,
  },
  code: {
    digits: 6,
    lifetimeMs: 5 * MINUTE_MS,
    tries: 5,
    resendAfterMs: MINUTE_MS,
    perContactPerDay: 10,
    perAddressPerHour: 300,
  },
  token: { accessMs: 15 * MINUTE_MS, refreshMs: 60 * DAY_MS },
  profile: { handleMin: 3, handleMax: 20, displayName: 30, bio: 150, shopName: 40 },
  preferences: { items: 34, minChosen: 3 },
  product: {
    title: 80,
    description: 5000,
    minPriceKrw: 1,
    maxPriceKrw: 100_000_000,
    stock: 1_000_000,
    images: 10,
    options: 100,
    option: 40,
    optionLabels: 5,
    optionLabel: 20,
  },
  video: {
    caption: 300,
    tags: 5,
    moments: 30,
    clips: 10,
    minMs: 3 * SECOND_MS,
    maxMs: 180 * SECOND_MS,
    subtitles: 200,
    subtitleText: 80,
    renderMs: 30 * MINUTE_MS,
    subtitleDraftMs: 5 * MINUTE_MS,
  },
  upload: {
    /** Three minutes of 4K at 100 Mbit/s is 2,150 MB. */
    clipBytes: 2560 * MEGABYTE,
    /** One frame of 8K. */
    clipPixels: 8192 * 4320,
    photoBytes: 50 * MEGABYTE,
    photoPixels: 110_000_000,
    /** What one member may hold in photos and in clips that await their render. */
    memberBytes: 10_240 * MEGABYTE,
    perTenMinutes: 200,
    unusedForMs: DAY_MS,
    /** How long a failed render's clips wait for its retry. */
    failedForMs: 7 * DAY_MS,
  },
  look: { name: 30, minSpeed: 0.5, maxSpeed: 2 },
  events: { batch: 100, viewAfterMs: SECOND_MS, seenForMs: DAY_MS, staleAfterMs: 7 * DAY_MS },
  feed: { frozenIds: 200, cursorMs: HOUR_MS },
  checkout: {
    lines: 50,
    qty: 99,
    pending: 5,
    paymentMs: 30 * MINUTE_MS,
    shipWithinMs: 3 * DAY_MS,
    autoDeliveryMs: 7 * DAY_MS,
    attributionMs: DAY_MS,
    /** How long the payment provider has to answer one call. */
    providerMs: 10 * SECOND_MS,
  },
  claim: { windowMs: 7 * DAY_MS, answerMs: 7 * DAY_MS, note: 500, photos: 5, perOrder: 50 },
  /** A spreadsheet of tracking numbers, which ships a `batch` of rows at a time. */
  shippingSheet: { rows: 5000, fileBytes: 5 * MEGABYTE, unpackedBytes: 20 * MEGABYTE, batch: 100 },
  payment: {
    attempts: 20,
    /** Look-ups that callbacks may cause for one checkout, and returns for one attempt. */
    lookUps: 10,
    lookUpWindowMs: 10 * SECOND_MS,
    refusedCallbacksPerMinute: 300,
  },
  address: { saved: 20, note: 50 },
  refund: { firstRetryMs: 2 * SECOND_MS, longestRetryMs: 5 * MINUTE_MS },
  payout: {
    name: 40,
    minAccountDigits: 8,
    maxAccountDigits: 16,
    note: 200,
    /** A run's bank file is built in memory. */
    runMembers: 50_000,
  },
  business: { name: 40, address: 200 },
  comment: { text: 500, perMinute: 10, repliesShown: 3 },
  chat: {
    text: 1000,
    clientId: 100,
    liveGapMs: 2 * SECOND_MS,
    roomPerSecond: 100,
    /** A busy live room's messages go out together, this often. */
    roundMs: 50,
    premiereMs: HOUR_MS,
  },
  search: { query: 100, history: 20 },
  library: { viewedProducts: 60 },
  report: { reason: 500 },
  operator: {
    name: 40,
    policy: 30_000,
    supportContact: 200,
    word: 40,
    passwordMin: 12,
    passwordMax: 200,
    sessionMs: 12 * HOUR_MS,
    signInWindowMs: 15 * MINUTE_MS,
    signInsPerNameAndAddress: 10,
    signInsPerAddress: 50,
    transferReference: 80,
  },
} as const;
