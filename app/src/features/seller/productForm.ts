import {
  limits,
  newProductSchema,
  optionField,
  optionLabelField,
  parseWon,
  plainText,
  priceField,
  stockField,
  type Product,
} from '@bogosa/contract';
import * as yup from 'yup';
import { gridOf, listsOf, type OptionLists } from './optionGrid';

const UNREADABLE_PRICE = {
  en: 'Enter whole won, such as 12,900',
  ko: '12,900처럼 원 단위로 입력해 주세요',
};
const UNREADABLE_STOCK = {
  en: 'Enter a number of units, such as 20',
  ko: '20처럼 수량을 숫자로 입력해 주세요',
};

const TYPED_UNITS = /^(\d+|\d{1,3}(?:,\d{3})+)\s*개?$/;

function parseUnits(typed: string): number | null {
  const digits = TYPED_UNITS.exec(plainText(typed).trim())?.[1];
  return digits === undefined ? null : Number(digits.replaceAll(',', ''));
}

/** Blank is missing, and NaN is yup's sign of the wrong type. */
const readWith =
  (parse: (typed: string) => number | null) =>
  (typed: unknown): unknown => {
    if (typeof typed !== 'string') return typed;
    return typed.trim() === '' ? undefined : (parse(typed) ?? NaN);
  };

const figuresSchema = yup.object({
  priceKrw: priceField.transform(readWith(parseWon)).typeError(UNREADABLE_PRICE).required(),
  stock: stockField.transform(readWith(parseUnits)).typeError(UNREADABLE_STOCK).required(),
  /** Sends a stock of 0 even if it was 0 already, which keeps held units off sale. */
  isMarkedSoldOut: yup.boolean(),
});
export type Figures = yup.InferType<typeof figuresSchema>;
export type Figure = 'priceKrw' | 'stock';

const detailsSchema = newProductSchema.pick(['title', 'description', 'preferenceItemIds']);

/** The key of the figures of a product whose options share them, or that has no options. */
export const SHARED = 'shared';

interface ProductValues<Row> extends yup.InferType<typeof detailsSchema> {
  lists: OptionLists;
  /** What each of the lists is, for buyers to read above it. */
  labels: string[];
  isShared: boolean;
  /** By the key of a grid row. */
  figures: Record<string, Row>;
}
export type CheckedProduct = ProductValues<Figures>;
export type TypedProduct = ProductValues<Record<Figure, string> & { isMarkedSoldOut?: boolean }>;

/** A row of price and stock. Its option is null where there is only the one. */
export interface FiguresRow {
  key: string;
  option: string | null;
}

export function rowsOf({
  lists,
  isShared,
}: Pick<TypedProduct, 'lists' | 'isShared'>): FiguresRow[] {
  const grid = isShared ? [] : gridOf(lists);
  return grid.length > 0 ? grid : [{ key: SHARED, option: null }];
}

function checkGrid(
  lists: OptionLists,
  { createError }: yup.TestContext,
): true | yup.ValidationError {
  const options = gridOf(lists).map(({ option }) => option);
  const { options: most, option: longest } = limits.product;
  const refuse = (en: string, ko: string): yup.ValidationError =>
    createError({ message: { en, ko } });
  const repeated = options.find((option, place) => options.indexOf(option) < place);
  const unfit = options.find((option) => !optionField.isValidSync(option));
  if (options.length > most) {
    return refuse(
      `That makes ${options.length} options. A product can have ${most}`,
      `옵션이 ${options.length}개가 돼요. ${most}개까지 만들 수 있어요`,
    );
  }
  if (repeated) return refuse(`"${repeated}" is there twice`, `"${repeated}" 옵션이 두 번 있어요`);
  if (!unfit) return true;
  return refuse(
    `Shorten "${unfit}" to ${longest} characters`,
    `"${unfit}" 옵션을 ${longest}자 이내로 줄여 주세요`,
  );
}

/** The contract's rules, over the rows that the form shows. Photos are kept beside the form. */
export function productFormSchema(typed: TypedProduct): yup.ObjectSchema<CheckedProduct> {
  return detailsSchema.shape({
    lists: yup.mixed<OptionLists>().required().test(checkGrid),
    labels: yup.array(optionLabelField).required(),
    isShared: yup.boolean().required(),
    figures: yup.object(Object.fromEntries(rowsOf(typed).map(({ key }) => [key, figuresSchema]))),
  });
}

/** A product's own figures for `null`, and a variant's for its option. */
export function figuresOf(product: Product, option: string | null): Figures | undefined {
  if (option === null) return product;
  return product.variants.find((variant) => variant.option === option);
}

/** A list that is still empty is offered a usual label that the other does not have. */
function labelsOf(lists: OptionLists, saved: string[], usual: string[]): string[] {
  const spare = usual.filter((label) => !saved.includes(label));
  return lists.map(
    (names, place) => (names.length > 0 ? saved[place] : (spare[place] ?? spare[0])) ?? '',
  );
}

export function toTyped(product?: Product, usualLabels: string[] = []): TypedProduct {
  const { title = '', description = '', preferenceItemIds = [], options = [] } = product ?? {};
  const layout = {
    lists: listsOf(options),
    isShared: options.length > 0 && product?.variants.length === 0,
  };
  const figures = rowsOf(layout).map(({ key, option }) => {
    const { priceKrw, stock } = (product && figuresOf(product, option)) ?? {};
    return [key, { priceKrw: priceKrw?.toLocaleString('en-US') ?? '', stock: String(stock ?? '') }];
  });
  const labels = labelsOf(layout.lists, product?.optionLabels ?? [], usualLabels);
  return {
    title,
    description,
    preferenceItemIds,
    ...layout,
    labels,
    figures: Object.fromEntries(figures),
  };
}
