import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { lockByName, type Tx } from '../../platform/db';
import { entriesForPayout, type PayoutParts, type PayoutStep } from './entries';
import { announce, post } from './posting';
import { AWAITS_PAYOUT, balances, sales } from './tables';

/** Whatever opens or ends a payout begins with this, so no two of them hold the same won. */
export function takeTurnWithPayouts(tx: Tx): Promise<void> {
  return lockByName(tx, 'payouts');
}

/** Until the commit, the creators' payable earnings are exactly those behind their balances. */
export async function lockEarnings(tx: Tx, creatorIds: string[]): Promise<void> {
  // Sales before balances, as an order's events lock them.
  await tx.execute(sql`
    select count(*) from (
      select from sales where ${inArray(sales.creatorId, creatorIds)} and ${AWAITS_PAYOUT}
      order by order_id, line_id for no key update) as locked`);
  await tx
    .select({ memberId: balances.memberId })
    .from(balances)
    .where(and(inArray(balances.memberId, creatorIds), eq(balances.role, 'creator')))
    .orderBy(balances.memberId)
    .for('no key update');
}

/** Gives each payout the payable earnings that no other covers, and counts them by payout. */
export async function coverEarnings(tx: Tx, payouts: PayoutParts[]): Promise<Map<string, number>> {
  const { rows } = await tx.execute<{ id: string; count: number }>(sql`
    with covered as (
      update sales set payout_id = payout.id
      from json_to_recordset(${JSON.stringify(payouts)}) as payout(id uuid, "memberId" uuid)
      where creator_id = payout."memberId" and ${AWAITS_PAYOUT}
        and ${inArray(
          sales.creatorId,
          payouts.map(({ memberId }) => memberId),
        )}
      returning payout.id
    )
    select id, count(*) from covered group by id`);
  return new Map(rows.map(({ id, count }) => [id, count]));
}

export async function recordPayouts(
  ctx: Context,
  tx: Tx,
  step: PayoutStep,
  payouts: PayoutParts[],
): Promise<void> {
  if (step === 'payout_failure') {
    const ids = payouts.map(({ id }) => id);
    await tx.update(sales).set({ payoutId: null }).where(inArray(sales.payoutId, ids));
  }
  const entries = payouts.flatMap((payout) => entriesForPayout(step, payout));
  announce(ctx, tx, await post(tx, entries, ctx.clock.now()));
}
