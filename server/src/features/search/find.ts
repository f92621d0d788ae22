import type { Page, Product, SearchResult, SearchType, User, Video } from '@bogosa/contract';
import { and, desc, not } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { olderThan, PAGE_LIMIT, pageOf, type Search, searchPage } from '../../platform/db';
import { isHiddenFrom, presentUser, users } from '../accounts';
import { listProducts } from '../catalog';
import { listedFor, listVideos, videos } from '../videos';

type Finder<Result> = (ctx: Context, viewerId: string, search: Search) => Promise<Page<Result>>;

const findVideos: Finder<Video> = (ctx, viewerId, search) =>
  searchPage(videos, search, (matches) =>
    listVideos(ctx, viewerId, and(matches, listedFor(viewerId)), search.cursor),
  );

const findProducts: Finder<Product> = (ctx, viewerId, search) =>
  listProducts(ctx.db, viewerId, search);

const findCreators: Finder<User> = (ctx, viewerId, { q, cursor }) =>
  searchPage(users, { q: q?.replace(/^@(?=.)/, ''), cursor }, async (matches) => {
    const found = await ctx.db
      .select()
      .from(users)
      .where(
        and(
          users.isCreator,
          matches,
          not(isHiddenFrom(viewerId, users.id)),
          olderThan(users.id, cursor),
        ),
      )
      .orderBy(desc(users.id))
      .limit(PAGE_LIMIT);
    return pageOf(found.map(presentUser));
  });

export const finders: Record<SearchType, Finder<SearchResult>> = {
  videos: findVideos,
  products: findProducts,
  creators: findCreators,
};
