import { api, type Conversation, type Message, type RemovedMessage } from '@bogosa/contract';
import type { QueryKey } from '@tanstack/react-query';
import { invalidate, keyOf, queryClient, updateCachedLists } from '@/services/api';
import { latest } from '@/services/latest';
import { withArrival, withRemoval, type Thread } from './thread';

export function threadKey(id: string): QueryKey {
  return keyOf(api.listMessages, 'one', { params: { id } });
}

export function updateThread(id: string, update: (thread: Thread) => Thread): void {
  queryClient.setQueryData<Thread>(threadKey(id), (thread) => thread && update(thread));
}

export function addToThread(message: Message): void {
  updateThread(message.conversationId, (thread) => withArrival(thread, message));
}

/** An answer that is still on its way may be older than the change, so it is dropped first. */
export async function refreshInbox(): Promise<void> {
  const endpoints = [api.listConversations, api.countUnread];
  await Promise.all(endpoints.map(({ path }) => queryClient.cancelQueries({ queryKey: [path] })));
  await invalidate(...endpoints);
}

export function dropMessage({ id, conversationId, kind }: RemovedMessage): void {
  updateThread(conversationId, (thread) => withRemoval(thread, id));
  if (kind === 'live') return;
  updateCachedLists(api.listConversations, (entries) =>
    entries.map((entry) =>
      entry.lastMessage?.id === id ? { ...entry, lastMessage: null } : entry,
    ),
  );
  void refreshInbox();
}

/** Puts a premiere's badge on every card of its video, or takes it off. */
export function showPremiereOnCards({ id, videoId, endsAt, closure }: Conversation): void {
  if (!videoId || !endsAt) return;
  const premiere = closure ? null : { conversationId: id, endsAt };
  latest.videos.change(videoId, (video) =>
    // That an old chat has ended says nothing of a newer one on the same video.
    premiere || video.premiere?.conversationId === id ? { ...video, premiere } : video,
  );
}
