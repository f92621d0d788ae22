import type { IncomingHttpHeaders } from 'node:http';

import type { PaymentOutcome } from '@bogosa/contract';

/** One attempt to pay for a checkout, as the provider knows it. */
export interface Payment {
  paymentRef: string;
  /** `success`: the money was taken. `failure`: it was refused. `timeout`: neither, so far. */
  status: PaymentOutcome;
  amountKrw: number;
  /** For a success, when the money was taken. */
  at: Date;
}

/** Word that a payment has changed. It is only ever a reason to ask the provider. */
export interface PaymentNotice {
  checkoutId: string;
  paymentRef: string;
}

export interface RefundRequest extends PaymentNotice {
  /** One order's total, which may be only part of the payment. */
  amountKrw: number;
  /** The same on every try of one refund. */
  idempotencyKey: string;
}

export interface Callback {
  /** The bytes as they were sent, since that is what a signature covers. */
  body: Buffer;
  headers: IncomingHttpHeaders;
}

export interface PaymentProvider {
  /** Every attempt to pay for the checkout. */
  lookUp(checkoutId: string): Promise<Payment[]>;
  /** Resolves once the money is given back, and rejects otherwise. */
  refund(request: RefundRequest): Promise<void>;
  /** What a callback is about, or null if its signature is not the provider's. */
  readCallback(callback: Callback): Promise<PaymentNotice | null>;
}
