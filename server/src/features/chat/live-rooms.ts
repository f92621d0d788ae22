import type { Message } from '@bogosa/contract';
import { and, eq, not, or, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { prepared, type Slots } from '../../platform/db';
import { describeError } from '../../platform/log';
import type { MemberSocket } from '../../platform/realtime';
import { isHiddenFrom, users } from '../accounts';
import { videos, visibleTo } from '../videos';
import { conversations } from './tables';
import { createTurns } from './turns';

const LIVE_ROOM = 'live:';

export function liveRoom(conversationId: string): string {
  return LIVE_ROOM + conversationId;
}

/** Of these listeners, those who have lost sight of the video or have reported the sender. */
const findExcluded = prepared(
  (
    db,
    {
      memberIds,
      conversationId,
      senderId,
    }: Slots<{ memberIds: string[]; conversationId: string; senderId: string }>,
  ) => {
    const seesVideo = sql<boolean>`(${users.deletedAt} is null and ${visibleTo(users.id)})`;
    return db
      .select({ memberId: users.id, seesVideo })
      .from(conversations)
      .innerJoin(videos, eq(videos.id, conversations.videoId))
      .innerJoin(users, sql`${users.id} = any(${memberIds}::uuid[])`)
      .where(
        and(
          eq(conversations.id, conversationId),
          or(not(seesVideo), isHiddenFrom(users.id, senderId)),
        ),
      );
  },
);

function listenersOf(ctx: Context, room: string): MemberSocket[] {
  const { adapter, sockets } = ctx.realtime.io.of('/');
  return [...(adapter.rooms.get(room) ?? [])].flatMap((id) => sockets.get(id) ?? []);
}

async function deliver(ctx: Context, room: string, message: Message): Promise<void> {
  const listeners = listenersOf(ctx, room);
  if (listeners.length === 0) return;
  const excluded = await findExcluded(ctx.db, {
    memberIds: listeners.map((socket) => socket.data.memberId),
    conversationId: message.conversationId,
    senderId: message.senderId,
  });
  const seesVideo = new Map(excluded.map((each) => [each.memberId, each.seesVideo]));
  const skipped = listeners.filter((socket) => seesVideo.has(socket.data.memberId));
  for (const socket of skipped) {
    if (!seesVideo.get(socket.data.memberId)) await socket.leave(room);
  }
  ctx.realtime.io.local
    .to(room)
    .except(skipped.map((socket) => socket.id))
    .emit('message:new', message);
}

/**
 * Has this process check its own listeners before each live message, in one query for them all.
 * Nothing that changes who sees a video then needs to know about chat.
 */
export function screenLiveRooms(ctx: Context): void {
  const inTurn = createTurns();
  ctx.realtime.divert(LIVE_ROOM, 'message:new', (room, message) => {
    // Listeners fetch what they missed when they see the gap in the numbers.
    inTurn(room, () => deliver(ctx, room, message)).catch((error: unknown) =>
      ctx.log.error('Live message not delivered', { error: describeError(error) }),
    );
  });
}
