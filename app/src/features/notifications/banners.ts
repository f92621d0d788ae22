import type { EarningUpdate, Message, OrderUpdate } from '@bogosa/contract';
import { StackActions } from '@react-navigation/native';
import type { IconName } from '@/components';
import { currentLanguage, nameOf } from '@/context';
import { describeUpdate, isStudioOpen } from '@/features/studio/startup';
import { navigationRef, type StackRoutes } from '@/navigation';
import type { Notification } from '@/services/notifier';
import { messages } from './messages';

export interface Banner {
  title: string;
  detail?: string;
  icon: IconName;
  onPress: () => void;
}

function isShowing(name: keyof StackRoutes, params: Record<string, string> = {}): boolean {
  const route = navigationRef.getCurrentRoute();
  const shown: Record<string, unknown> = { ...route?.params };
  return (
    route?.name === name && Object.entries(params).every(([key, value]) => shown[key] === value)
  );
}

/** Pushed, so that Back returns to whatever the banner interrupted. */
function opening<Name extends keyof StackRoutes>(
  name: Name,
  params?: StackRoutes[Name],
): () => void {
  return () => navigationRef.dispatch(StackActions.push(name, params));
}

function forMessage(
  { conversationId: id, sender, text }: Message,
  memberId: string,
): Banner | null {
  if (sender.id === memberId || isShowing('Inbox') || isShowing('Conversation', { id }))
    return null;
  return {
    title: nameOf(sender),
    detail: text,
    icon: 'chatbubble-ellipses',
    onPress: opening('Conversation', { id }),
  };
}

function forOrder({ orderId: id, checkoutId, role, move }: OrderUpdate): Banner | null {
  const text = messages[currentLanguage()];
  const title = text.orders[role][move];
  const isInView =
    isShowing('Order', { id }) ||
    isShowing('OrderResult', { checkoutId }) ||
    (role === 'buyer' && isShowing('Orders'));
  if (!title || isInView) return null;
  return { title, detail: text.viewOrder, icon: 'cube', onPress: opening('Order', { id }) };
}

function forEarning(update: EarningUpdate): Banner | null {
  const news = describeUpdate(update, currentLanguage());
  if (!news || isStudioOpen()) return null;
  return { title: news.title, detail: news.detail, icon: 'cash', onPress: opening('Studio') };
}

/** Null when the member did it themselves, or is already looking at it. */
export function bannerFor(notification: Notification, memberId: string): Banner | null {
  switch (notification.kind) {
    case 'message':
      return forMessage(notification.message, memberId);
    case 'order':
      return forOrder(notification.update);
    case 'earning':
      return forEarning(notification.update);
  }
}
