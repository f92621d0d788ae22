import type { Message, UserSummary } from '@bogosa/contract';
import { useMemo } from 'react';
import type { IMessage } from 'react-native-gifted-chat';
import { useMe } from '@/services/session';
import { useUnsent } from '../outbox';

/** A message in the shape that the chat list takes. */
export interface ChatLine extends IMessage {
  sender: UserSummary;
  /** Absent until the server has stored it. */
  stored?: Message;
}

/** The stored messages, newest first, behind one's own that are still on their way. */
export function useChatLines(conversationId: string, messages: Message[]): ChatLine[] {
  const me = useMe();
  const unsent = useUnsent(conversationId);
  return useMemo(() => {
    // Keyed so that a message keeps its row when it turns from unsent to stored.
    const lineOf = (
      sender: UserSummary,
      { clientId, text }: Pick<Message, 'clientId' | 'text'>,
    ) => ({
      _id: `${sender.id}:${clientId}`,
      user: { _id: sender.id },
      sender,
      text,
    });
    const stored = messages.map((message) => ({
      ...lineOf(message.sender, message),
      createdAt: new Date(message.createdAt),
      stored: message,
    }));
    const waiting = unsent
      .map(({ message, typedAt }) => ({ ...lineOf(me, message), createdAt: typedAt }))
      .filter((line) => !stored.some(({ _id }) => _id === line._id));
    return [...waiting.reverse(), ...stored];
  }, [me, messages, unsent]);
}
