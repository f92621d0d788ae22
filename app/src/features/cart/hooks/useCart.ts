import type { CartItem } from '@bogosa/contract';
import { useFocusEffect } from '@react-navigation/native';
import type { FetchStatus } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useOnline } from '@/services/online';
import { changeCartItem, refreshCart, useCartStore, withWishes } from '../store';

/** Lines on their way to being bought: the cart's, or the one of Buy now. */
export interface Basket {
  query: {
    data: CartItem[] | undefined;
    error: Error | null;
    fetchStatus: FetchStatus;
    refetch: () => Promise<unknown>;
  };
  change: (item: CartItem) => void;
  remove: (item: CartItem) => unknown;
}

export function useCartCount(): number {
  return useCartStore((cart) => withWishes(cart).length);
}

/** The cart for a screen, which reads today's prices and stock whenever it comes to the front. */
export function useCart(): Basket {
  const cart = useCartStore();
  const isOnline = useOnline();
  useFocusEffect(useCallback(() => void refreshCart(), []));

  return {
    query: {
      data: cart.items ? withWishes(cart) : undefined,
      error: cart.loadError,
      fetchStatus: isOnline ? 'idle' : 'paused',
      refetch: refreshCart,
    },
    change: changeCartItem,
    remove: (item) => changeCartItem({ ...item, qty: 0 }),
  };
}
