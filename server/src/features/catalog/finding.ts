import {
  MINUTE_MS,
  type Product,
  PRODUCT_SORTS,
  type ProductSort,
  type SearchPage,
} from '@bogosa/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { type Db, PAGE_LIMIT, type RelatedText, type Search, searchPage } from '../../platform/db';
import { byShopName } from '../accounts';
import { loadProducts } from './reading';
import { isOnSale, LOWEST_PRICE } from './summaries';
import { products } from './tables';

const byItsShop: RelatedText = {
  holds: (term) => sql`${products.sellerId} in (${byShopName.idsThatMayHold(term)})`,
  idsThatMayHold: (term) =>
    sql`select ${products.id} from ${products} where ${byItsShop.holds(term)}`,
};

/** Each is a figure of a product's SKUs and holds. The lowest comes first. */
const RANKS: Record<ProductSort, SQL> = {
  sold: sql`sum(coalesce(held.units, 0) - skus.taken)`,
  earning: sql`-${LOWEST_PRICE}`,
  stock: sql`-sum(skus.stock)`,
  shop: sql`(select shop_key from users where id = products.seller_id)`,
};

/** Reads every match: an index on stock or sales would be rewritten by each purchase. */
async function sortedIds(
  db: Db,
  sort: ProductSort,
  which: SQL | undefined,
  { cursor, limit = PAGE_LIMIT }: { cursor?: string; limit?: number },
): Promise<{ id: string }[]> {
  const afterCursor = sql`where (rank, id) > (select rank, id from ranked where id = ${cursor})`;
  const { rows } = await db.execute<{ id: string }>(sql`
    with ranked as (
      select products.id, ${RANKS[sort]} as rank
      from products join skus on skus.product_id = products.id
        left join (select sku_id, sum(units) as units from stock_holds group by sku_id) held
          on held.sku_id = skus.id
      where ${which} group by products.id
    )
    select id from ranked ${cursor ? afterCursor : sql``} order by rank, id limit ${limit}`);
  return rows;
}

const LEADERS = 500;

/** The ids that lead the whole catalogue in an order, as of the last minute. */
export type Leaders = (sort: ProductSort) => Promise<string[]>;

export function createLeaders(db: Db): Leaders {
  const recent = new LRUCache<ProductSort, string[]>({
    max: PRODUCT_SORTS.length,
    ttl: MINUTE_MS,
    fetchMethod: async (sort) =>
      (await sortedIds(db, sort, isOnSale, { limit: LEADERS })).map(({ id }) => id),
  });
  return (sort) => recent.forceFetch(sort);
}

/** Sorts only the leaders, by their present figures. A small catalogue has no need to. */
async function pageOfLeaders(db: Db, sort: ProductSort, ids: string[], cursor?: string) {
  if (ids.length < LEADERS) return undefined;
  const isLeader = sql`${products.id} = any(${sql.param(ids)}::uuid[])`;
  const page = await sortedIds(db, sort, and(isOnSale, isLeader), { cursor });
  return page.length === PAGE_LIMIT ? page : undefined;
}

export function listProducts(
  db: Db,
  viewerId: string,
  { sellerId, sort, ...search }: Search & { sellerId?: string; sort?: ProductSort },
  leaders?: Leaders,
): Promise<SearchPage<Product>> {
  const { cursor } = search;
  const where = and(
    // Sellers are shown what an operator hid, so that it does not just vanish.
    sellerId === viewerId ? sql`${products.hiddenBy} is distinct from 'seller'` : isOnSale,
    sellerId ? eq(products.sellerId, sellerId) : undefined,
  );
  const sorted =
    sort &&
    (async (matches?: SQL) => {
      const ids = leaders && !sellerId && !matches ? await leaders(sort) : [];
      const page = await pageOfLeaders(db, sort, ids, cursor);
      return page ?? sortedIds(db, sort, and(where, matches), { cursor });
    });
  return searchPage(db, { table: products, where, related: byItsShop, sorted }, search, (ids) =>
    loadProducts(db, viewerId, ids),
  );
}
