import { formatWon, limits, type Localized } from '@bogosa/contract';

import { Refusal } from '../../platform/refusal';

interface ProductNow {
  id: string;
  title: string;
  priceKrw: number;
  stock: number;
}

/** Tells the app which line to mark, and what the product is like now. */
function aboutLine(code: string, product: ProductNow, text: Localized): Refusal {
  const { id: productId, priceKrw, stock } = product;
  return new Refusal(409, code, text, { productId, priceKrw, stock });
}

export function priceChanged(product: ProductNow): Refusal {
  const price = formatWon(product.priceKrw);
  return aboutLine('price_changed', product, {
    en: `The price of ${product.title} is now ${price}`,
    ko: `${product.title} 가격이 바뀌었어요. 지금은 ${price}이에요`,
  });
}

export function outOfStock(product: ProductNow): Refusal {
  const { title, stock } = product;
  const text =
    stock === 0
      ? { en: `${title} is sold out`, ko: `${title} 상품은 품절됐어요` }
      : { en: `Only ${stock} left of ${title}`, ko: `${title} 상품은 ${stock}개만 남았어요` };
  return aboutLine('out_of_stock', product, text);
}

export function productWithdrawn(product: ProductNow): Refusal {
  return aboutLine('product_withdrawn', product, {
    en: `${product.title} is no longer on sale`,
    ko: `${product.title} 상품은 더 이상 판매하지 않아요`,
  });
}

export function invalidOption({ id, title }: ProductNow, chosen: string | null): Refusal {
  const text = chosen
    ? { en: `${title} has no option "${chosen}"`, ko: `${title} 상품에 "${chosen}" 옵션이 없어요` }
    : { en: `Choose an option for ${title}`, ko: `${title} 상품의 옵션을 선택해 주세요` };
  return new Refusal(400, 'invalid_option', text, { productId: id, field: 'option' });
}

export function cartFull(): Refusal {
  const { lines } = limits.checkout;
  return new Refusal(409, 'cart_full', {
    en: `Your cart holds up to ${lines} items. Remove one first`,
    ko: `장바구니에는 ${lines}개까지 담을 수 있어요. 다른 상품을 먼저 빼 주세요`,
  });
}
