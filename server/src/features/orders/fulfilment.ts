import type { Order } from '@bogosa/contract';
import { lte } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { actOnEach, BATCH_SIZE, inBatches } from '../../platform/deadlines';
import { expectSettlement, settleEarnings } from '../earnings';
import { actOnOrder } from './actions';
import { orders } from './tables';
import { moveOrder, type Shipment } from './transitions';

export function shipOrder(
  ctx: Context,
  sellerId: string,
  orderId: string,
  shipment: Shipment,
): Promise<Order> {
  return actOnOrder(ctx, sellerId, orderId, {
    party: 'seller',
    move: 'ship',
    shipment,
    async follow(tx, { deliversAt }) {
      if (deliversAt) await expectSettlement(ctx, tx, orderId, deliversAt);
    },
  });
}

export function receiveOrder(ctx: Context, buyerId: string, orderId: string): Promise<Order> {
  return actOnOrder(ctx, buyerId, orderId, {
    party: 'buyer',
    move: 'receive',
    follow: (tx) => settleEarnings(ctx, tx, orderId),
  });
}

/** Needs no claim: no provider is asked, and the move itself lets only one process through. */
export function deliverOverdueOrders(ctx: Context): Promise<void> {
  const findOverdue = async (): Promise<{ id: string }[]> =>
    ctx.db
      .select({ id: orders.id })
      .from(orders)
      .where(lte(orders.deliversAt, ctx.clock.now()))
      .orderBy(orders.deliversAt)
      .limit(BATCH_SIZE);
  const deliver = ({ id }: { id: string }): Promise<void> =>
    ctx.transaction(async (tx) => {
      if (await moveOrder(ctx, tx, id, 'auto_deliver')) await settleEarnings(ctx, tx, id);
    });
  return inBatches(findOverdue, (overdue) => actOnEach(ctx, 'Delivery', overdue, deliver));
}
