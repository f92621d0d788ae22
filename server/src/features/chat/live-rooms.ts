import { limits, type Message } from '@bogosa/contract';
import { and, eq, not, or, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { prepared, type Placeholders } from '../../platform/db';
import { describeError } from '../../platform/log';
import type { MemberSocket } from '../../platform/realtime';
import { corkForThisTick } from '../../platform/streams';
import { hiddenItems, users } from '../accounts';
import { videos } from '../videos';
import { isLetIntoLiveChat } from './conversations';
import { createRounds } from './rounds';
import { conversations } from './tables';

const LIVE_ROOM = 'live:';

export function liveRoom(conversationId: string): string {
  return LIVE_ROOM + conversationId;
}

interface Round {
  memberIds: string[];
  conversationId: string;
  senderIds: string[];
}

/** Of these listeners, those who are no longer let in or have reported a sender. */
const findExcluded = prepared(
  (db, { memberIds, conversationId, senderIds }: Placeholders<Round>) => {
    const isLetIn = sql<boolean>`(${users.deletedAt} is null and ${isLetIntoLiveChat(users.id)})`;
    const reports = sql`select ${hiddenItems.targetId}::text from ${hiddenItems}
    where ${hiddenItems.userId} = ${users.id} and ${hiddenItems.targetId} = any(${senderIds}::uuid[])`;
    return db
      .select({ memberId: users.id, isLetIn, reportedIds: sql<string[]>`array(${reports})` })
      .from(conversations)
      .innerJoin(videos, eq(videos.id, conversations.videoId))
      .innerJoin(users, sql`${users.id} = any(${memberIds}::uuid[])`)
      .where(and(eq(conversations.id, conversationId), or(not(isLetIn), sql`exists (${reports})`)));
  },
);

function listenersOf(ctx: Context, room: string): MemberSocket[] {
  const { adapter, sockets } = ctx.realtime.io.of('/');
  return [...(adapter.rooms.get(room) ?? [])].flatMap((id) => sockets.get(id) ?? []);
}

async function deliver(ctx: Context, room: string, messages: Message[]): Promise<void> {
  const listeners = listenersOf(ctx, room);
  if (listeners.length === 0) return;
  const rows = await findExcluded(ctx.db, {
    memberIds: listeners.map((socket) => socket.data.memberId),
    conversationId: room.slice(LIVE_ROOM.length),
    senderIds: messages.map((message) => message.senderId),
  });
  const byMember = new Map(rows.map((row) => [row.memberId, row]));
  const excluded = listeners.flatMap((socket) => {
    const row = byMember.get(socket.data.memberId);
    return row ? { socket, ...row } : [];
  });
  for (const { socket, isLetIn } of excluded) {
    if (!isLetIn) await socket.leave(room);
  }
  for (const message of messages) {
    const reporters = excluded.filter(({ reportedIds }) => reportedIds.includes(message.senderId));
    ctx.realtime.io.local
      .to(room)
      .except(reporters.map(({ socket }) => socket.id))
      .emit('message:new', message);
  }
}

/**
 * Has this process check its own listeners before each round of live messages, in one query for
 * them all. Nothing that changes who sees a video then needs to know about chat.
 */
export function screenLiveRooms(ctx: Context): void {
  const inNextRound = createRounds<Message>(limits.chat.roundMs, (room, messages) =>
    // Listeners fetch what they missed when they see the gap in the numbers.
    deliver(ctx, room, messages).catch((error: unknown) =>
      ctx.log.error('Live messages not delivered', { error: describeError(error) }),
    ),
  );
  ctx.realtime.intercept(LIVE_ROOM, 'message:new', inNextRound);
}

/** Sends a socket the packets of one tick in one write. Writes are most of a large room's cost. */
export function gatherWrites({ conn, request: { socket: stream } }: MemberSocket): void {
  conn.on('flush', (packets: unknown[]) => {
    if (packets.length !== 1) corkForThisTick(stream);
  });
}
