export { ConversationScreen } from './screens/ConversationScreen';
export { InboxScreen } from './screens/InboxScreen';
export { LiveChatScreen } from './screens/LiveChatScreen';
