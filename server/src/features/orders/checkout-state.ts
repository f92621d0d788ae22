import { eq, sql } from 'drizzle-orm';

import { type Db, prepared, preparedSql, type Placeholders, type Tx } from '../../platform/db';
import { claimDue } from '../../platform/deadlines';
import { checkoutNotFound } from './refusals';
import { checkouts } from './tables';

export type CheckoutState = Pick<
  typeof checkouts.$inferSelect,
  'id' | 'buyerId' | 'status' | 'totalKrw' | 'paymentRef' | 'expiresAt' | 'fromCart'
>;

const byId = prepared((db, given: Placeholders<{ id: string }>) => {
  const { id, buyerId, status, totalKrw, paymentRef, expiresAt, fromCart } = checkouts;
  return db
    .select({ id, buyerId, status, totalKrw, paymentRef, expiresAt, fromCart })
    .from(checkouts)
    .where(eq(id, given.id));
});

export async function requireCheckout(db: Db, id: string): Promise<CheckoutState> {
  const [checkout] = await byId(db, { id });
  if (!checkout) throw checkoutNotFound();
  return checkout;
}

/** Keeps the checkout from ending until the transaction does. */
export async function lockCheckout(tx: Tx, id: string): Promise<CheckoutState> {
  await tx
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(eq(checkouts.id, id))
    .for('no key update');
  return requireCheckout(tx, id);
}

type Status = CheckoutState['status'];

const updateIfUnchanged = preparedSql<
  { id: string; from: Status; to: Status; paymentRef: string | null },
  { id: string }
>(
  ({ id, from, to, paymentRef }) => sql`
    update checkouts set status = ${to}, payment_ref = ${paymentRef}, due_at = null
    where id = ${id} and status = ${from} and payment_ref is null
    returning id`,
);

/** The caller read the checkout with no lock, so this holds only if it is still as it was read. */
export async function endCheckout(
  tx: Tx,
  { id, status: from }: CheckoutState,
  to: Status,
  paymentRef: string | null,
): Promise<boolean> {
  return (await updateIfUnchanged(tx, { id, from, to, paymentRef })).length > 0;
}

export const claimOverdueCheckouts = claimDue<{ id: string }>(checkouts, sql`id`, sql`id`);
