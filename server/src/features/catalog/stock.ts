import { type SQL, sql } from 'drizzle-orm';

import { isAmong, leavesNull, preparedSql, together, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';

/** Some or all of the units of an order's line. */
interface Units {
  orderId: string;
  skuId: string;
  qty: number;
}

/** Units wanted, with the revision of the SKU at which they were found fit to buy. */
export type Reservation = Units & { revision: number };

/** Everyone locks SKUs in id order, so no two carts can wait for each other. */
function inLockOrder<Each extends Units>(all: Each[]): Each[] {
  return all.toSorted((one, other) => (one.skuId < other.skuId ? -1 : 1));
}

// With no SKU to take from, the move lacks one and is refused, so the commit need not wait to see.
const takeUnits = preparedSql<Reservation & { id: string; at: Date }>(
  ({ id, orderId, skuId, qty, revision, at }) => sql`
    with sku as (
      update skus set stock = stock - ${qty}, taken = taken + ${qty}
      where id = ${skuId} and revision = ${revision} and stock >= ${qty}
      returning id
    ), held as (
      insert into stock_holds (order_id, sku_id, units) select ${orderId}, sku.id, ${qty} from sku
      on conflict (order_id, sku_id) do update set units = stock_holds.units + excluded.units
    )
    insert into stock_moves (id, sku_id, units, reason, order_id, at)
    values (${id}, (select id from sku), -${qty}::integer, 'reserved', ${orderId}, ${at})`,
);

/** A product was edited, or ran short, after it was read. Thrown, it rolls back what was reserved. */
export class ProductChanged extends Refusal {
  constructor() {
    super(409, 'product_changed', {
      en: 'This product is changing just now. Try again',
      ko: '상품 정보가 바뀌고 있어요. 다시 시도해 주세요',
    });
  }
}

export async function reserveStock(tx: Tx, reservations: Reservation[], at: Date): Promise<void> {
  await together(
    ...inLockOrder(reservations).map((each) => takeUnits(tx, { id: newId(), at, ...each })),
  ).catch((error: unknown) => {
    throw leavesNull(error, 'sku_id') ? new ProductChanged() : error;
  });
}

const endHolds = preparedSql<{ orderIds: string[] }>(
  ({ orderIds }) => sql`delete from stock_holds where ${isAmong(sql`order_id`, orderIds)}`,
);

/** The orders are paid for, so what they held counts as sold. */
export async function sellHeldStock(tx: Tx, orders: { id: string }[]): Promise<void> {
  await endHolds(tx, { orderIds: orders.map(({ id }) => id) });
}

type GiveBack = (tx: Tx, units: Units[], at: Date) => Promise<void>;

/** Takes units from their orders. They go on sale if the SKU meets `resells`, or are written off. */
function giveBackIf(resells: SQL): GiveBack {
  const giveBack = preparedSql<Units & { id: string; writeOffId: string; at: Date }>(
    ({ id, writeOffId, orderId, skuId, qty, at }) => sql`
      with sku as (
        update skus set taken = taken - ${qty},
          stock = stock + case when ${resells} then ${qty}::integer else 0 end,
          is_marked_sold_out = is_marked_sold_out and not (${resells})
        where id = ${skuId}
        returning ${resells} as resells
      ), unheld as (
        delete from stock_holds where order_id = ${orderId} and sku_id = ${skuId}
      )
      insert into stock_moves (id, sku_id, units, reason, order_id, at)
      select ${id}::uuid, ${skuId}::uuid, ${qty}::integer, 'released', ${orderId}::uuid,
        ${at}::timestamptz
      union all
      select ${writeOffId}, ${skuId}, -${qty}::integer, 'written_off', null, ${at}
      from sku where not resells`,
  );
  return async (tx, units, at) => {
    await together(
      ...inLockOrder(units).map((each) =>
        giveBack(tx, { ...each, id: newId(), writeOffId: newId(), at }),
      ),
    );
  };
}

/** For orders that ended unpaid or were cancelled. What the seller marked sold out stays so. */
export const releaseStock: GiveBack = giveBackIf(sql`not (is_retired or is_marked_sold_out)`);

/** For returned units that the seller says can be sold again. */
export const restockUnits: GiveBack = giveBackIf(sql`not is_retired`);

/** For cancelled or refunded units that do not go back on sale. */
export const writeOffUnits: GiveBack = giveBackIf(sql`false`);
