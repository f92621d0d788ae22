import {
  type api,
  type BodyOf,
  isUndecided,
  limits,
  type Order,
  parcelKey,
  type Shipment,
} from '@bogosa/contract';
import { and, eq, isNull, lte, not, sql } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { actOnEach, BATCH_SIZE, inBatches } from '../../platform/deadlines';
import { recordDelivery, recordShipment } from '../ledger';
import { actOnOrder } from './actions';
import { lockOrder, type OrderRecord } from './order-records';
import { addressChanged, itemsChanged, wrongStatus } from './refusals';
import { claimWindowEnd, enteredAt, hasClaim, refundedKrwOf } from './standing';
import { orders } from './tables';
import { announceOrders, moveOrder } from './transitions';
import { keptUnits } from './units';

export type ShipRequest = BodyOf<typeof api.shipOrder>;

function wasShippedAs(order: OrderRecord, shipment: Shipment): boolean {
  return enteredAt(order, 'shipped') !== undefined && parcelKey(order) === parcelKey(shipment);
}

/** False if the order has shipped so already. Refuses one that cannot ship. */
export function needsShipping(order: OrderRecord, request: ShipRequest): boolean {
  if (wasShippedAs(order, request)) return false;
  if (order.status !== 'paid') throw wrongStatus(order.status);
  const { addressChangedAt: seen, refundedKrw } = request;
  const changedAt = order.addressChangedAt?.toISOString() ?? null;
  if (seen !== undefined && seen !== changedAt) throw addressChanged();
  if (refundedKrw !== undefined && refundedKrw !== refundedKrwOf(order)) throw itemsChanged();
  return true;
}

const deliveryDeadline = (ctx: Context): Date =>
  later(ctx.clock.now(), limits.checkout.autoDeliveryMs);

export async function ship(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  request: ShipRequest,
): Promise<void> {
  if (!needsShipping(order, request)) return;
  const { carrier, trackingNo } = request;
  const deliversAt = deliveryDeadline(ctx);
  await moveOrder(ctx, tx, order, 'ship', { carrier, trackingNo, deliversAt });
  await recordShipment(ctx, tx, order.id, deliversAt);
}

export function shipOrder(
  ctx: Context,
  memberId: string,
  orderId: string,
  request: ShipRequest,
): Promise<Order> {
  return actOnOrder(ctx, { memberId, orderId, party: 'seller' }, (tx, order) =>
    ship(ctx, tx, order, request),
  );
}

/** An order stays shipped until its refund is made, even with no unit left to deliver. */
function requireInTransit({ status, lines }: OrderRecord): void {
  if (status !== 'shipped') throw wrongStatus(status);
  if (keptUnits(lines).length === 0) throw wrongStatus('refunded');
}

/** The wait for automatic delivery starts again, since the first number may have led nowhere. */
export function correctShipment(
  ctx: Context,
  memberId: string,
  orderId: string,
  shipment: Shipment,
): Promise<Order> {
  return actOnOrder(ctx, { memberId, orderId, party: 'seller' }, async (tx, order) => {
    if (wasShippedAs(order, shipment)) return;
    requireInTransit(order);
    const deliversAt = deliveryDeadline(ctx);
    await tx
      .update(orders)
      .set({ ...shipment, deliversAt, shipmentCorrectedAt: ctx.clock.now() })
      .where(eq(orders.id, orderId));
    await recordShipment(ctx, tx, orderId, deliversAt);
    announceOrders(ctx, tx, [order], 'correct_shipment');
  });
}

async function deliver(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  move: 'receive' | 'auto_deliver',
): Promise<void> {
  const at = await moveOrder(ctx, tx, order, move);
  await recordDelivery(ctx, tx, order.id, claimWindowEnd(at));
}

export function receiveOrder(ctx: Context, memberId: string, orderId: string): Promise<Order> {
  return actOnOrder(ctx, { memberId, orderId, party: 'buyer' }, async (tx, order) => {
    if (enteredAt(order, 'delivered')) return;
    requireInTransit(order);
    await deliver(ctx, tx, order, 'receive');
  });
}

export function deliverOverdueOrders(ctx: Context): Promise<void> {
  const findOverdue = async (): Promise<{ id: string }[]> =>
    ctx.db
      .select({ id: orders.id })
      .from(orders)
      .where(and(lte(orders.deliversAt, ctx.clock.now()), not(hasClaim())))
      .orderBy(orders.deliversAt)
      .limit(BATCH_SIZE);
  const deliverIfStillDue = ({ id }: { id: string }): Promise<void> =>
    ctx.transaction(async (tx) => {
      const order = await lockOrder(tx, id);
      const isDue = order?.deliversAt && order.deliversAt <= ctx.clock.now();
      if (isDue && !order.claims.some(isUndecided)) await deliver(ctx, tx, order, 'auto_deliver');
    });
  return inBatches(findOverdue, (overdue) =>
    actOnEach(ctx, 'Delivery', overdue, deliverIfStillDue),
  );
}

export function flagLateOrders(ctx: Context): Promise<void> {
  const flagSome = (): Promise<unknown[]> =>
    ctx.transaction(async (tx) => {
      const now = ctx.clock.now();
      const paidLongAgo = lte(orders.paidAt, later(now, -limits.checkout.shipWithinMs));
      const overdue = tx
        .select({ id: orders.id })
        .from(orders)
        .where(and(sql`status = 'paid'`, isNull(orders.lateAt), paidLongAgo))
        .limit(BATCH_SIZE)
        .for('no key update', { skipLocked: true });
      const late = await tx
        .update(orders)
        .set({ lateAt: now })
        .where(sql`${orders.id} = any(array(${overdue}))`)
        .returning();
      announceOrders(ctx, tx, late, 'late');
      return late;
    });
  return inBatches(flagSome, async (late) => late);
}
