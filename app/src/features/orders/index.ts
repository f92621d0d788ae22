import type { Feature } from '@/navigation';
import { OrdersBackground } from './parts/OrdersBackground';
import { OrderScreen } from './screens/OrderScreen';
import { OrdersScreen } from './screens/OrdersScreen';

export { useCheckoutDetails, useOwnHolds, type FindHold } from './hooks/useCheckoutDetails';
export { refreshOrders } from './orderCache';
export { AddressText } from './parts/AddressText';
export { Totals } from './parts/Amounts';
export { LineSummary } from './parts/LineSummary';
export { OrderCard } from './parts/OrderCard';
export { ResumePayment } from './parts/ResumePayment';
export {
  awaitsPayment,
  isPayable,
  payCheckout,
  usePaymentPhase,
  type PaymentPhase,
} from './paying';

export const ordersFeature: Feature = {
  screens: { Orders: OrdersScreen, Order: OrderScreen },
  Background: OrdersBackground,
};
