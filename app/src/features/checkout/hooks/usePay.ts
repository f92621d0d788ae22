import type { Address } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { toast } from '@/components';
import { toWantedLine, type Basket } from '@/features/cart';
import { refreshOrders } from '@/features/orders';
import { useAppNavigation } from '@/navigation';
import { isRefusal, queryClient } from '@/services/api';
import { haptics } from '@/services/haptics';
import { payCheckout } from '../paying';
import { placeOrder } from '../placeOrder';
import type { Destination } from './useDestination';

interface Pay {
  pay: () => void;
  isBusy: boolean;
  /** Why the last try failed, unless a line says so. */
  error: Error | null;
}

const mutationKey = ['place-order'];

const namesLine = (error: unknown): boolean => isRefusal(error) && 'productId' in error.body;

export function usePay(
  basket: Basket,
  { submit, allowLeaving }: Destination,
  fromCart: boolean,
): Pay {
  const navigation = useAppNavigation();

  const placing = useMutation({
    mutationKey,
    mutationFn: placeOrder,
    meta: { inlineError: true },
    onError: async (error) => {
      haptics.error();
      // After a lost reply the checkout may exist; after a refusal the lines show what changed.
      void refreshOrders();
      if (namesLine(error)) await basket.query.refetch();
    },
  });

  const showResult = (checkoutId: string): void => {
    allowLeaving();
    navigation.replace('OrderResult', { checkoutId });
  };

  const place = (address: Address): void => {
    // Two taps can both land before the button is drawn as busy.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    Keyboard.dismiss();
    const items = (basket.query.data ?? []).map(toWantedLine);
    placing.mutate(
      { items, address, fromCart, replacesPending: true },
      {
        onSuccess: (checkout) => {
          void payCheckout(checkout);
          showResult(checkout.checkoutId);
        },
        onError: (error) => {
          if (!isRefusal(error) || error.code !== 'already_paid') return;
          toast.info(error.message);
          showResult(String(error.body.checkoutId));
        },
      },
    );
  };

  return {
    pay: () => submit(place),
    isBusy: placing.isPending || placing.isSuccess,
    error: namesLine(placing.error) ? null : placing.error,
  };
}
