import type { Funnel } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { seoulMidnight } from '../../platform/clock';
import { type Db, onlyRow, preparedSql } from '../../platform/db';
import { viewings } from '../activity';
import { sales } from '../ledger';
import { orders } from '../orders';
import type { Period } from './period';

type People = Funnel['people'];

const findPeople = preparedSql<{ creatorId: string; videoId: string; since: Date }, People>(
  ({ creatorId, videoId, since }) => sql`
    select count(*) as viewed, count(*) filter (where has_tapped or has_bought) as tapped,
      count(has_bought) as bought
    from (
      select user_id, tapped_at >= ${since} as has_tapped from ${viewings}
      where video_id = ${videoId} and greatest(seen_at, tapped_at) >= ${since} and user_id <> ${creatorId}
    ) as audience full join (
      select distinct (select buyer_id from ${orders} where id = order_id) as user_id, true as has_bought
      from ${sales} where video_id = ${videoId} and paid_at >= ${since} and kept_qty > 0
    ) as buyers using (user_id)`,
);

/** Whoever reached a step in the period counts for those before it too, so no step is the wider. */
export async function countPeople(
  db: Db,
  creatorId: string,
  videoId: string,
  { firstDay }: Period,
): Promise<People> {
  return onlyRow(await findPeople(db, { creatorId, videoId, since: seoulMidnight(firstDay) }));
}
