import type { api, ResponseOf } from '@bogosa/contract';
import { and, count, desc, eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { pageOf } from '../../platform/db';
import { isOnSale, products, skus } from '../catalog';
import { productTags, videos } from '../videos';
import type { Period } from './period';
import { loadStudioVideos } from './video-figures';

const canSell = sql`(${isOnSale} and exists (
  select from ${skus} where ${skus.productId} = ${products.id} and ${skus.stock} > 0))`;

/** The creator's videos with a tag whose product is sold out or withdrawn, however old they are. */
export async function listDeadTags(
  ctx: Context,
  creatorId: string,
  period: Period,
  cursor?: string,
): Promise<ResponseOf<typeof api.listDeadTags>> {
  const affected = await ctx.db
    .select({ id: videos.id, tags: count() })
    .from(videos)
    .innerJoin(productTags, eq(productTags.videoId, videos.id))
    .innerJoin(products, eq(products.id, productTags.productId))
    .where(
      and(eq(videos.creatorId, creatorId), eq(videos.status, 'published'), sql`not ${canSell}`),
    )
    .groupBy(videos.id)
    .orderBy(desc(videos.id));
  const { items, nextCursor } = pageOf(affected.filter(({ id }) => !cursor || id < cursor));
  return {
    items: await loadStudioVideos(
      ctx,
      creatorId,
      period,
      items.map(({ id }) => id),
    ),
    nextCursor,
    tagCount: affected.reduce((sum, { tags }) => sum + tags, 0),
  };
}
