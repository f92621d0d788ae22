import {
  api,
  type Conversation,
  type Message,
  type OutgoingMessage,
  type UserSummary,
} from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { useSession } from '@/services/session';
import { fakeServer } from './fakeServer';
import { fakeSocket } from './fakeSocket';
import { aPage, aUser } from './samples';

const peer = aUser({ handle: 'dewy', displayName: 'Dewy' });

/** A conversation on a pretend server that numbers, stores and pages its messages. */
export function aChat(overrides: Partial<Conversation> = {}) {
  const conversation: Conversation = {
    id: randomUUID(),
    kind: 'dm',
    memberIds: [peer.id],
    peer,
    videoId: null,
    endsAt: null,
    closure: null,
    ...overrides,
  };
  const stored: Message[] = [];
  let lastSeq = 0;
  const store = (text: string, sender: UserSummary = peer, clientId = randomUUID()) => {
    const { id: conversationId, kind } = conversation;
    const message: Message = {
      id: randomUUID(),
      conversationId,
      kind,
      seq: ++lastSeq,
      clientId,
      senderId: sender.id,
      sender,
      text,
      product: null,
      createdAt: new Date().toISOString(),
    };
    stored.push(message);
    return message;
  };
  const page = ({ after = '0', cursor = 'Infinity' }: { after?: unknown; cursor?: unknown }) => {
    const found = stored.filter(({ seq }) => seq > Number(after) && seq < Number(cursor)).reverse();
    return aPage(found.slice(0, 20), found.length > 20 ? String(found[19]?.seq) : null);
  };
  const accept = ({ text, clientId }: OutgoingMessage) => ({
    ok: true,
    result:
      stored.find((each) => each.clientId === clientId) ??
      store(text, useSession.getState().member ?? peer, clientId),
  });
  fakeServer.on(api.getConversation, () => ({ ...conversation }));
  fakeServer.on(api.listMessages, ({ query }) => page(query));
  fakeServer.on(api.markRead);
  fakeSocket.respond('message:send', accept);
  return { conversation, stored, store, page, accept };
}
