import {
  type Conversation,
  limits,
  type Message,
  type OutgoingMessage,
  SECOND_MS,
} from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { takeAllowance } from '../../platform/allowance';
import type { Context } from '../../platform/context';
import { onlyRow, preparedSql, together, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { memberRoom } from '../../platform/realtime';
import { refuseListedWords } from '../policies';
import { isCutOff, refuseIfClosed, requireConversation } from './conversations';
import { loadSent } from './history';
import { liveRoom } from './live-rooms';
import { createTurns } from './turns';

const lockConversation = preparedSql<{ id: string }>(
  ({ id }) => sql`select from conversations where id = ${id} for no key update`,
);

type NewMessage = Required<OutgoingMessage> & { id: string; senderId: string; createdAt: Date };

/** Gives the members of a DM who are to hear of it. */
const store = preparedSql<NewMessage, { member_id: string }>(
  ({ id, conversationId, senderId, clientId, text, productId, createdAt }) => sql`
    with numbered as (
      update conversations set last_seq = last_seq + 1 where id = ${conversationId} returning last_seq
    ), stored as (
      insert into messages (id, conversation_id, seq, sender_id, client_id, text, product_id, created_at)
      values (${id}, ${conversationId}, (select last_seq from numbered), ${senderId}, ${clientId},
        ${text}, (select id from products where id = ${productId}), ${createdAt})
    ), sides as (
      update dm_sides set last_message_id = ${id},
        read_seq = case when member_id = ${senderId} then (select last_seq from numbered) else read_seq end
      where conversation_id = ${conversationId} returning member_id
    )
    select member_id from sides where not ${isCutOff(sql`sides.member_id`, senderId, createdAt)}`,
);

/** A refusal by the room rolls the transaction back, which returns the member's own allowance. */
async function takeLiveAllowances(
  tx: Tx,
  now: Date,
  senderId: string,
  roomId: string,
): Promise<void> {
  const { liveGapMs, roomPerSecond } = limits.chat;
  await takeAllowance(tx, now, { key: `live-sender:${senderId}`, limit: 1, windowMs: liveGapMs });
  await takeAllowance(tx, now, {
    key: `live-room:${roomId}`,
    limit: roomPerSecond,
    windowMs: SECOND_MS,
  });
}

function storeAndDeliver(
  ctx: Context,
  senderId: string,
  conversation: Conversation,
  outgoing: OutgoingMessage,
): Promise<Message> {
  const { conversationId, clientId, text } = outgoing;
  const sent = { conversationId, senderId, clientId };
  const isLive = conversation.kind === 'live';

  return ctx.transaction(async (tx) => {
    const [, [earlier]] = await together(
      lockConversation(tx, { id: conversationId }),
      loadSent(tx, sent),
    );
    if (earlier) return earlier;

    refuseIfClosed(conversation);
    if (isLive) await refuseListedWords(tx, { text });
    const createdAt = ctx.clock.now();
    if (isLive) await takeLiveAllowances(tx, createdAt, senderId, conversationId);
    const productId = isLive ? null : (outgoing.productId ?? null);
    const [hearers, stored] = await together(
      store(tx, { ...sent, id: newId(), text, productId, createdAt }),
      loadSent(tx, sent),
    );
    const message = onlyRow(stored);

    const rooms = isLive
      ? [liveRoom(conversationId)]
      : hearers.map((side) => memberRoom(side.member_id));
    tx.afterCommit(() => rooms.forEach((room) => ctx.realtime.emit(room, 'message:new', message)));
    return message;
  });
}

// A crowd waits here. Waiting for the conversation's lock, it would hold every database connection.
const inTurn = createTurns();

/** Stores a message, then delivers it. A repeated `clientId` gives the first and delivers nothing. */
export async function sendMessage(
  ctx: Context,
  senderId: string,
  outgoing: OutgoingMessage,
): Promise<Message> {
  const conversation = await requireConversation(ctx, senderId, outgoing.conversationId);
  return inTurn(conversation.id, () => storeAndDeliver(ctx, senderId, conversation, outgoing));
}
