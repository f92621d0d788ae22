import type { Video } from '@bogosa/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useLatestVideos } from '@/services/latest';
import { indexOf, isAtEnd, lineUp, placeAt, START } from '../logic/place';

export interface Cards {
  videos: Video[];
  index: number;
  goTo: (index: number) => void;
}

interface PlaceOptions {
  /** Changes with each new ranking, which takes a shopper at the closing card back to the top. */
  rankedAt?: number;
  belongs?: (video: Video) => boolean;
}

/** Lines up the ranked videos, as they now stand, around the shopper's place among them. */
export function usePlace(
  ranked: Video[],
  { rankedAt, belongs = () => true }: PlaceOptions = {},
): Cards & { startOver: () => void } {
  const [store] = useState(() => createStore(() => ({ place: START, rankedAt })));
  const held = useStore(store);
  const hold = store.setState;
  const place = isAtEnd(held.place) && held.rankedAt !== rankedAt ? START : held.place;
  const videos = useLatestVideos(lineUp(place, ranked)).filter(belongs);
  const index = indexOf(place, videos);
  const goTo = (target: number): void => hold({ place: placeAt(target, videos, place), rankedAt });

  // A card that came on screen without a swipe joins the history too.
  const currentId = videos[index]?.id;
  const isInHistory = currentId === place.history[place.position]?.id;
  const stayOnCard = useEffectEvent(() => goTo(index));
  useEffect(() => void (isInHistory || stayOnCard()), [isInHistory, currentId]);

  return { videos, index, goTo, startOver: () => hold({ place: START, rankedAt }) };
}
