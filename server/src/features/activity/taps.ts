import { sql } from 'drizzle-orm';

import { preparedSql, type Tx } from '../../platform/db';
import type { AcceptedEvent } from './accept';

const keepLatest = preparedSql<{ taps: string }>(
  ({ taps }) => sql`
    with tap as (
      select * from rows from (
        json_to_recordset(${taps}) as ("memberId" uuid, "productId" uuid, "videoId" uuid,
          "creatorId" uuid, at timestamptz, "tapSecond" smallint, "viaLink" boolean)
      ) with ordinality
    ), noted as (
      insert into viewings (user_id, video_id, tapped_at)
      select "memberId", "videoId", max(at) from tap group by 1, 2 order by 1, 2
      on conflict (user_id, video_id) do update
        set tapped_at = greatest(viewings.tapped_at, excluded.tapped_at)
    )
    insert into last_taps (user_id, product_id, video_id, creator_id, at, tap_second, via_link)
    select distinct on (1, 2)
      "memberId", "productId", "videoId", "creatorId", at, "tapSecond", "viaLink" is true
    from tap order by 1, 2, ordinality desc
    on conflict (user_id, product_id) do update
      set video_id = excluded.video_id, creator_id = excluded.creator_id, at = excluded.at,
        tap_second = excluded.tap_second, via_link = excluded.via_link
      where excluded.at >= last_taps.at`,
);

/** Takes each member's taps oldest first. One that arrives late never beats a newer one. */
export async function recordTaps(tx: Tx, taps: AcceptedEvent[]): Promise<void> {
  if (taps.length > 0) await keepLatest(tx, { taps: JSON.stringify(taps) });
}
