import type { Context } from '../../platform/context';
import type { PaymentProvider } from './payments/provider';

export interface CheckoutContext extends Context {
  provider: PaymentProvider;
  /** Starts on the refunds that are due, without waiting for their sweep. */
  refundSoon: () => void;
}
