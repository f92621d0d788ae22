import * as yup from 'yup';

import { endpoint } from './endpoint';
import { choice, id, shown, text } from './fields';
import { limits } from './limits';

export const messageSchema = yup.object({
  id: shown.id,
  conversationId: shown.id,
  senderId: shown.id,
  text: shown.text,
  createdAt: shown.time,
});
export type Message = yup.InferType<typeof messageSchema>;

export const outgoingMessageSchema = yup.object({
  conversationId: id().required(),
  text: text(limits.chat.text).required(),
  clientId: text(100).required(),
});
export type OutgoingMessage = yup.InferType<typeof outgoingMessageSchema>;

export const conversationSchema = yup.object({
  id: shown.id,
  kind: choice(['dm', 'live']).required(),
  memberIds: shown.list(shown.id),
  videoId: shown.id.nullable(),
});
export type Conversation = yup.InferType<typeof conversationSchema>;

export const chatCalls = {
  startConversation: endpoint({
    summary: 'Open your one conversation with a member',
    method: 'post',
    path: '/conversations',
    access: 'member',
    body: yup.object({ userId: id().required() }),
    response: conversationSchema,
  }),
  startPremiere: endpoint({
    summary: 'Open a live chat on your video',
    method: 'post',
    path: '/videos/:id/premiere',
    access: 'member',
    response: conversationSchema,
  }),
};
