import { api } from '@bogosa/contract';
import { useEffect, useEffectEvent } from 'react';
import { toast } from '@/components';
import { useMessages } from '@/context';
import { navigationRef } from '@/navigation';
import { useApiList } from '@/services/api';
import { useSocketEvent } from '@/services/socket';
import { messages } from '../messages';
import { refreshOrders } from '../orderCache';
import { useCheckoutDetails } from './useCheckoutDetails';

export function useOrderUpdates(): void {
  // Read whether or not Orders is opened, so that it is on the device when the network is not.
  useApiList(api.listOrders, {}, { persist: true });

  useSocketEvent('connect', refreshOrders);
  useSocketEvent('order:update', refreshOrders);
}

/** Points to a payment that was left open when the app last closed. */
export function useUnfinishedPaymentReminder(): void {
  const text = useMessages(messages);
  const { data, isFetchedAfterMount } = useCheckoutDetails();
  const remind = useEffectEvent(() => {
    const checkoutId = data?.pending[0]?.checkoutId;
    if (!checkoutId || navigationRef.getCurrentRoute()?.name !== 'Feed') return;
    toast.info(text.unfinished, {
      detail: text.unfinishedHint,
      icon: 'time-outline',
      onPress: () => navigationRef.navigate('OrderResult', { checkoutId }),
    });
  });
  useEffect(() => {
    if (isFetchedAfterMount) remind();
  }, [isFetchedAfterMount]);
}
