import type { Feature } from '@/navigation';
import { CheckoutBackground } from './parts/CheckoutBackground';
import { CheckoutScreen } from './screens/CheckoutScreen';
import { OrderResultScreen } from './screens/OrderResultScreen';

export const checkoutFeature: Feature = {
  screens: { Checkout: CheckoutScreen, OrderResult: OrderResultScreen },
  Background: CheckoutBackground,
};
