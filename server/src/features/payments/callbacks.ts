import { limits } from '@bogosa/contract';

import { takeAllowance } from '../../platform/allowance';
import { describeError } from '../../platform/log';
import { checkoutNotFound, requireCheckout } from '../orders';
import { findAttemptBy } from './attempts';
import { checkPayment } from './confirming';
import type { PaymentContext } from './context';
import type { Callback, CallbackSubject } from './provider';
import { badSignature } from './refusals';

/** Anyone can post a callback or visit a return address, and each makes us call the provider. */
export function takeLookUpTurn(ctx: PaymentContext, id: string): Promise<void> {
  const { lookUps: limit, lookUpWindowMs: windowMs } = limits.payment;
  return takeAllowance(ctx.db, ctx.clock.now(), { key: `payment look-up ${id}`, limit, windowMs });
}

async function checkoutIdOf(
  ctx: PaymentContext,
  { checkoutId, attemptId }: CallbackSubject,
): Promise<string> {
  const id =
    checkoutId ?? (attemptId && (await findAttemptBy(ctx.db, 'id', attemptId))?.checkoutId);
  if (!id) throw checkoutNotFound();
  return id;
}

/**
 * Signed or not, a callback is only a reason to ask the provider. This resolves once the payment
 * is on our books, so that the provider may stop sending.
 */
export async function receiveCallback(ctx: PaymentContext, callback: Callback): Promise<void> {
  const subject = await ctx.provider.readCallback(callback).catch((error: unknown) => {
    ctx.log.warn('Payment callback unreadable', { error: describeError(error) });
  });
  if (!subject) throw badSignature();
  const { paymentRef } = subject;
  const checkoutId = await checkoutIdOf(ctx, subject);
  if (paymentRef && ctx.recentPayments.get(checkoutId) === paymentRef) return;
  const checkout = await requireCheckout(ctx, checkoutId);
  if (checkout.paymentRef === paymentRef) return;
  await takeLookUpTurn(ctx, checkoutId);
  await checkPayment(ctx, checkout, { paymentRef });
}
