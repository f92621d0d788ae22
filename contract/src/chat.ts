import * as yup from 'yup';

import { SUSPENDED, userSummarySchema } from './accounts';
import { productSummarySchema } from './catalog';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, id, integer, shown, text } from './fields';
import { limits } from './limits';
import type { Localized } from './localized';

export const CONVERSATION_KINDS = ['dm', 'live'] as const;
export type ConversationKind = (typeof CONVERSATION_KINDS)[number];

/** Why a conversation takes no messages. `blocked` is the viewer's own block. */
export const CLOSURES = ['blocked', 'unreachable', 'ended', 'suspended'] as const;
export type Closure = (typeof CLOSURES)[number];

export const CLOSURE_TEXTS: Record<Closure, Localized> = {
  blocked: { en: 'You blocked this member', ko: '차단한 회원이에요' },
  unreachable: { en: "You can't message this member", ko: '메시지를 보낼 수 없는 회원이에요' },
  ended: { en: 'This premiere has ended', ko: '프리미어가 끝났어요' },
  suspended: SUSPENDED,
};

export const messageSchema = yup.object({
  id: shown.id,
  conversationId: shown.id,
  kind: choice(CONVERSATION_KINDS).required(),
  /** Counts from 1 in each conversation, in the order in which messages were stored. */
  seq: shown.integer,
  clientId: shown.text,
  senderId: shown.id,
  sender: userSummarySchema,
  text: shown.text,
  /** What a DM asks about, while it is on sale. */
  product: productSummarySchema.nullable(),
  createdAt: shown.time,
});
export type Message = yup.InferType<typeof messageSchema>;
export type RemovedMessage = Pick<Message, 'id' | 'conversationId' | 'kind'>;

export const roomSchema = yup.object({ conversationId: id().required() });
export type Room = yup.InferType<typeof roomSchema>;

export const outgoingMessageSchema = roomSchema.shape({
  text: text(limits.chat.text).required(),
  clientId: text(limits.chat.clientId).required(),
  productId: id().nullable(),
});
export type OutgoingMessage = yup.InferType<typeof outgoingMessageSchema>;

export const conversationSchema = yup.object({
  id: shown.id,
  kind: choice(CONVERSATION_KINDS).required(),
  /** Both members of a DM, or the host of a live chat. */
  memberIds: shown.list(shown.id),
  /** The other member of a DM, or the host of a live chat. */
  peer: userSummarySchema,
  videoId: shown.id.nullable(),
  endsAt: shown.time.nullable(),
  closure: choice(CLOSURES).defined().nullable(),
});
export type Conversation = yup.InferType<typeof conversationSchema>;

export const inboxEntrySchema = conversationSchema.shape({
  lastMessage: messageSchema.nullable(),
  unreadCount: shown.integer,
});
export type InboxEntry = yup.InferType<typeof inboxEntrySchema>;

const seqInAddress = yup.string().matches(/^\d{1,9}$/);

export const chatCalls = {
  startConversation: endpoint({
    summary: 'Open your one conversation with a member',
    method: 'post',
    path: '/conversations',
    access: 'member',
    body: yup.object({ userId: id().required() }),
    response: conversationSchema,
  }),
  listConversations: endpoint({
    summary: 'List your DMs, the latest to have a message first',
    method: 'get',
    path: '/conversations',
    access: 'member',
    query: pageQuery,
    response: page(inboxEntrySchema),
  }),
  getConversation: endpoint({
    summary: 'Read a DM or a live chat',
    method: 'get',
    path: '/conversations/:id',
    access: 'member',
    response: conversationSchema,
  }),
  listMessages: endpoint({
    summary: 'List messages, newest first; with `after`, only those past that sequence number',
    method: 'get',
    path: '/conversations/:id/messages',
    access: 'member',
    query: yup.object({ cursor: seqInAddress, after: seqInAddress }),
    response: page(messageSchema),
  }),
  markRead: endpoint({
    summary: 'Mark a DM read up to a sequence number',
    method: 'put',
    path: '/conversations/:id/read',
    access: 'member',
    body: yup.object({ seq: integer(0, 2 ** 31 - 1).required() }),
  }),
  countUnread: endpoint({
    summary: 'Count your unread messages',
    method: 'get',
    path: '/me/unread',
    access: 'member',
    response: yup.object({ count: shown.integer }),
  }),
  startPremiere: endpoint({
    summary: 'Open a live chat on your video, or read the one that is open',
    method: 'post',
    path: '/videos/:id/premiere',
    access: 'member',
    response: conversationSchema,
  }),
  endPremiere: endpoint({
    summary: "End your video's live chat early",
    method: 'delete',
    path: '/videos/:id/premiere',
    access: 'member',
  }),
};
