import { DAY_MS, type Takings } from '@bogosa/contract';
import { type SQL, sql } from 'drizzle-orm';

import { later, seoulDay, seoulMidnight } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/db';
import { users } from '../accounts';
import { balances, CHANGES_WHAT_IS_OWED, ledgerEntries, OWED_KRW } from '../ledger';

type Sums = Omit<Takings, 'day' | 'today' | 'openingKrw'>;

const sumIf = (condition: SQL): SQL =>
  sql`coalesce(sum(krw) filter (where ${condition}), 0)::bigint`;

/** One statement, so that its figures agree. What was owed is today's, less all that came since. */
export async function readTakings({ db, clock }: Context, wanted?: string): Promise<Takings> {
  const today = seoulDay(clock.now());
  const day = wanted ?? today;
  const start = seoulMidnight(day);
  const [from, until] = [start.toISOString(), later(start, DAY_MS).toISOString()];
  const hadLeft = sql`member_id in (select id from ${users} where deleted_at < ${until})`;
  const { rows } = await db.execute<Sums>(sql`
    select * from (
      select count(distinct order_id) filter (where kind = 'sale') as orders,
        ${sumIf(sql`kind = 'sale'`)} as "takenKrw",
        -${sumIf(sql`kind = 'refund'`)} as "refundedKrw",
        ${sumIf(sql`kind <> 'payout' and role = 'seller'`)} as "sellersKrw",
        ${sumIf(sql`kind <> 'payout' and role = 'creator'`)} as "commissionsKrw",
        -${sumIf(sql`kind = 'payout'`)} as "paidOutKrw"
      from ${ledgerEntries}, lateral (select ${OWED_KRW} as krw) as change
      where ${CHANGES_WHAT_IS_OWED} and at >= ${from} and at < ${until}
    ) as moved, (
      select ${sumIf(sql`role = 'seller'`)} as "owedToSellersKrw",
        ${sumIf(sql`role = 'creator'`)} as "owedToCreatorsKrw",
        ${sumIf(hadLeft)} as "forfeitedKrw"
      from (
        select member_id, role, ${OWED_KRW} as krw from ${balances}
        union all
        select member_id, role, -${OWED_KRW} from ${ledgerEntries}
        where ${CHANGES_WHAT_IS_OWED} and at >= ${until}
      ) as parts
    ) as owed`);
  const sums = onlyRow(rows);
  const closingKrw = sums.owedToSellersKrw + sums.owedToCreatorsKrw;
  const openingKrw = closingKrw - sums.takenKrw + sums.refundedKrw + sums.paidOutKrw;
  return { day, today, openingKrw, ...sums };
}
