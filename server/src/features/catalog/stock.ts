import { sql } from 'drizzle-orm';

import { preparedSql, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';

/** Units of a product, held for an order at the price and with the cover that the order shows. */
interface Holding {
  orderId: string;
  productId: string;
  qty: number;
  unitPriceKrw: number;
  imageId: string | null;
}

type Move = Holding & { id: string; at: Date };

const takeUnits = preparedSql<Move, { id: string }>(
  ({ id, orderId, productId, qty, unitPriceKrw, imageId, at }) => sql`
    with taken as (
      update products set stock = stock - ${qty}
      where id = ${productId} and stock >= ${qty} and price_krw = ${unitPriceKrw}
        and hidden_by is null and image_ids[1] is not distinct from ${imageId}::uuid
      returning id
    )
    insert into stock_moves (id, product_id, units, reason, order_id, at)
    select ${id}, taken.id, -${qty}::integer, 'reserved', ${orderId}, ${at} from taken
    returning id`,
);

const returnUnits = preparedSql<Move>(
  ({ id, orderId, productId, qty, at }) => sql`
    with returned as (update products set stock = stock + ${qty} where id = ${productId})
    insert into stock_moves (id, product_id, units, reason, order_id, at)
    values (${id}, ${productId}, ${qty}, 'released', ${orderId}, ${at})`,
);

/** Everyone locks products in id order, so no two carts can wait for each other. */
function movesInLockOrder(holdings: Holding[], at: Date): Move[] {
  return holdings
    .toSorted((one, other) => (one.productId < other.productId ? -1 : 1))
    .map((holding) => ({ ...holding, id: newId(), at }));
}

/**
 * A product is short, withdrawn or priced otherwise, or has lost the cover, which may be deleted
 * by now. Thrown, it rolls back what was reserved.
 */
export class ProductChanged extends Error {}

export async function reserveStock(tx: Tx, holdings: Holding[], at: Date): Promise<void> {
  for (const move of movesInLockOrder(holdings, at)) {
    if ((await takeUnits(tx, move)).length === 0) throw new ProductChanged();
  }
}

export async function releaseStock(tx: Tx, holdings: Holding[], at: Date): Promise<void> {
  for (const move of movesInLockOrder(holdings, at)) await returnUnits(tx, move);
}
