import { createLocalNotifier } from './local';

export type { Notification, Notifier } from './types';

export const notifier = createLocalNotifier();
