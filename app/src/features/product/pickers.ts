import { offerFor, optionNamed, partsOf, type Offering } from '@bogosa/contract';

export interface PickerValue {
  name: string;
  isSoldOut: boolean;
  /** Given where the picker's values differ in price, once the parts above it are chosen. */
  price?: { priceKrw: number; hasPriceRange: boolean };
}

/** The choice of one part of an option, such as its colour. */
export interface Picker {
  values: PickerValue[];
  chosen: string | undefined;
}

type Picks = readonly (string | undefined)[];

/** Each picker shows what can be had with the choices above it, so none is ever a dead end. */
export function pickersFor(product: Offering, picks: Picks): Picker[] {
  const all = partsOf(product.options);
  let fitting = all;
  let isNext = true;
  return (all[0] ?? []).map((_, place) => {
    const names = [...new Set(all.flatMap((parts) => parts[place] ?? []))];
    const pricesOnSale = (name: string): number[] =>
      fitting
        .filter((parts) => parts[place] === name)
        .flatMap((parts) => offerFor(product, optionNamed(parts)) ?? [])
        .flatMap(({ priceKrw, stock }) => (stock > 0 ? priceKrw : []));
    const priced = names.map((name) => ({ name, prices: pricesOnSale(name) }));
    const lowest = priced.flatMap(({ prices }) => (prices.length > 0 ? Math.min(...prices) : []));
    const differs = isNext && new Set(lowest).size > 1;

    const values = priced.map(({ name, prices }): PickerValue => {
      if (prices.length === 0 || !differs) return { name, isSoldOut: prices.length === 0 };
      const price = { priceKrw: Math.min(...prices), hasPriceRange: new Set(prices).size > 1 };
      return { name, isSoldOut: false, price };
    });
    const chosen = names.find((name) => name === picks[place] || names.length === 1);
    if (chosen !== undefined) fitting = fitting.filter((parts) => parts[place] === chosen);
    isNext &&= chosen !== undefined;
    return { values, chosen };
  });
}

/** Null until every part is chosen, and for a product with no options. */
export function optionChosenIn(pickers: Picker[]): string | null {
  const parts = pickers.flatMap(({ chosen }) => chosen ?? []);
  return parts.length > 0 && parts.length === pickers.length ? optionNamed(parts) : null;
}
