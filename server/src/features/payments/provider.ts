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

export interface PaymentNotice {
  checkoutId: string;
  paymentRef: string;
}

export interface RefundRequest extends PaymentNotice {
  /** It may be only part of the payment. */
  amountKrw: number;
  /** The same on every try of one refund. */
  idempotencyKey: string;
}

export interface Callback {
  /** The bytes as they were sent, since that is what a signature covers. */
  body: Buffer;
  headers: IncomingHttpHeaders;
}

/** A payment that `begin` opened. */
export interface OpenedAttempt {
  attemptId: string;
  memo?: unknown;
}

export interface BeginRequest {
  checkoutId: string;
  attemptId: string;
  buyerId: string;
  amountKrw: number;
  /** What is being bought, in at most 100 characters. */
  title: string;
  /** Where the provider sends the buyer's browser, however the payment ends. */
  returnUrl: string;
  /** Some providers have a page for each. */
  device: 'app' | 'mobile' | 'desktop';
}

export interface ApprovalRequest extends OpenedAttempt {
  checkoutId: string;
  amountKrw: number;
  /** The query and the form that the browser brought back. Anyone may have written them. */
  params: Record<string, string>;
}

/** What a callback is about: a checkout, or one of its attempts. */
export interface CallbackSubject extends Partial<PaymentNotice> {
  attemptId?: string;
}

export interface PaymentProvider {
  /** Opens a payment, and gives the page to send the buyer to. */
  begin?(request: BeginRequest): Promise<{ url: string; memo?: unknown }>;
  /** Takes the money, or does not. Only `lookUp` says which. */
  approve?(request: ApprovalRequest): Promise<void>;
  /** Every attempt to pay for the checkout. */
  lookUp(checkoutId: string, attempts: OpenedAttempt[]): Promise<Payment[]>;
  /** Resolves once the money is given back, and rejects otherwise. */
  refund(request: RefundRequest): Promise<void>;
  /** Null for a callback that is not the provider's. */
  readCallback(callback: Callback): Promise<CallbackSubject | null>;
}
