import type { Feature } from '../../platform/feature';
import { deliverOverdueOrders } from './fulfilment';
import { orderRoutes } from './routes';

export { actOnOrder } from './actions';
export {
  type CheckoutState,
  claimOverdueCheckouts,
  endCheckout,
  requireCheckout,
} from './checkout-state';
export { eraseOrdersOf, hasOpenOrders, isOrderPicture, isPartyTo } from './erase';
export { findOrdersOf, type OrderRecord } from './order-records';
export { presentOrder } from './presenting';
export { checkoutNotFound } from './refusals';
export { checkouts, orders } from './tables';
export { moveOrder, moveOrdersOf } from './transitions';

export const ordering: Feature = (ctx) => ({
  routes: orderRoutes(ctx),
  sweeps: [{ name: 'automatic delivery', run: () => deliverOverdueOrders(ctx) }],
});
