import type { Checkout, OrderStatus, WantedUnits } from '@bogosa/contract';

import type { Caller, Downloader } from './caller';
import type { SharedClock } from '../server/testing/shared-clock';
import type { OutsideProvider } from './provider';
import type { Town } from './town';

/** What the servers have acknowledged, all of which must be there at the end. */
interface Acknowledged {
  taps: number;
  checkouts: Checkout[];
  statuses: { orderId: string; status: OrderStatus }[];
  claims: { id: string; buyerId: string; photoCount: number }[];
  /** Of paid orders. */
  refunds: (WantedUnits & { orderId: string; isRestocked: boolean })[];
  videos: { id: string; creatorId: string }[];
  /** Checkouts that their buyers saw paid. */
  purchases: number;
}

/** One run against one kind of database. */
export interface World {
  town: Town;
  clock: SharedClock;
  provider: OutsideProvider;
  acknowledged: Acknowledged;
  as(memberId: string): Caller;
  operator: Caller;
  download: Downloader;
  urls: string[];
  /** Payments that their buyers may have stopped waiting for. */
  openTabs: Promise<unknown>[];
}
