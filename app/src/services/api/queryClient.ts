import { DAY_MS, SECOND_MS } from '@bogosa/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { toast } from '@/components/toast';
import { onSignOut } from '@/services/session';
import { errorMessage, isRefusal } from './errors';

export const PERSISTED_FOR_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 2 * SECOND_MS,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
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

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'server-cache' });

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: PERSISTED_FOR_MS,
  hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_FOR_MS } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
  },
};

onSignOut(() => {
  queryClient.clear();
  return persister.removeClient();
});
