import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { lockOrder, type OrderRecord } from './order-records';
import { requireFound } from './reading';
import { orderLines, orderRefunds, orders } from './tables';
import { announceOrders, moveOrder } from './transitions';
import { isAllKept, priceOf } from './units';

export type NewRefund = Omit<
  typeof orderRefunds.$inferInsert,
  'id' | 'orderId' | 'amountKrw' | 'createdAt' | 'refundedAt'
>;

/** Takes the units off the order. The lines' constraint refuses a unit that is refunded already. */
export async function addRefund(
  tx: Tx,
  { id: orderId, lines, deliversAt }: OrderRecord,
  refund: NewRefund,
  createdAt: Date,
): Promise<{ id: string; amountKrw: number }> {
  const { units, note } = refund;
  const added = { id: newId(), amountKrw: priceOf(lines, units) };
  await tx
    .insert(orderRefunds)
    .values({ ...refund, ...added, note: note || null, orderId, createdAt });
  for (const { lineId, qty } of units) {
    await tx
      .update(orderLines)
      .set({ refundedQty: sql`${orderLines.refundedQty} + ${qty}` })
      .where(eq(orderLines.id, lineId));
  }
  if (deliversAt && isAllKept(lines, units)) {
    await tx.update(orders).set({ deliversAt: null }).where(eq(orders.id, orderId));
  }
  return added;
}

/** The provider has given the money back. With the last of it, the order is refunded. */
export async function finishRefund(
  ctx: Context,
  tx: Tx,
  orderId: string,
  refundId: string,
): Promise<void> {
  const order = requireFound(await lockOrder(tx, orderId));
  await tx
    .update(orderRefunds)
    .set({ refundedAt: ctx.clock.now() })
    .where(eq(orderRefunds.id, refundId));
  const backKrw = order.refunds
    .filter(({ id, refundedAt }) => refundedAt || id === refundId)
    .reduce((sum, { amountKrw }) => sum + amountKrw, 0);
  if (backKrw === order.totalKrw) await moveOrder(ctx, tx, order, 'refund');
  else announceOrders(ctx, tx, [order], 'refund_part');
}
