import { randomUUID } from 'node:crypto';

import {
  type Address,
  api,
  type Checkout,
  type Order,
  type PaymentOutcome,
  type Variant,
  type WantedLine,
} from '@bogosa/contract';

import type { Client } from '../src/platform/http/client';

export const ADDRESS: Address = {
  recipient: '김보고',
  phone: '+821012345678',
  postcode: '04524',
  line1: '서울 중구 세종대로 110',
};
export const SHIPMENT = { carrier: 'CJ대한통운', trackingNo: '6541-2345-6789' };

interface Priced {
  id: string;
  priceKrw: number;
  variants?: Variant[];
}

interface Choices {
  qty?: number;
  option?: string;
}

export function lineOf(product: Priced, { qty = 1, option }: Choices = {}): WantedLine {
  const { priceKrw } = product.variants?.find((variant) => variant.option === option) ?? product;
  return { productId: product.id, unitPriceKrw: priceKrw, qty, option };
}

/** The input of `api.placeOrder`, with a fresh idempotency key. */
export function orderInput(
  items: WantedLine[],
  fromCart?: boolean,
): { idempotencyKey: string; body: { items: WantedLine[]; address: Address; fromCart?: boolean } } {
  return { idempotencyKey: randomUUID(), body: { items, address: ADDRESS, fromCart } };
}

/** Opens a checkout for one product, or for several lines, and leaves it unpaid. */
export function placeOrder(
  buyer: Client,
  wanted: Priced | WantedLine[],
  choices?: Choices,
): Promise<Checkout> {
  const items = Array.isArray(wanted) ? wanted : [lineOf(wanted, choices)];
  return buyer.call(api.placeOrder, orderInput(items));
}

/** Pays at the local provider and confirms, as the app does. */
export async function pay(
  buyer: Client,
  { checkoutId }: { checkoutId: string },
  outcome: PaymentOutcome = 'success',
): Promise<Order[]> {
  const { paymentRef } = await buyer.call(api.payLocally, { body: { checkoutId, outcome } });
  const input = { params: { id: checkoutId }, body: { paymentRef } };
  return (await buyer.call(api.confirmPayment, input)).orders;
}

export async function buy(
  buyer: Client,
  product: Priced,
  { outcome, ...choices }: Choices & { outcome?: PaymentOutcome } = {},
): Promise<Order> {
  const [order] = await pay(buyer, await placeOrder(buyer, product, choices), outcome);
  if (!order) throw new Error('The checkout has no order');
  return order;
}

export function ship(seller: Client, { id }: { id: string }): Promise<Order> {
  return seller.call(api.shipOrder, { params: { id }, body: SHIPMENT });
}
