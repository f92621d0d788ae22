import { api } from '@bogosa/contract';
import { useAppNavigation, useMembersOnly } from '@/navigation';
import { setCached, useApiMutation } from '@/services/api';

/** Opens the DM with a member. With a product, the next message names it. */
export function useStartConversation(): (userId: string, productId?: string) => void {
  const navigation = useAppNavigation();
  const { mutate } = useApiMutation(api.startConversation, {
    onSuccess: (dm) => setCached(api.getConversation, { params: { id: dm.id } }, dm),
  });
  return useMembersOnly('message', (userId: string, productId?: string) =>
    mutate(
      { body: { userId } },
      { onSuccess: ({ id }) => navigation.push('Conversation', { id, productId }) },
    ),
  );
}

/** Opens a live chat on one's own video, or returns to the one that is open. */
export function useStartPremiere(): (videoId: string) => void {
  const navigation = useAppNavigation();
  const { mutate, isPending } = useApiMutation(api.startPremiere, {
    onSuccess: (room) => {
      setCached(api.getConversation, { params: { id: room.id } }, room);
      navigation.push('LiveChat', { id: room.id });
    },
  });
  return (id) => {
    if (!isPending) mutate({ params: { id } });
  };
}
