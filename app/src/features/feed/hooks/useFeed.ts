import type { FeedTab, Video } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useHasLasted } from '@/components';
import { FOLLOWING_KEY } from '@/features/profile/startup';
import { ApiError } from '@/services/api';
import { isOnline } from '@/services/online';
import { usePlace, type Cards } from './usePlace';
import { useNextPage, useRanking, type Ranking } from './useRanking';

export interface Feed extends Cards {
  ranking: Ranking;
  /** There is nothing to show yet, not even that the feed is empty. `ranking.start` says why. */
  isPending: boolean;
  refresh: () => void;
  isRefreshing: boolean;
}

export const CARDS_AHEAD = 8;
/** How long the server has to answer before the feed saved on the device is shown. */
const PATIENCE_MS = 700;

const BELONGS: Record<FeedTab, (video: Video) => boolean> = {
  for_you: () => true,
  following: (video) => video.isFollowed,
};

/** The ranking gives the videos, the latest state is laid over them, and the place picks the card. */
export function useFeed(tab: FeedTab, isSelected: boolean): Feed {
  const ranking = useRanking(tab, isSelected);
  const { start } = ranking;
  const rankedAt = start.data?.rankedAt;

  const [openedAt] = useState(Date.now);
  const isSaved = rankedAt !== undefined && rankedAt < openedAt;
  const isSlow = useHasLasted(isSelected, PATIENCE_MS) || start.isPaused || start.isError;
  const ranked = isSaved && !isSlow ? [] : ranking.videos;
  const { startOver, ...cards } = usePlace(ranked, { rankedAt, belongs: BELONGS[tab] });
  useNextPage(ranking, isSelected && !isSaved && cards.videos.length - cards.index <= CARDS_AHEAD);

  const isEmpty = cards.videos.length === 0;
  const isFocused = useIsFocused();
  const rankAnewIf = useEffectEvent((reason: 'selected' | 'focused') => {
    // The shopper may have followed someone on another device since they last looked.
    const isDue = reason === 'selected' ? isSaved || tab === 'following' : isEmpty;
    if (isDue) void start.refetch({ cancelRefetch: false });
  });
  useEffect(() => void (isSelected && rankAnewIf('selected')), [isSelected]);
  useEffect(() => void (isSelected && isFocused && rankAnewIf('focused')), [isSelected, isFocused]);

  const refreshing = useMutation({
    mutationFn: async () => {
      // The query itself would wait for a connection.
      if (!isOnline()) throw ApiError.unanswered();
      await start.refetch({ throwOnError: true });
    },
    onSuccess: startOver,
  });

  const isFollowing = useIsMutating({ mutationKey: FOLLOWING_KEY }) > 0 && tab === 'following';
  return {
    ...cards,
    ranking,
    isPending: isEmpty && (!start.data || isSaved || start.isError || isFollowing),
    refresh: () => refreshing.mutate(),
    isRefreshing: refreshing.isPending,
  };
}
