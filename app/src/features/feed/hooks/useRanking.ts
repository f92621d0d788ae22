import { api, type FeedTab, type Page, type Video } from '@bogosa/contract';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { ApiError, call, keyOf, PERSISTED_FOR_MS, queryClient } from '@/services/api';
import { nextCursorOf, upTo, withPage, type Place, type Ranking } from '../logic/ranking';

const keyOfFeed = (tab: FeedTab): QueryKey => keyOf(api.getFeed, 'list', { query: { tab } });

function beginningWith(page: Page<Video>): Ranking {
  return { id: randomUUID(), rankedAt: Date.now(), pages: [page] };
}

/** A feed's order. Fetching it again ranks anew only what lies beyond the shopper's place. */
export function useRanking(
  tab: FeedTab,
  enabled: boolean,
  currentPlace: () => Place | null,
): UseQueryResult<Ranking> {
  return useQuery({
    queryKey: keyOfFeed(tab),
    enabled,
    staleTime: Infinity,
    gcTime: PERSISTED_FOR_MS,
    meta: { persist: true },
    // It compares by position, so it would copy every card after one that left.
    structuralSharing: false,
    queryFn: async ({ queryKey, signal }): Promise<Ranking> => {
      const page = await call(api.getFeed, { query: { tab } }, { signal });
      const held = queryClient.getQueryData<Ranking>(queryKey);
      const place = currentPlace();
      return held && place
        ? withPage({ ...upTo(place, held), rankedAt: Date.now() }, page)
        : beginningWith(page);
    },
  });
}

export async function startOver(tab: FeedTab): Promise<void> {
  const page = await call(api.getFeed, { query: { tab } });
  await queryClient.cancelQueries({ queryKey: keyOfFeed(tab) });
  queryClient.setQueryData(keyOfFeed(tab), beginningWith(page));
}

async function appendPage(tab: FeedTab, cursor: string): Promise<void> {
  const queryKey = keyOfFeed(tab);
  try {
    const page = await call(api.getFeed, { query: { tab, cursor } });
    queryClient.setQueryData<Ranking>(queryKey, (held) =>
      held && nextCursorOf(held) === cursor ? withPage(held, page) : undefined,
    );
  } catch (error) {
    const isExpired = error instanceof ApiError && error.code === 'cursor_expired';
    if (!isExpired) throw error;
    await queryClient.refetchQueries({ queryKey }, { throwOnError: true });
  }
}

/** Adds the page at `cursor` to the ranking. As a query, it waits out being offline and retries. */
export function useNextPage(tab: FeedTab, cursor: string | null): UseQueryResult<unknown> {
  return useQuery({
    queryKey: ['next-feed-page', tab, cursor],
    enabled: cursor !== null,
    gcTime: 0,
    queryFn: async () => {
      if (cursor) await appendPage(tab, cursor);
      return null;
    },
  });
}
