import { useEffect } from 'react';
import { useEventDelivery } from '@/services/events';
import { keepVideosInStep } from './cachedVideos';

/** Runs for as long as a member is signed in, whichever screen is showing. */
export function FeedUpkeep(): null {
  useEventDelivery();
  useEffect(() => keepVideosInStep(), []);
  return null;
}
