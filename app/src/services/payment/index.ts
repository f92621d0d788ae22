import { localPayments } from './localPayments';
import type { PaymentProvider } from './types';

export type { PaymentAnswer, PaymentProvider } from './types';

// To take real money, put your own provider here.
export const { startPayment, PaymentHost }: PaymentProvider = localPayments;
