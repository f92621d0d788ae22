import type { Order } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { voidEarnings } from '../earnings';
import { actOnOrder } from '../orders';
import { unwind } from '../payments';

export function cancelOrder(ctx: Context, buyerId: string, orderId: string): Promise<Order> {
  return actOnOrder(ctx, buyerId, orderId, {
    party: 'buyer',
    move: 'cancel',
    async follow(tx, order) {
      await unwind(ctx, tx, [order]);
      await voidEarnings(ctx, tx, orderId, 'order_cancelled');
    },
  });
}
