import type { Address } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { toWantedLine, type Basket } from '@/features/cart';
import { payCheckout, refreshOrders } from '@/features/orders';
import { useAppNavigation } from '@/navigation';
import { isRefusal, queryClient } from '@/services/api';
import { haptics } from '@/services/haptics';
import { placeOrder } from '../placeOrder';
import type { AddressForm } from './useAddressForm';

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
  { form, allowLeaving }: AddressForm,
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

  const place = (address: Address): void => {
    // Two taps can both land before the button is drawn as busy.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    Keyboard.dismiss();
    const items = (basket.query.data ?? []).map(toWantedLine);
    placing.mutate(
      { items, address, fromCart },
      {
        onSuccess: (checkout) => {
          void payCheckout(checkout);
          allowLeaving();
          navigation.replace('OrderResult', { checkoutId: checkout.checkoutId });
        },
      },
    );
  };

  return {
    pay: form.handleSubmit(place, haptics.error),
    isBusy: placing.isPending || placing.isSuccess,
    error: namesLine(placing.error) ? null : placing.error,
  };
}
