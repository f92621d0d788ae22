import type { Page, Product, Video } from '@bogosa/contract';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Context } from '../../platform/context';
import { type Db, PAGE_LIMIT, pageOf } from '../../platform/db';
import { isOnSale, loadProducts, products } from '../catalog';
import { likes, listedFor, loadVideos, videos } from '../videos';
import type { ProductMarks } from './tables';

const before = (seq: PgColumn, cursor?: string): SQL | undefined =>
  cursor ? lt(seq, Number(cursor)) : undefined;

async function loadPage<Item>(
  entries: { itemId: string; seq: number }[],
  load: (ids: string[]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const { items, nextCursor } = pageOf(
    entries.map(({ itemId, seq }) => ({ itemId, id: String(seq) })),
  );
  return { items: await load(items.map(({ itemId }) => itemId)), nextCursor };
}

export async function listLikedVideos(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Video>> {
  const entries = await ctx.db
    .select({ itemId: likes.videoId, seq: likes.seq })
    .from(likes)
    .innerJoin(videos, eq(videos.id, likes.videoId))
    .where(and(eq(likes.userId, userId), listedFor(userId), before(likes.seq, cursor)))
    .orderBy(desc(likes.seq))
    .limit(PAGE_LIMIT);
  return loadPage(entries, (ids) => loadVideos(ctx, userId, ids));
}

export async function listMarkedProducts(
  db: Db,
  marks: ProductMarks,
  userId: string,
  cursor?: string,
): Promise<Page<Product>> {
  const entries = await db
    .select({ itemId: marks.productId, seq: marks.seq })
    .from(marks)
    .innerJoin(products, eq(products.id, marks.productId))
    .where(and(eq(marks.userId, userId), isOnSale, before(marks.seq, cursor)))
    .orderBy(desc(marks.seq))
    .limit(PAGE_LIMIT);
  return loadPage(entries, (ids) => loadProducts(db, userId, ids));
}
