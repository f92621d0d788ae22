import type { Page, StudioVideo, VideoSort } from '@bogosa/contract';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, olderThan, PAGE_LIMIT, pageOf } from '../../platform/db';
import { videoDays } from '../activity';
import { videoSaleDays } from '../ledger';
import { videos } from '../videos';
import { type Period, total } from './period';
import { daysOfVideo, loadStudioVideos } from './video-figures';

type Figure = Exclude<VideoSort, 'newest'>;

const FIGURES: Record<Figure, [rollUp: typeof videoDays | typeof videoSaleDays, value: SQL]> = {
  views: [videoDays, total('views')],
  avgWatchMs: [videoDays, sql`coalesce(round(sum(watch_ms) / nullif(sum(views), 0)), 0)`],
  productClicks: [videoDays, total('product_clicks')],
  salesKrw: [videoSaleDays, total('sales_krw')],
  earnedKrw: [videoSaleDays, total('earned_krw')],
};

/** A removed video stays for as long as it has figures in the period, so that the list adds up. */
function isListed(creatorId: string, period: Period): SQL {
  // The offset keeps it a look-up for each video, never a scan of every creator's days.
  return sql`${eq(videos.creatorId, creatorId)} and (${videos.status} = 'published'
    or exists (select ${daysOfVideo(videoDays, period)} offset 0)
    or exists (select ${daysOfVideo(videoSaleDays, period)} offset 0))`;
}

function newestFirst(db: Db, listed: SQL, cursor?: string): Promise<{ id: string }[]> {
  return db
    .select({ id: videos.id })
    .from(videos)
    .where(and(listed, olderThan(videos.id, cursor)))
    .orderBy(desc(videos.id))
    .limit(PAGE_LIMIT);
}

async function highestFirst(
  db: Db,
  listed: SQL,
  figure: SQL,
  cursor?: string,
): Promise<{ id: string }[]> {
  const isBelowCursor = sql`(figure, id) < (select figure, id from ranked where id = ${cursor})`;
  const { rows } = await db.execute<{ id: string }>(sql`
    with ranked as materialized (select id, ${figure} as figure from ${videos} where ${listed})
    select id from ranked where ${cursor ? isBelowCursor : sql`true`}
    order by figure desc, id desc limit ${PAGE_LIMIT}`);
  return rows;
}

function figureOf(name: Figure, period: Period): SQL {
  const [rollUp, value] = FIGURES[name];
  return sql`(select ${value} ${daysOfVideo(rollUp, period)})`;
}

export async function listStudioVideos(
  ctx: Context,
  creatorId: string,
  period: Period,
  { sort = 'newest', cursor }: { sort?: VideoSort; cursor?: string } = {},
): Promise<Page<StudioVideo>> {
  const listed = isListed(creatorId, period);
  const { items, nextCursor } = pageOf(
    await (sort === 'newest'
      ? newestFirst(ctx.db, listed, cursor)
      : highestFirst(ctx.db, listed, figureOf(sort, period), cursor)),
  );
  const ids = items.map((video) => video.id);
  return { items: await loadStudioVideos(ctx, creatorId, period, ids), nextCursor };
}
