import { api, type Video, type Visibility } from '@bogosa/contract';
import { confirm, toast } from '@/components';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { changeVideo, dropVideo, stopRereading } from '../cachedVideos';
import { messages } from '../messages';

interface OwnerActions {
  setVisibility: (visibility: Visibility) => void;
  retryRender: () => void;
  remove: () => Promise<void>;
  isPending: boolean;
}

function showChanged(changed: Video): void {
  stopRereading();
  changeVideo(changed.id, () => changed);
}

export function useOwnerActions({ id }: Video, onRemoved?: () => void): OwnerActions {
  const text = useMessages(messages);
  const params = { id };
  const updating = useApiMutation(api.updateVideo, {
    onSuccess: (changed) => {
      showChanged(changed);
      toast.success(text.visibilityChanged[changed.visibility]);
    },
  });
  const retrying = useApiMutation(api.retryVideo, { onSuccess: showChanged });
  const removing = useApiMutation(api.removeVideo, {
    onSuccess: () => {
      toast.success(text.removed);
      dropVideo(id);
      onRemoved?.();
    },
  });

  return {
    setVisibility: (visibility) => updating.mutate({ params, body: { visibility } }),
    retryRender: () => retrying.mutate({ params, body: {} }),
    remove: async () => {
      const question = { title: text.removeTitle, message: text.removeHint };
      if (await confirm({ ...question, confirmLabel: text.remove, destructive: true })) {
        removing.mutate({ params });
      }
    },
    isPending: updating.isPending || retrying.isPending || removing.isPending,
  };
}
