import type { Feature } from '../../platform/feature';
import { screenLiveRooms } from './live-rooms';
import { chatRoutes } from './routes';
import { createChatListener } from './sockets';

export { requireVisibleMessage } from './history';
export { eraseMessagesOf, removeMessage } from './removal';
export { sendMessage } from './sending';
export { messages } from './tables';

export const chat: Feature = (ctx) => {
  screenLiveRooms(ctx);
  return { routes: chatRoutes(ctx), onSocket: createChatListener(ctx) };
};
