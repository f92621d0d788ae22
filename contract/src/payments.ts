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
  orderNumber: shown.text.nullable(),
  paymentRef: shown.text,
  amountKrw: shown.integer,
  failures: shown.integer,
  lastError: shown.text.nullable(),
  nextTryAt: shown.time,
});

const itsOrdersSchema = yup.object({ orders: shown.list(orderSchema) });

const paymentReturn = {
  summary: "Take the buyer's browser back from the provider's page, and send it on to the app",
  path: '/payment-returns/:id',
  access: 'public',
  produces: 'text/html',
  status: 303,
} as const;

export const paymentCalls = {
  confirmPayment: endpoint({
    summary: 'Have the server ask the provider about a payment',
    method: 'post',
    path: '/checkouts/:id/confirm',
    access: 'member',
    body: yup.object({ paymentRef: text(200).required() }),
    response: itsOrdersSchema,
  }),
  getPaymentMethod: endpoint({
    summary:
      "Learn where this shop's buyers pay: a `test` sheet, the provider's `page`, or a screen that the app's owner has built in",
    method: 'get',
    path: '/payment-method',
    access: 'member',
    response: yup.object({ method: choice(['test', 'page', 'own_screen']).required() }),
  }),
  beginPayment: endpoint({
    summary:
      "Open a payment, and get the provider's page. The buyer comes back to `/app/checkouts/:id`, or to `checkouts/:id` in the app that has `appScheme`",
    method: 'post',
    path: '/checkouts/:id/payments',
    access: 'member',
    body: yup.object({ appScheme: text(100).matches(/^[a-z][a-z0-9+.-]*$/i) }),
    response: yup.object({ url: shown.text }),
    status: 201,
  }),
  returnFromPayment: endpoint({ ...paymentReturn, method: 'get' }),
  returnFromPaymentByForm: endpoint({ ...paymentReturn, method: 'post' }),
  abandonCheckout: endpoint({
    summary: 'Give up an unpaid checkout. It is paid instead if the provider has taken the money',
    method: 'post',
    path: '/checkouts/:id/abandon',
    access: 'member',
    response: itsOrdersSchema,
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
    summary: "Take the payment provider's word that a payment has changed",
    method: 'post',
    path: '/payment-callbacks',
    access: 'public',
    consumes: '*/*',
    response: yup.object(),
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
