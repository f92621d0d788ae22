import { api, type Video } from '@bogosa/contract';
import { toast } from '@/components';
import { webAddress } from '@/config/server';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { latest } from '@/services/latest';
import { shareLink } from '../device/share';
import { messages } from '../messages';

export const pathOfVideo = ({ id }: Video): string => `videos/${id}`;

export function useShare(video: Video): () => void {
  const text = useMessages(messages);
  const link = webAddress(pathOfVideo(video));
  const detail = video.visibility === 'followers' ? text.followersOnlyLink : undefined;
  // The link is shared whether or not the server hears of it, so a failure is not shown.
  const counting = useApiMutation(api.shareVideo, {
    inlineError: true,
    onSuccess: (counted, { params }) =>
      latest.videos.change(params.id, (card) => ({ ...card, ...counted })),
  });
  return () =>
    void shareLink(link).then(
      (outcome) => {
        if (outcome === 'copied') toast.success(text.linkCopied, { detail });
        if (outcome !== 'dismissed') counting.mutate({ params: { id: video.id } });
      },
      () => toast.error(text.shareFailed, { detail: link }),
    );
}
