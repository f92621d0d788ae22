import * as yup from 'yup';

import { addressSchema } from './addresses';
import { wantedLineSchema } from './cart';
import { endpoint } from './endpoint';
import { flag, list, shown } from './fields';
import { limits } from './limits';
import { orderSchema } from './orders';

export const checkoutSchema = yup.object({
  checkoutId: shown.id,
  totalKrw: shown.integer,
  expiresAt: shown.time,
  orders: shown.list(orderSchema),
});
export type Checkout = yup.InferType<typeof checkoutSchema>;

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
      address: addressSchema.nullable(),
      pending: shown.list(checkoutSchema),
    }),
  }),
  getCheckout: endpoint({
    summary: 'Read your checkout',
    method: 'get',
    path: '/checkouts/:id',
    access: 'member',
    response: checkoutSchema,
  }),
};
