import { type Page, SECOND_MS, type Video } from '@bogosa/contract';
import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import {
  inOrderOf,
  jsonObjectOf,
  type JsonRow,
  olderThan,
  PAGE_LIMIT,
  pageOf,
  onlyRow,
  preparedSql,
} from '../../platform/db';
import { isFollowing, users, userSummaryColumns } from '../accounts';
import { products, productSummaryJson, type ProductSummaryRow, summarizeProduct } from '../catalog';
import { renditionsOf, videoUrls } from './files';
import { likes, productTags, videos, videoStats } from './tables';
import { audience, listedFor, videoNotFound, visibleTo } from './visibility';

const taggedProducts = sql<ProductSummaryRow[] | null>`(
  select json_agg(${productSummaryJson} order by ${productTags.position})
  from ${productTags} join ${products} on ${products.id} = ${productTags.productId}
  where ${productTags.videoId} = ${videos.id})`;

const cardColumns = (viewerId: SQLWrapper) => ({
  id: videos.id,
  mediaId: videos.mediaId,
  caption: videos.caption,
  visibility: videos.visibility,
  status: videos.status,
  audience,
  failure: videos.failure,
  presetId: videos.presetId,
  recipeId: videos.recipeId,
  durationMs: videos.durationMs,
  hasSmallRendition: videos.hasSmallRendition,
  moments: videos.moments,
  premiereId: videos.premiereId,
  premiereEndsAt: videos.premiereEndsAt,
  createdAt: videos.createdAt,
  creator: jsonObjectOf(userSummaryColumns),
  tagged: taggedProducts,
  viewCount: videoStats.views,
  likeCount: videoStats.likes,
  commentCount: videoStats.comments,
  shareCount: videoStats.shares,
  isLiked: sql<boolean>`exists (select from ${likes} where ${likes.userId} = ${viewerId} and ${likes.videoId} = ${videos.id})`,
  isFollowed: isFollowing(viewerId, videos.creatorId),
});
type CardRow = JsonRow<ReturnType<typeof cardColumns>>;

// One JSON value, since that is read several times faster than as many rows of columns.
const findCards = preparedSql<{ ids: string[]; viewerId: string }, { cards: CardRow[] }>(
  ({ ids, viewerId }) => sql`
    select coalesce(json_agg(${jsonObjectOf(cardColumns(viewerId))}), '[]') as cards
    from ${videos}
    join ${users} on ${users.id} = ${videos.creatorId}
    join ${videoStats} on ${videoStats.videoId} = ${videos.id}
    where ${videos.id} = any(${ids}::uuid[]) and ${visibleTo(viewerId)}`,
);

function presentCard(ctx: Context, viewerId: string, row: CardRow): Video {
  const { tagged, premiereId } = row;
  const premiereEndsAt = row.premiereEndsAt && new Date(row.premiereEndsAt);
  // A withdrawn product has no chip, except for the creator, who may want to replace it.
  const shown = tagged?.filter((product) => product.isOnSale || row.creator.id === viewerId);
  const urls = videoUrls(ctx, viewerId, row);
  return {
    id: row.id,
    mediaId: row.mediaId,
    caption: row.caption,
    visibility: row.visibility,
    status: row.status,
    failure: row.failure,
    presetId: row.presetId,
    recipeId: row.recipeId,
    durationMs: row.durationMs,
    creator: row.creator,
    viewCount: row.viewCount,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    shareCount: row.shareCount,
    isLiked: row.isLiked,
    isFollowed: row.isFollowed,
    url: urls.url,
    coverUrl: urls.coverUrl,
    renditions: renditionsOf(urls, row.hasSmallRendition),
    creatorId: row.creator.id,
    durationSec: Math.round(row.durationMs / SECOND_MS),
    products: shown?.map(summarizeProduct) ?? [],
    moments: row.moments.filter(({ productId }) => shown?.some(({ id }) => id === productId)),
    premiere:
      premiereId && premiereEndsAt && premiereEndsAt > ctx.clock.now()
        ? { conversationId: premiereId, endsAt: premiereEndsAt.toISOString() }
        : null,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

/** The cards of those videos that the viewer may see, in the order given, read in one statement. */
export async function loadVideos(ctx: Context, viewerId: string, ids: string[]): Promise<Video[]> {
  if (ids.length === 0) return [];
  const { cards } = onlyRow(await findCards(ctx.db, { ids, viewerId }));
  return inOrderOf(ids, cards).map((row) => presentCard(ctx, viewerId, row));
}

export async function readVideo(ctx: Context, viewerId: string, id: string): Promise<Video> {
  const [video] = await loadVideos(ctx, viewerId, [id]);
  if (!video) throw videoNotFound();
  return video;
}

async function loadPage(
  ctx: Context,
  viewerId: string,
  rows: { id: string }[],
): Promise<Page<Video>> {
  const { items, nextCursor } = pageOf(rows);
  const ids = items.map((row) => row.id);
  return { items: await loadVideos(ctx, viewerId, ids), nextCursor };
}

/** A page of the visible videos that meet a condition on `videos`, newest first. */
export async function listVideos(
  ctx: Context,
  viewerId: string,
  condition: SQL | undefined,
  cursor?: string,
): Promise<Page<Video>> {
  const rows = await ctx.db
    .select({ id: videos.id })
    .from(videos)
    .where(and(condition, visibleTo(viewerId), olderThan(videos.id, cursor)))
    .orderBy(desc(videos.id))
    .limit(PAGE_LIMIT);
  return loadPage(ctx, viewerId, rows);
}

export function listMemberVideos(
  ctx: Context,
  viewerId: string,
  creatorId: string,
  cursor?: string,
): Promise<Page<Video>> {
  return listVideos(ctx, viewerId, eq(videos.creatorId, creatorId), cursor);
}

export async function listProductVideos(
  ctx: Context,
  viewerId: string,
  productId: string,
  cursor?: string,
): Promise<Page<Video>> {
  const rows = await ctx.db
    .select({ id: productTags.videoId })
    .from(productTags)
    .innerJoin(videos, eq(videos.id, productTags.videoId))
    .where(
      and(
        eq(productTags.productId, productId),
        listedFor(viewerId),
        olderThan(productTags.videoId, cursor),
      ),
    )
    .orderBy(desc(productTags.videoId))
    .limit(PAGE_LIMIT);
  return loadPage(ctx, viewerId, rows);
}
