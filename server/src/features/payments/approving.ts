// While an approval is in doubt, its checkout can be neither ended unpaid nor approved again.
import { setTimeout as pause } from 'node:timers/promises';

import { limits, SECOND_MS } from '@bogosa/contract';
import { and, eq, sql } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Db } from '../../platform/db';
import { actOnEach, claimDue, inBatches } from '../../platform/deadlines';
import { describeError } from '../../platform/log';
import { type CheckoutState, requireCheckout } from '../orders';
import {
  approvalsAmong,
  asOpened,
  type Attempt,
  findAttemptBy,
  findAttempts,
  isInDoubt,
  lockUnlessApproved,
} from './attempts';
import { checkPayment } from './confirming';
import type { PaymentContext } from './context';
import { stillConfirming } from './refusals';
import { paymentAttempts } from './tables';
import type { ProviderAnswer } from './verdict';

const { providerMs, paymentMs } = limits.checkout;

/** How long the provider may still be at work, by how the call to it ended. */
export const DOUBT_MS = { answered: 0, failed: 5 * SECOND_MS, unanswered: 20 * SECOND_MS };
const LOOK_EVERY_MS = 2 * SECOND_MS;
const WAIT_STEP_MS = 200;

export function isPayable({ status, expiresAt }: CheckoutState, now: Date): boolean {
  return status === 'pending' && now < expiresAt;
}

/** Waits as long as one call to the provider may take for the checkout to be out of doubt. */
export async function awaitCertainty(
  ctx: PaymentContext,
  checkoutId: string,
): Promise<{ checkout: CheckoutState; approvals: number }> {
  for (let waitedMs = 0; waitedMs <= providerMs; waitedMs += WAIT_STEP_MS) {
    const attempts = await findAttempts(ctx, ctx.db, checkoutId);
    const checkout = await requireCheckout(ctx, checkoutId);
    if (checkout.status !== 'pending' || !isInDoubt(attempts, ctx.clock.now())) {
      return { checkout, approvals: approvalsAmong(attempts) };
    }
    await pause(WAIT_STEP_MS);
  }
  throw stillConfirming(checkoutId);
}

/** Changes nothing if the attempt has been approved again since it was read. */
async function update(db: Db, attempt: Attempt, changes: Partial<Attempt>): Promise<Attempt> {
  const { id, approvals } = paymentAttempts;
  await db
    .update(paymentAttempts)
    .set(changes)
    .where(and(eq(id, attempt.id), eq(approvals, attempt.approvals)));
  return { ...attempt, ...changes };
}

/** Puts an approval on record before it is given, or gives nothing if the checkout has ended. */
async function claimApproval(
  ctx: PaymentContext,
  { id, checkoutId }: Attempt,
): Promise<{ attempt: Attempt; amountKrw: number } | undefined> {
  for (;;) {
    const { checkout, approvals } = await awaitCertainty(ctx, checkoutId);
    if (!isPayable(checkout, ctx.clock.now())) return undefined;
    // An earlier approval may have taken the money unheard.
    if (approvals > 0) await checkPayment(ctx, checkout);

    const attempt = await ctx.transaction(async (tx) => {
      const locked = await lockUnlessApproved(ctx, tx, checkoutId, approvals);
      const now = ctx.clock.now();
      const latest = locked && isPayable(locked, now) && (await findAttemptBy(tx, 'id', id));
      if (!latest) return undefined;
      return update(tx, latest, {
        approvals: latest.approvals + 1,
        approvingSince: now,
        dueAt: later(now, LOOK_EVERY_MS),
      });
    });
    if (attempt) return { attempt, amountKrw: checkout.totalKrw };
  }
}

function endApproval(
  ctx: PaymentContext,
  attempt: Attempt,
  ending: keyof typeof DOUBT_MS,
): Promise<Attempt> {
  const inDoubtUntil = later(ctx.clock.now(), DOUBT_MS[ending]);
  return update(ctx.db, attempt, { approvingSince: null, inDoubtUntil });
}

/** Has the provider take the checkout's own total, if the checkout can still be paid. */
export async function approve(
  ctx: PaymentContext,
  returned: Attempt,
  params: Record<string, string>,
): Promise<Attempt> {
  const { provider } = ctx;
  const claim = provider.approve && (await claimApproval(ctx, returned));
  if (!claim) return returned;
  const { attempt, amountKrw } = claim;
  const { checkoutId } = attempt;
  try {
    await provider.approve?.({ ...asOpened(attempt), checkoutId, amountKrw, params });
  } catch (error) {
    ctx.log.warn('Payment approval failed', { checkoutId, error: describeError(error) });
    const isTimeout = error instanceof Error && error.name === 'TimeoutError';
    return endApproval(ctx, attempt, isTimeout ? 'unanswered' : 'failed');
  }
  return endApproval(ctx, attempt, 'answered');
}

/** Every approval that was given has an outcome, or has had none for as long as a checkout lasts. */
function isResolved({ inDoubtUntil }: Attempt, answer: ProviderAnswer): boolean {
  const { payments, attempts, askedAt } = answer;
  const count = (wanted: string): number =>
    payments.filter(({ status }) => status === wanted).length;
  if (count('success') >= attempts.filter(({ approvals }) => approvals > 0).length) return true;
  if (count('success') + count('failure') >= attempts.length) return true;
  return inDoubtUntil !== null && askedAt > later(inDoubtUntil, paymentMs);
}

/**
 * Looks the attempt's checkout up, and sets when to look again: ever less often, but even after
 * the checkout has ended, since some providers send no callback for money that they took late.
 */
export async function followUp(
  ctx: PaymentContext,
  attempt: Attempt,
): ReturnType<typeof checkPayment> {
  let answer: ProviderAnswer | undefined;
  try {
    const checkout = await requireCheckout(ctx, attempt.checkoutId);
    const checked = await checkPayment(ctx, checkout, { attemptId: attempt.id });
    answer = checked.answer;
    return checked;
  } finally {
    if (attempt.dueAt) {
      const now = ctx.clock.now();
      const quietMs = answer ? now.getTime() - (attempt.inDoubtUntil ?? now).getTime() : 0;
      const isDone = answer && !attempt.approvingSince && isResolved(attempt, answer);
      const dueAt = isDone ? null : later(now, Math.max(quietMs, LOOK_EVERY_MS));
      await update(ctx.db, attempt, { dueAt });
    }
  }
}

const claimDueAttempts = claimDue<{ id: string }>(paymentAttempts, sql`id`, sql`id`);

/** Resolves the approvals whose answer was lost, or whose process died. */
export function followUpApprovals(ctx: PaymentContext): Promise<void> {
  const look = async ({ id }: { id: string }): Promise<void> => {
    const attempt = await findAttemptBy(ctx.db, 'id', id);
    if (!attempt) return;
    const since = attempt.approvingSince;
    const isOrphan = since && ctx.clock.now() > later(since, providerMs);
    await followUp(ctx, isOrphan ? await endApproval(ctx, attempt, 'unanswered') : attempt);
  };
  return inBatches(
    () => claimDueAttempts(ctx),
    (due) => actOnEach(ctx, 'Approval look-up', due, look),
  );
}
