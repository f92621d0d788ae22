import { api, type Checkout } from '@bogosa/contract';
import { toast } from '@/components';
import { refreshOrders } from '@/features/orders';
import { navigationRef } from '@/navigation';
import { call, errorMessage, isRefusal, serverNow, setCached } from '@/services/api';
import { startPayment } from '@/services/payment';
import { createMemberStore } from '@/services/session';
import { whilePaying } from './interrupted';

/** `confirming`: the provider gave an answer, but the server could not yet act on it. */
export type PaymentPhase = 'paying' | 'confirming';

const usePhases = createMemberStore<Partial<Record<string, PaymentPhase>>>(() => ({}));

/** How far this device has got with paying a checkout. Only the server says how it ended. */
export function usePaymentPhase(checkoutId: string): PaymentPhase | undefined {
  return usePhases((phases) => phases[checkoutId]);
}

export function awaitsPayment({ orders }: Checkout): boolean {
  return orders.some(({ status }) => status === 'pending_payment');
}

export function isPayable(checkout: Checkout): boolean {
  return awaitsPayment(checkout) && Date.parse(checkout.expiresAt) > serverNow();
}

export function remember(checkout: Checkout): void {
  setCached(api.getCheckout, { params: { id: checkout.checkoutId } }, checkout);
}

async function confirmPayment(checkout: Checkout, paymentRef: string): Promise<void> {
  try {
    const params = { id: checkout.checkoutId };
    remember({
      ...checkout,
      ...(await call(api.confirmPayment, { params, body: { paymentRef } })),
    });
  } catch (error) {
    // With no answer nothing is lost: the provider tells the server too.
    if (isRefusal(error)) throw error;
  }
}

async function handOff(checkout: Checkout): Promise<PaymentPhase | undefined> {
  remember(checkout);
  if (!isPayable(checkout)) return undefined;
  const answer = await whilePaying(checkout, () => startPayment(checkout));
  // Until it is read again, a checkout that was paid on the provider's page looks unpaid.
  if (answer.status === 'returned') await refreshOrders();
  if (answer.paymentRef === null) return answer.status === 'timeout' ? 'confirming' : undefined;
  // A browser's Back may have closed the result while the provider's screen was open.
  navigationRef.navigate('OrderResult', { checkoutId: checkout.checkoutId });
  await confirmPayment(checkout, answer.paymentRef);
  return 'confirming';
}

async function attempt(
  checkoutId: string,
  pay: () => Promise<PaymentPhase | undefined>,
): Promise<void> {
  if (usePhases.getState()[checkoutId] === 'paying') return;
  usePhases.setState({ [checkoutId]: 'paying' });
  const phase = await pay().catch((error: unknown) => void toast.error(errorMessage(error)));
  usePhases.setState({ [checkoutId]: phase });
  await refreshOrders();
}

/** Hands a checkout to the payment provider, then has the server check the provider's answer. */
export function payCheckout(checkout: Checkout): Promise<void> {
  return attempt(checkout.checkoutId, () => handOff(checkout));
}

/** Reads the checkout anew first, since it may have been paid or have expired meanwhile. */
export function resumePayment(id: string): Promise<void> {
  return attempt(id, async () => handOff(await call(api.getCheckout, { params: { id } })));
}
