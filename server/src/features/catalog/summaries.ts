import { type Offering, type ProductStatus, type ProductSummary, tidyText } from '@bogosa/contract';
import { type SQL, sql } from 'drizzle-orm';

import { jsonObjectOf, onlyRow } from '../../platform/db';
import { isSuspended } from '../accounts';
import { imageUrl } from '../media';
import { products, type skus } from './tables';

type ProductRow = typeof products.$inferSelect;
type Figures = Pick<ProductSummary, 'priceKrw' | 'hasPriceRange' | 'stock'>;
export type Sku = Pick<
  typeof skus.$inferSelect,
  'id' | 'option' | 'priceKrw' | 'stock' | 'revision'
>;

/** Not withdrawn, and its seller is not suspended. */
export const isOnSale: SQL<boolean> = sql`(${products.hiddenBy} is null and not ${isSuspended(products.sellerId)})`;

const OF_PRODUCT = sql`from skus where skus.product_id = products.id and not skus.is_retired`;

/** The price of a sold-out option counts only once all are sold out. */
const priceOnSale = (pick: SQL): SQL =>
  sql`coalesce(${pick}(skus.price_krw) filter (where skus.stock > 0),
    ${pick}(skus.price_krw) filter (where not skus.is_retired))`;
export const LOWEST_PRICE: SQL = priceOnSale(sql`min`);

const figures = sql<Figures>`(
  select json_build_object('stock', sum(skus.stock), 'priceKrw', ${LOWEST_PRICE},
    'hasPriceRange', ${LOWEST_PRICE} < ${priceOnSale(sql`max`)})
  ${OF_PRODUCT})`;

/** The columns that `summarizeProduct` needs, for other features' joins. */
export const productSummaryColumns = {
  id: products.id,
  title: products.title,
  imageIds: products.imageIds,
  isOnSale,
  figures,
};
export type ProductSummaryRow = Pick<ProductRow, 'id' | 'title' | 'imageIds'> & {
  isOnSale: boolean;
  figures: Figures;
};

/** The same columns as one JSON object, for subqueries that gather several products. */
export const productSummaryJson: SQL<ProductSummaryRow> = jsonObjectOf(productSummaryColumns);

function statusOf(row: ProductSummaryRow): ProductStatus {
  if (!row.isOnSale) return 'hidden';
  return row.figures.stock > 0 ? 'active' : 'soldout';
}

export function summarizeProduct(row: ProductSummaryRow): ProductSummary {
  const cover = row.imageIds[0];
  return {
    id: row.id,
    title: row.title,
    ...row.figures,
    status: statusOf(row),
    imageUrl: cover ? imageUrl(cover) : null,
  };
}

/** The columns that `presentOffering` needs. */
export const offeringColumns = {
  ...productSummaryColumns,
  options: products.options,
  skus: sql<Sku[]>`to_json(array(
    select json_build_object('id', skus.id, 'option', skus.option, 'priceKrw', skus.price_krw,
      'stock', skus.stock, 'revision', skus.revision)
    ${OF_PRODUCT} order by array_position(products.options, skus.option)))`,
};
type OfferingRow = ProductSummaryRow & { options: string[]; skus: Sku[] };

export function presentOffering(row: OfferingRow): Offering {
  const variants = row.skus.flatMap(({ option, priceKrw, stock }) =>
    option === null ? [] : { option, priceKrw, stock },
  );
  // A line's option arrives tidied, and one stored long ago may still hold invisible marks.
  const options = row.options.map((option) => tidyText(option)).filter(Boolean);
  return { options, variants, ...summarizeProduct(row) };
}

/** The SKU behind an option that the product offers. */
export function skuFor(row: OfferingRow, option: string | null): Sku {
  return onlyRow(row.skus.filter((sku) => sku.option === null || sku.option === option));
}
