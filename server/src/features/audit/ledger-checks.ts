import { type SQL, sql } from 'drizzle-orm';

import { NO_SECOND } from '../activity';
import type { Check } from './check';

// The rules are written again here, in SQL, so that a fault in the ledger's own would show.
const shares = sql`(
  select *, kept_krw * rate_percent / 100 as creator_krw
  from sales, lateral (select unit_price_krw::bigint * kept_qty as kept_krw) as kept
) as shares`;

const keptOfOrder = sql`
  select id, kept_krw from orders, lateral (
    select total_krw - coalesce(sum(amount_krw), 0) as kept_krw
    from refunds where order_id = orders.id) as kept
  where paid_at is not null and kept_krw <> 0`;

/** A row for each `key` of `rows` whose figures are not all zero. */
function figuresBy(key: SQL, rows: SQL): SQL {
  return sql`
    select concat_ws('/', ${key}), format('%s pending, %s settled, %s payable, %s set aside, %s paid out',
      sum(pending_krw), sum(settled_krw), sum(payable_krw), sum(set_aside_krw), sum(paid_out_krw))
    from ${rows} group by ${key}
    having (sum(pending_krw), sum(settled_krw), sum(payable_krw), sum(set_aside_krw),
      sum(paid_out_krw)) <> (0, 0, 0, 0, 0)`;
}

const positionsOfSales = sql`(
  select line_id, member_id, role, krw * (stage = 'pending')::int as pending_krw,
    krw * (stage <> 'pending')::int as settled_krw,
    krw * (stage = 'payable' or is_paid_early)::int as payable_krw,
    0 as set_aside_krw, 0 as paid_out_krw
  from ${shares}, lateral (values
    (creator_id, 'creator', creator_krw, is_prepaid),
    (seller_id, 'seller', kept_krw - creator_krw, false)) as part (member_id, role, krw, is_paid_early)
) as positions`;

const positionsOfPayouts = sql`(
  select id as payout_id, member_id, role, 0 as pending_krw, 0 as settled_krw,
    -krw * (status <> 'failed')::int as payable_krw, krw * (status = 'open')::int as set_aside_krw,
    krw * (status = 'paid')::int as paid_out_krw
  from payouts, lateral (values ('creator', creator_krw), ('seller', seller_krw)) as part (role, krw)
) as positions`;

function saleDaysCheck(name: string, rollUp: SQL, key: SQL): Check {
  const describe = (orders: SQL, sales: SQL, earned: SQL): SQL =>
    sql`concat_ws('/', ${key}, day), format('%s orders, %s sold, %s earned', ${orders}, ${sales}, ${earned})`;
  return {
    name,
    recorded: sql`
      select ${describe(sql`orders`, sql`sales_krw`, sql`earned_krw`)} from ${rollUp}
      where (orders, sales_krw, earned_krw) <> (0, 0, 0)`,
    recomputed: sql`
      select ${describe(
        sql`count(distinct (order_id, video_id, product_id))`,
        sql`sum(kept_krw)`,
        sql`sum(creator_krw)`,
      )}
      from ${shares},
        lateral (select ((paid_at at time zone 'UTC') + interval '9 hours')::date as day) as seoul
      where video_id is not null and kept_qty > 0 group by ${key}, day`,
  };
}

const saleFacts = sql`order_id, seller_id, product_id, unit_price_krw, qty`;

export const ledgerChecks: Check[] = [
  {
    name: "seller's share and commissions of order",
    recorded: sql`
      select order_id, sum(pending_krw + settled_krw) from ledger_entries where order_id is not null
      group by order_id having sum(pending_krw + settled_krw) <> 0`,
    recomputed: keptOfOrder,
  },
  {
    name: 'sale of line',
    recorded: sql`
      select line_id, concat_ws(' ', ${saleFacts}, creator_id, video_id, stage <> 'pending') from sales`,
    recomputed: sql`
      select order_lines.id, concat_ws(' ', ${saleFacts}, earner, source, exists (
        select from order_history where order_id = orders.id and status = 'delivered'))
      from order_lines join orders on orders.id = order_id left join lateral (
        select creator_id as earner, attributed_video_id as source where creator_id <> buyer_id
      ) as attribution on true
      where paid_at is not null`,
  },
  {
    name: 'earning of line',
    recorded: sql`select line_id, earning_status from sales where earning_id is not null`,
    recomputed: sql`
      select line_id, case when creator_krw = 0 then 'voided' when stage = 'pending' then 'pending'
        else 'settled' end
      from ${shares} where unit_price_krw::bigint * qty * rate_percent >= 100`,
  },
  {
    name: 'entries of line',
    recorded: figuresBy(
      sql`line_id, member_id, role`,
      sql`ledger_entries where line_id is not null`,
    ),
    recomputed: figuresBy(sql`line_id, member_id, role`, positionsOfSales),
  },
  {
    name: 'entries of payout',
    recorded: figuresBy(
      sql`payout_id, member_id, role`,
      sql`ledger_entries where payout_id is not null`,
    ),
    recomputed: figuresBy(sql`payout_id, member_id, role`, positionsOfPayouts),
  },
  {
    name: 'balance',
    recorded: figuresBy(sql`member_id, role`, sql`balances`),
    recomputed: figuresBy(sql`member_id, role`, sql`ledger_entries`),
  },
  saleDaysCheck(
    "day's sales of video and product",
    sql`video_sale_days`,
    sql`video_id, product_id`,
  ),
  saleDaysCheck("day's sales of creator", sql`creator_sale_days`, sql`creator_id`),
  {
    name: "second's sales of video",
    recorded: sql`
      select concat_ws('/', video_id, second), concat_ws(' ', sales_krw, link_sales_krw, earned_krw)
      from video_sale_seconds where (sales_krw, link_sales_krw, earned_krw) <> (0, 0, 0)`,
    recomputed: sql`
      select concat_ws('/', video_id, coalesce(tap_second, ${NO_SECOND})),
        concat_ws(' ', sum(kept_krw), sum(kept_krw * via_link::int), sum(creator_krw))
      from ${shares} where video_id is not null and kept_qty > 0 group by video_id, tap_second`,
  },
];
