import { api, type Comment, type Reply } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { toast } from '@/components';
import { nameOf, useMessages } from '@/context';
import { errorMessage, useApiMutation } from '@/services/api';
import { createPersistedMap } from '@/services/storage';
import { restoreUnsentText } from '@/services/unsentText';
import { addToCache } from '../commentCache';
import { messages } from '../messages';

interface ReplyTarget {
  id: string;
  name: string;
}

export interface CommentDraft {
  replyingTo: ReplyTarget | undefined;
  replyTo: (comment: Reply | undefined) => void;
  send: (text: string) => void;
  isSending: boolean;
  error: Error | null;
}

// By video, and kept for as long as the text that they belong to.
const replyTargets = createPersistedMap<ReplyTarget>('reply-target');
const lastTries = createPersistedMap<{ text: string; idempotencyKey: string }>('comment-try');

export function useCommentDraft(
  videoId: string,
  onPosted: (comment: Comment) => void,
): CommentDraft {
  const text = useMessages(messages);
  const replyingTo = replyTargets.useValues((targets) => targets[videoId]);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const post = useApiMutation(api.postComment, {
    inlineError: true,
    onError: (error, { body }) => {
      restoreUnsentText(videoId, body.text);
      if (!isOpen.current) toast.error(text.notPosted, { detail: errorMessage(error) });
    },
    onSuccess: (comment, { body }) => {
      lastTries.remove(videoId);
      if (replyTargets.useValues.getState()[videoId]?.id === body.parentId)
        replyTargets.remove(videoId);
      addToCache(comment);
      onPosted(comment);
    },
  });

  return {
    replyingTo,
    replyTo: (comment) =>
      comment?.author
        ? replyTargets.put(videoId, { id: comment.id, name: nameOf(comment.author) })
        : replyTargets.remove(videoId),
    send: (typed) => {
      const last = lastTries.useValues.getState()[videoId];
      // Other words are a new comment, unless they follow straight on the failure.
      const isRetry = last && (last.text === typed || post.isError);
      const idempotencyKey = isRetry ? last.idempotencyKey : randomUUID();
      lastTries.put(videoId, { text: typed, idempotencyKey });
      post.mutate({ idempotencyKey, body: { videoId, text: typed, parentId: replyingTo?.id } });
    },
    isSending: post.isPending,
    error: post.error,
  };
}
