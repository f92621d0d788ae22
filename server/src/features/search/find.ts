import type { SearchPage, SearchResult, SearchType, User, Video } from '@bogosa/contract';
import { and, eq, isNotNull, not, or, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { holds, mayHold, type RelatedText, type Search, searchPage } from '../../platform/db';
import { isHiddenFrom, isSuspended, searchMembers, users } from '../accounts';
import { isOnSale, listProducts, products } from '../catalog';
import { listedFor, loadVideos, productTags, videos } from '../videos';

type Finder<Result> = (
  ctx: Context,
  viewerId: string,
  search: Search,
) => Promise<SearchPage<Result>>;

const videosTagging = (which: SQL | undefined): SQL => sql`
  select ${productTags.videoId} from ${productTags}
  join ${products} on ${products.id} = ${productTags.productId} where ${which}`;

const byItsProducts: RelatedText = {
  // The offset keeps it a look-up for each video, never a scan of every product.
  holds: (term) =>
    sql`exists (${videosTagging(
      and(eq(productTags.videoId, videos.id), holds(products.searchText, term), isOnSale),
    )} offset 0)`,
  idsThatMayHold: (term) => videosTagging(mayHold(products.searchText, [term])),
};

const findVideos: Finder<Video> = (ctx, viewerId, search) =>
  searchPage(
    ctx.db,
    { table: videos, where: listedFor(viewerId), related: byItsProducts },
    search,
    (ids) => loadVideos(ctx, viewerId, ids),
  );

/** A query finds shops as well. */
const findCreators: Finder<User> = (ctx, viewerId, search) =>
  searchMembers(
    ctx.db,
    and(
      search.q ? or(users.isCreator, isNotNull(users.shopName)) : users.isCreator,
      not(isHiddenFrom(viewerId, users.id)),
      not(isSuspended(users.id)),
    ),
    search,
  );

export const finders: Record<SearchType, Finder<SearchResult>> = {
  videos: findVideos,
  products: (ctx, viewerId, search) => listProducts(ctx.db, viewerId, search),
  creators: findCreators,
};
