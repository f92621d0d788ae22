import type { Feature } from '../../platform/feature';
import { cartRoutes } from './routes';

export { lockBuyer, lockBuyers } from './buyer-lock';
export { eraseCartOf, removePaidLines } from './cart';
export { findOffers, type Offer, type PurchaseLine, requireLines } from './offers';

export const carts: Feature = (ctx) => ({ routes: cartRoutes(ctx) });
