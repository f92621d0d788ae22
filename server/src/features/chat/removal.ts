import { eq } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import { dmSides, messages } from './tables';

/** For operators. */
export async function removeMessage(tx: Tx, id: string): Promise<void> {
  await tx.delete(messages).where(eq(messages.id, id));
}

/** The other side of each DM keeps what they wrote themselves. */
export async function eraseMessagesOf(tx: Tx, memberId: string): Promise<void> {
  await tx.delete(dmSides).where(eq(dmSides.memberId, memberId));
  await tx.delete(messages).where(eq(messages.senderId, memberId));
}
