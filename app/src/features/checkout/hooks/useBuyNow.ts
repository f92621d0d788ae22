import { api, limits, offerFor, type CartItem } from '@bogosa/contract';
import { useState } from 'react';
import type { Basket } from '@/features/cart';
import { useAppNavigation } from '@/navigation';
import { isNotFound, useApiQuery } from '@/services/api';

export interface BuyNowChoice {
  productId: string;
  option?: string;
  qty?: number;
  /** What the shopper last agreed to, when they try again. */
  seenPriceKrw?: number;
}

/** A link may carry any quantity. */
function usableQty(qty = 1): number {
  return Math.min(Math.max(Math.trunc(qty) || 1, 1), limits.checkout.qty);
}

/** A basket of one line, which leaves the cart alone. */
export function useBuyNow({ productId, option, qty, seenPriceKrw }: BuyNowChoice): Basket {
  const navigation = useAppNavigation();
  const {
    data: product,
    error,
    fetchStatus,
    refetch,
  } = useApiQuery(api.getProduct, { params: { id: productId } });
  // The first price shown is kept, so that a later one has to be accepted.
  const [agreed, setAgreed] = useState<Pick<CartItem, 'qty' | 'unitPriceKrw'>>();
  if (product && !agreed) {
    const { priceKrw } = offerFor(product, option ?? null) ?? product;
    setAgreed({ qty: usableQty(qty), unitPriceKrw: seenPriceKrw ?? priceKrw });
  }

  const item: CartItem | undefined = product &&
    agreed && {
      id: productId,
      productId,
      option: option ?? null,
      ...agreed,
      product: {
        ...product,
        shopName: product.seller.shopName,
        status: isNotFound(error) ? 'hidden' : product.status,
      },
    };

  return {
    query: { data: item && [item], error, fetchStatus, refetch },
    change(changed) {
      setAgreed({ qty: changed.qty, unitPriceKrw: changed.unitPriceKrw });
      // A browser reloads from the address.
      navigation.setParams({ qty: changed.qty });
    },
    remove: () => navigation.goBack(),
  };
}
