import { and, eq, isNull } from 'drizzle-orm';

import { prepared, type Placeholders, type Tx } from '../../platform/db';
import { notSignedIn } from '../../platform/refusal';
import { users } from '../accounts';

const lockMember = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .for('no key update'),
);

/**
 * Makes one buyer's requests take turns, with each other and with Delete account. What the
 * transaction counts or looks up for that buyer afterwards stays true until it commits.
 */
export async function lockBuyer(tx: Tx, buyerId: string): Promise<void> {
  if ((await lockMember(tx, { id: buyerId })).length === 0) throw notSignedIn();
}
