import type { Feature } from '@/navigation';
import { ClaimScreen } from './claims/ClaimScreen';
import { OrdersBackground } from './parts/OrdersBackground';
import { OrderScreen } from './screens/OrderScreen';
import { OrdersScreen } from './screens/OrdersScreen';

export { ReturnTerms } from './claims/ReturnTerms';
export { useWorkload } from './hooks/useWorkload';
export { refreshOrders } from './orderCache';
export { Totals } from './parts/Amounts';
export { LineSummary } from './parts/LineSummary';
export { OrderCard } from './parts/OrderCard';
export { CarrierChips } from './parts/ShipmentFields';
export { HoldClock } from './unpaid/HoldClock';
export { useOwnHolds, useUnpaidCheckouts, type WithOwnHolds } from './unpaid/holds';
export { useCountdown } from './unpaid/useCountdown';

export const ordersFeature: Feature = {
  screens: { Orders: OrdersScreen, Order: OrderScreen, Claim: ClaimScreen },
  Background: OrdersBackground,
};
