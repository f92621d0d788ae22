import type { api, BodyOf, Order } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { releaseStock, writeOffUnits } from '../catalog';
import { recordRefund } from '../ledger';
import { actOnOrder, keptUnits, moveOrder } from '../orders';
import { oweRefund } from '../payments';
import { reasonNeeded } from './refusals';

/** Sellers can buy from themselves. Then a reason tells which of the two is cancelling. */
export function cancelOrder(
  ctx: Context,
  memberId: string,
  orderId: string,
  { reason, note }: BodyOf<typeof api.cancelOrder>,
): Promise<Order> {
  return actOnOrder(ctx, { memberId, orderId }, async (tx, order) => {
    const bySeller = reason && memberId === order.sellerId && { cancelReason: reason, note };
    if (!bySeller && memberId !== order.buyerId) throw reasonNeeded();
    if (order.refunds.some(({ cause }) => cause === 'cancel')) return;
    const at = await moveOrder(ctx, tx, order, bySeller ? 'seller_cancel' : 'cancel');
    await oweRefund(ctx, tx, order, {
      ...bySeller,
      cause: 'cancel',
      units: keptUnits(order.lines),
    });
    const giveBack = bySeller && reason === 'out_of_stock' ? writeOffUnits : releaseStock;
    await giveBack(tx, order.lines, at);
    await recordRefund(ctx, tx, orderId, {
      reason: bySeller ? 'seller_cancelled' : 'order_cancelled',
    });
  });
}
