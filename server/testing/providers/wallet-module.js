/* global fetch */
// A PAYMENT_PROVIDER for the stand-in in wallet.ts.
const STATUSES = {
  SUCCESS_PAYMENT: 'success',
  PART_CANCEL_PAYMENT: 'success',
  CANCEL_PAYMENT: 'success',
  FAIL_PAYMENT: 'failure',
};
const PAGES = { app: 'app', mobile: 'mobile', desktop: 'pc' };

async function ask(action, body) {
  const reply = await fetch(`${process.env.WALLET_URL}/payment/${action}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(`${action} answered ${reply.status}: ${await reply.text()}`);
  return reply.json();
}

export default {
  async begin({ checkoutId, buyerId, amountKrw, title, returnUrl, device }) {
    const parties = { partner_order_id: checkoutId, partner_user_id: buyerId };
    const ready = await ask('ready', {
      ...parties,
      item_name: title,
      quantity: 1,
      total_amount: amountKrw,
      tax_free_amount: 0,
      approval_url: returnUrl,
      cancel_url: returnUrl,
      fail_url: returnUrl,
    });
    return {
      url: ready[`next_redirect_${PAGES[device]}_url`],
      memo: { tid: ready.tid, ...parties },
    };
  },

  async approve({ memo, params }) {
    if (params.pg_token) await ask('approve', { ...memo, pg_token: params.pg_token });
  },

  async lookUp(_checkoutId, attempts) {
    const orders = await Promise.all(attempts.map(({ memo }) => ask('order', { tid: memo.tid })));
    return orders.map((order) => ({
      paymentRef: order.tid,
      status: STATUSES[order.status] ?? 'timeout',
      amountKrw: order.amount.total,
      at: new Date(`${order.approved_at ?? order.created_at}+09:00`),
    }));
  },

  // The provider takes no idempotency key, but keeps a payload with each refund.
  async refund({ paymentRef: tid, amountKrw, idempotencyKey: payload }) {
    const order = await ask('order', { tid });
    if (order.payment_action_details.some((action) => action.payload === payload)) return;
    await ask('cancel', { tid, cancel_amount: amountKrw, cancel_tax_free_amount: 0, payload });
  },

  readCallback: async () => null,
};
