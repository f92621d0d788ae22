import { SECOND_MS } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { LOCAL } from '../../platform/settings';
import type { Sweep } from '../../platform/sweeps';
import { expireCheckouts, receiveCallback } from './confirming';
import type { PaymentContext } from './context';
import { createLocalProvider, sendCallbacks } from './local-provider';
import { loadOwnersProvider } from './owners-provider';
import { makeDueRefunds, REFUND_SWEEP } from './refunds';
import { paymentRoutes } from './routes';

export type { Payment, PaymentNotice, PaymentProvider, RefundRequest } from './provider';
export { oweRefund } from './refunds';
export { localPayments, localRefunds } from './tables';

export const payments: Feature = async (platform) => {
  const { paymentProvider = LOCAL } = platform.settings;
  const isLocal = paymentProvider === LOCAL;
  const ctx: PaymentContext = {
    ...platform,
    provider: isLocal ? createLocalProvider(platform) : await loadOwnersProvider(paymentProvider),
  };
  const localCallbacks: Sweep = {
    name: 'local payment callbacks',
    everyMs: SECOND_MS,
    run: () => sendCallbacks(ctx, (callback) => receiveCallback(ctx, callback)),
  };

  return {
    routes: paymentRoutes(ctx),
    sweeps: [
      ...(isLocal ? [localCallbacks] : []),
      { name: 'checkout expiry', run: () => expireCheckouts(ctx) },
      { name: REFUND_SWEEP, run: () => makeDueRefunds(ctx) },
    ],
  };
};
