import {
  ORDER_TRANSITIONS,
  type OrderStatus,
  type OrderTransition,
  type OrderUpdate,
  type Shipment,
} from '@bogosa/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { isAmong, preparedSql, together, type Tx } from '../../platform/db';
import { memberRoom } from '../../platform/realtime';
import { findOrdersOf, type OrderRecord } from './order-records';
import { wrongStatus } from './refusals';

type Dispatch = Shipment & { deliversAt: Date };

interface Move {
  ids: string[];
  move: OrderTransition;
  from: readonly OrderStatus[];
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
    ({ ids, move, from, to, at, paidAt, deliversAt, carrier, trackingNo }) => sql`
      with moved as (
        update orders set status = ${to}, delivers_at = ${deliversAt},
          paid_at = coalesce(paid_at, ${paidAt}),
          carrier = coalesce(carrier, ${carrier}), tracking_no = coalesce(tracking_no, ${trackingNo})
        where ${isAmong(key, ids)} and status = any(${from})
        returning id, status
      )
      insert into order_history (order_id, status, move, at)
      select id, status, ${move}, ${at} from moved
      returning order_id as id`,
  );
const moveOne = moveBy(sql`id`);
const moveAll = moveBy(sql`checkout_id`);

function describeMove(ids: string[], move: OrderTransition, at: Date, dispatch?: Dispatch): Move {
  const { from, to } = ORDER_TRANSITIONS[move];
  return {
    ids,
    move,
    from,
    to,
    at,
    paidAt: to === 'paid' ? at : null,
    deliversAt: null,
    carrier: null,
    trackingNo: null,
    ...dispatch,
  };
}

type Announced = Pick<
  OrderRecord,
  'id' | 'checkoutId' | 'status' | 'buyerId' | 'sellerId' | 'paidAt'
>;

export function announceOrders(
  ctx: Context,
  tx: Tx,
  orders: Announced[],
  move: OrderUpdate['move'],
): void {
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

/** Moves a locked order, or refuses if it is not where the move starts. Gives the time of the move. */
export async function moveOrder(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  move: OrderTransition,
  dispatch?: Dispatch,
): Promise<Date> {
  const described = describeMove([order.id], move, ctx.clock.now(), dispatch);
  if ((await moveOne(tx, described)).length === 0) throw wrongStatus(order.status);
  announceOrders(ctx, tx, [{ ...order, status: described.to }], move);
  return described.at;
}

/** Unpaid orders move together. The caller first takes each checkout out of `pending`, unless another has. */
export async function moveOrdersOf(
  ctx: Context,
  tx: Tx,
  checkoutIds: string[],
  move: 'pay' | 'fail_payment' | 'give_up' | 'expire',
): Promise<OrderRecord[]> {
  const [moved, orders] = await together(
    moveAll(tx, describeMove(checkoutIds, move, ctx.clock.now())),
    findOrdersOf(tx, ...checkoutIds),
  );
  const movedIds = new Set(moved.map(({ id }) => id));
  announceOrders(
    ctx,
    tx,
    orders.filter(({ id }) => movedIds.has(id)),
    move,
  );
  return orders;
}
