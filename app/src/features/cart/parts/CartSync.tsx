import { useEffect } from 'react';
import { useForeground } from '@/services/foreground';
import { useSocketEvent } from '@/services/socket';
import { refreshCart } from '../store';

/** Keeps the device's copy of the cart level with the server's. */
export function CartSync(): null {
  const isInFront = useForeground();
  useEffect(() => {
    if (isInFront) void refreshCart();
  }, [isInFront]);
  useSocketEvent('connect', refreshCart);
  useSocketEvent('cart:update', refreshCart);
  // An order of one's own takes or returns stock that the cart's lines may need.
  useSocketEvent('order:update', refreshCart);
  return null;
}
