import { type Closure, CLOSURE_TEXTS, type Conversation } from '@bogosa/contract';
import { and, eq, isNotNull, isNull, not, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Context } from '../../platform/context';
import { type Db, onlyRow, prepared, type Placeholders } from '../../platform/db';
import { newId } from '../../platform/ids';
import { notFound, Refusal } from '../../platform/refusal';
import {
  hasBlocked,
  isHiddenFrom,
  isSuspended,
  reportedMember,
  requireMember,
  users,
  userSummaryColumns,
} from '../accounts';
import { isUnderWay, orders } from '../orders';
import { videos, visibleTo } from '../videos';
import { conversations, dmSides } from './tables';

type Id = string | SQLWrapper;

const viewers = alias(users, 'viewers');

function closureFor(viewerId: Id, now: Date | SQLWrapper): SQL<Closure | null> {
  return sql`case
    when ${isSuspended(viewerId)} then 'suspended'
    when ${conversations.kind} = 'live' then case when ${conversations.endsAt} <= ${now} then 'ended' end
    when ${hasBlocked(viewerId, users.id)} then 'blocked'
    when ${hasBlocked(users.id, viewerId)} or ${users.deletedAt} is not null then 'unreachable' end`;
}

/** The viewer reported that member, and the two have no order under way to talk about. */
export function isCutOff(viewerId: Id, peerId: Id, now: Date | SQLWrapper): SQL<boolean> {
  const isBetweenThem = sql`(${orders.buyerId} = ${viewerId} and ${orders.sellerId} = ${peerId})
    or (${orders.buyerId} = ${peerId} and ${orders.sellerId} = ${viewerId})`;
  return sql`(case when ${isHiddenFrom(viewerId, peerId)}
    then not exists (select from ${orders} where (${isBetweenThem}) and ${isUnderWay(now)})
    else false end)`;
}

/** A live chat is for whoever sees its video, and whom its host has not blocked. */
export function isLetIntoLiveChat(viewerId: Id): SQL<boolean> {
  return sql`(${visibleTo(viewerId)} and not ${hasBlocked(videos.creatorId, viewerId)})`;
}

/** The one access rule. A DM is its two members'. */
export function selectConversations(
  db: Db,
  viewerId: Id,
  now: Date | SQLWrapper,
  condition: SQL | undefined,
) {
  return db
    .select({
      id: conversations.id,
      kind: conversations.kind,
      videoId: conversations.videoId,
      endsAt: conversations.endsAt,
      peer: userSummaryColumns,
      closure: closureFor(viewerId, now),
    })
    .from(conversations)
    .innerJoin(viewers, and(eq(viewers.id, viewerId), isNull(viewers.deletedAt)))
    .leftJoin(
      dmSides,
      and(eq(dmSides.conversationId, conversations.id), eq(dmSides.memberId, viewerId)),
    )
    .leftJoin(videos, eq(videos.id, conversations.videoId))
    .innerJoin(users, eq(users.id, sql`coalesce(${dmSides.peerId}, ${videos.creatorId})`))
    .where(
      and(
        condition,
        or(isNotNull(dmSides.memberId), isLetIntoLiveChat(viewerId)),
        not(isCutOff(viewerId, users.id, now)),
      ),
    );
}

type ConversationRow = Awaited<ReturnType<typeof selectConversations>>[number];

export function presentConversation(viewerId: string, row: ConversationRow): Conversation {
  const memberIds = row.kind === 'dm' ? [viewerId, row.peer.id].sort() : [row.peer.id];
  return { ...row, memberIds, endsAt: row.endsAt?.toISOString() ?? null };
}

const selectOne = prepared(
  (db, { viewerId, id, now }: Placeholders<{ viewerId: string; id: string; now: string }>) =>
    selectConversations(db, viewerId, now, eq(conversations.id, id)),
);

async function findConversation(
  ctx: Context,
  viewerId: string,
  id: string,
  db: Db,
): Promise<Conversation | undefined> {
  const [row] = await selectOne(db, { viewerId, id, now: ctx.clock.now().toISOString() });
  return row && presentConversation(viewerId, row);
}

export async function requireConversation(
  ctx: Context,
  viewerId: string,
  id: string,
  db: Db = ctx.db,
): Promise<Conversation> {
  const conversation = await findConversation(ctx, viewerId, id, db);
  if (conversation) return conversation;
  throw notFound({ en: "This conversation isn't available", ko: '볼 수 없는 대화예요' });
}

export function refuseIfClosed({ closure }: Conversation): void {
  if (closure) throw new Refusal(closure === 'ended' ? 409 : 403, closure, CLOSURE_TEXTS[closure]);
}

export async function startConversation(
  ctx: Context,
  memberId: string,
  peerId: string,
): Promise<Conversation> {
  if (memberId === peerId) {
    throw new Refusal(400, 'own_account', {
      en: "You can't message yourself",
      ko: '나에게는 메시지를 보낼 수 없어요',
    });
  }
  await requireMember(ctx.db, peerId);
  const pair = [memberId, peerId].sort().join();
  return ctx.transaction(async (tx) => {
    const { id } = onlyRow(
      await tx
        .insert(conversations)
        .values({ id: newId(), kind: 'dm', pair, createdAt: ctx.clock.now() })
        .onConflictDoUpdate({ target: conversations.pair, set: { kind: 'dm' } })
        .returning({ id: conversations.id }),
    );
    await tx
      .insert(dmSides)
      .values([
        { conversationId: id, memberId, peerId },
        { conversationId: id, memberId: peerId, peerId: memberId },
      ])
      .onConflictDoNothing();
    const conversation = await findConversation(ctx, memberId, id, tx);
    if (!conversation) throw reportedMember();
    refuseIfClosed(conversation);
    return conversation;
  });
}
