import { api, type Reply } from '@bogosa/contract';
import { confirm } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { removeFromCache } from '../commentCache';
import { messages } from '../messages';

/** Asks first. */
export function useDeleteComment(comment: Reply): () => Promise<void> {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const { mutate } = useApiMutation(api.deleteComment, {
    onSuccess: () => removeFromCache(comment),
  });
  return async () => {
    const agreed = await confirm({
      title: text.deleteTitle,
      message: text.deleteMessage,
      confirmLabel: common.delete,
      destructive: true,
    });
    if (agreed) mutate({ params: { id: comment.id } });
  };
}
