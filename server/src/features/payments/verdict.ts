import type { CheckoutState } from '../orders';
import type { Payment } from './provider';

/** What the provider said about a checkout. */
export interface ProviderAnswer {
  payments: Payment[];
  /** Taken before asking, so that "no money by then" is certain. */
  askedAt: Date;
  /** The attempt that the app or the callback named. */
  paymentRef?: string;
}

export interface Verdict {
  /** How the checkout ends, if it is pending and ends now. */
  move: 'pay' | 'fail_payment' | 'expire' | undefined;
  /** The checkout's own payment, if it has just come to light. Unless it pays, it came too late. */
  payment: Payment | undefined;
  /** Money that answers to no order: the wrong amount, or a second charge. */
  strays: Payment[];
}

function moveFor(
  { status, expiresAt }: CheckoutState,
  { payments, askedAt, paymentRef }: ProviderAnswer,
  payment: Payment | undefined,
): Verdict['move'] {
  if (status !== 'pending') return undefined;
  if (payment) return payment.at < expiresAt ? 'pay' : 'expire';
  if (askedAt >= expiresAt) return 'expire';
  const named = payments.find((attempt) => attempt.paymentRef === paymentRef);
  return named?.status === 'failure' ? 'fail_payment' : undefined;
}

/** Decides what the provider's answer means for a checkout. Every won taken ends up paying or refunded. */
export function judge(checkout: CheckoutState, answer: ProviderAnswer): Verdict {
  const unaccounted = answer.payments
    .filter(({ status, paymentRef }) => status === 'success' && paymentRef !== checkout.paymentRef)
    .sort((one, other) => one.at.getTime() - other.at.getTime());
  const payment = checkout.paymentRef
    ? undefined
    : unaccounted.find(({ amountKrw }) => amountKrw === checkout.totalKrw);
  return {
    move: moveFor(checkout, answer, payment),
    payment,
    strays: unaccounted.filter(({ paymentRef }) => paymentRef !== payment?.paymentRef),
  };
}
