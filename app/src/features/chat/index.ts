import { deferred } from '@/components/deferred';

export { useStartConversation, useStartPremiere } from './hooks/useStart';
export { ChatSync } from './parts/ChatSync';
export { InboxButton } from './parts/InboxButton';

const { standIn } = deferred('chat', () => import('./chatScreens'));

export const InboxScreen = standIn('InboxScreen');
export const ConversationScreen = standIn('ConversationScreen');
export const LiveChatScreen = standIn('LiveChatScreen');
