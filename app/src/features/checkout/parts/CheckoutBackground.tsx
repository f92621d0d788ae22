import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { toast } from '@/components';
import { useMessages } from '@/context';
import { useUnpaidCheckouts } from '@/features/orders/startup';
import { navigationRef } from '@/navigation';
import { PaymentHost } from '@/services/payment';
import { takeInterrupted } from '../interrupted';
import { messages } from '../messages';

/** At launch, shows how an interrupted payment ended, or points to one that is still open. */
function useUnfinishedPaymentReminder(): void {
  const text = useMessages(messages);
  const { unpaid, isFresh } = useUnpaidCheckouts();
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
  useEffect(() => {
    if (isFresh) void remind();
  }, [isFresh]);
}

export function CheckoutBackground(): ReactElement {
  useUnfinishedPaymentReminder();
  return <PaymentHost />;
}
