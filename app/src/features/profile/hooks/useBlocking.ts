import { api, type UserSummary } from '@bogosa/contract';
import { confirm } from '@/components';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { messages } from '../messages';

interface Blocking {
  block: () => Promise<void>;
  unblock: () => void;
  isPending: boolean;
}

const invalidates = [api.getProfile, api.listBlocked];

export function useBlocking({ id, handle }: UserSummary): Blocking {
  const text = useMessages(messages);
  const blocking = useApiMutation(api.block, { invalidates });
  const unblocking = useApiMutation(api.unblock, { invalidates });
  return {
    block: async () => {
      const question = {
        title: text.blockTitle(handle),
        message: text.blockHint,
        confirmLabel: text.block,
      };
      if (await confirm({ ...question, icon: 'ban', destructive: true }))
        blocking.mutate({ params: { id } });
    },
    unblock: () => unblocking.mutate({ params: { id } }),
    isPending: blocking.isPending || unblocking.isPending,
  };
}
