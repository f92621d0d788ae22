// An owner's module for PAYMENT_PROVIDER, whose books and faults the tests control.
import { randomUUID } from 'node:crypto';

import type { Payment, PaymentProvider, RefundRequest } from '..';

export type Fault = 'down' | 'silent' | 'garbled' | 'loses_replies';

export const PAYMENT_PROVIDER = import.meta.filename;
export const CALLBACK_HEADERS = { 'x-signature': 'genuine' };

export const books = {
  fault: undefined as Fault | undefined,
  payments: new Map<string, Payment[]>(),
  refunds: new Map<string, RefundRequest>(),
  lookUps: 0,
};

export function recordPayment(checkoutId: string, details: Omit<Payment, 'paymentRef'>) {
  const payment = { ...details, paymentRef: randomUUID() };
  books.payments.set(checkoutId, [...(books.payments.get(checkoutId) ?? []), payment]);
  return payment.paymentRef;
}

export function refundsOf(checkoutId: string) {
  return [...books.refunds.values()].filter((refund) => refund.checkoutId === checkoutId);
}

async function reach() {
  if (books.fault === 'down') throw new Error('The provider is down');
  if (books.fault === 'silent') await new Promise(() => {});
}

const provider: PaymentProvider = {
  async lookUp(checkoutId) {
    books.lookUps += 1;
    await reach();
    const payments = books.payments.get(checkoutId) ?? [];
    return books.fault === 'garbled'
      ? payments.map((payment) => ({ ...payment, amountKrw: NaN }))
      : payments;
  },
  async refund(request) {
    await reach();
    books.refunds.set(request.idempotencyKey, request);
    if (books.fault === 'loses_replies') throw new Error('The reply was lost');
  },
  async readCallback({ body, headers }) {
    return headers['x-signature'] === CALLBACK_HEADERS['x-signature']
      ? JSON.parse(body.toString())
      : null;
  },
};

export default provider;
