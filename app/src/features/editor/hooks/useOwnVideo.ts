import { api, type Video, type VideoDetails } from '@bogosa/contract';
import { confirm, toast } from '@/components';
import { currentLanguage, useMessages } from '@/context';
import { call, invalidate, useApiMutation } from '@/services/api';
import { useMutation } from '@tanstack/react-query';
import { deleteDrafts } from '../drafts/store';
import { messages } from '../messages';

export interface OwnVideoActions {
  /** Shows a server draft to everyone. */
  publish: () => void;
  retry: () => void;
  remove: () => void;
  isBusy: boolean;
}

const invalidates = [api.listMemberVideos, api.listProductVideos, api.getVideo, api.getSentVideo];

export async function saveDetails(video: Video, body: Partial<VideoDetails>): Promise<void> {
  const { status, visibility } = await call(api.updateVideo, { params: { id: video.id }, body });
  void invalidate(...invalidates);
  const text = messages[currentLanguage()];
  const wentOut = status === 'published' && video.visibility === 'draft' && visibility !== 'draft';
  toast.success(wentOut ? text.visibility[visibility].done : text.saved);
}

export function useOwnVideo(
  video: Video,
  onDone?: () => void,
  onRemoved?: () => void,
): OwnVideoActions {
  const text = useMessages(messages);
  const params = { id: video.id };
  const publishing = useMutation({
    mutationFn: () => saveDetails(video, { visibility: 'public' }),
  });
  const retry = useApiMutation(api.retryVideo, { invalidates, onSuccess: onDone });
  const removal = useApiMutation(api.removeVideo, {
    invalidates,
    onSuccess: () => {
      void deleteDrafts(({ videoId, stage }) => videoId === video.id && stage === 'processing');
      toast.success(text.removed);
      onDone?.();
    },
  });

  return {
    publish: () => publishing.mutate(),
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
    isBusy: publishing.isPending || retry.isPending || removal.isPending,
  };
}
