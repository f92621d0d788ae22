import type { Checkout, Product } from '@bogosa/contract';
import { useState } from 'react';
import { maxQtyOf, useAddToCart } from '@/features/cart';
import { useOwnHolds } from '@/features/orders';
import { useAppNavigation } from '@/navigation';

type Intent = 'buyNow' | 'addToCart';

export interface Purchase {
  option: string | null;
  setOption: (option: string) => void;
  qty: number;
  setQty: (qty: number) => void;
  maxQty: number;
  isAvailable: boolean;
  /** The shopper's own unpaid checkout, when it is the reason that nothing is left. */
  ownHold: Checkout | undefined;
  start: (intent: Intent) => void;
  /** What the shopper asked for before choosing an option. */
  waitingIntent: Intent | undefined;
  dropIntent: () => void;
  isAdding: boolean;
}

function optionOf({ options }: Product, picked?: string): string | null {
  return options.find((option) => option === picked || options.length === 1) ?? null;
}

export function usePurchase(product: Product): Purchase {
  const navigation = useAppNavigation();
  const findHold = useOwnHolds();
  const adding = useAddToCart(product);
  const [pickedOption, setOption] = useState<string>();
  const [wantedQty, setQty] = useState(1);
  const [waitingIntent, setWaitingIntent] = useState<Intent>();

  // Stock and options may change under the screen, so the choice is fitted to them on each render.
  const option = optionOf(product, pickedOption);
  const maxQty = maxQtyOf(product.stock);
  const qty = Math.max(1, Math.min(wantedQty, maxQty));

  const start = (intent: Intent): void => {
    const lacksOption = option === null && product.options.length > 0;
    setWaitingIntent(lacksOption ? intent : undefined);
    if (lacksOption) return;
    if (intent === 'addToCart') return adding.mutate({ option, qty });
    navigation.navigate('Checkout', { productId: product.id, qty, ...(option && { option }) });
  };

  return {
    option,
    setOption,
    qty,
    setQty,
    maxQty,
    isAvailable: product.status === 'active',
    ownHold: product.stock === 0 ? findHold(product.id) : undefined,
    start,
    waitingIntent,
    dropIntent: () => setWaitingIntent(undefined),
    isAdding: adding.isPending,
  };
}
