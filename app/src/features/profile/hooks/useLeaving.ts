import { api } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { confirm, toast } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { call, isRefusal } from '@/services/api';
import { eraseDeviceDataOf, forgetSession, signOut, useMe } from '@/services/session';
import { messages } from '../messages';

export function useSignOut(): () => Promise<void> {
  const text = useMessages(messages);
  return async () => {
    const question = {
      title: text.signOutTitle,
      message: text.signOutHint,
      confirmLabel: text.signOut,
    };
    if (await confirm({ ...question, icon: 'log-out-outline', destructive: true })) await signOut();
  };
}

export function useDeleteAccount(): { start: () => void; isPending: boolean; error: Error | null } {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const me = useMe();

  /** Resolves to false if the member would rather keep their unpaid earnings. */
  const erase = async (): Promise<boolean> => {
    try {
      await call(api.deleteAccount);
    } catch (error) {
      if (!isRefusal(error) || error.code !== 'unpaid_earnings') throw error;
      const question = {
        title: text.forfeitTitle,
        message: error.message,
        confirmLabel: text.forfeit,
      };
      if (!(await confirm({ ...question, icon: 'wallet-outline', destructive: true })))
        return false;
      await call(api.deleteAccount, { query: { forfeitEarnings: true } });
    }
    return true;
  };

  const { mutate, isPending, error } = useMutation({
    meta: { inlineError: true },
    mutationFn: erase,
    onSuccess: async (isErased) => {
      if (!isErased) return;
      await Promise.all([eraseDeviceDataOf(me.id), forgetSession()]);
      toast.info(text.accountDeleted);
    },
  });

  const start = async (): Promise<void> => {
    const question = {
      title: text.deleteTitle,
      message: text.deleteHint,
      confirmLabel: common.delete,
    };
    if (await confirm({ ...question, destructive: true })) mutate();
  };
  return { start, isPending, error };
}
