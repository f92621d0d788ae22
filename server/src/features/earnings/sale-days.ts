import { type SQL, sql } from 'drizzle-orm';

import { NO_SECOND } from '../activity';

const addToDay = sql`
  do update set orders = days.orders + excluded.orders,
    sales_krw = days.sales_krw + excluded.sales_krw,
    earned_krw = days.earned_krw + excluded.earned_krw`;

/**
 * The parts of a statement that add its `counted` sales to the daily roll-ups, or take them off.
 * The creators' totals must be locked first: that is what keeps these rows free of deadlocks.
 */
export function rollUpSales(direction: 'add' | 'take off'): SQL {
  const sign = sql.raw(direction === 'add' ? '+' : '-');
  return sql`
    by_product as (
      select creator_id, video_id, product_id, day, ${sign}count(distinct order_id) as orders,
        ${sign}sum(unit_price_krw::bigint * qty) as sales_krw, ${sign}sum(amount_krw) as earned_krw
      from counted group by creator_id, video_id, product_id, day
    ), of_videos as (
      insert into video_sale_days as days (video_id, product_id, day, orders, sales_krw, earned_krw)
      select video_id, product_id, day, orders, sales_krw, earned_krw from by_product
      on conflict (video_id, day, product_id) ${addToDay}
    ), of_seconds as (
      insert into video_sale_seconds as seconds (video_id, second, sales_krw, link_sales_krw, earned_krw)
      select video_id, coalesce(tap_second, ${sql.raw(String(NO_SECOND))}), ${sign}sum(unit_price_krw::bigint * qty),
        ${sign}sum(unit_price_krw::bigint * qty * via_link::int), ${sign}sum(amount_krw)
      from counted group by 1, 2
      on conflict (video_id, second) do update set sales_krw = seconds.sales_krw + excluded.sales_krw,
        link_sales_krw = seconds.link_sales_krw + excluded.link_sales_krw,
        earned_krw = seconds.earned_krw + excluded.earned_krw
    ), of_creators as (
      insert into creator_sale_days as days (creator_id, day, orders, sales_krw, earned_krw)
      select creator_id, day, sum(orders), sum(sales_krw), sum(earned_krw)
      from by_product group by creator_id, day
      on conflict (creator_id, day) ${addToDay}
    )`;
}
