import type { Page, Product, ProductStatus, ProductSummary } from '@bogosa/contract';
import { and, desc, eq, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import {
  type Db,
  olderThan,
  PAGE_LIMIT,
  pageOf,
  prepared,
  type Search,
  searchPage,
  type Slots,
} from '../../platform/db';
import { notFound, type Refusal } from '../../platform/refusal';
import { users, userSummaryColumns } from '../accounts';
import { imageUrl } from '../media';
import { products } from './tables';

/** The columns that `summarizeProduct` needs, for other features' joins. */
export const productSummaryColumns = {
  id: products.id,
  title: products.title,
  priceKrw: products.priceKrw,
  stock: products.stock,
  imageIds: products.imageIds,
  hiddenBy: products.hiddenBy,
};
export type ProductSummaryRow = Pick<
  typeof products.$inferSelect,
  keyof typeof productSummaryColumns
>;

/** The same columns as one JSON object, for subqueries that gather several products. */
export const productSummaryJson: SQL<ProductSummaryRow> = sql`json_build_object(${sql.join(
  Object.entries(productSummaryColumns).map(([name, column]) => sql`'${sql.raw(name)}', ${column}`),
  sql`, `,
)})`;

function statusOf({ hiddenBy, stock }: ProductSummaryRow): ProductStatus {
  if (hiddenBy) return 'hidden';
  return stock > 0 ? 'active' : 'soldout';
}

export function summarizeProduct(row: ProductSummaryRow): ProductSummary {
  const { id, title, priceKrw, stock, imageIds } = row;
  const cover = imageIds[0];
  return {
    id,
    title,
    priceKrw,
    stock,
    status: statusOf(row),
    imageUrl: cover ? imageUrl(cover) : null,
  };
}

export function productNotFound(): Refusal {
  return notFound({ en: 'This product is no longer on sale', ko: '판매하지 않는 상품이에요' });
}

const selectProducts = (db: Db) =>
  db
    .select({
      ...productSummaryColumns,
      description: products.description,
      options: products.options,
      preferenceItemIds: products.preferenceItemIds,
      createdAt: products.createdAt,
      seller: { ...userSummaryColumns, shopName: sql<string>`coalesce(${users.shopName}, '')` },
    })
    .from(products)
    .innerJoin(users, eq(users.id, products.sellerId));

function presentProduct(row: Awaited<ReturnType<typeof selectProducts>>[number]): Product {
  const { description, imageIds, options, preferenceItemIds, seller } = row;
  return {
    ...summarizeProduct(row),
    sellerId: seller.id,
    seller,
    description,
    images: imageIds.map(imageUrl),
    imageIds,
    options,
    preferenceItemIds,
    createdAt: row.createdAt.toISOString(),
  };
}

const isOnSale = isNull(products.hiddenBy);

const findProduct = prepared((db, { id, viewerId }: Slots<{ id: string; viewerId: string }>) =>
  selectProducts(db).where(and(eq(products.id, id), or(isOnSale, eq(products.sellerId, viewerId)))),
);

/** A withdrawn product is there for its seller alone. */
export async function readProduct(db: Db, viewerId: string, id: string): Promise<Product> {
  const [row] = await findProduct(db, { id, viewerId });
  if (!row) throw productNotFound();
  return presentProduct(row);
}

export function listProducts(
  db: Db,
  viewerId: string,
  { sellerId, ...search }: Search & { sellerId?: string },
): Promise<Page<Product>> {
  return searchPage(products, search, async (matches) => {
    const rows = await selectProducts(db)
      .where(
        and(
          // Sellers are shown what an operator hid, so that it does not just vanish.
          sellerId === viewerId ? or(isOnSale, ne(products.hiddenBy, 'seller')) : isOnSale,
          sellerId ? eq(products.sellerId, sellerId) : undefined,
          matches,
          olderThan(products.id, search.cursor),
        ),
      )
      .orderBy(desc(products.id))
      .limit(PAGE_LIMIT);
    return pageOf(rows.map(presentProduct));
  });
}
