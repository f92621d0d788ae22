import { api, type Video } from '@bogosa/contract';
import { confirm, toast } from '@/components';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { toVideoDetails, type DraftDetails } from '../drafts/draft';
import { messages } from '../messages';

export interface OwnVideoActions {
  save: (details: DraftDetails) => void;
  retry: () => void;
  remove: () => void;
  isBusy: boolean;
}

const invalidates = [api.listMemberVideos, api.listProductVideos, api.getVideo];

export function useOwnVideo(
  video: Video,
  onDone?: () => void,
  onRemoved?: () => void,
): OwnVideoActions {
  const text = useMessages(messages);
  const params = { id: video.id };
  const finishWith = (message: string): void => {
    toast.success(message);
    onDone?.();
  };
  const update = useApiMutation(api.updateVideo, {
    invalidates,
    onSuccess: ({ status, visibility }) => {
      const wentOut =
        status === 'published' && video.visibility === 'draft' && visibility !== 'draft';
      finishWith(wentOut ? text.visibility[visibility].done : text.saved);
    },
  });
  const retry = useApiMutation(api.retryVideo, { invalidates, onSuccess: onDone });
  const removal = useApiMutation(api.removeVideo, {
    invalidates,
    onSuccess: () => finishWith(text.removed),
  });

  return {
    save: (details) => update.mutate({ params, body: toVideoDetails(details) }),
    retry: () => retry.mutate({ params, body: {} }),
    async remove() {
      const question = {
        title: text.removeVideoTitle,
        message: text.removeVideoHint,
        confirmLabel: text.remove,
      };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await removal.mutateAsync({ params }).then(onRemoved, () => undefined);
    },
    isBusy: update.isPending || retry.isPending || removal.isPending,
  };
}
