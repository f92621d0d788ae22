import type { Checkout, Order, OrderMove } from '@bogosa/contract';
import { awaitsPayment, type PaymentPhase } from './paying';

export type Outcome =
  PaymentPhase | 'unpaid' | 'paid' | 'failed' | 'givenUp' | 'expired' | 'refunding' | 'refunded';

const isLive = ({ status }: Order): boolean => status !== 'cancelled' && status !== 'refunded';
const made = (wanted: OrderMove, { history }: Order): boolean =>
  history.some(({ move }) => move === wanted);

/** The server's orders decide. What this device knows only words the wait. */
export function outcomeOf(checkout: Checkout, phase?: PaymentPhase): Outcome {
  const { orders } = checkout;
  if (awaitsPayment(checkout)) return phase ?? 'unpaid';
  if (orders.some(isLive)) return 'paid';
  if (orders.some(({ isRefundOwed }) => isRefundOwed)) return 'refunding';
  if (orders.some(({ status }) => status === 'refunded')) return 'refunded';
  if (orders.some((order) => made('give_up', order))) return 'givenUp';
  return orders.some((order) => made('expire', order)) ? 'expired' : 'failed';
}
