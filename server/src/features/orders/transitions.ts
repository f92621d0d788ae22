import {
  limits,
  ORDER_TRANSITIONS,
  type OrderMove,
  type OrderStatus,
  type OrderTransition,
} from '@bogosa/contract';
import { type SQL, sql } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { preparedSql, together, type Tx } from '../../platform/db';
import { memberRoom } from '../../platform/realtime';
import { findOrder, findOrdersOf, type OrderRecord } from './order-records';

export interface Shipment {
  carrier: string;
  trackingNo: string;
}

interface Move {
  id: string;
  move: OrderTransition;
  from: OrderStatus;
  to: OrderStatus;
  at: Date;
  paidAt: Date | null;
  deliversAt: Date | null;
  carrier: string | null;
  trackingNo: string | null;
}

/** The only statement that changes a status. Of two racing moves, one finds no row in `from`. */
const moveBy = (key: SQL) =>
  preparedSql<Move, { id: string }>(
    ({ id, move, from, to, at, paidAt, deliversAt, carrier, trackingNo }) => sql`
      with moved as (
        update orders set status = ${to}, delivers_at = ${deliversAt},
          paid_at = coalesce(paid_at, ${paidAt}),
          carrier = coalesce(carrier, ${carrier}), tracking_no = coalesce(tracking_no, ${trackingNo})
        where ${key} = ${id} and status = ${from}
        returning id, status
      )
      insert into order_history (order_id, status, move, at)
      select id, status, ${move}, ${at} from moved
      returning order_id as id`,
  );
const moveOne = moveBy(sql`id`);
const moveAll = moveBy(sql`checkout_id`);

function describeMove(id: string, move: OrderTransition, at: Date, shipment?: Shipment): Move {
  const { from, to } = ORDER_TRANSITIONS[move];
  return {
    id,
    move,
    from,
    to,
    at,
    paidAt: to === 'paid' ? at : null,
    deliversAt: to === 'shipped' ? later(at, limits.checkout.autoDeliveryMs) : null,
    carrier: shipment?.carrier ?? null,
    trackingNo: shipment?.trackingNo ?? null,
  };
}

export function announceOrders(ctx: Context, tx: Tx, orders: OrderRecord[], move: OrderMove): void {
  tx.afterCommit(() => {
    for (const { id, checkoutId, status, buyerId, sellerId, paidAt } of orders) {
      const tell = (memberId: string, role: 'buyer' | 'seller'): void =>
        ctx.realtime.emit(memberRoom(memberId), 'order:update', {
          orderId: id,
          checkoutId,
          status,
          move,
          role,
        });
      tell(buyerId, 'buyer');
      if (paidAt) tell(sellerId, 'seller');
    }
  });
}

/** Moves an order and gives it as it then is, or gives nothing if it was not where the move starts. */
export async function moveOrder(
  ctx: Context,
  tx: Tx,
  orderId: string,
  move: OrderTransition,
  shipment?: Shipment,
): Promise<OrderRecord | undefined> {
  const moved = await moveOne(tx, describeMove(orderId, move, ctx.clock.now(), shipment));
  const order = moved.length > 0 ? await findOrder(tx, orderId) : undefined;
  if (order) announceOrders(ctx, tx, [order], move);
  return order;
}

/** Unpaid orders move together. The caller has just taken their checkout out of `pending`. */
export async function moveOrdersOf(
  ctx: Context,
  tx: Tx,
  checkoutId: string,
  move: 'pay' | 'fail_payment' | 'expire',
): Promise<OrderRecord[]> {
  const [, orders] = await together(
    moveAll(tx, describeMove(checkoutId, move, ctx.clock.now())),
    findOrdersOf(tx, checkoutId),
  );
  announceOrders(ctx, tx, orders, move);
  return orders;
}
