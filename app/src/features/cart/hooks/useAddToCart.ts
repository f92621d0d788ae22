import type { ProductSummary } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '@/components';
import { useMessages } from '@/context';
import { openTab } from '@/navigation';
import { maxQtyOf } from '../lines';
import { messages } from '../messages';
import { putInCart, refreshCart, useCartStore } from '../store';

interface Addition {
  option: string | null;
  qty: number;
}

export function useAddToCart(product: ProductSummary): UseMutationResult<void, Error, Addition> {
  const text = useMessages(messages);
  const isFocused = useIsFocused();
  const adding = useMutation({
    async mutationFn({ option, qty }: Addition) {
      // The server sets a quantity rather than adding to it, so start from what it has now.
      await refreshCart();
      const { items, loadError } = useCartStore.getState();
      if (loadError) throw loadError;
      const inCart =
        items?.find((item) => item.productId === product.id && item.option === option)?.qty ?? 0;
      const maxQty = maxQtyOf(product.stock);
      const toCart = { detail: text.tapToView, onPress: () => openTab('Cart') };
      if (inCart >= maxQty) return toast.info(text.alreadyAll(inCart), toCart);

      await putInCart({
        productId: product.id,
        option,
        qty: Math.min(inCart + qty, maxQty),
        unitPriceKrw: product.priceKrw,
      });
      toast.success(text.added, toCart);
    },
  });
  // The toast would cover the first line of the cart or the checkout.
  useEffect(
    () => (isFocused && adding.isSuccess ? toast.dismiss : undefined),
    [isFocused, adding.isSuccess],
  );
  return adding;
}
