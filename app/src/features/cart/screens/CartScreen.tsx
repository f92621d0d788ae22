import type { CartItem } from '@bogosa/contract';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { IconButton, ListSkeleton, QueryView, Screen } from '@/components';
import { useMessages } from '@/context';
import { useOwnHolds } from '@/features/orders';
import { useAppNavigation } from '@/navigation';
import { useOnline } from '@/services/online';
import { useCart } from '../hooks/useCart';
import { checkLines } from '../lines';
import { messages } from '../messages';
import { BasketFooter } from '../parts/BasketFooter';
import { BasketLines } from '../parts/BasketLines';
import { EmptyCart } from '../parts/EmptyCart';
import { RemovedNotice } from '../parts/RemovedNotice';

export function CartScreen(): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const isOnline = useOnline();
  const cart = useCart();
  const lines = checkLines(cart.query.data ?? [], useOwnHolds());
  const isEmpty = lines.length === 0;
  const [removed, setRemoved] = useState<CartItem>();
  useFocusEffect(useCallback(() => () => setRemoved(undefined), []));
  const remove = async (item: CartItem): Promise<void> => {
    if (await cart.remove(item)) setRemoved(item);
  };
  return (
    <Screen
      title={text.cart}
      actions={
        <IconButton
          icon="receipt-outline"
          label={text.orders}
          onPress={() => navigation.navigate('Orders')}
        />
      }
      onRefresh={cart.query.refetch}
      footer={
        (removed || !isEmpty) && (
          <>
            {removed && <RemovedNotice item={removed} onRestored={() => setRemoved(undefined)} />}
            {!isEmpty && (
              <BasketFooter
                lines={lines}
                label={text.checkOut}
                onPress={() => navigation.navigate('Checkout')}
              />
            )}
          </>
        )
      }
    >
      <QueryView query={cart.query} skeleton={<ListSkeleton rows={3} />}>
        {() =>
          isEmpty ? (
            <EmptyCart />
          ) : (
            <BasketLines
              removable
              lines={lines}
              basket={{ ...cart, remove }}
              disabled={!isOnline}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
