import { sql } from 'drizzle-orm';

import { preparedSql, type Tx } from '../../platform/db';
import type { AcceptedEvent } from './accept';

const keepLatest = preparedSql<{ memberId: string; taps: string; byVideo: string }>(
  ({ memberId, taps, byVideo }) => sql`
    with noted as (
      insert into viewings (user_id, video_id, tapped_at)
      select ${memberId}, key::uuid, value::timestamptz from json_each_text(${byVideo}) order by key
      on conflict (user_id, video_id) do update
        set tapped_at = greatest(viewings.tapped_at, excluded.tapped_at)
    )
    insert into last_taps (user_id, product_id, video_id, creator_id, at, tap_second, via_link)
    select ${memberId}, "productId", "videoId", "creatorId", at, "tapSecond", "viaLink" is true
    from jsonb_to_recordset(${taps}::jsonb) as tap("productId" uuid, "videoId" uuid,
      "creatorId" uuid, at timestamptz, "tapSecond" smallint, "viaLink" boolean)
    order by "productId"
    on conflict (user_id, product_id) do update
      set video_id = excluded.video_id, creator_id = excluded.creator_id, at = excluded.at,
        tap_second = excluded.tap_second, via_link = excluded.via_link
      where excluded.at >= last_taps.at`,
);

/** Takes taps oldest first. One that was made offline and arrives late never beats a newer one. */
export async function recordTaps(tx: Tx, memberId: string, taps: AcceptedEvent[]): Promise<void> {
  if (taps.length === 0) return;
  const latestByProduct = new Map(taps.map((tap) => [tap.productId, tap]));
  const byVideo = JSON.stringify(Object.fromEntries(taps.map((tap) => [tap.videoId, tap.at])));
  await keepLatest(tx, { memberId, byVideo, taps: JSON.stringify([...latestByProduct.values()]) });
}
