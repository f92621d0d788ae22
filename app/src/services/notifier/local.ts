import { listen } from '@/services/socket';
import type { NotificationHandler, Notifier } from './types';

export interface LocalNotifier extends Notifier {
  /** Hands a notification to every handler, as the socket does. */
  fire: NotificationHandler;
}

/** Fed by the socket, so it hears nothing while the app is closed. */
export function createLocalNotifier(): LocalNotifier {
  const handlers = new Set<NotificationHandler>();
  const fire: NotificationHandler = (notification) =>
    handlers.forEach((handler) => handler(notification));
  let isRegistered = false;

  return {
    fire,
    async register() {
      if (isRegistered) return;
      isRegistered = true;
      listen('message:new', (message) => {
        if (message.kind === 'dm') fire({ kind: 'message', message });
      });
      listen('order:update', (update) => fire({ kind: 'order', update }));
      listen('earning:update', (update) => fire({ kind: 'earning', update }));
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
