import { api } from '@bogosa/contract';
import { useEffect } from 'react';
import { useApiMutation } from '@/services/api';
import { useMyId } from '@/services/session';

/** Puts the product on the member's recently viewed list. A failure is not worth their attention. */
export function useNoteViewed(productId: string): void {
  const myId = useMyId();
  const { mutate } = useApiMutation(api.noteViewedProduct, {
    inlineError: true,
    invalidates: [api.listViewedProducts],
  });
  useEffect(() => {
    if (myId) mutate({ params: { id: productId } });
  }, [myId, productId, mutate]);
}
