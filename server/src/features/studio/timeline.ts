import { SECOND_MS, type Timeline } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { type Db, preparedSql } from '../../platform/db';
import { videoSeconds } from '../activity';
import { videoSaleSeconds } from '../ledger';
import { videoNotFound, videos } from '../videos';

type Figure = 'watchingChange' | 'taps' | 'linkTaps' | 'salesKrw' | 'linkSalesKrw' | 'earnedKrw';
type SecondRow = Record<Figure | 'second', number | null> & { durationMs: number };

const findSeconds = preparedSql<{ creatorId: string; videoId: string }, SecondRow>(
  ({ creatorId, videoId }) => sql`
    select duration_ms as "durationMs", second, watching_change as "watchingChange", taps,
      link_taps as "linkTaps", sales_krw as "salesKrw", link_sales_krw as "linkSalesKrw",
      earned_krw as "earnedKrw"
    from ${videos} left join (
      (select * from ${videoSeconds} where video_id = ${videoId}) as viewing
      full join (select * from ${videoSaleSeconds} where video_id = ${videoId}) as sales using (second)
    ) on true
    where id = ${videoId} and creator_id = ${creatorId}`,
);

/** Reads at most a row a second, however many events the video has had. */
export async function readTimeline(db: Db, creatorId: string, videoId: string): Promise<Timeline> {
  const rows = await findSeconds(db, { creatorId, videoId });
  if (!rows[0]) throw videoNotFound();
  const sumOf = (figure: Figure): number => rows.reduce((sum, row) => sum + (row[figure] ?? 0), 0);
  const bySecond = new Map(rows.map((row) => [row.second, row]));

  let watching = 0;
  const seconds = Array.from({ length: Math.ceil(rows[0].durationMs / SECOND_MS) }, (_, second) => {
    const read = (figure: Figure): number => bySecond.get(second)?.[figure] ?? 0;
    watching += read('watchingChange');
    const [taps, salesKrw, earnedKrw] = [read('taps'), read('salesKrw'), read('earnedKrw')];
    return { second, watching, taps, salesKrw, earnedKrw };
  });
  return {
    seconds,
    total: { taps: sumOf('taps'), salesKrw: sumOf('salesKrw') },
    viaLink: { taps: sumOf('linkTaps'), salesKrw: sumOf('linkSalesKrw') },
  };
}
