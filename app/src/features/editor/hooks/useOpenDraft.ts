import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import type { ScreenProps } from '@/navigation';
import { useMe } from '@/services/session';
import type { Draft } from '../drafts/draft';
import { startDraft, useDraft, useDraftStore } from '../drafts/store';

/** The draft that the address names, or a new one, whose id then goes into the address. */
export function useOpenDraft({ route, navigation }: ScreenProps<'Editor'>): Draft | undefined {
  const me = useMe();
  const isLoaded = useDraftStore((store) => store.isLoaded);
  const draft = useDraft(route.params?.draftId ?? '');
  const isMissing = isLoaded && !draft;

  useEffect(() => {
    if (!isMissing) return;
    const draftId = randomUUID();
    startDraft(draftId, me.id);
    navigation.setParams({ draftId });
  }, [isMissing, me.id, navigation]);

  return draft;
}
