import {
  limits,
  outgoingMessageSchema,
  type Receipt,
  roomSchema,
  SECOND_MS,
} from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { describeError } from '../../platform/log';
import type { MemberSocket } from '../../platform/realtime';
import { Refusal, refusalOf, tooFast } from '../../platform/refusal';
import { validated } from '../../platform/validate';
import { requireConversation } from './conversations';
import { gatherWrites, liveRoom } from './live-rooms';
import { sendMessage } from './sending';
import { createTurns } from './turns';

const UNAVAILABLE = new Refusal(503, 'unavailable', {
  en: "That didn't go through. Try again",
  ko: '보내지 못했어요. 다시 시도해 주세요',
});

/**
 * Each event holds one of its member's places until a second after it is done, which bounds both
 * their rate and their backlog. Like the limit on requests, each process counts for itself.
 */
function createFloodGuard(): <T>(memberId: string, work: () => Promise<T>) => Promise<T> {
  const held = new Map<string, number>();
  const release = (memberId: string): void => {
    const left = (held.get(memberId) ?? 0) - 1;
    if (left > 0) held.set(memberId, left);
    else held.delete(memberId);
  };
  return (memberId, work) => {
    const places = held.get(memberId) ?? 0;
    if (places >= limits.request.perMemberPerSecond) return Promise.reject(tooFast(SECOND_MS));
    held.set(memberId, places + 1);
    return work().finally(() => setTimeout(release, SECOND_MS, memberId).unref());
  };
}

function receiptForFailure(ctx: Context, socket: MemberSocket, error: unknown): Receipt<never> {
  const refusal = refusalOf(error);
  if (!refusal) ctx.log.error('Chat event failed', { error: describeError(error) });
  const { code, text, details } = refusal ?? UNAVAILABLE;
  const { retryAfterMs } = details;
  if (typeof retryAfterMs === 'number') socket.emit('error:rate', { retryAfterMs });
  return { ok: false, code, message: text };
}

export function createChatListener(ctx: Context): (socket: MemberSocket) => void {
  const inTurn = createTurns();
  const unlessFlooding = createFloodGuard();

  return (socket) => {
    const { memberId } = socket.data;
    gatherWrites(socket);

    // A socket's events run in order, so a send may follow its join without waiting for it.
    const answering =
      <Result>(handle: (payload: unknown) => Promise<Result>) =>
      async (payload: unknown, acknowledge?: (receipt: Receipt<Result>) => void): Promise<void> => {
        const receipt = await unlessFlooding(memberId, () =>
          inTurn(socket.id, () => handle(payload ?? {})),
        ).then(
          (result): Receipt<Result> => ({ ok: true, result }),
          (error: unknown) => receiptForFailure(ctx, socket, error),
        );
        if (typeof acknowledge === 'function') acknowledge(receipt);
      };

    socket.on(
      'join',
      answering(async (payload) => {
        const room = validated(roomSchema, payload);
        const { id, kind } = await requireConversation(ctx, memberId, room.conversationId);
        // A DM goes to its members' own rooms, so there is none to join.
        if (kind === 'live' && socket.connected) await socket.join(liveRoom(id));
        return room;
      }),
    );
    socket.on(
      'leave',
      answering(async (payload) => {
        const room = validated(roomSchema, payload);
        await socket.leave(liveRoom(room.conversationId));
        return room;
      }),
    );
    socket.on(
      'message:send',
      answering((payload) => sendMessage(ctx, memberId, validated(outgoingMessageSchema, payload))),
    );
  };
}
