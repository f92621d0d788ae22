import type { Checkout, PaymentResult } from '@bogosa/contract';
import type { ComponentType } from 'react';

/** `abandoned`: the shopper closed the provider's screen without an outcome. */
export type PaymentAnswer = PaymentResult | { status: 'abandoned'; paymentRef: null };

export interface PaymentProvider {
  /** Shows the provider's screen. Its answer is only a claim, which the server then checks. */
  startPayment: (order: Checkout) => Promise<PaymentAnswer>;
  /** Mounted while a member is signed in, for a provider that draws its screen inside the app. */
  PaymentHost: ComponentType;
}
