import type { InboxEntry, Page } from '@bogosa/contract';
import { and, count, desc, eq, gt, inArray, isNotNull, not, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, olderThan, PAGE_LIMIT, pageOf } from '../../platform/db';
import {
  isCutOff,
  presentConversation,
  requireConversation,
  selectConversations,
} from './conversations';
import { loadMessages, isReadableBy } from './history';
import { conversations, dmSides, messages } from './tables';

/**
 * The messages of the `dmSides` row at hand that its member may see. Given their id, and not the
 * row's column, PostgreSQL reads their reports once for all rows.
 */
function isOnSideOf(memberId: string): SQL | undefined {
  return and(eq(messages.conversationId, dmSides.conversationId), isReadableBy(memberId));
}

// Sending moves the sender's own mark, so whatever lies past it came from the other side.
function unreadOnSide(db: Db, memberId: string): SQL<number> {
  const unread = db
    .select({ count: count() })
    .from(messages)
    .where(and(isOnSideOf(memberId), gt(messages.seq, dmSides.readSeq)));
  return sql`${unread}::int`;
}

export async function listInbox(
  ctx: Context,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<InboxEntry>> {
  const { db } = ctx;
  const latest = db
    .select({ id: messages.id })
    .from(messages)
    .where(isOnSideOf(memberId))
    .orderBy(desc(messages.seq))
    .limit(1);
  const { items: sides, nextCursor } = pageOf(
    await db
      .select({
        id: sql<string>`${dmSides.lastMessageId}`,
        conversationId: dmSides.conversationId,
        previewId: sql<string | null>`${latest}`,
        unreadCount: unreadOnSide(db, memberId),
      })
      .from(dmSides)
      .where(
        and(
          eq(dmSides.memberId, memberId),
          isNotNull(dmSides.lastMessageId),
          olderThan(dmSides.lastMessageId, cursor),
          not(isCutOff(memberId, dmSides.peerId, ctx.clock.now())),
        ),
      )
      .orderBy(desc(dmSides.lastMessageId))
      .limit(PAGE_LIMIT),
  );
  const isListed = inArray(
    conversations.id,
    sides.map((side) => side.conversationId),
  );
  const rows = await selectConversations(db, memberId, ctx.clock.now(), isListed);
  const previews = await loadMessages(
    db,
    sides.flatMap((side) => side.previewId ?? []),
  );

  const items = sides.flatMap(({ conversationId, previewId, unreadCount }) => {
    const row = rows.find(({ id }) => id === conversationId);
    const lastMessage = previews.find(({ id }) => id === previewId) ?? null;
    return row ? { ...presentConversation(memberId, row), lastMessage, unreadCount } : [];
  });
  return { items, nextCursor };
}

export async function countUnread(
  { db, clock }: Context,
  memberId: string,
): Promise<{ count: number }> {
  const [total] = await db
    .select({ count: sql<number>`coalesce(sum(${unreadOnSide(db, memberId)}), 0)::int` })
    .from(dmSides)
    .where(
      and(eq(dmSides.memberId, memberId), not(isCutOff(memberId, dmSides.peerId, clock.now()))),
    );
  return { count: total?.count ?? 0 };
}

/** The mark never moves back, nor past the last message. */
export async function markRead(
  ctx: Context,
  memberId: string,
  id: string,
  seq: number,
): Promise<void> {
  await requireConversation(ctx, memberId, id);
  await ctx.db
    .update(dmSides)
    .set({ readSeq: sql`greatest(${dmSides.readSeq}, least(${seq}, ${conversations.lastSeq}))` })
    .from(conversations)
    .where(
      and(eq(conversations.id, id), eq(dmSides.conversationId, id), eq(dmSides.memberId, memberId)),
    );
}
