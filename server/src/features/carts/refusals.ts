import {
  formatWon,
  limits,
  type LineProblem,
  type Localized,
  type Offer,
  type OfferedLine,
} from '@bogosa/contract';

import { Refusal } from '../../platform/refusal';

function invalidOption({ product: { id, title }, option }: OfferedLine): Refusal {
  const text = option
    ? { en: `${title} has no option "${option}"`, ko: `${title} 상품에 "${option}" 옵션이 없어요` }
    : { en: `Choose an option for ${title}`, ko: `${title} 상품의 옵션을 선택해 주세요` };
  return new Refusal(400, 'invalid_option', text, { productId: id, field: 'option' });
}

/** Tells the app which line to mark, and what its price and stock are now. */
export function lineRefusal(problem: LineProblem, line: OfferedLine, offer?: Offer): Refusal {
  const { product, option } = line;
  const { priceKrw, stock } = offer ?? product;
  const name = product.variants.length > 0 ? `${product.title} (${option})` : product.title;
  const conflict = (code: string, text: Localized): Refusal =>
    new Refusal(409, code, text, { productId: product.id, option, priceKrw, stock });

  switch (problem) {
    case 'optionGone':
      return invalidOption(line);
    case 'withdrawn':
      return conflict('product_withdrawn', {
        en: `${product.title} is no longer on sale`,
        ko: `${product.title} 상품은 더 이상 판매하지 않아요`,
      });
    case 'repriced':
      return conflict('price_changed', {
        en: `The price of ${name} is now ${formatWon(priceKrw)}`,
        ko: `${name} 가격이 바뀌었어요. 지금은 ${formatWon(priceKrw)}이에요`,
      });
    case 'soldOut':
    case 'short':
      return conflict(
        'out_of_stock',
        stock === 0
          ? { en: `${name} is sold out`, ko: `${name} 상품은 품절됐어요` }
          : { en: `Only ${stock} left of ${name}`, ko: `${name} 상품은 ${stock}개만 남았어요` },
      );
  }
}

export function cartFull(): Refusal {
  const { lines } = limits.checkout;
  return new Refusal(409, 'cart_full', {
    en: `Your cart holds up to ${lines} items. Remove one first`,
    ko: `장바구니에는 ${lines}개까지 담을 수 있어요. 다른 상품을 먼저 빼 주세요`,
  });
}
