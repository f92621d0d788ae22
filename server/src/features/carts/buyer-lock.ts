import { and, isNull } from 'drizzle-orm';

import { isAmong, prepared, type Placeholders, type Tx } from '../../platform/db';
import { notSignedIn } from '../../platform/refusal';
import { users } from '../accounts';

const lockMembers = prepared((db, { ids }: Placeholders<{ ids: string[] }>) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(isAmong(users.id, ids), isNull(users.deletedAt)))
    .orderBy(users.id)
    .for('no key update'),
);

/**
 * Makes each buyer's requests take turns, with each other and with Delete account. What the
 * transaction counts or looks up for a buyer afterwards stays true until it commits. Gives those
 * who still have an account.
 */
export async function lockBuyers(tx: Tx, ids: string[]): Promise<string[]> {
  return (await lockMembers(tx, { ids })).map(({ id }) => id);
}

export async function lockBuyer(tx: Tx, buyerId: string): Promise<void> {
  if ((await lockBuyers(tx, [buyerId])).length === 0) throw notSignedIn();
}
