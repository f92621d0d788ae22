import {
  newProductSchema,
  optionField,
  parseWon,
  priceField,
  stockField,
  type NewProduct,
  type Product,
  type ProductEdit,
} from '@bogosa/contract';
import * as yup from 'yup';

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
  const digits = TYPED_UNITS.exec(typed.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits.replaceAll(',', ''));
}

/** Blank is missing, and NaN is yup's sign of the wrong type. */
const readWith =
  (parse: (typed: string) => number | null) =>
  (typed: unknown): unknown => {
    if (typeof typed !== 'string') return typed;
    return typed.trim() === '' ? undefined : (parse(typed) ?? NaN);
  };

/** The contract's rules, over figures as they are typed. Photos are kept beside the form. */
export const productFormSchema = newProductSchema.omit(['imageIds', 'variants']).shape({
  priceKrw: priceField.transform(readWith(parseWon)).typeError(UNREADABLE_PRICE).required(),
  stock: stockField.transform(readWith(parseUnits)).typeError(UNREADABLE_STOCK).required(),
  options: yup.array(yup.object({ name: optionField.defined() })).required(),
});

export type CheckedProduct = yup.InferType<typeof productFormSchema>;
export type TypedProduct = Omit<CheckedProduct, 'priceKrw' | 'stock'> &
  Record<'priceKrw' | 'stock', string | number>;

export function toTyped(product?: Product): TypedProduct {
  return {
    title: product?.title ?? '',
    description: product?.description ?? '',
    priceKrw: product?.priceKrw.toLocaleString('en-US') ?? '',
    stock: String(product?.stock ?? ''),
    options: product?.options.map((name) => ({ name })) ?? [],
    preferenceItemIds: product?.preferenceItemIds ?? [],
  };
}

export function toNewProduct(checked: CheckedProduct, imageIds: string[]): NewProduct {
  return { ...checked, imageIds, options: checked.options.map(({ name }) => name).filter(Boolean) };
}

/** Untouched stock is left out, so that a sale made meanwhile neither fails the edit nor is undone. */
export function toEdit({ stock, ...rest }: NewProduct, stockSeen: number): ProductEdit {
  return stock === stockSeen ? rest : { ...rest, stock, stockSeen };
}
