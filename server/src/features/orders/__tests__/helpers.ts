import { api, limits, MINUTE_MS } from '@bogosa/contract';

import type { Client } from '../../../../testing';

export const PAST_EXPIRY_MS = limits.checkout.paymentMs + MINUTE_MS;

type Identified = { id: string };

export const readOrder = (member: Client, { id }: Identified) =>
  member.call(api.getOrder, { params: { id } });

export const cancel = (buyer: Client, { id }: Identified) =>
  buyer.call(api.cancelOrder, { params: { id } });

export const receive = (buyer: Client, { id }: Identified) =>
  buyer.call(api.receiveOrder, { params: { id } });

export const ordersOf = async (buyer: Client, { checkoutId }: { checkoutId: string }) =>
  (await buyer.call(api.getCheckout, { params: { id: checkoutId } })).orders;

export const statusesOf = async (buyer: Client, checkout: { checkoutId: string }) =>
  (await ordersOf(buyer, checkout)).map((order) => order.status);

export const movesOf = async (member: Client, order: Identified) =>
  (await readOrder(member, order)).history.map((step) => step.move);

export const confirmation = ({ checkoutId }: { checkoutId: string }, paymentRef: string) => ({
  params: { id: checkoutId },
  body: { paymentRef },
});

export async function earningsOf(creator: Client) {
  const { pendingKrw, settledKrw } = await creator.call(api.getStudio, { query: { days: 7 } });
  return { pendingKrw, settledKrw };
}
