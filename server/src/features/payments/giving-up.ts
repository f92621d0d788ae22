import type { Checkout, Order } from '@bogosa/contract';

import {
  findOrdersOf,
  type OrderRecord,
  type OrderRequest,
  PendingInTheWay,
  placeOrder,
  presentOrder,
} from '../orders';
import { awaitCertainty } from './approving';
import { checkPayment, requireOwnCheckout } from './confirming';
import type { PaymentContext } from './context';
import { alreadyPaid } from './refusals';

/** Ends a pending checkout: paid if the provider has the money after all, or else cancelled. */
async function giveUp(ctx: PaymentContext, checkoutId: string): Promise<OrderRecord[]> {
  for (;;) {
    const { checkout } = await awaitCertainty(ctx, checkoutId);
    if (checkout.status !== 'pending') return findOrdersOf(ctx.db, checkoutId);
    // It stays pending only if an approval has begun meanwhile.
    await checkPayment(ctx, checkout, { isGivingUp: true });
  }
}

export async function abandonCheckout(
  ctx: PaymentContext,
  buyerId: string,
  checkoutId: string,
): Promise<Order[]> {
  await requireOwnCheckout(ctx, buyerId, checkoutId);
  return (await giveUp(ctx, checkoutId)).map((order) => presentOrder(order, buyerId));
}

/** Places an order, first giving up whichever of the buyer's unpaid checkouts it replaces. */
export async function checkOut(ctx: PaymentContext, request: OrderRequest): Promise<Checkout> {
  try {
    return await placeOrder(ctx, request);
  } catch (error) {
    if (!(error instanceof PendingInTheWay)) throw error;
    const ended = await Promise.all(error.checkoutIds.map((id) => giveUp(ctx, id)));
    const wanted = new Set(request.items.map(({ productId }) => productId));
    const bought = ended
      .flat()
      .find(({ paidAt, lines }) => paidAt && lines.some(({ productId }) => wanted.has(productId)));
    if (bought) throw alreadyPaid(bought.checkoutId);
    return checkOut(ctx, request);
  }
}
