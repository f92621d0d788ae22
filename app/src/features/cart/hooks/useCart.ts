import type { CartItem } from '@bogosa/contract';
import { useFocusEffect } from '@react-navigation/native';
import type { FetchStatus } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { toast } from '@/components';
import { useMessages } from '@/context';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/online';
import { toWantedLine } from '../lines';
import { messages } from '../messages';
import { changeCartItem, putInCart, refreshCart, useCartStore, withWishes } from '../store';

/** Lines on their way to being bought: the cart's, or the one of Buy now. */
export interface Basket {
  query: {
    data: CartItem[] | undefined;
    error: Error | null;
    fetchStatus: FetchStatus;
    refetch: () => Promise<unknown>;
  };
  change: (item: CartItem) => void;
  remove: (item: CartItem) => void;
}

export function useCartCount(): number {
  return useCartStore((cart) => withWishes(cart).length);
}

/** The cart for a screen, which reads today's prices and stock whenever it comes to the front. */
export function useCart(): Basket {
  const text = useMessages(messages);
  const cart = useCartStore();
  const isOnline = useOnline();
  useFocusEffect(useCallback(() => void refreshCart(), []));
  // Left on screen, Undo would cover the top of the checkout, and put a line into it.
  const hasOfferedUndo = useRef(false);
  useFocusEffect(
    useCallback(
      () => () => {
        if (hasOfferedUndo.current) toast.dismiss();
        hasOfferedUndo.current = false;
      },
      [],
    ),
  );

  const restore = (item: CartItem): Promise<void> =>
    putInCart(toWantedLine(item)).catch((error: unknown) => toast.error(errorMessage(error)));

  return {
    query: {
      data: cart.items ? withWishes(cart) : undefined,
      error: cart.loadError,
      fetchStatus: isOnline ? 'idle' : 'paused',
      refetch: refreshCart,
    },
    change: changeCartItem,
    async remove(item) {
      if (!(await changeCartItem({ ...item, qty: 0 }))) return;
      const undo = { detail: text.tapToUndo, onPress: () => restore(item) };
      hasOfferedUndo.current = true;
      toast.info(text.removed, item.product.status === 'hidden' ? {} : undo);
    },
  };
}
