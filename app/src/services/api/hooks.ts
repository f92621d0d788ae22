import type { Endpoint, InputOf, Page, ResponseOf, Video } from '@bogosa/contract';
import { NavigationContext } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useCallback, useEffect, useEffectEvent } from 'react';
import { useGoneVideoIds, videosIn } from '@/services/latest';
import { useMyId } from '@/services/session';
import { invalidate, keyOf, type ItemOf } from './cache';
import { request, type InputAnd } from './call';
import { PERSISTED_FOR_MS, queryClient } from './queryClient';

interface ReadOptions {
  enabled?: boolean;
  /** `Infinity` also stops the refetch on coming back to the screen or to the app. */
  staleTime?: number;
  /** Keeps the answer on the device, to be read offline. */
  persist?: boolean;
}

type QueryOptions<Answer> = ReadOptions &
  Pick<UseQueryOptions<Answer>, 'refetchInterval' | 'placeholderData' | 'refetchOnMount'>;
type ListOptions = ReadOptions & { refetchInterval?: number | false };

const persistence = (persist = false): Pick<UseQueryOptions, 'meta' | 'gcTime'> =>
  persist ? { meta: { persist }, gcTime: PERSISTED_FOR_MS } : {};

/** Screens stay mounted under others, so coming back to one has to refetch what went stale. */
function useRefetchOnReturn(queryKey: QueryKey): void {
  const navigation = use(NavigationContext);
  const refetch = useEffectEvent(() =>
    queryClient.refetchQueries(
      { queryKey, exact: true, stale: true, type: 'active' },
      { cancelRefetch: false },
    ),
  );
  useEffect(() => navigation?.addListener('focus', () => void refetch()), [navigation]);
}

/** A visitor's screens leave out what only a member may read. */
function useAccess({ access }: Endpoint): { enabled?: false } {
  const isMember = useMyId() !== undefined;
  return isMember || access === 'public' || access === 'visitor' ? {} : { enabled: false };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  ...[input, { persist, ...options } = {}]: InputAnd<E, QueryOptions<ResponseOf<E>>>
): UseQueryResult<ResponseOf<E>> {
  const queryKey = keyOf(endpoint, 'one', input);
  useRefetchOnReturn(queryKey);
  return useQuery<ResponseOf<E>>({
    queryKey,
    queryFn: ({ signal }) => request(endpoint, { ...input, signal }),
    ...persistence(persist),
    ...options,
    ...useAccess(endpoint),
  });
}

/**
 * Walks a `{ items, nextCursor }` endpoint. Its data is the items of every page loaded so far, less
 * any video that has since gone.
 */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  ...[input, { persist, ...options } = {}]: InputAnd<E, ListOptions>
): UseInfiniteQueryResult<ItemOf<E>[]> {
  const queryKey = keyOf(endpoint, 'list', input);
  useRefetchOnReturn(queryKey);
  const goneIds = useGoneVideoIds(() => {
    const pages = queryClient.getQueryData<InfiniteData<unknown>>(queryKey)?.pages ?? [];
    return pages.flatMap((page) => videosIn(endpoint, { ...input }, page));
  });
  const allItems = useCallback(
    ({ pages }: InfiniteData<Page<ItemOf<E>>>) =>
      pages.flatMap((page) => page.items).filter((item) => !goneIds.includes((item as Video).id)),
    [goneIds],
  );
  return useInfiniteQuery({
    queryKey,
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = Object.assign({}, input?.query, cursor && { cursor });
      return (await request(endpoint, { ...input, query, signal })) as Page<ItemOf<E>>;
    },
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    ...persistence(persist),
    ...options,
    ...useAccess(endpoint),
  });
}

interface WriteOptions<E extends Endpoint> extends Pick<
  UseMutationOptions<ResponseOf<E>, Error, InputOf<E>>,
  'onMutate' | 'onError' | 'onSettled' | 'scope'
> {
  onSuccess?: (answer: ResponseOf<E>, input: InputOf<E>) => unknown;
  /** Reads that the write makes stale. */
  invalidates?: Endpoint[];
  /** The screen shows the failure itself, so no toast. */
  inlineError?: boolean;
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], inlineError, onSuccess, onError, ...options }: WriteOptions<E> = {},
): UseMutationResult<ResponseOf<E>, Error, InputOf<E>> {
  return useMutation({
    mutationFn: (input: InputOf<E>) => request(endpoint, input),
    meta: { inlineError },
    onSuccess: async (answer, input) => {
      await onSuccess?.(answer, input);
      void invalidate(...invalidates);
    },
    // The screen may be out of date, or the write went through and only its reply was lost.
    onError: async (...failure) => {
      await onError?.(...failure);
      void invalidate(...invalidates);
    },
    ...options,
  });
}
