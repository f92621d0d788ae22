import * as yup from 'yup';

import { productSummarySchema } from './catalog';
import { endpoint } from './endpoint';
import { shown } from './fields';
import { wantedLineSchema } from './orders';

export const cartItemSchema = yup.object({
  id: shown.id,
  productId: shown.id,
  option: shown.text.nullable(),
  qty: shown.integer,
  /** The price that the shopper last accepted; `product` has today's. */
  unitPriceKrw: shown.integer,
  product: productSummarySchema.shape({
    sellerId: shown.id,
    shopName: shown.text,
    options: shown.list(shown.text),
  }),
});
export type CartItem = yup.InferType<typeof cartItemSchema>;

export const cartSchema = yup.object({ items: shown.list(cartItemSchema) });
export type Cart = yup.InferType<typeof cartSchema>;

export const cartCalls = {
  getCart: endpoint({
    summary: 'Read your cart',
    method: 'get',
    path: '/cart',
    access: 'member',
    response: cartSchema,
  }),
  putCartItem: endpoint({
    summary: "Set the quantity and accepted price of a product's option in your cart",
    method: 'put',
    path: '/cart/items',
    access: 'member',
    body: wantedLineSchema,
    response: cartSchema,
  }),
  removeCartItem: endpoint({
    summary: 'Take a line out of your cart',
    method: 'delete',
    path: '/cart/items/:id',
    access: 'member',
    response: cartSchema,
  }),
};
