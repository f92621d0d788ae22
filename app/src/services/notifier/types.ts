import type { EarningUpdate, Message, OrderUpdate } from '@bogosa/contract';

export type Notification =
  | { kind: 'message'; message: Message }
  | { kind: 'order'; update: OrderUpdate }
  | { kind: 'earning'; update: EarningUpdate };

export type NotificationHandler = (notification: Notification) => void;

/** Where notifications come from. A push service would be one more of these. */
export interface Notifier {
  /** Starts receiving for the signed-in member. Safe to repeat. */
  register(): Promise<void>;
  /** Gives the function that removes the handler. */
  onReceive(handler: NotificationHandler): () => void;
}
