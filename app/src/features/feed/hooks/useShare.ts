import type { Video } from '@bogosa/contract';
import { toast } from '@/components';
import { webAddress } from '@/config/server';
import { useMessages } from '@/context';
import { shareLink } from '../device/share';
import { messages } from '../messages';

export const pathOfVideo = ({ id }: Video): string => `videos/${id}`;

export function useShare(video: Video): () => void {
  const text = useMessages(messages);
  const link = webAddress(pathOfVideo(video));
  const detail = video.visibility === 'followers' ? text.followersOnlyLink : undefined;
  return () =>
    void shareLink(link).then(
      (outcome) => outcome === 'copied' && toast.success(text.linkCopied, { detail }),
      () => toast.error(text.shareFailed, { detail: link }),
    );
}
