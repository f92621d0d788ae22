import { DAY_MS, limits, type Order } from '@bogosa/contract';
import { serverNow } from '@/services/api';

export const WINDOW_DAYS = limits.claim.windowMs / DAY_MS;

export function hasWindowClosed({ claimableUntil }: Order): boolean {
  return claimableUntil !== null && Date.parse(claimableUntil) <= serverNow();
}

export function hasLeftTheSeller({ status }: Order): boolean {
  return status === 'shipped' || status === 'delivered';
}

export function canClaim(order: Order): boolean {
  const hasUnits = order.items.some(({ claimableQty }) => claimableQty > 0);
  return hasLeftTheSeller(order) && hasUnits && !hasWindowClosed(order);
}
