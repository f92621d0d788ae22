import { api } from '@bogosa/contract';
import { useEffect } from 'react';
import { invalidate } from '@/services/api';
import { useEventDelivery } from '@/services/events';
import { useSocketEvent } from '@/services/socket';
import { keepVideosInStep } from './cachedVideos';

/** Runs for as long as a member is signed in, whichever screen is showing. */
export function FeedUpkeep(): null {
  useEventDelivery();
  useEffect(() => keepVideosInStep(), []);
  useSocketEvent('video:update', () => void invalidate(api.getVideo));
  return null;
}
