/* global fetch */
// A PAYMENT_PROVIDER for the stand-in in gateway.ts. Each attempt is an order of its own there.
const STATUSES = {
  DONE: 'success',
  PARTIAL_CANCELED: 'success',
  CANCELED: 'success',
  ABORTED: 'failure',
};

async function ask(path, body, headers) {
  const reply = await fetch(`${process.env.GATEWAY_URL}/v1/payments${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const answer = await reply.json();
  if (!body && answer.code === 'NOT_FOUND_PAYMENT') return null;
  if (!reply.ok) throw new Error(`The provider answered ${reply.status} ${answer.code}`);
  return answer;
}

export default {
  async begin({ attemptId, amountKrw, title, returnUrl }) {
    const payment = await ask('', {
      method: 'CARD',
      orderId: attemptId,
      orderName: title,
      amount: amountKrw,
      successUrl: returnUrl,
      failUrl: returnUrl,
    });
    return { url: payment.checkout.url };
  },

  // The order and the amount are the server's, whatever the browser says that they are.
  async approve({ attemptId, amountKrw, params: { paymentKey } }) {
    if (paymentKey) await ask('/confirm', { paymentKey, orderId: attemptId, amount: amountKrw });
  },

  async lookUp(_checkoutId, attempts) {
    const found = await Promise.all(attempts.map(({ attemptId }) => ask(`/orders/${attemptId}`)));
    return found.filter(Boolean).map((payment) => ({
      paymentRef: payment.paymentKey,
      status: STATUSES[payment.status] ?? 'timeout',
      amountKrw: payment.totalAmount,
      at: new Date(payment.approvedAt ?? payment.requestedAt),
    }));
  },

  async refund({ paymentRef, amountKrw, idempotencyKey }) {
    await ask(
      `/${encodeURIComponent(paymentRef)}/cancel`,
      { cancelReason: '주문 취소', cancelAmount: amountKrw },
      { 'Idempotency-Key': idempotencyKey },
    );
  },

  async readCallback({ body }) {
    const { eventType, data } = JSON.parse(body);
    return eventType === 'PAYMENT_STATUS_CHANGED' ? { attemptId: data.orderId } : null;
  },
};
