import { api } from '@bogosa/contract';
import { useState } from 'react';
import { toast, useDiscardGuard } from '@/components';
import { useMessages } from '@/context';
import { openTab } from '@/navigation';
import { setCached, useApiMutation } from '@/services/api';
import { updateMe, useMe } from '@/services/session';
import { messages } from '../messages';

interface PreferencePicks {
  picks: number[];
  setPicks: (itemIds: number[]) => void;
  save: () => void;
  isSaving: boolean;
}

export function usePreferencePicks(saved: number[]): PreferencePicks {
  const text = useMessages(messages);
  const { isNew } = useMe();
  const [edited, setPicks] = useState<number[]>();
  const picks = edited ?? saved;
  const changed = picks.length !== saved.length || picks.some((id) => !saved.includes(id));
  const allowLeaving = useDiscardGuard(changed && !isNew);

  const saving = useApiMutation(api.savePreferences, {
    invalidates: [api.getFeed],
    onSuccess: (preferences) => {
      setCached(api.getPreferences, {}, preferences);
      // The navigator takes a member who is no longer new to the feed by itself.
      if (isNew) return updateMe({ isNew: false });
      toast.success(text.preferencesSaved);
      allowLeaving();
      openTab('Feed');
    },
  });

  return {
    picks,
    setPicks,
    save: () => saving.mutate({ body: { itemIds: picks } }),
    isSaving: saving.isPending,
  };
}
