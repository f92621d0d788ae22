import { api, limits, type Video } from '@bogosa/contract';
import { useEffect, useState } from 'react';
import { useApiList } from '@/services/api';
import { CARDS_AHEAD } from './useFeed';
import { usePlace, type Cards } from './usePlace';
import { useNextPage, useRanking, type Ranking } from './useRanking';

const isListed = ({ status, visibility }: Video): boolean =>
  status === 'published' && visibility !== 'draft';

/** One video, then its creator's others, then the feed. A draft leads nowhere. */
export function useOnward(first: Video): Cards & { ranking: Ranking | null } {
  const leadsOn = isListed(first);
  const others = useApiList(
    api.listMemberVideos,
    { params: { id: first.creatorId } },
    { enabled: leadsOn },
  );
  const { hasNextPage, fetchNextPage, isError, isPending, isPaused } = others;
  const reachesFeed = leadsOn && (isError || isPaused || (!isPending && !hasNextPage));
  const ranking = useRanking('for_you', reachesFeed);
  // A ranking saved on the device may be days old.
  const [openedAt] = useState(Date.now);
  const { data, refetch } = ranking.start;
  const isOld =
    reachesFeed && data !== undefined && data.rankedAt < openedAt - limits.feed.cursorMs;
  useEffect(() => void (isOld && refetch({ cancelRefetch: false })), [isOld, refetch]);

  const byCreator = leadsOn ? (others.data?.filter(isListed) ?? []) : [];
  const cards = usePlace([first, ...byCreator, ...(reachesFeed ? ranking.videos : [])]);

  const isNearEnd = leadsOn && cards.videos.length - cards.index <= CARDS_AHEAD;
  const wantsMore = isNearEnd && hasNextPage && !isError && !others.isFetching;
  useEffect(() => void (wantsMore && fetchNextPage()), [wantsMore, fetchNextPage]);
  useNextPage(ranking, isNearEnd && reachesFeed);
  return { ...cards, ranking: leadsOn ? ranking : null };
}
