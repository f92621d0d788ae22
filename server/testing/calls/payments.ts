import { api } from '@bogosa/contract';

import { ADDRESS, lineOf, orderInput } from '../orders';
import { everyone, members, MEMBERS, OK, OPERATORS, OWNER } from '../outcomes';
import type { World } from '../world';
import { at, type Rows, withBody } from './rows';

const ENTRY = { address: ADDRESS, makeDefault: true };

const savedAddress = async (w: World) =>
  (await w.owner.call(api.addAddress, { body: ENTRY })).items[0];
const ownCheckout = async (w: World, body?: object) =>
  at({ id: (await w.checkout()).checkoutId }, { body });

export const paymentRows = {
  placeOrder: [MEMBERS, async (w) => orderInput([lineOf(await w.wares())], false)],
  getCheckoutDetails: [MEMBERS],
  getCheckout: [OWNER, ownCheckout],
  changeOrderAddress: [
    members(404, 403, OK),
    (w) => at(w.order(), { body: { ...ADDRESS, note: '문 앞' } }),
  ],
  listAddresses: [MEMBERS],
  addAddress: [MEMBERS, withBody(ENTRY)],
  updateAddress: [OWNER, (w) => at(savedAddress(w), { body: ENTRY })],
  removeAddress: [MEMBERS, (w) => at(savedAddress(w))],
  getPaymentMethod: [MEMBERS],
  // Test payments have no page, and so nobody comes back from one.
  beginPayment: [members(404, 404, 404), (w) => ownCheckout(w, { appScheme: 'bogosa' })],
  returnFromPayment: [everyone(404), ownCheckout],
  returnFromPaymentByForm: [everyone(404), ownCheckout],
  abandonCheckout: [OWNER, ownCheckout],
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
