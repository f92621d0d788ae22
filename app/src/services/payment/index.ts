import { serversProvider } from './serversProvider';
import type { PaymentProvider } from './types';

export type { PaymentAnswer, PaymentProvider } from './types';

// Only a provider that has no page, and draws its screen inside the app, needs to be put here.
export const { startPayment, PaymentHost }: PaymentProvider = serversProvider;
