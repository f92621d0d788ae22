import type { FeedTab, Video } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useIsRestoring, useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useHasLasted } from '@/components';
import { indexOf, nextCursorOf, placeAt, videosOf, type Place } from '../logic/ranking';
import { startOver, useNextPage, useRanking } from './useRanking';

export interface Feed {
  /** Undefined until there is something to show; `query` then says why. */
  videos: Video[] | undefined;
  query: UseQueryResult<unknown>;
  index: number;
  goTo: (index: number) => void;
  /** Null once the feed has no more pages. */
  nextPage: UseQueryResult<unknown> | null;
  refresh: () => void;
  isRefreshing: boolean;
}

const CARDS_AHEAD = 8;
/** How long the server has to answer before the feed saved on the device is shown. */
const PATIENCE_MS = 700;

export function useFeed(tab: FeedTab, isSelected: boolean): Feed {
  const [openedAt] = useState(Date.now);
  const [place, setPlace] = useState<Place | null>(null);
  const latestPlace = useRef(place);
  useLayoutEffect(() => void (latestPlace.current = place), [place]);

  const query = useRanking(tab, isSelected, () => latestPlace.current);
  const isSaved = query.data !== undefined && query.data.rankedAt < openedAt;
  const isSlow = useHasLasted(isSelected, PATIENCE_MS) || query.isPaused || query.isError;
  const showsSaved = (isSlow || place !== null) && query.data && videosOf(query.data).length > 0;
  const ranking = !isSaved || showsSaved ? query.data : undefined;

  const videos = ranking && videosOf(ranking);
  const index = ranking ? indexOf(place, ranking) : 0;
  const shown = ranking && placeAt(index, ranking);
  if (shown && !isSamePlace(shown, place)) setPlace(shown);

  const cursor = ranking ? nextCursorOf(ranking) : null;
  const isNearEnd = videos !== undefined && videos.length - index <= CARDS_AHEAD;
  const nextPage = useNextPage(tab, isSelected && isNearEnd && !query.isFetching ? cursor : null);

  const isEmpty = videos?.length === 0;
  const isReady = !useIsRestoring() && isSelected;
  const isFocused = useIsFocused();
  const rankAnewIf = useEffectEvent((reason: 'selected' | 'focused') => {
    // Following depends on whom the shopper has followed since they last looked.
    const isDue = reason === 'selected' ? isSaved || tab === 'following' : isEmpty;
    if (isDue) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => void (isReady && rankAnewIf('selected')), [isReady]);
  useEffect(() => void (isReady && isFocused && rankAnewIf('focused')), [isReady, isFocused]);

  const refreshing = useMutation({ mutationFn: () => startOver(tab) });

  return {
    videos,
    query,
    index,
    goTo: (target) => ranking && setPlace(placeAt(target, ranking)),
    nextPage: cursor === null ? null : nextPage,
    refresh: () => refreshing.mutate(),
    isRefreshing: refreshing.isPending,
  };
}

function isSamePlace(place: Place, other: Place | null): boolean {
  return (
    place.rankingId === other?.rankingId &&
    place.videoId === other.videoId &&
    place.index === other.index
  );
}
