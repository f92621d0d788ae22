import { api, COMMISSION_PERCENT } from '@bogosa/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { confirm, toast } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { call } from '@/services/api';
import { updateMe, useSession } from '@/services/session';
import { messages } from '../messages';

function useBecomeCreator(): UseMutationResult<unknown, Error, void> {
  const text = useMessages(messages);
  return useMutation({
    mutationFn: () => call(api.becomeCreator),
    onSuccess: (user) => {
      updateMe(user);
      toast.success(text.nowCreator);
    },
  });
}

/** Opens a creators' screen, first walking anyone else through turning creator mode on. */
export function useOpenAsCreator(): (route: 'Editor' | 'Studio') => void {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const me = useSession((session) => session.member);
  const becomeCreator = useBecomeCreator();

  return async (route) => {
    const open = (): void => navigation.navigate(route);
    if (me?.isCreator) return open();
    const agreed = await confirm({
      icon: 'videocam',
      title: text.becomeCreator,
      message: text.creatorPitch(COMMISSION_PERCENT),
      confirmLabel: text.turnOn,
    });
    if (!agreed) return;
    if (me?.isComplete) becomeCreator.mutate(undefined, { onSuccess: open });
    else navigation.navigate('EditProfile', { next: route });
  };
}
