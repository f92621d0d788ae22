import { api } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { summarize } from '@/features/tagging';
import type { ScreenProps } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { useMe } from '@/services/session';
import type { Draft } from '../drafts/draft';
import { changeDraft, startDraft, useDraft, useDraftStore } from '../drafts/store';

/** The draft that the address names, or a new one, whose id then goes into the address. */
export function useOpenDraft({ route, navigation }: ScreenProps<'Editor'>): Draft | undefined {
  const me = useMe();
  const isLoaded = useDraftStore((store) => store.isLoaded);
  const draft = useDraft(route.params?.draftId ?? '');
  const { productId = '' } = route.params ?? {};
  const { data: product, isLoading } = useApiQuery(
    api.getProduct,
    { params: { id: productId } },
    { enabled: productId !== '' },
  );
  const isMissing = isLoaded && !isLoading && !draft;

  useEffect(() => {
    if (!isMissing) return;
    const draftId = randomUUID();
    startDraft(draftId, me.id);
    if (product) changeDraft(draftId, { products: [summarize(product)] });
    navigation.setParams({ draftId, productId: undefined });
  }, [isMissing, me.id, navigation, product]);

  return draft;
}
