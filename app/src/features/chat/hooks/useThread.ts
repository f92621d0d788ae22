import { api, SECOND_MS } from '@bogosa/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, queryClient, useApiMutation } from '@/services/api';
import { useSocketEvent, useSocketStatus } from '@/services/socket';
import { addToThread, threadKey, updateThread } from '../chatCache';
import { enterRoom } from '../rooms';
import { caughtUp, EMPTY_THREAD, hasGap, withMessages, type Thread } from '../thread';

/** Messages from two server processes can swap places, so a gap gets a moment to close by itself. */
const GAP_PATIENCE_MS = 400;
/** For a last message that was lost, which leaves no gap to notice. */
export const RECHECK_MS = 30 * SECOND_MS;

export interface LiveThread {
  thread: Thread;
  query: UseQueryResult;
  loadEarlier: () => void;
  isLoadingEarlier: boolean;
}

/** A conversation's messages, kept whole through lost connections. */
export function useThread(id: string): LiveThread {
  const params = { id };
  const query = useQuery({
    queryKey: threadKey(id),
    queryFn: () =>
      caughtUp(
        () => queryClient.getQueryData<Thread>(threadKey(id)) ?? EMPTY_THREAD,
        (range) => call(api.listMessages, { params, query: range }),
      ),
    initialData: EMPTY_THREAD,
    staleTime: 0,
    // Each arrival shifts the list, so comparing it place by place would copy every message.
    structuralSharing: false,
    refetchInterval: RECHECK_MS,
  });
  const { data: thread, refetch, isFetching, isError } = query;
  const earlier = useApiMutation(api.listMessages, {
    onSuccess: ({ items, nextCursor }, asked) =>
      updateThread(id, (current) =>
        // A thread that was cut short meanwhile no longer joins up with this page.
        current.earlierCursor === asked.query?.cursor
          ? { ...withMessages(current, items), earlierCursor: nextCursor }
          : current,
      ),
  });

  useSocketEvent('message:new', (message) => {
    if (message.conversationId === id) addToThread(message);
  });

  // Fetching after the join leaves no moment in which a message could slip past both.
  const isConnected = useSocketStatus() === 'connected';
  useEffect(() => {
    if (!isConnected) return;
    return enterRoom(id, () => {
      updateThread(id, (held) => ({ ...held, mayHoldRemoved: true }));
      void refetch();
    });
  }, [id, isConnected, refetch]);

  const needsFilling = hasGap(thread) && !isFetching && !isError;
  useEffect(() => {
    if (!needsFilling) return;
    const timer = setTimeout(() => void refetch(), GAP_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [needsFilling, refetch]);

  return {
    thread,
    query,
    isLoadingEarlier: earlier.isPending,
    loadEarlier: () => {
      if (thread.earlierCursor) earlier.mutate({ params, query: { cursor: thread.earlierCursor } });
    },
  };
}
