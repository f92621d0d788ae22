import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { releaseStock } from '../catalog';
import type { OrderRecord } from '../orders';
import { oweRefundsFor } from './refunds';

/** For orders that have just ended unpaid: their units go back on sale, and late money is owed. */
export async function unwind(ctx: Context, tx: Tx, orders: OrderRecord[]): Promise<void> {
  await oweRefundsFor(ctx, tx, orders);
  const lines = orders.flatMap((order) => order.lines);
  await releaseStock(tx, lines, ctx.clock.now());
}
