import type { ReactElement } from 'react';
import { EmptyState } from '@/components';
import { useMessages } from '@/context';
import { openTab } from '@/navigation';
import { messages } from '../messages';

export function EmptyCart(): ReactElement {
  const text = useMessages(messages);
  return (
    <EmptyState
      icon="cart-outline"
      title={text.empty}
      message={text.emptyHint}
      action={{ label: text.watchVideos, onPress: () => openTab('Feed') }}
    />
  );
}
