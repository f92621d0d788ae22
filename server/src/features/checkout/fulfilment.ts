import { type Order, ORDER_TRANSITIONS } from '@bogosa/contract';
import { lte } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { expectSettlement, settleEarnings, voidEarnings } from '../earnings';
import type { CheckoutContext } from './context';
import { actOnEach, BATCH_SIZE, inBatches } from './deadlines';
import type { OrderRecord } from './order-records';
import { presentOrder } from './presenting';
import { requireOrder } from './reading';
import { onlyFor, wrongStatus } from './refusals';
import { orders } from './tables';
import { moveOrder, type Shipment } from './transitions';
import { unwind } from './unwinding';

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

async function act(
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

export function cancelOrder(
  ctx: CheckoutContext,
  buyerId: string,
  orderId: string,
): Promise<Order> {
  return act(ctx, buyerId, orderId, {
    party: 'buyer',
    move: 'cancel',
    async follow(tx, order) {
      await unwind(ctx, tx, [order]);
      await voidEarnings(ctx, tx, orderId, 'order_cancelled');
    },
  });
}

export function shipOrder(
  ctx: Context,
  sellerId: string,
  orderId: string,
  shipment: Shipment,
): Promise<Order> {
  return act(ctx, sellerId, orderId, {
    party: 'seller',
    move: 'ship',
    shipment,
    async follow(tx, { deliversAt }) {
      if (deliversAt) await expectSettlement(ctx, tx, orderId, deliversAt);
    },
  });
}

export function receiveOrder(ctx: Context, buyerId: string, orderId: string): Promise<Order> {
  return act(ctx, buyerId, orderId, {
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
