import { sql } from 'drizzle-orm';

import { seoulDay } from '../../platform/clock';
import type { Tx } from '../../platform/db';
import { hotRows } from '../../platform/hot-rows';
import type { WatchingChange } from './seconds';
import { NO_SECOND } from './tables';

/** Something to add to a video's figures for the day of `at`. */
export interface Tally {
  videoId: string;
  creatorId: string;
  at: Date;
  views?: number;
  visitorViews?: number;
  watchMs?: number;
  /** Set for a tap on that product's chip. */
  productId?: string;
  tapSecond?: number;
  viaLink?: boolean;
  watching?: WatchingChange[];
}

export const videoTallies = hotRows<Omit<Tally, 'at'> & { day: string }>(
  'tallies',
  (tally) => tally.videoId,
  (steps) => sql`
    with ${steps}, tally as (
      select tally.* from ready, jsonb_to_record(change)
        as tally("videoId" uuid, "creatorId" uuid, day date, views int, "watchMs" int, "productId" uuid,
          "tapSecond" smallint, "viaLink" boolean, watching jsonb, "visitorViews" int)
    ), seconds as (
      insert into video_seconds (video_id, second, watching_change, taps, link_taps)
      select "videoId", second, sum("watchingChange"), sum(taps), sum(link_taps) from (
        select "videoId", change.*, 0 as taps, 0 as link_taps
        from tally, jsonb_to_recordset(watching) as change(second smallint, "watchingChange" int)
        union all
        select "videoId", coalesce("tapSecond", ${sql.raw(String(NO_SECOND))}), 0, 1, ("viaLink" is true)::int
        from tally where "productId" is not null
      ) as parts
      group by 1, 2
      on conflict (video_id, second) do update set
        watching_change = video_seconds.watching_change + excluded.watching_change,
        taps = video_seconds.taps + excluded.taps,
        link_taps = video_seconds.link_taps + excluded.link_taps
    ), chips as (
      insert into chip_days (video_id, day, product_id, product_clicks)
      select "videoId", day, "productId", count(*) from tally where "productId" is not null
      group by 1, 2, 3
      on conflict (video_id, day, product_id) do update
        set product_clicks = chip_days.product_clicks + excluded.product_clicks
    )
    insert into video_days (video_id, day, creator_id, views, watch_ms, product_clicks, visitor_views)
    select "videoId", day, "creatorId", coalesce(sum(views), 0), coalesce(sum("watchMs"), 0), count("productId"),
      coalesce(sum("visitorViews"), 0)
    from tally group by 1, 2, 3
    on conflict (video_id, day) do update set
      views = video_days.views + excluded.views,
      visitor_views = video_days.visitor_views + excluded.visitor_views,
      watch_ms = video_days.watch_ms + excluded.watch_ms,
      product_clicks = video_days.product_clicks + excluded.product_clicks`,
);

export function rollUp(tx: Tx, tallies: Tally[]): Promise<void> {
  return videoTallies.add(
    tx,
    tallies.map(({ at, ...tally }) => ({ day: seoulDay(at), ...tally })),
  );
}
