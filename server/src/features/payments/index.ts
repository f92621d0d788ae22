import { MINUTE_MS, SECOND_MS } from '@bogosa/contract';
import { LRUCache } from 'lru-cache';

import type { Feature } from '../../platform/feature';
import { LOCAL } from '../../platform/settings';
import { StartupError } from '../../platform/startup-error';
import type { Sweep } from '../../platform/sweeps';
import { followUpApprovals } from './approving';
import { buyingRoutes } from './buying-routes';
import { receiveCallback } from './callbacks';
import { expireCheckouts } from './confirming';
import type { PaymentContext } from './context';
import { createLocalProvider, sendCallbacks } from './local-provider';
import { loadOwnersProvider } from './owners-provider';
import { countStuckRefunds, makeDueRefunds, REFUND_SWEEP } from './refunds';
import { paymentRoutes } from './routes';

export { eraseAttemptsOf } from './attempts';
export { readAsSent, readReturn } from './buying-routes';
export { loadOwnersProvider } from './owners-provider';
export { BrokenContract, checkProvider } from './provider-check';
export type { Payment, PaymentNotice, PaymentProvider, RefundRequest } from './provider';
export { oweRefund } from './refunds';
export { localPayments, localRefunds } from './tables';

export const payments: Feature = async (platform) => {
  const { paymentProvider = LOCAL, publicUrl, isPrivate } = platform.settings;
  const isLocal = paymentProvider === LOCAL;
  const ctx: PaymentContext = {
    ...platform,
    provider: isLocal ? createLocalProvider(platform) : await loadOwnersProvider(paymentProvider),
    recentPayments: new LRUCache({ max: 10_000, ttl: MINUTE_MS }),
  };
  if (ctx.provider.begin && !publicUrl && !isPrivate) {
    throw new StartupError('Set PUBLIC_URL: the payment provider sends buyers back to it.');
  }
  const approvals: Sweep = {
    name: 'approvals',
    everyMs: SECOND_MS,
    run: () => followUpApprovals(ctx),
  };
  const localCallbacks: Sweep = {
    name: 'local payment callbacks',
    everyMs: SECOND_MS,
    run: () => sendCallbacks(ctx, (callback) => receiveCallback(ctx, callback)),
  };

  return {
    routes: [...buyingRoutes(ctx), ...paymentRoutes(ctx)],
    readings: [
      {
        name: 'refunds_stuck',
        help: 'Refunds still owed after the provider failed them',
        read: () => countStuckRefunds(ctx.db),
      },
    ],
    sweeps: [
      ...(isLocal ? [localCallbacks] : []),
      ...(ctx.provider.approve ? [approvals] : []),
      { name: 'checkout expiry', run: () => expireCheckouts(ctx) },
      { name: REFUND_SWEEP, run: () => makeDueRefunds(ctx) },
    ],
  };
};
