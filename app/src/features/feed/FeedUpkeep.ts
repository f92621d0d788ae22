import { useEventDelivery } from '@/services/events';

/** Runs whichever screen is showing. */
export function FeedUpkeep(): null {
  useEventDelivery();
  return null;
}
