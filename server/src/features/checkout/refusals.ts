import { formatWon, limits, type Localized, type OrderStatus } from '@bogosa/contract';

import { notFound, Refusal } from '../../platform/refusal';

interface ProductNow {
  id: string;
  title: string;
  priceKrw: number;
  stock: number;
}

export function orderNotFound(): Refusal {
  return notFound({ en: "We couldn't find that order", ko: '주문을 찾을 수 없어요' });
}

export function checkoutNotFound(): Refusal {
  return notFound({ en: "We couldn't find that checkout", ko: '주문을 찾을 수 없어요' });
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

export function keyReused(): Refusal {
  return new Refusal(409, 'idempotency_key_reused', {
    en: 'That Idempotency-Key was used for a different order',
    ko: '다른 주문에 이미 사용한 Idempotency-Key예요',
  });
}

export function tooManyPending(): Refusal {
  const { pending } = limits.checkout;
  return new Refusal(409, 'too_many_pending', {
    en: `You have ${pending} orders waiting for payment. Pay for one, or let it expire`,
    ko: `결제를 기다리는 주문이 ${pending}건 있어요. 먼저 결제하거나 만료된 뒤에 주문해 주세요`,
  });
}

export function unknownPayment(): Refusal {
  return new Refusal(400, 'unknown_payment', {
    en: "That payment doesn't belong to this checkout",
    ko: '이 주문의 결제가 아니에요',
  });
}

export function providerUnavailable(): Refusal {
  return new Refusal(503, 'provider_unavailable', {
    en: "We couldn't check your payment yet. Your order is kept, so try again in a moment",
    ko: '아직 결제를 확인하지 못했어요. 주문은 그대로 있으니 잠시 후 다시 시도해 주세요',
  });
}

export function badSignature(): Refusal {
  return new Refusal(400, 'bad_signature', {
    en: "The callback's signature is not valid",
    ko: '콜백 서명이 올바르지 않아요',
  });
}

export function testPaymentsOff(): Refusal {
  return notFound({
    en: "This shop doesn't take test payments",
    ko: '이 서버에서는 테스트 결제를 쓸 수 없어요',
  });
}

const ONLY: Record<'buyer' | 'seller', Localized> = {
  buyer: { en: 'Only the buyer can do that', ko: '구매자만 할 수 있어요' },
  seller: { en: 'Only the seller can do that', ko: '판매자만 할 수 있어요' },
};

export function onlyFor(party: keyof typeof ONLY): Refusal {
  return new Refusal(403, `not_the_${party}`, ONLY[party]);
}

const WHERE_IT_STANDS: Record<OrderStatus, Localized> = {
  pending_payment: { en: "This order hasn't been paid for", ko: '아직 결제하지 않은 주문이에요' },
  paid: { en: "This order hasn't shipped yet", ko: '아직 발송되지 않은 주문이에요' },
  shipped: { en: 'This order has already shipped', ko: '이미 발송된 주문이에요' },
  delivered: { en: 'This order has been delivered', ko: '이미 배송이 끝난 주문이에요' },
  cancelled: { en: 'This order was cancelled', ko: '취소된 주문이에요' },
  refunded: { en: 'This order was cancelled and refunded', ko: '취소되어 환불된 주문이에요' },
};

export function wrongStatus(orderStatus: OrderStatus): Refusal {
  return new Refusal(409, 'wrong_status', WHERE_IT_STANDS[orderStatus], { orderStatus });
}

export function refundNotOwed(): Refusal {
  return notFound({ en: 'That refund is no longer owed', ko: '이미 처리된 환불이에요' });
}
