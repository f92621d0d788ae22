import type { Product } from '@bogosa/contract';
import { and, eq, or, sql } from 'drizzle-orm';

import { type Db, inOrderOf, isAmong, prepared, type Placeholders } from '../../platform/db';
import { notFound, type Refusal } from '../../platform/refusal';
import { users, userSummaryColumns } from '../accounts';
import { imageUrl } from '../media';
import { isOnSale, offeringColumns, presentOffering } from './summaries';
import { products } from './tables';

export function productNotFound(): Refusal {
  return notFound({ en: 'This product is no longer on sale', ko: '판매하지 않는 상품이에요' });
}

const holds = sql<NonNullable<Product['held']>>`to_json(array(
  select json_build_object('option', option, 'units', sum(units), 'isMarkedSoldOut', is_marked_sold_out)
  from skus join stock_holds on sku_id = skus.id
  where product_id = products.id and not is_retired group by skus.id))`;

const soldCount = sql<number>`(
  select sum(taken - (select coalesce(sum(units), 0) from stock_holds where sku_id = skus.id))::int
  from skus where product_id = products.id)`;

const selectProducts = (db: Db) =>
  db
    .select({
      ...offeringColumns,
      description: products.description,
      optionLabels: products.optionLabels,
      soldCount,
      held: holds,
      preferenceItemIds: products.preferenceItemIds,
      createdAt: products.createdAt,
      seller: {
        ...userSummaryColumns,
        shopName: sql<string>`coalesce(${users.shopName}, '')`,
        business: users.business,
      },
    })
    .from(products)
    .innerJoin(users, eq(users.id, products.sellerId));

type ProductRow = Awaited<ReturnType<typeof selectProducts>>[number];

function presentProduct(row: ProductRow, viewerId: string): Product {
  const { description, optionLabels, imageIds, preferenceItemIds, seller } = row;
  return {
    ...presentOffering(row),
    sellerId: seller.id,
    seller,
    description,
    optionLabels,
    images: imageIds.map(imageUrl),
    imageIds,
    preferenceItemIds,
    soldCount: row.soldCount,
    held: seller.id === viewerId ? row.held : undefined,
    createdAt: row.createdAt.toISOString(),
  };
}

const findProduct = prepared(
  (db, { id, viewerId }: Placeholders<{ id: string; viewerId: string }>) =>
    selectProducts(db).where(
      and(eq(products.id, id), or(isOnSale, eq(products.sellerId, viewerId))),
    ),
);

/** A withdrawn product is there for its seller alone. */
export async function readProduct(db: Db, viewerId: string, id: string): Promise<Product> {
  const [row] = await findProduct(db, { id, viewerId });
  if (!row) throw productNotFound();
  return presentProduct(row, viewerId);
}

const findProducts = prepared((db, { ids }: Placeholders<{ ids: string[] }>) =>
  selectProducts(db).where(isAmong(products.id, ids)),
);

/** The caller has checked that the viewer may see them. */
export async function loadProducts(db: Db, viewerId: string, ids: string[]): Promise<Product[]> {
  return inOrderOf(ids, await findProducts(db, { ids })).map((row) =>
    presentProduct(row, viewerId),
  );
}
