import { offerFor, type Offer, type Product } from '@bogosa/contract';
import { useState } from 'react';
import { maxQtyOf, useAddToCart } from '@/features/cart';
import { useAppNavigation, useMembersOnly } from '@/navigation';
import { optionChosenIn, pickersFor, type Picker } from '../pickers';

type Addition = Parameters<ReturnType<typeof useAddToCart>['mutate']>[0];
type Intent = 'buyNow' | 'addToCart';

export interface Purchase {
  pickers: Picker[];
  pick: (place: number, name: string) => void;
  /** The price and stock of what is chosen; missing while a choice is still to be made. */
  offer: Offer | undefined;
  qty: number;
  setQty: (qty: number) => void;
  maxQty: number;
  isAvailable: boolean;
  start: (intent: Intent) => void;
  /** What the shopper asked for before choosing an option. */
  waitingIntent: Intent | undefined;
  dropIntent: () => void;
  isAdding: boolean;
}

export function usePurchase(product: Product): Purchase {
  const navigation = useAppNavigation();
  const adding = useAddToCart(product);
  const addToCart = useMembersOnly(`add to cart ${product.id}`, (line: Addition) =>
    adding.mutate(line),
  );
  const [picks, setPicks] = useState<(string | undefined)[]>([]);
  const [wantedQty, setQty] = useState(1);
  const [waitingIntent, setWaitingIntent] = useState<Intent>();

  // Stock and options may change under the screen, so the choice is fitted to them on each render.
  const pickers = pickersFor(product, picks);
  const option = optionChosenIn(pickers);
  const offer = offerFor(product, option);
  const maxQty = maxQtyOf((offer ?? product).stock);
  const qty = Math.max(1, Math.min(wantedQty, maxQty));

  const start = (intent: Intent): void => {
    setWaitingIntent(offer?.stock ? undefined : intent);
    if (!offer?.stock) return;
    if (intent === 'addToCart') return addToCart({ option, qty, unitPriceKrw: offer.priceKrw });
    navigation.navigate('Checkout', { productId: product.id, qty, ...(option && { option }) });
  };

  return {
    pickers,
    pick: (place, name) =>
      setPicks((before) => pickers.map((_, at) => (at === place ? name : before[at]))),
    offer,
    qty,
    setQty,
    maxQty,
    isAvailable: product.status === 'active',
    start,
    waitingIntent,
    dropIntent: () => setWaitingIntent(undefined),
    isAdding: adding.isPending,
  };
}
