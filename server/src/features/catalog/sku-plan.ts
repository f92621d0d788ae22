import { isDeepStrictEqual } from 'node:util';

import type { NewProduct, Offering, ProductEdit, VariantEdit } from '@bogosa/contract';

import { newId } from '../../platform/ids';
import { missingFigure, optionsChanged, pricedByOption, stockChanged } from './refusals';
import type { skus } from './tables';

export type SkuRow = Pick<
  typeof skus.$inferSelect,
  'id' | 'option' | 'priceKrw' | 'stock' | 'taken' | 'isMarkedSoldOut' | 'isRetired'
>;

export interface SkuChange {
  before?: SkuRow;
  after: SkuRow;
}

/** A product as it stands. One that is being listed has no SKUs. */
type Standing = Pick<Offering, 'options' | 'priceKrw' | 'stock'> & { skus: SkuRow[] };

export const UNLISTED: Standing = { options: [], priceKrw: 0, stock: 0, skus: [] };

type Entry = Omit<VariantEdit, 'option'> & { option: string | null };

export function optionsOf({ options, variants }: ProductEdit): string[] | undefined {
  return variants?.length ? variants.map(({ option }) => option) : options && [...new Set(options)];
}

/** What an edit asks of each SKU, whether it speaks of options or of the product as a whole. */
function entriesOf({ skus, ...now }: Standing, edit: ProductEdit): Entry[] {
  if (edit.variants?.length) return edit.variants;
  const { priceKrw, stock, stockSeen } = edit;
  if (stock !== undefined && skus.length > 0 && stockSeen !== now.stock)
    throw stockChanged(now.stock);
  if (edit.variants || skus.every((sku) => sku.option === null)) {
    return [{ option: null, priceKrw, stock, stockSeen }];
  }

  // Options with figures of their own can be restated as a whole, or all marked sold out.
  const isRestated =
    (priceKrw === undefined || priceKrw === now.priceKrw) &&
    (!stock || stock === now.stock) &&
    isDeepStrictEqual(edit.options ?? now.options, now.options);
  if (!isRestated) throw pricedByOption();
  return skus.map((sku) => ({
    option: sku.option,
    ...(stock === 0 && { stock, stockSeen: sku.stock }),
  }));
}

function apply(entry: Entry, before: SkuRow | undefined): SkuRow {
  const { option, priceKrw = before?.priceKrw, stock = before?.stock, stockSeen } = entry;
  if (priceKrw === undefined) throw missingFigure('priceKrw', option);
  if (stock === undefined) throw missingFigure('stock', option);
  const isCounted = entry.stock !== undefined;
  if (before && isCounted) {
    if (stockSeen === undefined) throw missingFigure('stockSeen', option);
    if (stockSeen !== before.stock) throw stockChanged(before.stock, option);
  }
  const isMarkedSoldOut = isCounted ? stock === 0 : Boolean(before?.isMarkedSoldOut);
  const { id = newId(), taken = 0 } = before ?? {};
  return { id, option, priceKrw, stock, taken, isMarkedSoldOut, isRetired: false };
}

/** What becomes of a product's SKUs under a listing or an edit. It refuses one that is stale. */
export function planSkus(standing: Standing, edit: ProductEdit): SkuChange[] {
  const isSeen = [edit.optionsSeen ?? standing.options, optionsOf(edit)].some((options) =>
    isDeepStrictEqual(options, standing.options),
  );
  if (!isSeen) throw optionsChanged();

  const unclaimed = new Map(standing.skus.map((sku) => [sku.option, sku]));
  const claim = (option: string | null | undefined): SkuRow | undefined => {
    if (option === undefined) return undefined;
    const sku = unclaimed.get(option);
    unclaimed.delete(option);
    return sku;
  };
  const entries = entriesOf(standing, edit);
  // Renames claim first, since a new option may take the name that one of them gives up.
  const renamed = entries.map((entry) => claim(entry.renamedFrom));
  const kept = entries.map((entry, place) => {
    const before = renamed[place] ?? claim(entry.option);
    return { before, after: apply(entry, before) };
  });
  const retired = [...unclaimed.values()].map((before) => ({
    before,
    after: { ...before, stock: 0, isRetired: true },
  }));
  return [...kept, ...retired];
}

/** A listing that was sent again, as an edit. Units ordered between the tries are not listed twice. */
export function relisting(given: NewProduct, skus: SkuRow[]): ProductEdit {
  const recount = (option: string | null, listed = 0): Pick<Entry, 'stock' | 'stockSeen'> => {
    const sku = skus.find((each) => each.option === option);
    const stock = Math.max(0, listed - (sku?.taken ?? 0));
    return { stock: stock === sku?.stock ? undefined : stock, stockSeen: sku?.stock };
  };
  return {
    ...given,
    ...recount(null, given.stock),
    stockSeen: skus.reduce((sum, { stock }) => sum + stock, 0),
    variants: (given.variants ?? []).map((variant) => ({
      ...variant,
      ...recount(variant.option, variant.stock),
    })),
  };
}
