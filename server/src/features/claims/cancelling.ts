import type { api, BodyOf, Order, RefundReason } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { actOnOrder, keptUnits, moveOrder, type NewRefund, type OrderRecord } from '../orders';
import { refundUnits } from './refunding';
import { reasonNeeded } from './refusals';

const LEDGER_REASONS = {
  cancel: 'order_cancelled',
  seller_cancel: 'seller_cancelled',
  operator_cancel: 'operator_refund',
} as const satisfies Record<string, RefundReason>;

type Cancellation = Omit<NewRefund, 'cause' | 'units'>;

/** Whoever cancels second has what they asked for, so it counts as a repeat. */
export async function cancelPaidOrder(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  move: keyof typeof LEDGER_REASONS,
  cancellation: Cancellation = {},
): Promise<void> {
  if (order.refunds.some(({ cause }) => cause === 'cancel')) return;
  await moveOrder(ctx, tx, order, move);
  await refundUnits(ctx, tx, order, {
    ...cancellation,
    cause: 'cancel',
    reason: LEDGER_REASONS[move],
    units: keptUnits(order.lines),
    isRestocked: cancellation.cancelReason !== 'out_of_stock',
  });
}

/** Sellers can buy from themselves. Then a reason tells which of the two is cancelling. */
export function cancelOrder(
  ctx: Context,
  memberId: string,
  orderId: string,
  { reason: cancelReason, note }: BodyOf<typeof api.cancelOrder>,
): Promise<Order> {
  return actOnOrder(ctx, { memberId, orderId }, (tx, order) => {
    if (cancelReason && memberId === order.sellerId) {
      return cancelPaidOrder(ctx, tx, order, 'seller_cancel', { cancelReason, note });
    }
    if (memberId !== order.buyerId) throw reasonNeeded();
    return cancelPaidOrder(ctx, tx, order, 'cancel');
  });
}
