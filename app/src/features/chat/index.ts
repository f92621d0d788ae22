import { deferred } from '@/components/deferred';
import type { Feature } from '@/navigation';
import { ChatSync } from './parts/ChatSync';

export { useStartConversation, useStartPremiere } from './hooks/useStart';
export { InboxButton } from './parts/InboxButton';

const later = deferred('chat', () => import('./chatScreens'));

export const chatFeature: Feature = {
  screens: {
    Inbox: later('InboxScreen'),
    Conversation: later('ConversationScreen'),
    LiveChat: later('LiveChatScreen'),
  },
  Background: ChatSync,
};
