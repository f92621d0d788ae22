import { api, limits, type FeedTab, type Page, type Video } from '@bogosa/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ApiError, call, keyOf, PERSISTED_FOR_MS } from '@/services/api';
import { HISTORY_KEPT } from '../logic/place';

interface Start {
  rankedAt: number;
  pages: Page<Video>[];
}

export interface Ranking {
  /** The top of the feed, which is also saved on the device. Fetching it again ranks anew. */
  start: UseQueryResult<Start>;
  /** The pages that follow from `start`'s cursor. */
  rest: UseInfiniteQueryResult<unknown>;
  videos: Video[];
  /** Where the next page begins, or null after the last. */
  cursor: string | null;
}

const PAGES_KEPT = HISTORY_KEPT / limits.request.pageSize;

export function useRanking(tab: FeedTab, enabled: boolean): Ranking {
  const start = useQuery({
    queryKey: keyOf(api.getFeed, 'list', { query: { tab } }),
    enabled,
    staleTime: Infinity,
    gcTime: PERSISTED_FOR_MS,
    meta: { persist: true },
    structuralSharing: false,
    queryFn: async ({ signal }): Promise<Start> => {
      const page = await call(api.getFeed, { query: { tab } }, { signal });
      return { rankedAt: Date.now(), pages: [page] };
    },
  });

  const firstCursor = start.data?.pages.at(-1)?.nextCursor ?? undefined;
  const rest = useInfiniteQuery({
    queryKey: ['later-feed-pages', tab, start.data?.rankedAt],
    // Only `useNextPage` fetches.
    enabled: false,
    gcTime: 0,
    maxPages: PAGES_KEPT,
    structuralSharing: false,
    initialPageParam: firstCursor,
    queryFn: ({ pageParam: cursor, signal }) =>
      call(api.getFeed, { query: { tab, cursor } }, { signal }),
    getNextPageParam: (page) => page.nextCursor,
  });

  const pages = [...(start.data?.pages ?? []), ...(rest.data?.pages ?? [])].slice(-PAGES_KEPT);
  const videos = pages.flatMap((page) => page.items);
  return { start, rest, videos, cursor: pages.at(-1)?.nextCursor ?? null };
}

/** Fetches one more page; where the cursor has expired, by ranking anew. */
export async function loadMore({ start, rest }: Ranking): Promise<void> {
  const { error } = await rest.fetchNextPage({ cancelRefetch: false });
  if (error instanceof ApiError && error.code === 'cursor_expired') await start.refetch();
}

/** Keeps fetching pages for as long as `isWanted`. */
export function useNextPage(ranking: Ranking, isWanted: boolean): void {
  const due = isWanted && !ranking.start.isFetching && !ranking.start.isError && ranking.cursor;
  const load = useEffectEvent(() => loadMore(ranking));
  useEffect(() => void (due && load()), [due]);
}
