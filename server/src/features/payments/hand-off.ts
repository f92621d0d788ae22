import { randomUUID } from 'node:crypto';

import { api, type Language, limits, pathOf } from '@bogosa/contract';

import type { Db } from '../../platform/db';
import { newId } from '../../platform/ids';
import { describeError } from '../../platform/log';
import { Refusal } from '../../platform/refusal';
import { checkoutNotFound, findOrdersOf, lockCheckout, type OrderRecord } from '../orders';
import { approve, awaitCertainty, followUp, isPayable } from './approving';
import { findAttemptBy, findAttempts, isInDoubt } from './attempts';
import { takeLookUpTurn } from './callbacks';
import { requireOwnCheckout } from './confirming';
import type { PaymentContext } from './context';
import type { BeginRequest } from './provider';
import { checkoutEnded, noPaymentPage, paymentPageUnavailable, tooManyAttempts } from './refusals';
import { paymentAttempts } from './tables';

interface HandOff extends Pick<BeginRequest, 'buyerId' | 'checkoutId' | 'device'> {
  language: Language;
  publicUrl: string;
  /** The app's screen for this checkout. */
  resultUrl: string;
}

function titleOf(orders: OrderRecord[], language: Language): string {
  const [title = '', ...others] = orders.flatMap(({ lines }) => lines.map((line) => line.title));
  if (others.length === 0) return title;
  return { en: `${title} and ${others.length} more`, ko: `${title} 외 ${others.length}건` }[
    language
  ];
}

async function requireRoom(ctx: PaymentContext, db: Db, checkoutId: string): Promise<void> {
  const attempts = await findAttempts(ctx, db, checkoutId);
  if (attempts.length >= limits.payment.attempts) throw tooManyAttempts();
}

/** Opens a new attempt at the provider, and gives its page. One whose page is lost does no harm. */
export async function beginPayment(ctx: PaymentContext, handOff: HandOff): Promise<string> {
  const { buyerId, checkoutId, device, language, publicUrl, resultUrl } = handOff;
  await requireOwnCheckout(ctx, buyerId, checkoutId);
  if (!ctx.provider.begin) throw noPaymentPage();
  const { checkout } = await awaitCertainty(ctx, checkoutId);
  if (!isPayable(checkout, ctx.clock.now())) throw checkoutEnded();
  await requireRoom(ctx, ctx.db, checkoutId);

  const attempt = { id: newId(), checkoutId, returnKey: randomUUID(), resultUrl };
  const page = await ctx.provider
    .begin({
      checkoutId,
      attemptId: attempt.id,
      buyerId,
      amountKrw: checkout.totalKrw,
      title: titleOf(await findOrdersOf(ctx.db, checkoutId), language),
      returnUrl: publicUrl + pathOf(api.returnFromPayment, { id: attempt.returnKey }),
      device,
    })
    .catch((error: unknown) => {
      ctx.log.warn('Payment not opened', { checkoutId, error: describeError(error) });
      throw paymentPageUnavailable();
    });

  await ctx.transaction(async (tx) => {
    if (!isPayable(await lockCheckout(tx, checkoutId), ctx.clock.now())) throw checkoutEnded();
    await requireRoom(ctx, tx, checkoutId);
    await tx.insert(paymentAttempts).values({ ...attempt, memo: JSON.stringify(page.memo) });
  });
  return page.url;
}

/**
 * Takes the browser back from the provider, signed in or not, and gives the app's address. That
 * says no more than whether the outcome is still being found out.
 */
export async function receiveReturn(
  ctx: PaymentContext,
  returnKey: string,
  params: Record<string, string>,
): Promise<string> {
  const attempt = await findAttemptBy(ctx.db, 'returnKey', returnKey);
  if (!attempt) throw checkoutNotFound();
  try {
    await takeLookUpTurn(ctx, attempt.id);
    const { answer, orders } = await followUp(ctx, await approve(ctx, attempt, params));
    const hasEnded = orders.every(({ status }) => status !== 'pending_payment');
    if (hasEnded || !isInDoubt(answer.attempts, answer.askedAt)) return attempt.resultUrl;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  return `${attempt.resultUrl}?confirming=true`;
}
