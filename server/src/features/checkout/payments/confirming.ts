import type { Order } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { describeError } from '../../../platform/log';
import type { CheckoutContext } from '../context';
import { actOnEach, claimDue, inBatches } from '../deadlines';
import { findOrdersOf, type OrderRecord } from '../order-records';
import { presentOrder } from '../presenting';
import { badSignature, checkoutNotFound, providerUnavailable, unknownPayment } from '../refusals';
import { checkouts } from '../tables';
import type { Callback, PaymentNotice } from './provider';
import { requireCheckout, settle } from './settling';
import type { CheckoutState } from './verdict';

/** Asks the provider, with no row locked meanwhile, and acts on the answer. */
async function checkPayment(
  ctx: CheckoutContext,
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
  return settle(ctx, checkout, { payments, askedAt, paymentRef });
}

export async function confirmPayment(
  ctx: CheckoutContext,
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
export async function receiveCallback(ctx: CheckoutContext, callback: Callback): Promise<void> {
  const notice = await ctx.provider.readCallback(callback);
  if (!notice) throw badSignature();
  const checkout = await requireCheckout(ctx.db, notice.checkoutId);
  if (checkout.paymentRef !== notice.paymentRef)
    await checkPayment(ctx, checkout, notice.paymentRef);
}

const claimOverdue = claimDue<{ id: string }>(checkouts, sql`id`, sql`id`);

/** Asks first, since the money may have been taken in time. With no answer, the hold goes on. */
export function expireCheckouts(ctx: CheckoutContext): Promise<void> {
  const expire = async ({ id }: { id: string }): Promise<unknown> =>
    checkPayment(ctx, await requireCheckout(ctx.db, id));
  return inBatches(
    () => claimOverdue(ctx),
    (overdue) => actOnEach(ctx, 'Expiry', overdue, expire),
  );
}
