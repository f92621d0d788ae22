import { type ClaimStatus, limits, type Localized } from '@bogosa/contract';

import { notFound, Refusal } from '../../platform/refusal';

export function claimNotFound(): Refusal {
  return notFound({ en: "We couldn't find that claim", ko: '환불 요청을 찾을 수 없어요' });
}

export function reasonNeeded(): Refusal {
  const text = { en: 'Say why you are cancelling', ko: '취소 사유를 골라 주세요' };
  return new Refusal(400, 'invalid_input', text, { field: 'reason' });
}

export function windowClosed(): Refusal {
  return new Refusal(409, 'window_closed', {
    en: 'The time to ask for a refund has passed. You can still message the seller',
    ko: '환불을 요청할 수 있는 기간이 지났어요. 판매자에게 문의해 주세요',
  });
}

export function tooManyClaims(): Refusal {
  const { perOrder } = limits.claim;
  return new Refusal(409, 'too_many_claims', {
    en: `An order can have ${perOrder} claims. Message the seller instead`,
    ko: `한 주문에는 ${perOrder}번까지 요청할 수 있어요. 판매자에게 문의해 주세요`,
  });
}

export function unitsUnavailable(shortfall: 'not_in_order' | 'too_many'): Refusal {
  return shortfall === 'too_many'
    ? new Refusal(409, 'no_units_left', {
        en: 'Some of those units are already claimed or refunded',
        ko: '이미 환불을 요청했거나 환불된 수량이 있어요',
      })
    : new Refusal(400, 'not_in_order', {
        en: "That item isn't in this order",
        ko: '이 주문에 없는 상품이에요',
      });
}

export function orderChanged(): Refusal {
  return new Refusal(409, 'order_changed', {
    en: 'This order has moved on or been refunded since you opened it. Close this and check it again',
    ko: '그사이 주문 상태가 바뀌었거나 환불이 있었어요. 창을 닫고 다시 확인해 주세요',
  });
}

const WHERE_IT_STANDS: Record<ClaimStatus, Localized> = {
  open: { en: 'This claim still waits for the seller', ko: '판매자의 답변을 기다리는 요청이에요' },
  disputed: { en: 'This claim is with the operator', ko: '운영자가 검토 중인 요청이에요' },
  refunded: { en: 'This claim has been refunded', ko: '이미 환불된 요청이에요' },
  rejected: { en: 'The operator rejected this claim', ko: '운영자가 기각한 요청이에요' },
  withdrawn: { en: 'The buyer withdrew this claim', ko: '구매자가 철회한 요청이에요' },
};

export function wrongClaimStatus(claimStatus: ClaimStatus): Refusal {
  return new Refusal(409, 'wrong_status', WHERE_IT_STANDS[claimStatus], { claimStatus });
}
