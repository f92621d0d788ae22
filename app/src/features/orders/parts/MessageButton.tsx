import type { Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { IconButton } from '@/components';
import { useMessages } from '@/context';
import { useStartConversation } from '@/features/chat';
import { useOnline } from '@/services/online';
import { useMe } from '@/services/session';
import { messages } from '../messages';

/** Opens a DM with the order's other party. */
export function MessageButton({ order }: { order: Order }): ReactElement | null {
  const text = useMessages(messages);
  const isOnline = useOnline();
  const startConversation = useStartConversation();
  const isBuyer = useMe().id === order.buyerId;
  // Deleting an account takes the buyer's address, or the seller's shop name, off the order.
  if (order.buyerId === order.sellerId || !order.address || !order.shopName) return null;
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={isBuyer ? text.messageSeller : text.messageBuyer}
      disabled={!isOnline}
      onPress={() => startConversation(isBuyer ? order.sellerId : order.buyerId)}
    />
  );
}
