import type { api, BodyOf, OperatorAction, Order } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { logAction } from '../operators';
import {
  announceOrders,
  findOrder,
  isAllKept,
  keptQty,
  keyReused,
  lockOrder,
  type OrderRecord,
  pickUnits,
  presentOrder,
  refundedKrwOf,
  requireFound,
  wrongStatus,
} from '../orders';
import { cancelPaidOrder } from './cancelling';
import { lockCase } from './cases';
import type { Decision } from './deciding';
import { hashOfUnits } from './opening';
import { refundUnits } from './refunding';
import { orderChanged, unitsUnavailable } from './refusals';

interface Deed {
  operatorId: string;
  action: OperatorAction;
}

const outcomesOf = ({ refunds, claims }: OrderRecord): string =>
  [refunds.length, ...claims.map(({ status }) => status)].join();

/** Logs the work under its order's number, unless it was done already. Gives the seller's view. */
function logged(ctx: Context, deed: Deed, work: (tx: Tx) => Promise<OrderRecord>): Promise<Order> {
  return ctx.transaction(async (tx) => {
    const before = await work(tx);
    const after = requireFound(await findOrder(tx, before.id));
    if (outcomesOf(after) !== outcomesOf(before))
      await logAction(ctx, tx, deed.operatorId, deed.action, String(after.number));
    return presentOrder(after, after.sellerId);
  });
}

export function decideAsOperator(
  ctx: Context,
  { claimId, ...deed }: Deed & { claimId: string },
  decision: Decision,
): Promise<Order> {
  return logged(ctx, deed, async (tx) => {
    const found = await lockCase(tx, claimId);
    await decision(ctx, tx, found);
    return found.order;
  });
}

export function cancelAsOperator(
  ctx: Context,
  operatorId: string,
  orderId: string,
  { reason: cancelReason, note }: BodyOf<typeof api.cancelOrderAsOperator>,
): Promise<Order> {
  return logged(ctx, { operatorId, action: 'cancel_order' }, async (tx) => {
    const order = requireFound(await lockOrder(tx, orderId));
    await cancelPaidOrder(ctx, tx, order, 'operator_cancel', { cancelReason, note });
    return order;
  });
}

type RefundRequest = BodyOf<typeof api.refundOrder> & { idempotencyKey: string };

async function refundWanted(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  { items, note, restock = true, idempotencyKey, ...seen }: RefundRequest,
): Promise<void> {
  const request = { idempotencyKey, requestHash: hashOfUnits(items, note, restock), note };
  const earlier = order.refunds.find((refund) => refund.idempotencyKey === idempotencyKey);
  if (earlier?.requestHash === request.requestHash) return;
  if (earlier) throw keyReused();

  if (!order.paidAt) throw wrongStatus(order.status);
  const { status = order.status, refundedKrw = refundedKrwOf(order) } = seen;
  if (status !== order.status || refundedKrw !== refundedKrwOf(order)) throw orderChanged();
  const units = pickUnits(order.lines, items, keptQty);
  if (typeof units === 'string') throw unitsUnavailable(units);

  const isUnshipped = order.status === 'paid';
  if (isUnshipped && isAllKept(order.lines, units)) {
    const cancelReason = restock ? 'other' : 'out_of_stock';
    return cancelPaidOrder(ctx, tx, order, 'operator_cancel', { ...request, cancelReason });
  }
  await refundUnits(ctx, tx, order, {
    ...request,
    cause: 'operator',
    reason: 'operator_refund',
    units,
    // Only the seller knows whether goods that left came back fit to sell.
    isRestocked: isUnshipped && restock,
  });
  announceOrders(ctx, tx, [order], 'operator_refund');
}

/** Refunding all that is left of an unshipped order cancels it. */
export function refundAsOperator(
  ctx: Context,
  operatorId: string,
  orderId: string,
  request: RefundRequest,
): Promise<Order> {
  return logged(ctx, { operatorId, action: 'refund_order' }, async (tx) => {
    const order = requireFound(await lockOrder(tx, orderId));
    await refundWanted(ctx, tx, order, request);
    return order;
  });
}
