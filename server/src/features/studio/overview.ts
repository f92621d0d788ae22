import type { Studio } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { preparedSql } from '../../platform/db';
import { videoDays } from '../activity';
import { creatorSaleDays, readTotals } from '../earnings';
import { metricsOf, type Period, salesSums, type Sums, viewingSums } from './period';
import { listStudioVideos } from './video-list';

const findDays = preparedSql<Period & { creatorId: string }, Sums & { date: string }>(
  ({ creatorId, firstDay, lastDay }) => sql`
    select to_char(date, 'YYYY-MM-DD') as date, viewing.*, sales.*
    from generate_series(0, ${lastDay}::date - ${firstDay}::date) as passed,
      lateral (select ${firstDay}::date + passed as date) as calendar,
      lateral (select ${viewingSums} from ${videoDays}
        where creator_id = ${creatorId} and day = date) as viewing,
      lateral (select ${salesSums} from ${creatorSaleDays}
        where creator_id = ${creatorId} and day = date) as sales
    order by passed`,
);

/** Reads roll-ups only, so its cost does not grow with a creator's events or earnings. */
export async function readStudio(ctx: Context, creatorId: string, period: Period): Promise<Studio> {
  const [totals, days, videos] = await Promise.all([
    readTotals(ctx.db, creatorId),
    findDays(ctx.db, { creatorId, ...period }),
    listStudioVideos(ctx, creatorId, period),
  ]);
  return {
    ...totals,
    summary: metricsOf(...days),
    daily: days.map((day) => ({ date: day.date, ...metricsOf(day) })),
    videos: videos.items,
  };
}
