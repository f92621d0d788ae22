import { type Address, isSameAddress, type Order } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { actOnOrder } from './actions';
import { wrongStatus } from './refusals';
import { orders } from './tables';
import { announceOrders } from './transitions';

/** Shipping takes the same lock, so a parcel is never readdressed after it has left. */
export function changeAddress(
  ctx: Context,
  buyerId: string,
  orderId: string,
  address: Address,
): Promise<Order> {
  return actOnOrder(ctx, { memberId: buyerId, orderId, party: 'buyer' }, async (tx, order) => {
    if (order.address && isSameAddress(order.address, address)) return;
    if (order.status !== 'pending_payment' && order.status !== 'paid')
      throw wrongStatus(order.status);
    // Its seller has not seen an unpaid order, so to them nothing has changed.
    const addressChangedAt = order.paidAt && ctx.clock.now();
    await tx.update(orders).set({ address, addressChangedAt }).where(eq(orders.id, orderId));
    announceOrders(ctx, tx, [order], 'change_address');
  });
}
