import * as yup from 'yup';

import { offeringSchema } from './catalog';
import { endpoint } from './endpoint';
import { id, integer, shown, text } from './fields';
import { limits } from './limits';

export const wantedLineSchema = yup.object({
  productId: id().required(),
  option: text(limits.product.option).nullable(),
  qty: integer(1, limits.checkout.qty).required(),
  /** The price that the shopper saw. */
  unitPriceKrw: integer(0, limits.product.maxPriceKrw).required(),
});
export type WantedLine = yup.InferType<typeof wantedLineSchema>;

export const cartItemSchema = yup.object({
  id: shown.id,
  productId: shown.id,
  option: shown.text.nullable(),
  qty: shown.integer,
  /** The price that the shopper last accepted; `product` has today's. */
  unitPriceKrw: shown.integer,
  product: offeringSchema.shape({
    sellerId: shown.id,
    shopName: shown.text,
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
