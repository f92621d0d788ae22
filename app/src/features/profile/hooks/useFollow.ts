import { api } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { useMembersOnly } from '@/navigation';
import { call, invalidate, keyOf, queryClient } from '@/services/api';
import { haptics } from '@/services/haptics';
import { latest } from '@/services/latest';

/** The key of every follow and unfollow that is on its way. */
export const FOLLOWING_KEY = ['following'];

async function rereadWhatDependsOnFollows(): Promise<void> {
  const followingFeed = { queryKey: keyOf(api.getFeed, 'list', { query: { tab: 'following' } }) };
  // An answer that is on its way was ranked without this change.
  await queryClient.cancelQueries(followingFeed);
  void invalidate(api.getProfile, api.listMemberVideos);
  await queryClient.invalidateQueries(followingFeed);
}

/** Follows or unfollows at once on screen, and takes it back if the server does not agree. */
export function useFollow(id: string): (isFollowed: boolean) => void {
  const { mutateAsync } = useMutation({
    mutationKey: FOLLOWING_KEY,
    // Quick taps reach the server in order.
    scope: { id: `follow ${id}` },
    mutationFn: (isFollowed: boolean) =>
      call(isFollowed ? api.follow : api.unfollow, { params: { id } }),
    onSuccess: rereadWhatDependsOnFollows,
  });
  return useMembersOnly(`follow ${id}`, (isFollowed: boolean) => {
    haptics.tap();
    latest.members.attempt(id, () => ({ isFollowed }), mutateAsync(isFollowed));
  });
}
