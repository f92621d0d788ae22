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

/** A checkout as it was read, with the payment that it is to keep. */
type Ending = Pick<CheckoutState, 'id' | 'status' | 'paymentRef'>;

const updateIfUnchanged = preparedSql<{ endings: string; to: Status }, { id: string }>(
  ({ endings, to }) => sql`
    update checkouts set status = ${to}, payment_ref = ending."paymentRef", due_at = null
    from json_to_recordset(${endings}) as ending(id uuid, status text, "paymentRef" text)
    where checkouts.id = any(array[ending.id]) and checkouts.status = ending.status
      and payment_ref is null
    returning checkouts.id`,
);

/** The caller read them with no lock, so only those end that are still as they were. Gives their ids. */
export async function endCheckouts(tx: Tx, endings: Ending[], to: Status): Promise<string[]> {
  const ended = await updateIfUnchanged(tx, { endings: JSON.stringify(endings), to });
  return ended.map(({ id }) => id);
}

export const claimOverdueCheckouts = claimDue<{ id: string }>(checkouts, sql`id`, sql`id`);
