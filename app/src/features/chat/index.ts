import type { Feature } from '@/navigation';
import { ChatSync } from './parts/ChatSync';
import { ConversationScreen } from './screens/ConversationScreen';
import { InboxScreen } from './screens/InboxScreen';
import { LiveChatScreen } from './screens/LiveChatScreen';

export { useStartConversation, useStartPremiere } from './hooks/useStart';
export { InboxButton } from './parts/InboxButton';

export const chatFeature: Feature = {
  screens: { Inbox: InboxScreen, Conversation: ConversationScreen, LiveChat: LiveChatScreen },
  Background: ChatSync,
};
