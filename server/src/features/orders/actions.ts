import { type Order, ORDER_TRANSITIONS } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import type { OrderRecord } from './order-records';
import { presentOrder } from './presenting';
import { requireOrder } from './reading';
import { onlyFor, wrongStatus } from './refusals';
import { moveOrder, type Shipment } from './transitions';

interface Action {
  party: 'buyer' | 'seller';
  move: 'cancel' | 'ship' | 'receive';
  shipment?: Shipment;
  /** What else changes with the order, in its transaction. */
  follow(tx: Tx, order: OrderRecord): Promise<void>;
}

/** Whether the order has already been where the action leads, and got there the same way. */
function isRepeat(order: OrderRecord, { move, shipment }: Action): boolean {
  const { from, to } = ORDER_TRANSITIONS[move];
  const hasBeen = [from, to].every((status) =>
    order.history.some((step) => step.status === status),
  );
  const isSameParcel =
    !shipment || (shipment.carrier === order.carrier && shipment.trackingNo === order.trackingNo);
  return hasBeen && isSameParcel;
}

/** Carries out one party's move. A repeat changes nothing and gives the order as it is. */
export async function actOnOrder(
  ctx: Context,
  memberId: string,
  orderId: string,
  action: Action,
): Promise<Order> {
  const { party, move, shipment } = action;
  const { buyerId, sellerId } = await requireOrder(ctx.db, memberId, orderId);
  if (memberId !== (party === 'buyer' ? buyerId : sellerId)) throw onlyFor(party);

  const order = await ctx.transaction(async (tx) => {
    const moved = await moveOrder(ctx, tx, orderId, move, shipment);
    if (moved) {
      await action.follow(tx, moved);
      return moved;
    }
    const unmoved = await requireOrder(tx, memberId, orderId);
    if (isRepeat(unmoved, action)) return unmoved;
    throw wrongStatus(unmoved.status);
  });
  return presentOrder(order, memberId);
}
