import type { Feature } from '../../platform/feature';
import { deliverOverdueOrders, flagLateOrders } from './fulfilment';
import { orderRoutes } from './routes';

export { actOnOrder, lockOrderFor, type Party, requireParty } from './actions';
export {
  type CheckoutState,
  claimOverdueCheckouts,
  endCheckouts,
  lockCheckout,
  requireCheckout,
} from './checkout-state';
export {
  type ClaimRecord,
  findOrderIdOfClaim,
  findUnansweredClaims,
  saveClaim,
} from './claim-records';
export { eraseOrdersOf, hasOpenOrders, isOrderPicture } from './erase';
export { needsShipping, ship } from './fulfilment';
export { hasNumber, parseOrderNumber } from './listing';
export {
  findOrder,
  findOrdersOf,
  lockOrder,
  type OrderRecord,
  selectOrders,
} from './order-records';
export { type OrderRequest, PendingInTheWay, placeOrder } from './placing';
export { presentClaim, presentOrder } from './presenting';
export { isVisibleTo, requireFound, requireVisible } from './reading';
export { addRefund, finishRefund, type NewRefund } from './refund-records';
export { checkoutNotFound, keyReused, wrongStatus } from './refusals';
export { claimableUntil, hasClaim, isLate, isUnderWay, refundedKrwOf } from './standing';
export { checkouts, orderLines, orders } from './tables';
export { announceOrders, moveOrder, moveOrdersOf } from './transitions';
export {
  claimableQty,
  coverClaims,
  dueUnits,
  isAllKept,
  keptQty,
  keptUnits,
  linesOf,
  pickUnits,
} from './units';

export const ordering: Feature = (ctx) => ({
  routes: orderRoutes(ctx),
  sweeps: [
    { name: 'automatic delivery', run: () => deliverOverdueOrders(ctx) },
    { name: 'late orders', run: () => flagLateOrders(ctx) },
  ],
});
