import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, confirm, QueryPlaceholder } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiMutation } from '@/services/api';
import { useMe } from '@/services/session';
import { useSocketEvent } from '@/services/socket';
import { useConversation } from '../hooks/useConversation';
import { messages } from '../messages';
import { ChatScreen } from '../parts/ChatScreen';
import { LiveRoom } from '../parts/LiveRoom';

export function LiveChatScreen({ route }: ScreenProps<'LiveChat'>): ReactElement {
  const text = useMessages(messages);
  const me = useMe();
  const { id } = route.params;
  const { conversation, query } = useConversation(id);
  useSocketEvent('premiere:end', () => void query.refetch());
  const hostedVideoId =
    conversation?.peer.id === me.id && !conversation.closure && conversation.videoId;

  return (
    <ChatScreen
      title={text.liveChat}
      subtitle={conversation && `@${conversation.peer.handle}`}
      actions={hostedVideoId && <EndButton videoId={hostedVideoId} />}
    >
      {conversation ? (
        <LiveRoom key={id} conversation={conversation} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ChatScreen>
  );
}

function EndButton({ videoId }: { videoId: string }): ReactElement {
  const text = useMessages(messages);
  const ending = useApiMutation(api.endPremiere, { invalidates: [api.getConversation] });
  const end = async (): Promise<void> => {
    const agreed = await confirm({
      title: text.endTitle,
      message: text.endMessage,
      confirmLabel: text.endConfirm,
      destructive: true,
    });
    if (agreed) ending.mutate({ params: { id: videoId } });
  };
  return (
    <Button
      compact
      variant="plain"
      tone="danger"
      label={text.end}
      loading={ending.isPending}
      onPress={end}
    />
  );
}
