import { api, type Video } from '@bogosa/contract';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { latest } from '@/services/latest';
import { useMyId } from '@/services/session';
import { share } from '@/services/share';
import { messages } from '../messages';

export function useShare({ id, visibility }: Video): () => void {
  const text = useMessages(messages);
  const isMember = useMyId() !== undefined;
  // The link is shared whether or not the server hears of it, so a failure is not shown.
  const counting = useApiMutation(api.shareVideo, {
    inlineError: true,
    onSuccess: (counted) => latest.videos.change(id, (card) => ({ ...card, ...counted })),
  });
  return async () => {
    const detail = visibility === 'followers' ? text.followersOnlyLink : undefined;
    if ((await share('videos', id, detail)) && isMember) counting.mutate({ params: { id } });
  };
}
