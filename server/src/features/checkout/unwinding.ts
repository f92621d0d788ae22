import type { Tx } from '../../platform/db';
import { releaseStock } from '../catalog';
import type { CheckoutContext } from './context';
import type { OrderRecord } from './order-records';
import { oweRefundsFor } from './payments/refunds';

/** For orders that have just entered `cancelled`: their units go back on sale, their money is owed. */
export async function unwind(ctx: CheckoutContext, tx: Tx, orders: OrderRecord[]): Promise<void> {
  await oweRefundsFor(ctx, tx, orders);
  const lines = orders.flatMap((order) => order.lines);
  await releaseStock(tx, lines, ctx.clock.now());
}
