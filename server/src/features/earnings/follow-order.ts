import type { VoidReason } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { preparedSql, type Tx } from '../../platform/db';
import { rollUpSales } from './sale-days';
import { announce, type CreatorUpdate, selectUpdates } from './totals';

type Move =
  | { step: 'shipped'; settlesBy: string }
  | { step: 'settled'; ending: 'settled' }
  | { step: 'voided'; ending: 'voided'; reason: VoidReason };

type MoveValues = Record<'orderId' | 'at' | 'step', string> &
  Record<'ending' | 'settlesBy' | 'reason', string | null> & { creatorIds: string[] };

// A statement of its own, so that the next one starts from the rows as they are once locked.
const lockCreators = preparedSql<{ orderId: string }, { id: string }>(
  ({ orderId }) => sql`
    select creator_id as id from earning_totals
    where creator_id = any(array(select creator_id from attributed_sales where order_id = ${orderId}))
    order by creator_id for no key update`,
);

const moveStatement = preparedSql<MoveValues, CreatorUpdate>(
  ({ orderId, creatorIds, at, step, ending, settlesBy, reason }) => sql`
    with moved as (
      update earnings set status = coalesce(${ending}::text, status), void_reason = ${reason},
        settles_by = coalesce(settles_by, ${settlesBy}::timestamptz)
      where order_id = ${orderId} and status = 'pending'
      returning *
    ), history as (
      insert into earning_history (earning_id, step, at)
      select id, ${step}::text, ${at}::timestamptz from moved
    ), sums as (
      select creator_id,
        coalesce(sum(amount_krw) filter (where status <> 'pending'), 0) as ended_krw,
        coalesce(sum(amount_krw) filter (where status = 'settled'), 0) as settled_krw
      from unnest(${creatorIds}::uuid[]) as creator_id left join moved using (creator_id)
      group by creator_id
    ), totals as (
      update earning_totals as totals set pending_krw = totals.pending_krw - sums.ended_krw,
        settled_krw = totals.settled_krw + sums.settled_krw, version = totals.version + 1
      from sums where sums.creator_id = totals.creator_id
      returning totals.*
    )
    ${selectUpdates(ending)}`,
);

const takeSalesOff = preparedSql<{ orderId: string }>(
  ({ orderId }) => sql`
    with cancelled as (
      update attributed_sales set is_cancelled = true
      where order_id = ${orderId} and not is_cancelled
      returning *
    ), counted as (
      select cancelled.*, coalesce(earnings.amount_krw, 0) as amount_krw
      from cancelled left join earnings using (line_id)
    ), ${rollUpSales('take off')}
    select`,
);

async function moveEarnings(ctx: Context, tx: Tx, orderId: string, move: Move): Promise<void> {
  const creatorIds = (await lockCreators(tx, { orderId })).map(({ id }) => id);
  if (creatorIds.length === 0) return;
  const at = ctx.clock.now().toISOString();
  const values = { orderId, creatorIds, at, ending: null, settlesBy: null, reason: null, ...move };
  announce(ctx, tx, await moveStatement(tx, values));
}

/** The order has shipped, so its earnings settle by that time at the latest. */
export function expectSettlement(
  ctx: Context,
  tx: Tx,
  orderId: string,
  settlesBy: Date,
): Promise<void> {
  return moveEarnings(ctx, tx, orderId, { step: 'shipped', settlesBy: settlesBy.toISOString() });
}

export function settleEarnings(ctx: Context, tx: Tx, orderId: string): Promise<void> {
  return moveEarnings(ctx, tx, orderId, { step: 'settled', ending: 'settled' });
}

/** Also takes the order's sales off the day on which they were paid. */
export async function voidEarnings(
  ctx: Context,
  tx: Tx,
  orderId: string,
  reason: VoidReason,
): Promise<void> {
  await moveEarnings(ctx, tx, orderId, { step: 'voided', ending: 'voided', reason });
  await takeSalesOff(tx, { orderId });
}
