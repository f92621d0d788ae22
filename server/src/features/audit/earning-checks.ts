import { COMMISSION_PERCENT } from '@bogosa/contract';
import { type SQL, sql } from 'drizzle-orm';

import { type Check, IS_CANCELLED } from './check';

/** What each paid, attributed line should have earned, worked out from the orders alone. */
const earningLines = sql`(
  select order_lines.id as line_id, order_id, creator_id, attributed_video_id as video_id,
    product_id, unit_price_krw, qty,
    unit_price_krw::bigint * qty * ${COMMISSION_PERCENT} / 100 as amount_krw,
    case when ${IS_CANCELLED} then 'voided' when orders.status = 'delivered' then 'settled'
      else 'pending' end as status,
    carrier is not null as has_shipped
  from order_lines join orders on orders.id = order_id
  where paid_at is not null and creator_id is not null and creator_id <> buyer_id
) as lines`;

function totalCheck(status: 'pending' | 'settled'): Check {
  const column = sql.identifier(`${status}_krw`);
  return {
    name: `${status} total`,
    recorded: sql`select creator_id, ${column} from earning_totals where ${column} <> 0`,
    recomputed: sql`
      select creator_id, sum(amount_krw) from ${earningLines}
      where status = ${status} and amount_krw > 0 group by creator_id`,
  };
}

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
        sql`sum(unit_price_krw::bigint * qty)`,
        sql`sum(amount_krw)`,
      )}
      from ${earningLines} join (select line_id, day from attributed_sales) as paid using (line_id)
      where status <> 'voided' group by ${key}, day`,
  };
}

const saleFacts = sql`order_id, creator_id, video_id, product_id, unit_price_krw, qty`;
const earningFacts = sql`concat_ws(' ', amount_krw, status, 'for', creator_id, 'by', video_id)`;

export const earningChecks: Check[] = [
  {
    name: 'attributed sale of line',
    recorded: sql`select line_id, concat_ws(' ', ${saleFacts}, is_cancelled) from attributed_sales`,
    recomputed: sql`
      select line_id, concat_ws(' ', ${saleFacts}, status = 'voided') from ${earningLines}`,
  },
  {
    name: 'earning of line',
    recorded: sql`select line_id, ${earningFacts} from earnings`,
    recomputed: sql`select line_id, ${earningFacts} from ${earningLines} where amount_krw > 0`,
  },
  {
    name: 'history of earning',
    recorded: sql`
      select earning_id, string_agg(step, ', ' order by step) from earning_history
      group by earning_id`,
    recomputed: sql`
      select id, concat_ws(', ', 'earned', case when payout_id is not null then 'paid_out' end,
        case when lines.status = 'settled' then 'settled' end,
        case when has_shipped then 'shipped' end,
        case when lines.status = 'voided' then 'voided' end)
      from earnings join ${earningLines} using (line_id)`,
  },
  totalCheck('pending'),
  totalCheck('settled'),
  saleDaysCheck(
    "day's sales of video and product",
    sql`video_sale_days`,
    sql`video_id, product_id`,
  ),
  saleDaysCheck("day's sales of creator", sql`creator_sale_days`, sql`creator_id`),
];

export const payoutChecks: Check[] = [
  {
    name: 'payout',
    recorded: sql`
      select concat_ws('/', creator_id, id), format('%s for %s', amount_krw, earning_count)
      from payouts`,
    recomputed: sql`
      select concat_ws('/', creator_id, payout_id), format('%s for %s', sum(amount_krw), count(*))
      from earnings where payout_id is not null group by creator_id, payout_id`,
  },
  {
    name: 'paid-out total',
    recorded: sql`select creator_id, paid_out_krw from earning_totals where paid_out_krw <> 0`,
    recomputed: sql`select creator_id, sum(amount_krw) from payouts group by creator_id`,
  },
];
