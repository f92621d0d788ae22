import type { Order, OrderStatus } from '@bogosa/contract';

type StepAhead = 'pay' | 'ship' | 'receive' | 'refund';

const AHEAD: Partial<Record<OrderStatus, StepAhead[]>> = {
  pending_payment: ['pay', 'ship', 'receive'],
  paid: ['ship', 'receive'],
  shipped: ['receive'],
};

export function stepsAhead({ status, isRefundOwed }: Order): StepAhead[] {
  return isRefundOwed ? ['refund'] : (AHEAD[status] ?? []);
}

/** What the seller keeps. A cancelled order leaves them nothing to count on. */
export function proceedsOf({ status, proceeds }: Order): Order['proceeds'] {
  return status === 'cancelled' || status === 'refunded' ? undefined : proceeds;
}
