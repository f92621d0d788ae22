import { eq, inArray } from 'drizzle-orm';

import { type Db, prepared, type Placeholders, type Tx } from '../../platform/db';
import { checkouts, type CheckoutState, lockCheckout } from '../orders';
import type { PaymentContext } from './context';
import type { OpenedAttempt } from './provider';
import { paymentAttempts } from './tables';

export type Attempt = typeof paymentAttempts.$inferSelect;

const byCheckout = prepared((db, { checkoutId }: Placeholders<{ checkoutId: string }>) =>
  db
    .select()
    .from(paymentAttempts)
    .where(eq(paymentAttempts.checkoutId, checkoutId))
    .orderBy(paymentAttempts.id),
);

/** Oldest first. A provider that opens no payments has none, which costs no statement to learn. */
export async function findAttempts(
  { provider }: PaymentContext,
  db: Db,
  checkoutId: string,
): Promise<Attempt[]> {
  return provider.begin ? byCheckout(db, { checkoutId }) : [];
}

export async function findAttemptBy(
  db: Db,
  key: 'id' | 'returnKey',
  value: string,
): Promise<Attempt | undefined> {
  return (await db.select().from(paymentAttempts).where(eq(paymentAttempts[key], value)))[0];
}

/** As the module knows it. */
export function asOpened({ id, memo }: Attempt): OpenedAttempt {
  return { attemptId: id, memo: memo === null ? undefined : JSON.parse(memo) };
}

/** It only grows, so whoever finds it unchanged knows that no approval was given meanwhile. */
export function approvalsAmong(attempts: Attempt[]): number {
  return attempts.reduce((sum, { approvals }) => sum + approvals, 0);
}

/** Locks the checkout, and gives it unless there has been an approval since these were counted. */
export async function lockUnlessApproved(
  ctx: PaymentContext,
  tx: Tx,
  checkoutId: string,
  approvals: number,
): Promise<CheckoutState | undefined> {
  const checkout = await lockCheckout(tx, checkoutId);
  return approvalsAmong(await findAttempts(ctx, tx, checkoutId)) === approvals
    ? checkout
    : undefined;
}

/** The provider is being asked to take the money, as far as anyone knows. */
export function isApproving({ approvingSince }: Attempt): boolean {
  return approvingSince !== null;
}

/** Whether an approval may yet take money that a look-up at this time would miss. */
export function isInDoubt(attempts: Attempt[], time: Date): boolean {
  return attempts.some((attempt) => isApproving(attempt) || time < (attempt.inDoubtUntil ?? time));
}

/** A memo is the module's own, and may say who the buyer was. */
export async function eraseAttemptsOf(tx: Tx, memberId: string): Promise<void> {
  const bought = tx
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(eq(checkouts.buyerId, memberId));
  await tx.delete(paymentAttempts).where(inArray(paymentAttempts.checkoutId, bought));
}
