import * as yup from 'yup';

import { choice, id, integer, list, shown, text } from './fields';
import { limits } from './limits';

export const CLAIM_REASONS = ['changed_mind', 'wrong_or_faulty', 'not_received'] as const;
export type ClaimReason = (typeof CLAIM_REASONS)[number];

/** `open` waits for the seller, and `disputed` for the operator. */
export const CLAIM_STATUSES = ['open', 'disputed', 'refunded', 'rejected', 'withdrawn'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export function isUndecided({ status }: { status: ClaimStatus }): boolean {
  return status === 'open' || status === 'disputed';
}

/** Units of an order, as a request names them. */
export const wantedUnitsField = list(
  yup.object({
    productId: id().required(),
    option: text(limits.product.option).nullable(),
    qty: integer(1, limits.checkout.qty).required(),
  }),
  limits.checkout.lines,
)
  .required()
  .min(1);
export type WantedUnits = yup.InferType<typeof wantedUnitsField>[number];

const unitsSchema = yup.object({
  productId: shown.id,
  title: shown.text,
  option: shown.text.nullable(),
  qty: shown.integer,
});
export type NamedUnits = yup.InferType<typeof unitsSchema>;

export function describeUnits({ title, option, qty }: NamedUnits): string {
  return `${title}${option ? ` (${option})` : ''} × ${qty}`;
}

export const claimSchema = yup.object({
  id: shown.id,
  orderId: shown.id,
  status: choice(CLAIM_STATUSES).required(),
  reason: choice(CLAIM_REASONS).required(),
  items: shown.list(unitsSchema),
  amountKrw: shown.integer,
  /** What of that is yet to be refunded, since an operator may refund part of a claim. */
  dueKrw: shown.integer,
  note: shown.text.nullable(),
  photoCount: shown.integer,
  /** Why the seller declined. A disputed claim without it went unanswered. */
  sellerNote: shown.text.nullable(),
  /** Why the operator rejected it. */
  operatorNote: shown.text.nullable(),
  /** While open: when it goes to the operator. */
  answerBy: shown.time.nullable(),
  disputedAt: shown.time.nullable(),
  endedAt: shown.time.nullable(),
  createdAt: shown.time,
});
export type Claim = yup.InferType<typeof claimSchema>;

export const REFUND_CAUSES = ['cancel', 'claim', 'operator', 'late_payment'] as const;
export type RefundCause = (typeof REFUND_CAUSES)[number];

export const CANCEL_REASONS = ['out_of_stock', 'other'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const orderRefundSchema = yup.object({
  id: shown.id,
  cause: choice(REFUND_CAUSES).required(),
  /** Why the seller or an operator cancelled. */
  cancelReason: choice(CANCEL_REASONS).nullable().defined(),
  note: shown.text.nullable(),
  items: shown.list(unitsSchema),
  amountKrw: shown.integer,
  createdAt: shown.time,
  /** Null while the money is on its way. */
  refundedAt: shown.time.nullable(),
});
export type OrderRefund = yup.InferType<typeof orderRefundSchema>;

export const noteField = text(limits.claim.note);

export const cancellationSchema = yup.object({ reason: choice(CANCEL_REASONS), note: noteField });
