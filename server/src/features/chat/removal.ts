import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { memberRoom } from '../../platform/realtime';
import { liveRoom } from './live-rooms';
import { conversations, dmSides, messages } from './tables';

/** For operators. Erases what it said, and tells whoever may have it on screen. */
export async function removeMessage(tx: Tx, id: string, ctx: Context): Promise<void> {
  const [removed] = await tx
    .update(messages)
    .set({ text: '', productId: null, removedAt: ctx.clock.now() })
    .from(conversations)
    .where(
      and(
        eq(messages.id, id),
        isNull(messages.removedAt),
        eq(conversations.id, messages.conversationId),
      ),
    )
    .returning({ id: messages.id, conversationId: conversations.id, kind: conversations.kind });
  if (!removed) return;

  const { conversationId, kind } = removed;
  const sides = await tx.select().from(dmSides).where(eq(dmSides.conversationId, conversationId));
  const rooms =
    kind === 'live' ? [liveRoom(conversationId)] : sides.map((side) => memberRoom(side.memberId));
  tx.afterCommit(() => rooms.forEach((room) => ctx.realtime.emit(room, 'message:remove', removed)));
}

/** The other side of each DM keeps what they wrote themselves. */
export async function eraseMessagesOf(tx: Tx, memberId: string): Promise<void> {
  await tx.delete(dmSides).where(eq(dmSides.memberId, memberId));
  await tx.delete(messages).where(eq(messages.senderId, memberId));
}
