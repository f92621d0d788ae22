import { api, type Checkout } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { navigationRef } from '@/navigation';
import { call, keyOf, queryClient, useApiQuery } from '@/services/api';
import { useSocketEvent } from '@/services/socket';
import { browser } from './browser';
import { localPayments } from './localPayments';
import type { PaymentAnswer, PaymentProvider } from './types';

let checkoutOnPage: string | undefined;

/** On a slow link the shopper may not wait for the page, which must not then spring at them. */
function hasGoneElsewhere(): boolean {
  const screen = navigationRef.getCurrentRoute()?.name;
  return screen !== 'Checkout' && screen !== 'OrderResult';
}

async function payOnPage({ checkoutId }: Checkout): Promise<PaymentAnswer> {
  const body = { appScheme: browser.appScheme() };
  const { url } = await call(api.beginPayment, { params: { id: checkoutId }, body });
  if (hasGoneElsewhere()) return { status: 'abandoned', paymentRef: null };

  checkoutOnPage = checkoutId;
  const cameBackBy = await browser.open(url).finally(() => (checkoutOnPage = undefined));
  if (!cameBackBy) return { status: 'abandoned', paymentRef: null };
  return { status: cameBackBy.includes('confirming') ? 'timeout' : 'returned', paymentRef: null };
}

async function startPayment(order: Checkout): Promise<PaymentAnswer> {
  const { method } = await queryClient.ensureQueryData({
    queryKey: keyOf(api.getPaymentMethod, 'one'),
    queryFn: () => call(api.getPaymentMethod),
  });
  return method === 'test' ? localPayments.startPayment(order) : payOnPage(order);
}

function PaymentHost(): ReactElement {
  // Read ahead, so that Pay does not wait for it. A server that restarts may have a new provider.
  const { refetch } = useApiQuery(api.getPaymentMethod);
  useSocketEvent('connect', () => void refetch({ cancelRefetch: false }));
  useSocketEvent('order:update', ({ checkoutId, status }) => {
    if (checkoutId === checkoutOnPage && status !== 'pending_payment') browser.close();
  });
  return <localPayments.PaymentHost />;
}

/** Whichever provider the server has: its page, or the sheet for test payments. */
export const serversProvider: PaymentProvider = { startPayment, PaymentHost };
