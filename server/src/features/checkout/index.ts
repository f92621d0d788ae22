import { SECOND_MS } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { LOCAL } from '../../platform/settings';
import type { Sweep } from '../../platform/sweeps';
import type { CheckoutContext } from './context';
import { deliverOverdueOrders } from './fulfilment';
import { expireCheckouts, receiveCallback } from './payments/confirming';
import { createLocalProvider, sendCallbacks } from './payments/local-provider';
import { loadOwnersProvider } from './payments/owners-provider';
import { makeDueRefunds } from './payments/refunds';
import { checkoutRoutes } from './routes';

export { eraseCheckoutOf, hasOpenOrders, isOrderPicture } from './erase';
export type { Payment, PaymentNotice, PaymentProvider, RefundRequest } from './payments/provider';
export { listStuckRefunds, retryRefund } from './payments/refunds';
export { checkouts, localPayments, localRefunds } from './tables';

export const checkout: Feature = async (platform) => {
  const { paymentProvider = LOCAL } = platform.settings;
  const isLocal = paymentProvider === LOCAL;
  let wakeRefunds: (() => void) | undefined;
  const ctx: CheckoutContext = {
    ...platform,
    provider: isLocal ? createLocalProvider(platform) : await loadOwnersProvider(paymentProvider),
    refundSoon: () => wakeRefunds?.(),
  };
  const localCallbacks: Sweep = {
    name: 'local payment callbacks',
    everyMs: SECOND_MS,
    run: () => sendCallbacks(ctx, (callback) => receiveCallback(ctx, callback)),
  };

  return {
    routes: checkoutRoutes(ctx),
    sweeps: [
      ...(isLocal ? [localCallbacks] : []),
      { name: 'checkout expiry', run: () => expireCheckouts(ctx) },
      { name: 'refunds', run: () => makeDueRefunds(ctx), onStart: (wake) => (wakeRefunds = wake) },
      { name: 'automatic delivery', run: () => deliverOverdueOrders(ctx) },
    ],
  };
};
