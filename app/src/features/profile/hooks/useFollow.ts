import { api, type Profile, type Video } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { call, invalidate, queryClient, updateCached, updateCachedLists } from '@/services/api';
import { haptics } from '@/services/haptics';

function showFollowed(id: string, isFollowed: boolean): void {
  const markProfile = (profile: Profile): Profile =>
    profile.isFollowed === isFollowed
      ? profile
      : { ...profile, isFollowed, followerCount: profile.followerCount + (isFollowed ? 1 : -1) };
  const markVideo = (video: Video): Video =>
    video.creatorId === id ? { ...video, isFollowed } : video;

  updateCached(api.getProfile, markProfile, { params: { id } });
  updateCached(api.getVideo, markVideo);
  updateCachedLists(api.getFeed, (videos) => videos.map(markVideo));
}

/** Follows or unfollows at once on screen, and takes it back if the server does not agree. */
export function useFollow(id: string): (isFollowed: boolean) => void {
  const mutationKey = ['follow', id];
  const { mutate } = useMutation({
    mutationKey,
    // Quick taps reach the server in order.
    scope: { id: mutationKey.join() },
    mutationFn: (isFollowed: boolean) =>
      call(isFollowed ? api.follow : api.unfollow, { params: { id } }),
    onMutate: (isFollowed) => {
      haptics.tap();
      showFollowed(id, isFollowed);
    },
    onError: (_error, isFollowed) => showFollowed(id, !isFollowed),
    onSettled: () => {
      const isLastTap = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastTap) void invalidate(api.getProfile, api.listMemberVideos);
    },
  });
  return mutate;
}
