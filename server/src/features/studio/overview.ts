import { DAY_MS, limits, type Studio } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { seoulDay } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { preparedSql } from '../../platform/db';
import { videoDays } from '../activity';
import { creatorSaleDays, readBalance } from '../ledger';
import { metricsOf, type Period, salesSums, type Sums, viewingSums, within } from './period';
import { closedDays } from './tables';
import { listStudioVideos } from './video-list';

// An event may arrive this late, and watch time goes to the day of a view up to a day before it.
// Two more days cover the rest of that day, and clocks that disagree.
const OPEN_DAYS = (limits.events.staleAfterMs + limits.events.seenForMs) / DAY_MS + 2;

type DaysWanted = Period & { creatorId: string; lastClosedDay: string };

/**
 * Viewing is rolled up by video, so that viewers never queue on one row for their creator. Adding
 * a day up therefore reads a row for each video; once the day is closed, that is done only once.
 */
const findDays = preparedSql<DaysWanted, Sums & { date: string }>(
  ({ creatorId, firstDay, lastDay, lastClosedDay }) => sql`
    with known as (
      select day, views, watch_ms as "watchMs", product_clicks as "productClicks", visitor_views as "visitorViews"
      from ${closedDays} where creator_id = ${creatorId} and ${within({ firstDay, lastDay })}
    ), unknown (date) as (
      select ${firstDay}::date + generate_series(0, ${lastDay}::date - ${firstDay}::date)
      except select day from known
    ), added_up as (
      select date, viewing.* from unknown, lateral (
        select ${viewingSums} from ${videoDays} where creator_id = ${creatorId} and day = date
      ) as viewing
    ), closing as (
      insert into ${closedDays} (creator_id, day, views, watch_ms, product_clicks, visitor_views)
      select ${creatorId}::uuid, * from added_up where date <= ${lastClosedDay}::date order by date
      on conflict do nothing
    )
    select to_char(date, 'YYYY-MM-DD') as date, views, "watchMs", "productClicks", "visitorViews", sales.*
    from (table added_up union all table known) as viewing, lateral (
      select ${salesSums} from ${creatorSaleDays} where creator_id = ${creatorId} and day = date
    ) as sales
    order by viewing.date`,
);

/** Reads roll-ups only, so its cost does not grow with a creator's events or earnings. */
export async function readStudio(ctx: Context, creatorId: string, period: Period): Promise<Studio> {
  const lastClosedDay = seoulDay(ctx.clock.now(), OPEN_DAYS);
  const [totals, days, videos] = await Promise.all([
    readBalance(ctx.db, creatorId, 'creator'),
    findDays(ctx.db, { creatorId, lastClosedDay, ...period }),
    listStudioVideos(ctx, creatorId, period),
  ]);
  return {
    ...totals,
    summary: metricsOf(...days),
    daily: days.map((day) => ({ date: day.date, ...metricsOf(day) })),
    videos: videos.items,
  };
}
