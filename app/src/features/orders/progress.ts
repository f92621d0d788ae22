import { isUndecided, type Order, type OrderStatus } from '@bogosa/contract';

export function keptKrw({ totalKrw, refundedKrw }: Order): number {
  return totalKrw - refundedKrw;
}

/** An order stays shipped until its refund is made, even with nothing left to deliver. */
export function isInTransit(order: Order): boolean {
  return order.status === 'shipped' && keptKrw(order) > 0;
}

type StepAhead = 'pay' | 'ship' | 'receive' | 'answer' | 'decision' | 'refund';

const AHEAD: Partial<Record<OrderStatus, StepAhead[]>> = {
  pending_payment: ['pay', 'ship', 'receive'],
  paid: ['ship', 'receive'],
  shipped: ['receive'],
};

export function stepsAhead(order: Order): StepAhead[] {
  const deciding = order.claims
    .filter(isUndecided)
    .map(({ status }): StepAhead => (status === 'open' ? 'answer' : 'decision'));
  return [
    ...(order.isRefundOwed ? (['refund'] as const) : []),
    ...new Set(deciding),
    ...((keptKrw(order) > 0 && AHEAD[order.status]) || []),
  ];
}

/** What the seller keeps. An order with nothing kept leaves them nothing to count on. */
export function proceedsOf(order: Order): Order['proceeds'] {
  return keptKrw(order) > 0 ? order.proceeds : undefined;
}
