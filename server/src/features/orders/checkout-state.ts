import { eq, sql } from 'drizzle-orm';

import {
  isAmong,
  onlyRow,
  prepared,
  preparedSql,
  type Placeholders,
  type Tx,
} from '../../platform/db';
import { claimDue } from '../../platform/deadlines';
import { grouped } from '../../platform/grouping';
import { checkoutNotFound } from './refusals';
import { checkouts } from './tables';

export type CheckoutState = Pick<
  typeof checkouts.$inferSelect,
  'id' | 'buyerId' | 'status' | 'totalKrw' | 'paymentRef' | 'expiresAt' | 'fromCart'
>;

const byIds = prepared((db, { ids }: Placeholders<{ ids: string[] }>) => {
  const { id, buyerId, status, totalKrw, paymentRef, expiresAt, fromCart } = checkouts;
  return db
    .select({ id, buyerId, status, totalKrw, paymentRef, expiresAt, fromCart })
    .from(checkouts)
    .where(isAmong(id, ids));
});

export const requireCheckout = grouped<string, CheckoutState>(
  (id) => id,
  async ({ db }, ids) => {
    const found = await byIds(db, { ids });
    return ids.map((id) => found.find((checkout) => checkout.id === id) ?? checkoutNotFound());
  },
);

/** Keeps the checkout from ending until the transaction does. */
export async function lockCheckout(tx: Tx, id: string): Promise<CheckoutState> {
  await tx
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(eq(checkouts.id, id))
    .for('no key update');
  return onlyRow(await byIds(tx, { ids: [id] }));
}

type Status = CheckoutState['status'];

interface Ending {
  checkout: CheckoutState;
  /** The payment that it is to keep. */
  paymentRef: string | null;
}

// With a plain `=`, or a condition on checkouts alone, PostgreSQL would scan a table of thousands.
const updateIfUnchanged = preparedSql<{ endings: string; to: Status }, { id: string }>(
  ({ endings, to }) => sql`
    update checkouts set status = ${to}, payment_ref = "newRef", due_at = null
    from json_to_recordset(${endings}) as seen(id uuid, status text, ref text, "newRef" text)
    where checkouts.id = any(array[seen.id])
      and (checkouts.status, payment_ref) is not distinct from (seen.status, seen.ref)
    returning checkouts.id`,
);

/** The caller read them with no lock, so only those end that are still as they were. Gives their ids. */
export async function endCheckouts(tx: Tx, endings: Ending[], to: Status): Promise<string[]> {
  const inLockOrder = endings
    .map(({ checkout: { id, status, paymentRef: ref }, paymentRef: newRef }) => ({
      id,
      status,
      ref,
      newRef,
    }))
    .sort((one, other) => (one.id < other.id ? -1 : 1));
  const ended = await updateIfUnchanged(tx, { endings: JSON.stringify(inLockOrder), to });
  return ended.map(({ id }) => id);
}

export const claimOverdueCheckouts = claimDue<{ id: string }>(checkouts, sql`id`, sql`id`);
