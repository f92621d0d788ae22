import { api, DAY_MS, SECOND_MS, type Page, type Video } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { toast } from '@/components/toast';
import { backoffMs } from '@/services/backoff';
import { forgetLatest, latestVideos } from '@/services/latest';
import { onSignOut } from '@/services/session';
import { errorMessage, isOverloaded, isRefusal } from './errors';
import { reviveOrder } from './savedOrders';

export const PERSISTED_FOR_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 2 * SECOND_MS,
      retry: (failures, error) => failures < 1 && !isRefusal(error) && !isOverloaded(error),
      retryDelay: (failures) => backoffMs(SECOND_MS / 2, failures),
    },
    // A write made offline fails at once. Queued, it would surprise the member later.
    mutations: { networkMode: 'always' },
  },
  // No failed write goes unseen: it is a toast unless the screen shows it inline.
  mutationCache: new MutationCache({
    onError: (error, _input, _context, mutation) => {
      if (!mutation.meta?.inlineError) toast.error(errorMessage(error));
    },
  }),
});

function mapFeeds(client: PersistedClient, change: (videos: Video[]) => Video[]): PersistedClient {
  const queries = client.clientState.queries.map((query) => {
    if (query.queryKey[0] !== api.getFeed.path) return query;
    const feed = query.state.data as { pages: Page<Video>[] };
    const pages = feed.pages.map((page) => ({ ...page, items: change(page.items) }));
    return { ...query, state: { ...query.state, data: { ...feed, pages } } };
  });
  return { ...client, clientState: { ...client.clientState, queries } };
}

/** Version 0.1 saved cards without these. */
function upgraded(saved: Partial<Video> & Pick<Video, 'durationSec'>): Video {
  return {
    durationMs: saved.durationSec * SECOND_MS,
    moments: [],
    renditions: [],
    ...saved,
  } as Video;
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'server-cache',
  // As they now stand, so that a reported video does not return with a restart.
  serialize: (client) => JSON.stringify(mapFeeds(client, latestVideos)),
  deserialize: (saved) =>
    mapFeeds(JSON.parse(saved, reviveOrder), (videos) => videos.map(upgraded)),
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: PERSISTED_FOR_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_FOR_MS } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
  },
};

export async function forgetAnswers(): Promise<void> {
  queryClient.clear();
  forgetLatest();
  await persister.removeClient();
}

onSignOut(forgetAnswers);
