import { api, type Video } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { toast } from '@/components';
import { ApiError, call, queryClient } from '@/services/api';
import { haptics } from '@/services/haptics';
import { isOnline } from '@/services/online';
import { changeVideo, stopRereading } from '../cachedVideos';

function showLiked(videoId: string, isLiked: boolean): void {
  stopRereading();
  changeVideo(videoId, (video) =>
    video.isLiked === isLiked
      ? video
      : { ...video, isLiked, likeCount: Math.max(0, video.likeCount + (isLiked ? 1 : -1)) },
  );
}

function sendLiked(videoId: string, isLiked: boolean): Promise<void> {
  return isLiked
    ? call(api.sendEvents, { body: { events: [{ id: randomUUID(), type: 'like', videoId }] } })
    : call(api.unlikeVideo, { params: { id: videoId } });
}

/** What the server is known to hold, for each video with taps still on their way. */
const confirmed = new Map<string, boolean>();

/** Likes or unlikes at once on screen, and takes it back on failure. False means it was not tried. */
export function useLike({ id, isLiked }: Video): (wish: boolean) => boolean {
  const mutationKey = ['like', id];
  const { mutate } = useMutation({
    mutationKey,
    // Quick taps reach the server in order.
    scope: { id: mutationKey.join() },
    mutationFn: (wish: boolean) => sendLiked(id, wish),
    onSuccess: (_answer, wish) => void confirmed.set(id, wish),
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey }) > 1) return;
      showLiked(id, confirmed.get(id) ?? isLiked);
      confirmed.delete(id);
    },
  });

  return (wish) => {
    if (!isOnline()) {
      toast.error(ApiError.unanswered().message);
      return false;
    }
    if (wish === isLiked) return true;
    if (!confirmed.has(id)) confirmed.set(id, isLiked);
    haptics.tap();
    showLiked(id, wish);
    mutate(wish);
    return true;
  };
}
