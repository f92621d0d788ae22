import type { LRUCache } from 'lru-cache';

import type { Context } from '../../platform/context';
import type { PaymentProvider } from './provider';

export interface PaymentContext extends Context {
  provider: PaymentProvider;
  /** By checkout, the payments just put on our books. Their callbacks, which follow, need no look. */
  recentPayments: LRUCache<string, string>;
}
