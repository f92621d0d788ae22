import type { StudioVideo } from '@bogosa/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { preparedSql } from '../../platform/db';
import { videoDays } from '../activity';
import { productSummaryJson, type ProductSummaryRow, products, summarizeProduct } from '../catalog';
import { videoSaleDays } from '../ledger';
import { type Audience, audience, productTags, type VideoRow, videos, videoUrls } from '../videos';
import { metricsOf, type Period, salesSums, type Sums, viewingSums, within } from './period';

/** The end of a subquery over one roll-up's rows for the outer query's video. */
export function daysOfVideo(rollUp: SQLWrapper, period: Period<string | SQLWrapper>): SQL {
  return sql`from ${rollUp} where video_id = ${videos.id} and ${within(period)}`;
}

type FiguresRow = Sums &
  Pick<VideoRow, 'id' | 'caption' | 'status' | 'visibility'> & {
    audience: Audience;
    createdAtMs: number;
    tagged: ProductSummaryRow[] | null;
  };

const findFigures = preparedSql<Period & { creatorId: string; ids: string[] }, FiguresRow>(
  (given) => sql`
    select id, caption, status, visibility, ${audience} as audience, viewing.*, sales.*,
      (extract(epoch from created_at) * 1000)::bigint as "createdAtMs",
      (select json_agg(${productSummaryJson} order by position)
        from ${productTags} join ${products} on ${products.id} = product_id
        where video_id = ${videos.id}) as tagged
    from unnest(${given.ids}::uuid[]) with ordinality as wanted(id, place) join ${videos} using (id),
      lateral (select ${viewingSums} ${daysOfVideo(videoDays, given)}) as viewing,
      lateral (select ${salesSums} ${daysOfVideo(videoSaleDays, given)}) as sales
    where creator_id = ${given.creatorId}
    order by place`,
);

/** Those of the videos that are the creator's, in the order given. Withdrawn tags are kept. */
export async function loadStudioVideos(
  ctx: Context,
  creatorId: string,
  period: Period,
  ids: string[],
): Promise<StudioVideo[]> {
  const rows = await findFigures(ctx.db, { creatorId, ids, ...period });
  return rows.map((row) => ({
    id: row.id,
    caption: row.caption,
    coverUrl: videoUrls(ctx, creatorId, row).coverUrl,
    visibility: row.visibility,
    isRemoved: row.status === 'removed',
    products: row.tagged?.map(summarizeProduct) ?? [],
    createdAt: new Date(row.createdAtMs).toISOString(),
    ...metricsOf(row),
  }));
}
