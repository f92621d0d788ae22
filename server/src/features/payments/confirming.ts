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
import type { PaymentContext } from './context';
import type { Callback, PaymentNotice } from './provider';
import { reconcile } from './reconciling';
import { badSignature, providerUnavailable, unknownPayment } from './refusals';

/** Asks the provider, with no row locked meanwhile, and acts on the answer. */
async function checkPayment(
  ctx: PaymentContext,
  checkout: CheckoutState,
  paymentRef?: string,
): Promise<OrderRecord[]> {
  const askedAt = ctx.clock.now();
  const payments = await ctx.provider.lookUp(checkout.id).catch((error: unknown) => {
    ctx.log.warn('Payment look-up failed', {
      checkoutId: checkout.id,
      error: describeError(error),
    });
    throw providerUnavailable();
  });
  if (paymentRef && !payments.some((payment) => payment.paymentRef === paymentRef)) {
    throw unknownPayment();
  }
  return reconcile(ctx, checkout, { payments, askedAt, paymentRef });
}

export async function confirmPayment(
  ctx: PaymentContext,
  buyerId: string,
  { checkoutId, paymentRef }: PaymentNotice,
): Promise<Order[]> {
  const checkout = await requireCheckout(ctx.db, checkoutId);
  if (checkout.buyerId !== buyerId) throw checkoutNotFound();
  const orders = await (checkout.paymentRef === paymentRef
    ? findOrdersOf(ctx.db, checkoutId)
    : checkPayment(ctx, checkout, paymentRef));
  return orders.map((order) => presentOrder(order, buyerId));
}

/** Resolves only once the payment is on our books, so that the provider may stop sending. */
export async function receiveCallback(ctx: PaymentContext, callback: Callback): Promise<void> {
  const notice = await ctx.provider.readCallback(callback);
  if (!notice) throw badSignature();
  const checkout = await requireCheckout(ctx.db, notice.checkoutId);
  if (checkout.paymentRef !== notice.paymentRef)
    await checkPayment(ctx, checkout, notice.paymentRef);
}

/** Asks first, since the money may have been taken in time. With no answer, the hold goes on. */
export function expireCheckouts(ctx: PaymentContext): Promise<void> {
  const expire = async ({ id }: { id: string }): Promise<unknown> =>
    checkPayment(ctx, await requireCheckout(ctx.db, id));
  return inBatches(
    () => claimOverdueCheckouts(ctx),
    (overdue) => actOnEach(ctx, 'Expiry', overdue, expire),
  );
}
