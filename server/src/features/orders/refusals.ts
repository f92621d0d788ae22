import { limits, type Localized, type OrderStatus } from '@bogosa/contract';

import { notFound, Refusal } from '../../platform/refusal';

export function orderNotFound(): Refusal {
  return notFound({ en: "We couldn't find that order", ko: '주문을 찾을 수 없어요' });
}

export function checkoutNotFound(): Refusal {
  return notFound({ en: "We couldn't find that checkout", ko: '주문을 찾을 수 없어요' });
}

export function keyReused(): Refusal {
  return new Refusal(409, 'idempotency_key_reused', {
    en: 'That Idempotency-Key was used for a different request',
    ko: '다른 요청에 이미 사용한 Idempotency-Key예요',
  });
}

export function tooManyPending(): Refusal {
  const { pending } = limits.checkout;
  return new Refusal(409, 'too_many_pending', {
    en: `You have ${pending} orders waiting for payment. Pay for one, or let it expire`,
    ko: `결제를 기다리는 주문이 ${pending}건 있어요. 먼저 결제하거나 만료된 뒤에 주문해 주세요`,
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
  refunded: { en: 'This order was refunded in full', ko: '전액 환불된 주문이에요' },
};

export function wrongStatus(orderStatus: OrderStatus): Refusal {
  return new Refusal(409, 'wrong_status', WHERE_IT_STANDS[orderStatus], { orderStatus });
}

export function addressChanged(): Refusal {
  return new Refusal(409, 'address_changed', {
    en: 'The buyer has changed the address. Check the new one before you ship',
    ko: '구매자가 배송지를 바꿨어요. 새 배송지를 확인한 뒤 발송해 주세요',
  });
}

export function itemsChanged(): Refusal {
  return new Refusal(409, 'items_changed', {
    en: 'Some units have been refunded. Check what is left before you ship',
    ko: '일부 수량이 환불됐어요. 남은 수량을 확인한 뒤 발송해 주세요',
  });
}
