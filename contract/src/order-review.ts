import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { claimDetailsSchema, explanationSchema } from './claim-calls';
import { CANCEL_REASONS, cancellationSchema, wantedUnitsField } from './claims';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, flag, shown, text } from './fields';
import { limits } from './limits';
import { ORDER_STATUSES, orderSchema, refundedSeenField } from './orders';

/** `disputed` and `late` wait for the operator; `claimed` has any undecided claim. */
export const ORDER_STATES = ['disputed', 'late', 'claimed', ...ORDER_STATUSES] as const;
export type OrderState = (typeof ORDER_STATES)[number];

const reviewedOrderSchema = orderSchema.shape({
  buyer: userSummarySchema.required(),
  seller: userSummarySchema.required(),
  claims: shown.list(claimDetailsSchema),
});
export type ReviewedOrder = yup.InferType<typeof reviewedOrderSchema>;

export const operatorRefundSchema = explanationSchema.shape({
  items: wantedUnitsField,
  /** Units that have not shipped go back on sale unless this is false. Shipped ones never do. */
  restock: flag(),
  /** The order as the operator saw it, so that two do not refund the same complaint. */
  status: choice(ORDER_STATUSES),
  refundedKrw: refundedSeenField,
});

export const operatorCancelSchema = cancellationSchema.shape({
  reason: choice(CANCEL_REASONS).required(),
});

export const orderReviewCalls = {
  reviewOrders: endpoint({
    summary:
      "List orders, newest first. `q` is an order's number, or a party's handle, name, shop, phone or e-mail",
    method: 'get',
    path: '/admin/api/orders',
    access: 'operator',
    query: pageQuery.shape({ q: text(limits.search.query), state: choice(ORDER_STATES) }),
    response: page(reviewedOrderSchema),
  }),
  countUrgentOrders: endpoint({
    summary: 'Count the orders that wait for an operator',
    method: 'get',
    path: '/admin/api/urgent-orders',
    access: 'operator',
    response: yup.object({ disputed: shown.integer, late: shown.integer }),
  }),
  refundOrder: endpoint({
    summary:
      'Refund units of any paid order. They count first against its undecided claims. 409 `no_units_left`, or `order_changed` if it is not as you saw it',
    method: 'post',
    path: '/admin/api/orders/:id/refund',
    access: 'operator',
    idempotencyKey: 'required',
    body: operatorRefundSchema,
    response: orderSchema,
  }),
  cancelOrderAsOperator: endpoint({
    summary: 'Cancel a paid order before it ships',
    method: 'post',
    path: '/admin/api/orders/:id/cancel',
    access: 'operator',
    body: operatorCancelSchema,
    response: orderSchema,
  }),
  upholdClaim: endpoint({
    summary: 'Refund an undecided claim',
    method: 'post',
    path: '/admin/api/claims/:id/uphold',
    access: 'operator',
    body: explanationSchema,
    response: orderSchema,
  }),
  rejectClaim: endpoint({
    summary: 'Reject a disputed claim, for good',
    method: 'post',
    path: '/admin/api/claims/:id/reject',
    access: 'operator',
    body: explanationSchema,
    response: orderSchema,
  }),
};
