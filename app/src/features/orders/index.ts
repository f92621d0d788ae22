import type { Feature } from '@/navigation';
import { OrdersBackground } from './parts/OrdersBackground';
import { OrderScreen } from './screens/OrderScreen';
import { OrdersScreen } from './screens/OrdersScreen';

export { refreshOrders } from './orderCache';
export { Totals } from './parts/Amounts';
export { LineSummary } from './parts/LineSummary';
export { OrderCard } from './parts/OrderCard';
export { HoldClock } from './unpaid/HoldClock';
export { useOwnHolds, useUnpaidCheckouts, type WithOwnHolds } from './unpaid/holds';
export { useCountdown } from './unpaid/useCountdown';

export const ordersFeature: Feature = {
  screens: { Orders: OrdersScreen, Order: OrderScreen },
  Background: OrdersBackground,
};
