import type { Page, Product, SearchResult, SearchType, User, Video } from '@bogosa/contract';
import { and, desc, not } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { containsText, olderThan, PAGE_LIMIT, pageOf } from '../../platform/db';
import { isHiddenFrom, presentUser, users } from '../accounts';
import { listProducts } from '../catalog';
import { listedFor, listVideos, videos } from '../videos';

interface Search {
  q?: string;
  cursor?: string;
}

type Finder<Result> = (ctx: Context, viewerId: string, search: Search) => Promise<Page<Result>>;

const findVideos: Finder<Video> = (ctx, viewerId, { q, cursor }) =>
  listVideos(
    ctx,
    viewerId,
    and(q ? containsText(videos.searchText, q) : undefined, listedFor(viewerId)),
    cursor,
  );

const findProducts: Finder<Product> = (ctx, viewerId, search) =>
  listProducts(ctx.db, viewerId, search);

const findCreators: Finder<User> = async (ctx, viewerId, { q, cursor }) => {
  const found = await ctx.db
    .select()
    .from(users)
    .where(
      and(
        users.isCreator,
        q ? containsText(users.searchText, q.replace(/^@(?=.)/, '')) : undefined,
        not(isHiddenFrom(viewerId, users.id)),
        olderThan(users.id, cursor),
      ),
    )
    .orderBy(desc(users.id))
    .limit(PAGE_LIMIT);
  return pageOf(found.map(presentUser));
};

export const finders: Record<SearchType, Finder<SearchResult>> = {
  videos: findVideos,
  products: findProducts,
  creators: findCreators,
};
