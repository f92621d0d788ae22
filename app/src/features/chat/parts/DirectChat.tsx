import { api, type Conversation } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, IconButton, Row } from '@/components';
import { useMessages } from '@/context';
import { useApiMutation, useApiQuery } from '@/services/api';
import { useMarkRead } from '../hooks/useMarkRead';
import { useThread } from '../hooks/useThread';
import { messages } from '../messages';
import { sendMessage } from '../outbox';
import { ChatFooter } from './ChatFooter';
import { MessageList } from './MessageList';
import { ProductMention } from './ProductMention';

interface DirectChatProps {
  conversation: Conversation;
  /** The product that the next message names. */
  productId: string | undefined;
  onDropProduct: () => void;
}

export function DirectChat({
  conversation,
  productId,
  onDropProduct,
}: DirectChatProps): ReactElement {
  const text = useMessages(messages);
  const { id, peer, closure } = conversation;
  const live = useThread(id);
  const unblock = useApiMutation(api.unblock, {
    invalidates: [api.getConversation, api.getProfile, api.listBlocked],
  });
  useMarkRead(id, live.thread.completeThrough ?? 0);

  const send = (typed: string): void => {
    sendMessage({ conversationId: id, text: typed, productId });
    if (productId) onDropProduct();
  };

  return (
    <>
      <MessageList
        conversation={conversation}
        live={live}
        empty={{ icon: 'chatbubbles-outline', title: text.emptyDm, message: text.emptyDmHint }}
      />
      <ChatFooter
        conversation={conversation}
        onSend={send}
        attachment={productId && <AttachedProduct id={productId} onRemove={onDropProduct} />}
        closedAction={
          closure === 'blocked' && (
            <Button
              compact
              variant="outlined"
              label={text.unblock}
              loading={unblock.isPending}
              onPress={() => unblock.mutate({ params: { id: peer.id } })}
            />
          )
        }
      />
    </>
  );
}

function AttachedProduct({
  id,
  onRemove,
}: {
  id: string;
  onRemove: () => void;
}): ReactElement | null {
  const text = useMessages(messages);
  const { data: product } = useApiQuery(api.getProduct, { params: { id } });
  if (!product) return null;
  return (
    <Row justify="space-between">
      <ProductMention product={product} caption={text.askingAbout} />
      <IconButton
        icon="close"
        size={20}
        tone="muted"
        label={text.removeProduct}
        onPress={onRemove}
      />
    </Row>
  );
}
