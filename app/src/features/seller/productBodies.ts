import {
  type NewProduct,
  type Product,
  type ProductEdit,
  type Submission,
  tidyText,
  type VariantEdit,
} from '@bogosa/contract';
import { gridOf, listsOf, originOf } from './optionGrid';
import {
  figuresOf,
  rowsOf,
  type CheckedProduct,
  type Figures,
  type FiguresRow,
} from './productForm';

interface Row extends FiguresRow, Figures {
  /** The saved option that it carries on: null for shared figures, and missing for a new row. */
  origin: string | null | undefined;
}

/** Each saved figure is also a field of its own, so that it counts as changed only if edited. */
export interface ProductFields extends Pick<
  NewProduct,
  'title' | 'description' | 'imageIds' | 'preferenceItemIds' | 'optionLabels'
> {
  options: string[];
  rows: Row[];
  [figure: `${'price' | 'stock'} of ${string}`]: unknown;
}

export function toFields(
  checked: CheckedProduct,
  imageIds: string[],
  saved?: Product,
): ProductFields {
  const { title, description, preferenceItemIds, lists, labels, figures } = checked;
  const grid = gridOf(lists);
  const savedGrid = gridOf(listsOf(saved?.variants.map(({ option }) => option) ?? []));
  const sharedOrigin = savedGrid.length === 0 ? null : undefined;
  const rows = rowsOf(checked).flatMap(({ key, option }): Row | [] => {
    const origin = option === null ? sharedOrigin : originOf({ key, option }, grid, savedGrid);
    return figures[key] ? { ...figures[key], key, option, origin } : [];
  });
  const options = grid.map(({ option }) => option);
  const optionLabels = labels.filter((_, place) => lists[place]?.some((name) => tidyText(name)));
  const details = { title, description, preferenceItemIds, imageIds, optionLabels };
  const fields: ProductFields = { ...details, options, rows };
  for (const { origin, priceKrw, stock, isMarkedSoldOut } of rows) {
    fields[`price of ${origin}`] = priceKrw;
    fields[`stock of ${origin}`] = isMarkedSoldOut && stock === 0 ? 'sold out' : stock;
  }
  return fields;
}

export function toNewProduct(fields: ProductFields): NewProduct {
  const { title, description, imageIds, preferenceItemIds, optionLabels, options, rows } = fields;
  const details = { title, description, imageIds, preferenceItemIds, optionLabels };
  const variants = rows.flatMap(({ option, priceKrw, stock }) =>
    option === null ? [] : { option, priceKrw, stock },
  );
  if (variants.length > 0) return { ...details, variants };
  return { ...details, options, priceKrw: rows[0]?.priceKrw, stock: rows[0]?.stock };
}

type Attempt = Pick<Submission<ProductFields>, 'values' | 'changes'>;

function isEdited({ changes }: Attempt, { origin }: Row, figure: 'price' | 'stock'): boolean {
  return origin === undefined || `${figure} of ${origin}` in changes;
}

/** A row may be there under its new name already, if the reply to an earlier try was lost. */
function stockIn(product: Product, row: Row): number {
  return (figuresOf(product, row.origin ?? row.option) ?? figuresOf(product, row.option) ?? row)
    .stock;
}

/** Untouched stock is left out, so that a sale made meanwhile neither fails the edit nor is undone. */
export function toEdit(attempt: Attempt, opened: Product, seen: Product): ProductEdit {
  const { title, description, imageIds, preferenceItemIds, optionLabels, options, rows } =
    attempt.changes;
  const details = { title, description, imageIds, preferenceItemIds, optionLabels };
  if (!options && !rows) return details;

  const edited = (row: Row): Omit<VariantEdit, 'option'> => ({
    ...(isEdited(attempt, row, 'price') && { priceKrw: row.priceKrw }),
    ...(isEdited(attempt, row, 'stock') && { stock: row.stock, stockSeen: stockIn(seen, row) }),
  });
  const optionsSeen = opened.options;
  const shared = attempt.values.rows.find(({ option }) => option === null);
  if (shared?.origin === null) {
    return { ...details, ...edited(shared), ...(options && { options, optionsSeen }) };
  }
  const variants = attempt.values.rows.flatMap((row) => {
    const { option, origin } = row;
    const renamedFrom = origin && origin !== option ? origin : undefined;
    return option === null ? [] : { option, renamedFrom, ...edited(row) };
  });
  const sharing = shared && { ...edited(shared), options: attempt.values.options };
  return { ...details, ...sharing, variants, optionsSeen };
}

/** The edited stocks that have moved since the seller saw them, with what they are now. */
export function movedStocks(
  attempt: Attempt,
  seen: Product,
  now: Product,
): { key: string; stock: number }[] {
  return attempt.values.rows
    .filter((row) => isEdited(attempt, row, 'stock'))
    .filter((row) => ![stockIn(seen, row), row.stock].includes(stockIn(now, row)))
    .map((row) => ({ key: row.key, stock: stockIn(now, row) }));
}
