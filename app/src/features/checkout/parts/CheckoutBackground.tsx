import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { toast } from '@/components';
import { useMessages } from '@/context';
import { useUnpaidCheckouts } from '@/features/orders';
import { navigationRef } from '@/navigation';
import { PaymentHost } from '@/services/payment';
import { messages } from '../messages';

/** Points to a payment that was left open when the app last closed. */
function useUnfinishedPaymentReminder(): void {
  const text = useMessages(messages);
  const { unpaid, isFresh } = useUnpaidCheckouts();
  const remind = useEffectEvent(() => {
    const checkoutId = unpaid[0]?.checkoutId;
    if (!checkoutId || navigationRef.getCurrentRoute()?.name !== 'Feed') return;
    toast.info(text.unfinished, {
      detail: text.unfinishedHint,
      icon: 'time-outline',
      onPress: () => navigationRef.navigate('OrderResult', { checkoutId }),
    });
  });
  useEffect(() => {
    if (isFresh) remind();
  }, [isFresh]);
}

export function CheckoutBackground(): ReactElement {
  useUnfinishedPaymentReminder();
  return <PaymentHost />;
}
