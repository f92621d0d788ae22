import { api } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IconButton, toast } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation, useMembersOnly } from '@/navigation';
import { call, invalidate, setCached, useApiQuery } from '@/services/api';
import { haptics } from '@/services/haptics';
import { useOnline } from '@/services/online';
import { messages } from '../messages';

export function SaveButton({ productId }: { productId: string }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const input = { params: { id: productId } };
  const stored = useApiQuery(api.getProductSaved, input).data?.isSaved ?? false;
  const saving = useMutation({
    // Taps reach the server in the order in which they were made.
    scope: { id: `save ${productId}` },
    mutationFn: (isSaved: boolean) => call(isSaved ? api.saveProduct : api.unsaveProduct, input),
    onSuccess: (_answer, isSaved) => {
      setCached(api.getProductSaved, input, { isSaved });
      const onPress = (): void => navigation.navigate('Library', { shelf: 'saved' });
      if (isSaved) toast.success(text.saved, { detail: text.tapToView, onPress });
    },
    onSettled: () => void invalidate(api.getProductSaved, api.listSavedProducts),
  });
  const setSaved = useMembersOnly(`save ${productId}`, (isSaved: boolean) => {
    haptics.tap();
    saving.mutate(isSaved);
  });
  const isSaved = saving.isPending ? saving.variables : stored;
  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      tone={isSaved ? 'primary' : 'text'}
      label={text.save}
      disabled={!useOnline()}
      onPress={() => setSaved(!isSaved)}
    />
  );
}
