import { lineOf, orderInput } from '../orders';
import { everyone, MEMBERS, OPERATORS, OWNER } from '../outcomes';
import { at, type Rows } from './rows';

export const paymentRows = {
  placeOrder: [MEMBERS, async (w) => orderInput([lineOf(await w.wares())], false)],
  getCheckoutDetails: [MEMBERS],
  getCheckout: [OWNER, async (w) => at({ id: (await w.checkout()).checkoutId })],
  payLocally: [
    OWNER,
    async (w) => ({ body: { checkoutId: (await w.checkout()).checkoutId, outcome: 'timeout' } }),
  ],
  confirmPayment: [
    OWNER,
    async (w) => {
      const { checkoutId, paymentRef } = await w.order();
      return at({ id: checkoutId }, { body: { paymentRef } });
    },
  ],
  // Only the provider's signature opens it.
  receivePaymentCallback: [everyone(400), async (w) => ({ body: await w.checkout() })],
  listStuckRefunds: [OPERATORS],
  // The operator gets as far as learning that no refund is owed.
  retryRefund: [{ ...OPERATORS, operator: 404 }, (w) => at(w.order())],
} satisfies Rows;
