import { sql } from 'drizzle-orm';

import { seoulDay } from '../../platform/clock';
import { jsonOfRows, preparedSql, type Tx } from '../../platform/db';
import { NO_SECOND } from '../activity';
import type { SaleChange } from './entries';
import { type Sale, sharesOf } from './sale';
import type { videoSaleDays, videoSaleSeconds } from './tables';

type Tally = typeof videoSaleDays.$inferSelect &
  typeof videoSaleSeconds.$inferSelect & { creatorId: string };

/** What sales add to the studio's figures, or with a sign of -1 take from them. */
function talliesOf(sales: Sale[], sign: 1 | -1): Tally[] {
  const counted = new Set<string>();
  return sales.flatMap((sale) => {
    const { orderId, creatorId, videoId, productId, keptQty } = sale;
    if (!creatorId || !videoId || keptQty === 0) return [];
    // Two options of one product are two lines, and one order.
    const orders = counted.has(orderId + productId) ? 0 : sign;
    counted.add(orderId + productId);
    const salesKrw = sign * sale.unitPriceKrw * keptQty;
    return {
      creatorId,
      videoId,
      productId,
      day: seoulDay(sale.paidAt),
      second: sale.tapSecond ?? NO_SECOND,
      orders,
      salesKrw,
      linkSalesKrw: sale.viaLink ? salesKrw : 0,
      earnedKrw: sign * sharesOf(sale).creatorKrw,
    };
  });
}

const addSales = sql`
  sales_krw = sums.sales_krw + excluded.sales_krw, earned_krw = sums.earned_krw + excluded.earned_krw`;

const addTallies = preparedSql<{ rows: string }>(
  ({ rows }) => sql`
    with tallies as (
      select * from json_to_recordset(${rows}) as tally(creator_id uuid, video_id uuid,
        product_id uuid, day date, second smallint, orders int, sales_krw bigint,
        link_sales_krw bigint, earned_krw bigint)
    ), by_video as (
      insert into video_sale_days as sums (video_id, product_id, day, orders, sales_krw, earned_krw)
      select video_id, product_id, day, sum(orders), sum(sales_krw), sum(earned_krw)
      from tallies group by video_id, product_id, day
      on conflict (video_id, day, product_id)
        do update set orders = sums.orders + excluded.orders, ${addSales}
    ), by_second as (
      insert into video_sale_seconds as sums (video_id, second, sales_krw, link_sales_krw, earned_krw)
      select video_id, second, sum(sales_krw), sum(link_sales_krw), sum(earned_krw)
      from tallies group by video_id, second
      on conflict (video_id, second)
        do update set link_sales_krw = sums.link_sales_krw + excluded.link_sales_krw, ${addSales}
    )
    insert into creator_sale_days as sums (creator_id, day, orders, sales_krw, earned_krw)
    select creator_id, day, sum(orders), sum(sales_krw), sum(earned_krw)
    from tallies group by creator_id, day
    on conflict (creator_id, day) do update set orders = sums.orders + excluded.orders, ${addSales}`,
);

/**
 * Takes whole orders' sales out of the studio's figures as they were, and puts them in as they are.
 * The creators' balances must be locked first: that keeps these rows free of deadlocks.
 */
export async function rollUp(tx: Tx, changes: SaleChange[]): Promise<void> {
  if (changes.every(({ before, after }) => before?.keptQty === after.keptQty)) return;
  const earlier = changes.flatMap(({ before }) => before ?? []);
  const present = changes.map(({ after }) => after);
  const tallies = [...talliesOf(earlier, -1), ...talliesOf(present, 1)];
  if (tallies.length > 0) await addTallies(tx, { rows: jsonOfRows(tallies) });
}
