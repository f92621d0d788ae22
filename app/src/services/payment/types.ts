import type { Checkout, PaymentResult } from '@bogosa/contract';
import type { ComponentType } from 'react';

/**
 * With no `paymentRef` there is nothing to confirm. `abandoned`: the shopper closed the provider's
 * screen. `returned`: the server knows the outcome already. `timeout`: it is still finding out.
 */
export type PaymentAnswer =
  PaymentResult | { status: 'abandoned' | 'returned' | 'timeout'; paymentRef: null };

export interface PaymentProvider {
  /** Shows the provider's screen. Its answer is only a claim, which the server then checks. */
  startPayment: (order: Checkout) => Promise<PaymentAnswer>;
  /** Mounted while a member is signed in, for a provider that draws its screen inside the app. */
  PaymentHost: ComponentType;
}

export interface PaymentBrowser {
  /** Where the server sends the shopper back to, unless that is the web build. */
  appScheme(): string | undefined;
  /** Resolves once the shopper is in the app again, with the address that brought them, if any did. */
  open(url: string): Promise<string | undefined>;
  close(): void;
}
