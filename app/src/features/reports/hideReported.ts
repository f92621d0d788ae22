import { api, type Message, type Reply, type ReportTarget } from '@bogosa/contract';
import { invalidate, keyOf, queryClient, updateCachedLists } from '@/services/api';
import { dropVideo, latest } from '@/services/latest';

export interface Reported {
  type: ReportTarget;
  id: string;
}

function hideFromComments(id: string): void {
  const isShown = (comment: Reply): boolean => comment.id !== id && comment.authorId !== id;
  updateCachedLists(api.listReplies, (replies) => replies.filter(isShown));
  updateCachedLists(api.listComments, (threads) =>
    threads.filter(isShown).map((each) => ({ ...each, replies: each.replies.filter(isShown) })),
  );
  // Only the server can redo the counts.
  void invalidate(api.listComments);
}

function hideFromChats(id: string): void {
  const isShown = (message: Message): boolean => message.id !== id && message.senderId !== id;
  queryClient.setQueriesData<{ messages: Message[] }>(
    { queryKey: [api.listMessages.path] },
    (thread) => thread && { ...thread, messages: thread.messages.filter(isShown) },
  );
  void invalidate(api.listConversations, api.countUnread);
}

/** Takes the target off every screen now, without waiting for each to ask the server again. */
export function hideReported({ type, id }: Reported): void {
  if (type === 'video') return dropVideo(id);
  if (type === 'user') {
    latest.members.drop(id);
    void queryClient.resetQueries({ queryKey: keyOf(api.getProfile, 'one', { params: { id } }) });
    void invalidate(api.search);
  }
  hideFromComments(id);
  hideFromChats(id);
}
