import type { Order } from '@bogosa/contract';

import { actOnEach, inBatches } from '../../platform/deadlines';
import { describeError } from '../../platform/log';
import {
  checkoutNotFound,
  type CheckoutState,
  claimOverdueCheckouts,
  findOrdersOf,
  type OrderRecord,
  presentOrder,
  requireCheckout,
} from '../orders';
import { asOpened, findAttempts } from './attempts';
import type { PaymentContext } from './context';
import type { PaymentNotice } from './provider';
import { reconcile } from './reconciling';
import { providerUnavailable, unknownPayment } from './refusals';
import type { Occasion, ProviderAnswer } from './verdict';

export async function requireOwnCheckout(
  ctx: PaymentContext,
  buyerId: string,
  checkoutId: string,
): Promise<CheckoutState> {
  const checkout = await requireCheckout(ctx, checkoutId);
  if (checkout.buyerId !== buyerId) throw checkoutNotFound();
  return checkout;
}

/** Asks the provider, with no row locked meanwhile, and acts on the answer. */
export async function checkPayment(
  ctx: PaymentContext,
  checkout: CheckoutState,
  occasion: Occasion = {},
): Promise<{ answer: ProviderAnswer; orders: OrderRecord[] }> {
  const { id: checkoutId } = checkout;
  const { paymentRef } = occasion;
  const askedAt = ctx.clock.now();
  const attempts = await findAttempts(ctx, ctx.db, checkoutId);
  const payments = await ctx.provider
    .lookUp(checkoutId, attempts.map(asOpened))
    .catch((error: unknown) => {
      ctx.log.warn('Payment look-up failed', { checkoutId, error: describeError(error) });
      throw providerUnavailable();
    });
  if (paymentRef && !payments.some((payment) => payment.paymentRef === paymentRef)) {
    throw unknownPayment();
  }
  const answer = { payments, askedAt, attempts, ...occasion };
  const orders = await reconcile(ctx, checkout, answer);
  ctx.recentPayments.set(checkoutId, orders[0]?.paymentRef ?? undefined);
  return { answer, orders };
}

export async function confirmPayment(
  ctx: PaymentContext,
  buyerId: string,
  { checkoutId, paymentRef }: PaymentNotice,
): Promise<Order[]> {
  const checkout = await requireOwnCheckout(ctx, buyerId, checkoutId);
  const orders =
    checkout.paymentRef === paymentRef
      ? await findOrdersOf(ctx.db, checkoutId)
      : (await checkPayment(ctx, checkout, { paymentRef })).orders;
  return orders.map((order) => presentOrder(order, buyerId));
}

/** Asks first, since the money may have been taken in time. With no answer, the hold goes on. */
export function expireCheckouts(ctx: PaymentContext): Promise<void> {
  const expire = async ({ id }: { id: string }): Promise<unknown> =>
    checkPayment(ctx, await requireCheckout(ctx, id));
  return inBatches(
    () => claimOverdueCheckouts(ctx),
    (overdue) => actOnEach(ctx, 'Expiry', overdue, expire),
  );
}
