import { api, type Comment, type Reply } from '@bogosa/contract';
import { updateCachedLists } from '@/services/api';
import { latest } from '@/services/latest';

// Writes are applied here and not refetched: a new reply past the first three would vanish.

function changeCommentCount(videoId: string, by: number): void {
  latest.videos.change(videoId, (video) => ({
    ...video,
    commentCount: Math.max(0, video.commentCount + by),
  }));
}

/** A comment that was sent again may be on the list already. */
export function addToCache(added: Comment): void {
  const { id, videoId, parentId } = added;
  let isKnown = false;
  const others = <Item extends Reply>(items: Item[]): Item[] => {
    isKnown ||= items.some((each) => each.id === id);
    return items.filter((each) => each.id !== id);
  };
  const withReply = (thread: Comment): Comment => {
    const replies = [...others(thread.replies), added];
    return { ...thread, replies, replyCount: thread.replyCount + (isKnown ? 0 : 1) };
  };
  updateCachedLists(
    api.listComments,
    (threads, pageIndex) => {
      if (parentId) return threads.map((each) => (each.id === parentId ? withReply(each) : each));
      return pageIndex === 0 ? [added, ...others(threads)] : others(threads);
    },
    { query: { videoId } },
  );
  if (!isKnown) changeCommentCount(videoId, 1);
}

function without(thread: Comment, { id, parentId }: Reply): Comment {
  if (thread.id === id) return { ...thread, deleted: true, text: '', author: null, authorId: null };
  if (thread.id !== parentId) return thread;
  const replies = thread.replies.filter((reply) => reply.id !== id);
  return { ...thread, replies, replyCount: thread.replyCount - 1 };
}

export function removeFromCache(removed: Reply): void {
  updateCachedLists(api.listReplies, (replies) => replies.filter(({ id }) => id !== removed.id));
  updateCachedLists(api.listComments, (threads) =>
    threads
      .map((thread) => without(thread, removed))
      .filter((thread) => thread.author || thread.replyCount > 0),
  );
  changeCommentCount(removed.videoId, -1);
}
