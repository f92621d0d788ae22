import type { ReactElement } from 'react';
import { IconButton, QueryPlaceholder } from '@/components';
import { nameOf, useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useConversation } from '../hooks/useConversation';
import { messages } from '../messages';
import { ChatScreen } from '../parts/ChatScreen';
import { DirectChat } from '../parts/DirectChat';

export function ConversationScreen({
  route,
  navigation,
}: ScreenProps<'Conversation'>): ReactElement {
  const text = useMessages(messages);
  const { id, productId } = route.params;
  const { conversation, query } = useConversation(id);
  const peer = conversation?.peer;

  return (
    <ChatScreen
      title={peer ? nameOf(peer) : text.message}
      subtitle={peer?.displayName && `@${peer.handle}`}
      actions={
        peer && (
          <IconButton
            icon="person-circle-outline"
            size={28}
            label={text.viewProfile}
            onPress={() => navigation.push('Member', { id: peer.id })}
          />
        )
      }
    >
      {conversation ? (
        <DirectChat
          key={id}
          conversation={conversation}
          productId={productId}
          onDropProduct={() => navigation.setParams({ productId: undefined })}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ChatScreen>
  );
}
