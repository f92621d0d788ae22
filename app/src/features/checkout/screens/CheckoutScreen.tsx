import { api, type Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { ListSkeleton, QueryPlaceholder, Screen } from '@/components';
import { useMessages } from '@/context';
import { useCart } from '@/features/cart';
import type { ScreenProps } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { useBuyNow, type BuyNowChoice } from '../hooks/useBuyNow';
import { messages } from '../messages';
import { CheckoutForm } from '../parts/CheckoutForm';

interface Retry {
  /** The order that the shopper is trying again. */
  earlier: Order | undefined;
}

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactElement {
  const text = useMessages(messages);
  const { productId, option, qty, again = '' } = route.params ?? {};
  const failed = useApiQuery(api.getCheckout, { params: { id: again } }, { enabled: again !== '' });
  if (again && !failed.data) {
    return (
      <Screen title={text.checkout} scroll={false}>
        <QueryPlaceholder query={failed} skeleton={<ListSkeleton rows={3} />} />
      </Screen>
    );
  }
  const earlier = failed.data?.orders[0];
  return productId ? (
    <BuyNowCheckout
      key={productId}
      productId={productId}
      option={option}
      qty={qty}
      earlier={earlier}
    />
  ) : (
    <CartCheckout earlier={earlier} />
  );
}

function BuyNowCheckout({ earlier, ...choice }: BuyNowChoice & Retry): ReactElement {
  const basket = useBuyNow({ ...choice, seenPriceKrw: earlier?.items[0]?.unitPriceKrw });
  return <CheckoutForm basket={basket} fromCart={false} earlierAddress={earlier?.address} />;
}

function CartCheckout({ earlier }: Retry): ReactElement {
  return <CheckoutForm basket={useCart()} fromCart earlierAddress={earlier?.address} />;
}
