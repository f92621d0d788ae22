import { setImmediate as letOthersRun } from 'node:timers/promises';

import { eq, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import {
  type Db,
  jsonOfRows,
  prepared,
  preparedSql,
  type Placeholders,
  together,
  type Tx,
} from '../../platform/db';
import { newId } from '../../platform/ids';
import { earningChangesOf } from './earning-changes';
import { entriesForSale, type SaleChange } from './entries';
import { announce, post } from './posting';
import { rollUp } from './roll-ups';
import {
  applyEvent,
  openSale,
  type PaidOrder,
  type Refund,
  type Sale,
  type SaleEvent,
} from './sale';
import { AWAITS_RELEASE, sales } from './tables';

const RELEASE_BATCH = 200;

type Caption = [videoId: string, start: string];

const returningCaption = sql`returning array[sales.video_id::text,
  (select left(caption, 60) from videos where id = sales.video_id)] as caption`;

const insertSales = preparedSql<{ rows: string }, { caption: Caption }>(
  ({ rows }) => sql`
    insert into sales select * from json_populate_recordset(null::sales, ${rows})
    ${returningCaption}`,
);

// An upsert always goes by the key, where the plan of a join would be a guess at the rows' number.
const updateSales = preparedSql<{ rows: string }, { caption: Caption }>(
  ({ rows }) => sql`
    insert into sales select * from json_populate_recordset(null::sales, ${rows})
    on conflict (order_id, line_id) do update set earning_status = excluded.earning_status,
      kept_qty = excluded.kept_qty, refund_reason = excluded.refund_reason, stage = excluded.stage,
      shipped_at = excluded.shipped_at, settles_by = excluded.settles_by,
      payable_at = excluded.payable_at, is_held = excluded.is_held
    ${returningCaption}`,
);

/** Stores what the rules made of an event, in one round trip. */
async function store(
  ctx: Context,
  tx: Tx,
  kind: SaleEvent['kind'] | 'sale',
  changes: SaleChange[],
  now: Date,
): Promise<void> {
  if (changes.length === 0) return;
  const changed = changes.map(({ after }) => after);
  const entries = kind === 'shipment' ? [] : changes.flatMap((each) => entriesForSale(kind, each));
  const creatorIds = changed.flatMap(({ creatorId }) => creatorId ?? []);
  const [saved, posted] = await together(
    (kind === 'sale' ? insertSales : updateSales)(tx, { rows: jsonOfRows(changed) }),
    post(tx, entries, now, creatorIds),
    rollUp(tx, changes),
  );
  const captions = new Map(saved.map(({ caption }) => caption));
  // A seller hears of a sale by its order.
  const told = kind === 'sale' ? posted.filter(({ role }) => role === 'creator') : posted;
  announce(ctx, tx, told, (creatorId) => earningChangesOf(creatorId, changes, captions));
}

/** Call it once for orders that have just been paid, each with all of its lines. */
export function recordSales(ctx: Context, tx: Tx, orders: PaidOrder[]): Promise<void> {
  const now = ctx.clock.now();
  const changes = orders.flatMap((order) =>
    order.lines.map((line) => ({ after: openSale(order, line, newId(), now) })),
  );
  return store(ctx, tx, 'sale', changes, now);
}

const lockSales = (db: Db, which: SQL) =>
  db.select().from(sales).where(which).orderBy(sales.orderId, sales.lineId).for('no key update');

const lockSalesOf = prepared((db, { orderId }: Placeholders<{ orderId: string }>) =>
  lockSales(db, eq(sales.orderId, orderId)),
);

function apply(ctx: Context, tx: Tx, locked: Sale[], event: SaleEvent): Promise<void> {
  const now = ctx.clock.now();
  const changes = locked.map((before) => ({ before, after: applyEvent(before, event, now) }));
  return store(ctx, tx, event.kind, changes, now);
}

async function follow(ctx: Context, tx: Tx, orderId: string, event: SaleEvent): Promise<void> {
  await apply(ctx, tx, await lockSalesOf(tx, { orderId }), event);
}

/** Call it again whenever the time at which the order counts as delivered moves. */
export function recordShipment(
  ctx: Context,
  tx: Tx,
  orderId: string,
  deliversAt: Date,
): Promise<void> {
  return follow(ctx, tx, orderId, { kind: 'shipment', settlesBy: deliversAt });
}

export function recordDelivery(
  ctx: Context,
  tx: Tx,
  orderId: string,
  claimableUntil: Date,
): Promise<void> {
  return follow(ctx, tx, orderId, { kind: 'settlement', payableAt: claimableUntil });
}

/** Call it as the refund becomes owed, however long the provider then takes. */
export function recordRefund(ctx: Context, tx: Tx, orderId: string, refund: Refund): Promise<void> {
  return follow(ctx, tx, orderId, { kind: 'refund', ...refund });
}

/** An order's money stays out of payouts for as long as it has an undecided claim. */
export function recordHold(ctx: Context, tx: Tx, orderId: string, isHeld: boolean): Promise<void> {
  return follow(ctx, tx, orderId, isHeld ? { kind: 'hold' } : { kind: 'release', liftsHold: true });
}

/** Makes payable the sales whose claim windows have closed. */
export async function releaseDueSales(ctx: Context): Promise<void> {
  const isDue = sql`${AWAITS_RELEASE} and payable_at <= ${ctx.clock.now().toISOString()}`;
  const isInBatch = sql`(order_id, line_id) in (
    select order_id, line_id from sales where ${isDue} order by payable_at limit ${RELEASE_BATCH})`;
  while ((await ctx.db.execute(sql`select from sales where ${isDue} limit 1`)).rows.length > 0) {
    await ctx.transaction(async (tx) => {
      const due = await lockSales(tx, sql`${isInBatch} and ${isDue}`);
      await apply(ctx, tx, due, { kind: 'release', liftsHold: false });
    });
    await letOthersRun();
  }
}
