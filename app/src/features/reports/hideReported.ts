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
    threads
      .map((thread) => ({
        ...thread,
        ...(!isShown(thread) && { author: null, authorId: null, text: '' }),
        replies: thread.replies.filter(isShown),
      }))
      .filter((thread) => thread.author || thread.replyCount > 0),
  );
  // Only the server can redo the counts.
  void invalidate(api.listComments);
}

function hideMessage(id: string): void {
  queryClient.setQueriesData<{ messages: Message[] }>(
    { queryKey: [api.listMessages.path] },
    (thread) => thread && { ...thread, messages: thread.messages.filter((each) => each.id !== id) },
  );
  void invalidate(api.listConversations, api.countUnread);
}

/** Only the server knows which of a reported member's messages stay: those about an open order do. */
export function rereadChats(): void {
  void queryClient.resetQueries({ queryKey: [api.listMessages.path] });
  void invalidate(api.getConversation, api.listConversations, api.countUnread);
}

/** Takes the target off every screen now, without waiting for each to ask the server again. */
export function hideReported({ type, id }: Reported): void {
  if (type === 'video') return dropVideo(id);
  if (type === 'message') return hideMessage(id);
  hideFromComments(id);
  if (type === 'comment') return;
  latest.members.drop(id);
  void queryClient.resetQueries({ queryKey: keyOf(api.getProfile, 'one', { params: { id } }) });
  void invalidate(api.search, api.listReported);
  rereadChats();
}
