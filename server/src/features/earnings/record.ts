import { commissionKrw, type PricedLine } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { seoulDay } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { preparedSql, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { rollUpSales } from './sale-days';
import { announce, type CreatorUpdate, selectUpdates } from './totals';

/** An order line that a tap in someone else's video led to. */
export interface AttributedLine extends PricedLine {
  orderId: string;
  lineId: string;
  creatorId: string;
  videoId: string;
  productId: string;
  title: string;
  tapSecond?: number | null;
  viaLink?: boolean;
}

// One statement, since every purchase waits for it with its creators' totals locked.
const record = preparedSql<{ lines: string; at: string; day: string }, CreatorUpdate>(
  ({ lines, at, day }) => sql`
    with lines as (
      select *, ${day}::date as day from json_to_recordset(${lines}::json) as line(
        id uuid, line_id uuid, order_id uuid, creator_id uuid, video_id uuid, product_id uuid,
        title text, unit_price_krw int, qty int, amount_krw bigint, tap_second smallint, via_link boolean)
    ), sales as (
      insert into attributed_sales
        (line_id, order_id, creator_id, video_id, product_id, title, unit_price_krw, qty, day,
          tap_second, via_link)
      select line_id, order_id, creator_id, video_id, product_id, title, unit_price_krw, qty, day,
        tap_second, via_link
      from lines
    ), moved as (
      insert into earnings (id, line_id, order_id, creator_id, video_id, amount_krw, created_at)
      select id, line_id, order_id, creator_id, video_id, amount_krw, ${at}::timestamptz
      from lines where amount_krw > 0
      returning *
    ), history as (
      insert into earning_history (earning_id, step, at) select id, 'earned', created_at from moved
    ), totals as (
      insert into earning_totals as totals (creator_id, pending_krw)
      select creator_id, sum(amount_krw) from lines group by creator_id order by creator_id
      on conflict (creator_id) do update
        set pending_krw = totals.pending_krw + excluded.pending_krw, version = totals.version + 1
      returning *
    ), counted as (
      select lines.* from lines join totals using (creator_id)
    ), ${rollUpSales('add')}
    ${selectUpdates('pending')}`,
);

/** Call it once per payment, with the attributed lines of all its orders. */
export async function recordEarnings(ctx: Context, tx: Tx, lines: AttributedLine[]): Promise<void> {
  if (lines.length === 0) return;
  const now = ctx.clock.now();
  const rows = lines.map((line) => ({
    id: newId(),
    line_id: line.lineId,
    order_id: line.orderId,
    creator_id: line.creatorId,
    video_id: line.videoId,
    product_id: line.productId,
    title: line.title,
    unit_price_krw: line.unitPriceKrw,
    qty: line.qty,
    tap_second: line.tapSecond,
    via_link: line.viaLink ?? false,
    amount_krw: commissionKrw(line),
  }));
  const values = { lines: JSON.stringify(rows), at: now.toISOString(), day: seoulDay(now) };
  announce(ctx, tx, await record(tx, values));
}
