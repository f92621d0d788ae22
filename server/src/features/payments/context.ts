import type { Context } from '../../platform/context';
import type { PaymentProvider } from './provider';

export interface PaymentContext extends Context {
  provider: PaymentProvider;
}
