import { eq } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import { payoutAccounts, payouts } from './tables';

/** Removes the member's bank details. Their earnings and payouts stay, so that the books add up. */
export async function eraseEarningsOf(tx: Tx, memberId: string): Promise<void> {
  await tx.delete(payoutAccounts).where(eq(payoutAccounts.creatorId, memberId));
  await tx
    .update(payouts)
    .set({ bankName: '', accountMasked: '' })
    .where(eq(payouts.creatorId, memberId));
}
