import * as yup from 'yup';

import { endpoint, page, pageQuery } from './endpoint';
import { choice, id, shown, text } from './fields';
import { orderSchema } from './orders';

export const PAYMENT_OUTCOMES = ['success', 'failure', 'timeout'] as const;
export type PaymentOutcome = (typeof PAYMENT_OUTCOMES)[number];

export const paymentResultSchema = yup.object({
  status: choice(PAYMENT_OUTCOMES).required(),
  paymentRef: shown.text,
});
export type PaymentResult = yup.InferType<typeof paymentResultSchema>;

const stuckRefundSchema = yup.object({
  id: shown.id,
  /** Null for a stray payment that belongs to no order. */
  orderId: shown.id.nullable(),
  paymentRef: shown.text,
  amountKrw: shown.integer,
  failures: shown.integer,
  lastError: shown.text.nullable(),
  nextTryAt: shown.time,
});

export const paymentCalls = {
  confirmPayment: endpoint({
    summary: 'Have the server ask the provider about a payment',
    method: 'post',
    path: '/checkouts/:id/confirm',
    access: 'member',
    body: yup.object({ paymentRef: text(200).required() }),
    response: yup.object({ orders: shown.list(orderSchema) }),
  }),
  payLocally: endpoint({
    summary: 'Make a test payment, with the outcome that you ask for',
    method: 'post',
    path: '/local-payments',
    access: 'member',
    body: yup.object({ checkoutId: id().required(), outcome: choice(PAYMENT_OUTCOMES).required() }),
    response: paymentResultSchema,
  }),
  receivePaymentCallback: endpoint({
    summary: "Take the payment provider's signed word that a payment has changed",
    method: 'post',
    path: '/payment-callbacks',
    access: 'public',
    consumes: '*/*',
  }),
  listStuckRefunds: endpoint({
    summary: 'List the refunds that the provider has failed, newest first',
    method: 'get',
    path: '/admin/api/refunds',
    access: 'operator',
    query: pageQuery,
    response: page(stuckRefundSchema),
  }),
  retryRefund: endpoint({
    summary: 'Try a stuck refund again without waiting',
    method: 'post',
    path: '/admin/api/refunds/:id/retry',
    access: 'operator',
  }),
};
