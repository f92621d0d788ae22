import {
  api,
  checkLines,
  limits,
  type CartItem,
  type OfferedLine,
  type Offering,
} from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { toast } from '@/components';
import { useMessages } from '@/context';
import { useOwnHolds } from '@/features/orders';
import { openTab } from '@/navigation';
import { invalidate } from '@/services/api';
import { messages } from '../messages';
import { putInCart, refreshCart, useCartStore } from '../store';

type Addition = Omit<OfferedLine, 'product'>;

/** How many more units the cart can take, given its lines that draw on the same stock. */
function roomFor(wanted: OfferedLine, items: CartItem[], inCart: number): number {
  // The cart was read just now, so its copy of the product is the fresher one.
  const product =
    items.find((item) => item.productId === wanted.product.id)?.product ?? wanted.product;
  const available = checkLines([...items, { ...wanted, product }]).at(-1)?.available ?? 0;
  return Math.min(available, limits.checkout.qty - inCart);
}

/** Adds as many as there is room for, and says so if that is fewer than were asked for. */
export function useAddToCart(product: Offering): UseMutationResult<void, Error, Addition> {
  const text = useMessages(messages);
  const withOwnHolds = useOwnHolds();
  const isFocused = useIsFocused();
  // The last change that was sent and never confirmed. It may have been made all the same.
  const unconfirmed = useRef<{ option: Addition['option']; from: number; to: number }>(undefined);
  const adding = useMutation({
    async mutationFn(addition: Addition) {
      const isItsLine = (item: CartItem): boolean =>
        item.productId === product.id && item.option === addition.option;
      const itemsNow = (): CartItem[] =>
        (useCartStore.getState().items ?? []).map((item) => ({
          ...item,
          product: withOwnHolds(item.product),
        }));
      const toCart = { detail: text.tapToView, onPress: () => openTab('Cart') };

      // The server sets a quantity rather than adding to it, so start from what it has now.
      await refreshCart();
      const { loadError } = useCartStore.getState();
      if (loadError) throw loadError;
      const lost = unconfirmed.current;
      const before = itemsNow().map((item) =>
        isItsLine(item) && lost?.option === item.option && lost.to === item.qty
          ? { ...item, qty: lost.from }
          : item,
      );
      const inCart = before.find(isItsLine)?.qty ?? 0;
      const qty = Math.min(addition.qty, roomFor({ ...addition, product }, before, inCart));
      if (qty === 0) return toast.info(text.alreadyAll, toCart);

      unconfirmed.current = { option: addition.option, from: inCart, to: inCart + qty };
      await putInCart({ ...addition, productId: product.id, qty: inCart + qty });
      unconfirmed.current = undefined;
      const { problem } = checkLines(itemsNow()).find(({ line }) => isItsLine(line)) ?? {};
      // The product's page still shows the price and stock from before.
      if (problem || qty < addition.qty) void invalidate(api.getProduct);
      if (problem) toast.info(text.addedButChanged, toCart);
      else if (qty < addition.qty) toast.info(text.addedSome(qty, addition.qty), toCart);
      else toast.success(text.added, toCart);
    },
  });
  // The toast would cover the first line of the cart or the checkout.
  useEffect(
    () => (isFocused && adding.isSuccess ? toast.dismiss : undefined),
    [isFocused, adding.isSuccess],
  );
  return adding;
}
