import type { ReactElement } from 'react';
import { useCart } from '@/features/cart';
import type { ScreenProps } from '@/navigation';
import { useBuyNow, type BuyNowChoice } from '../hooks/useBuyNow';
import { CheckoutForm } from '../parts/CheckoutForm';

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactElement {
  const { productId, option, qty } = route.params ?? {};
  return productId ? (
    <BuyNowCheckout key={productId} productId={productId} option={option} qty={qty} />
  ) : (
    <CartCheckout />
  );
}

function BuyNowCheckout(choice: BuyNowChoice): ReactElement {
  return <CheckoutForm basket={useBuyNow(choice)} fromCart={false} />;
}

function CartCheckout(): ReactElement {
  return <CheckoutForm basket={useCart()} fromCart />;
}
