import { api, type Video } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { toast } from '@/components';
import { useMembersOnly } from '@/navigation';
import { ApiError, call, isNotFound } from '@/services/api';
import { haptics } from '@/services/haptics';
import { latest } from '@/services/latest';
import { isOnline } from '@/services/online';

function withLike(video: Video, isLiked: boolean): Video {
  return {
    ...video,
    isLiked,
    likeCount: video.likeCount + Number(isLiked) - Number(video.isLiked),
  };
}

async function sendLike(videoId: string): Promise<void> {
  await call(api.sendEvents, { body: { events: [{ id: randomUUID(), type: 'like', videoId }] } });
  // The server drops a like of a video that has gone without saying so.
  await call(api.getVideo, { params: { id: videoId } }).catch((error: unknown) => {
    if (isNotFound(error)) throw error;
  });
}

/** Likes or unlikes at once on screen, and takes it back on failure. False means it was not tried. */
export function useLike({ id, isLiked }: Video): (wish: boolean) => boolean {
  const { mutateAsync } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `like ${id}` },
    mutationFn: (wish: boolean) =>
      wish ? sendLike(id) : call(api.unlikeVideo, { params: { id } }),
  });

  const setLiked = useMembersOnly(`like ${id}`, (wish: boolean) => {
    if (wish === isLiked) return;
    haptics.tap();
    latest.videos.attempt(id, (video) => withLike(video, wish), mutateAsync(wish));
  });

  return (wish) => {
    if (!isOnline()) {
      toast.error(ApiError.unanswered().message);
      return false;
    }
    setLiked(wish);
    return true;
  };
}
