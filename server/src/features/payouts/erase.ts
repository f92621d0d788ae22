import { eq } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import { payoutAccounts, payouts } from './tables';

/** Removes the member's bank details. Their payouts stay, so that the books add up. */
export async function eraseBankDetailsOf(tx: Tx, memberId: string): Promise<void> {
  await tx.delete(payoutAccounts).where(eq(payoutAccounts.creatorId, memberId));
  await tx
    .update(payouts)
    .set({ bankName: '', holderName: '', accountMasked: '', accountSealed: null, note: null })
    .where(eq(payouts.memberId, memberId));
}
