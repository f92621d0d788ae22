import type { Conversation } from '@bogosa/contract';
import { useEffect, type ReactElement } from 'react';
import { useMessages } from '@/context';
import { showPremiereOnCards } from '../chatCache';
import { useThread } from '../hooks/useThread';
import { messages } from '../messages';
import { sendMessage } from '../outbox';
import { ChatFooter } from './ChatFooter';
import { MessageList } from './MessageList';
import { PremiereCard } from './PremiereCard';

export function LiveRoom({ conversation }: { conversation: Conversation }): ReactElement {
  const text = useMessages(messages);
  const { id, videoId, endsAt, closure } = conversation;
  const live = useThread(id);
  useEffect(() => showPremiereOnCards(conversation), [conversation]);

  return (
    <>
      {videoId && <PremiereCard videoId={videoId} endsAt={closure ? null : endsAt} />}
      <MessageList
        conversation={conversation}
        live={live}
        empty={{
          icon: 'chatbubbles-outline',
          title: text.emptyLive,
          message: closure ? undefined : text.emptyLiveHint,
        }}
      />
      <ChatFooter
        conversation={conversation}
        onSend={(typed) => sendMessage({ conversationId: id, text: typed })}
      />
    </>
  );
}
