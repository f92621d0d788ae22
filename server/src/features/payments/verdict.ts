import type { CheckoutState } from '../orders';
import { type Attempt, approvalsAmong, isApproving, isInDoubt } from './attempts';
import type { Payment } from './provider';

/** Why the provider is asked, if not for a deadline. */
export interface Occasion {
  /** The payment that the app or the callback named. */
  paymentRef?: string;
  /** The attempt that the buyer has come back from. */
  attemptId?: string;
  isGivingUp?: boolean;
}

/** What the provider said about a checkout. */
export interface ProviderAnswer extends Occasion {
  payments: Payment[];
  /** Both taken before asking, so that "no money by then" is certain. */
  askedAt: Date;
  attempts: Attempt[];
}

export interface Verdict {
  /** How the checkout ends, if it is pending and ends now. */
  move: 'pay' | 'fail_payment' | 'give_up' | 'expire' | undefined;
  /** The checkout's own payment, if it has just come to light. Unless it pays, it came too late. */
  payment: Payment | undefined;
  /** Money that answers to no order: the wrong amount, or a second charge. */
  strays: Payment[];
}

const isFailure = ({ status }: Payment): boolean => status === 'failure';

function isEveryAttemptRefused({ payments, attempts }: ProviderAnswer): boolean {
  return attempts.length > 0 && payments.length >= attempts.length && payments.every(isFailure);
}

/** An older attempt's failure ends nothing, since the buyer may be paying in a newer one. */
function isDeclined({ payments, attempts, paymentRef, attemptId }: ProviderAnswer): boolean {
  const failures = payments.filter(isFailure);
  if (attemptId) return attemptId === attempts.at(-1)?.id && failures.length > 0;
  return attempts.length <= 1 && failures.some((failure) => failure.paymentRef === paymentRef);
}

function moveFor(
  { status, expiresAt }: CheckoutState,
  answer: ProviderAnswer,
  payment: Payment | undefined,
): Verdict['move'] {
  const { attempts, askedAt } = answer;
  if (status !== 'pending') return undefined;
  // An approval is only ever given in time, however long the provider then takes.
  if (payment) return payment.at < expiresAt || approvalsAmong(attempts) > 0 ? 'pay' : 'expire';
  if (attempts.some(isApproving)) return undefined;

  const isRefused = isEveryAttemptRefused(answer);
  if (!isRefused && isInDoubt(attempts, askedAt)) return undefined;
  if (askedAt >= expiresAt) return 'expire';
  if (answer.isGivingUp) return 'give_up';
  return isRefused || isDeclined(answer) ? 'fail_payment' : undefined;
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
