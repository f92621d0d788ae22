import * as yup from 'yup';

import { addressSchema, shownAddressSchema } from './addresses';
import { wantedLineSchema } from './cart';
import { endpoint } from './endpoint';
import { flag, list, shown } from './fields';
import { limits } from './limits';
import { orderSchema } from './orders';

export const checkoutSchema = yup.object({
  checkoutId: shown.id,
  totalKrw: shown.integer,
  expiresAt: shown.time,
  fromCart: shown.flag,
  orders: shown.list(orderSchema),
});
export type Checkout = yup.InferType<typeof checkoutSchema>;

type OfProduct = { productId: string };

/**
 * Which of a buyer's unpaid checkouts, listed newest first, make way for a new one: those that
 * hold any of its products, and the oldest if there would still be too many.
 */
export function checkoutsReplacedBy<Unpaid extends { items: OfProduct[] }>(
  lines: readonly OfProduct[],
  pending: readonly Unpaid[],
): Unpaid[] {
  const wanted = new Set(lines.map(({ productId }) => productId));
  const kept = pending
    .filter(({ items }) => !items.some(({ productId }) => wanted.has(productId)))
    .slice(0, limits.checkout.pending - 1);
  return pending.filter((checkout) => !kept.includes(checkout));
}

export const checkoutCalls = {
  placeOrder: endpoint({
    summary:
      'Reserve stock and open a checkout. 409 `price_changed`, `out_of_stock` or `product_withdrawn` names the `productId`, with its `priceKrw` and `stock`',
    method: 'post',
    path: '/orders',
    access: 'member',
    idempotencyKey: 'required',
    body: yup.object({
      items: list(wantedLineSchema, limits.checkout.lines).required().min(1),
      address: addressSchema.required(),
      fromCart: flag(),
      /** Gives up the checkouts that `checkoutsReplacedBy` names, as the app always asks. */
      replacesPending: flag(),
    }),
    response: checkoutSchema,
    status: 201,
  }),
  getCheckoutDetails: endpoint({
    summary: 'Read your last address and your checkouts that still wait for payment',
    method: 'get',
    path: '/me/checkout',
    access: 'member',
    response: yup.object({
      address: shownAddressSchema.nullable(),
      pending: shown.list(checkoutSchema),
    }),
  }),
  changeOrderAddress: endpoint({
    summary: 'Send your order elsewhere, until it ships. Its seller is told',
    method: 'put',
    path: '/orders/:id/address',
    access: 'member',
    body: addressSchema,
    response: orderSchema,
  }),
  getCheckout: endpoint({
    summary: 'Read your checkout',
    method: 'get',
    path: '/checkouts/:id',
    access: 'member',
    response: checkoutSchema,
  }),
};
