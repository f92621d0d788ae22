import { api } from '@bogosa/contract';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { toast } from '@/components';
import { useMessages } from '@/context';
import { navigationRef } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { PaymentHost } from '@/services/payment';
import { takeInterrupted } from '../interrupted';
import { messages } from '../messages';

/** At launch, shows how an interrupted payment ended, or points to one that is still open. */
function useUnfinishedPaymentReminder(): void {
  const text = useMessages(messages);
  // What was saved, however lately, is from before the payment ended.
  const details = useApiQuery(
    api.getCheckoutDetails,
    {},
    { persist: true, refetchOnMount: 'always' },
  );
  const unpaid = details.data?.pending ?? [];
  const hasHeard = useRef(false);
  const remind = useEffectEvent(async () => {
    const interrupted = await takeInterrupted();
    if (navigationRef.getCurrentRoute()?.name !== 'Feed') return;
    const show = (checkoutId: string): void =>
      navigationRef.navigate('OrderResult', { checkoutId });
    const [open] = unpaid;
    if (interrupted && !unpaid.some(({ checkoutId }) => checkoutId === interrupted))
      show(interrupted);
    else if (open) {
      toast.info(text.unfinished, {
        detail: text.unfinishedHint,
        icon: 'time-outline',
        onPress: () => show(open.checkoutId),
      });
    }
  });
  const isFresh = details.isFetchedAfterMount && details.isSuccess;
  useEffect(() => {
    if (!isFresh || hasHeard.current) return;
    hasHeard.current = true;
    void remind();
  }, [isFresh]);
}

export function CheckoutBackground(): ReactElement {
  useUnfinishedPaymentReminder();
  return <PaymentHost />;
}
