import type {
  ClaimReason,
  ClaimStatus,
  Localized,
  OrderMove,
  OrderState,
  RefundCause,
} from '@bogosa/contract';

export const STATES: Record<OrderState, Localized> = {
  disputed: { en: 'Disputed', ko: '분쟁' },
  late: { en: 'Late', ko: '발송 지연' },
  claimed: { en: 'Claimed on', ko: '환불 요청 중' },
  pending_payment: { en: 'Awaiting payment', ko: '결제 대기' },
  paid: { en: 'Paid', ko: '결제 완료' },
  shipped: { en: 'Shipped', ko: '배송 중' },
  delivered: { en: 'Delivered', ko: '배송 완료' },
  cancelled: { en: 'Cancelled', ko: '주문 취소' },
  refunded: { en: 'Refunded', ko: '환불 완료' },
};

export const MOVES: Record<OrderMove, Localized> = {
  place: { en: 'Placed', ko: '주문' },
  pay: STATES.paid,
  fail_payment: { en: 'Payment failed', ko: '결제 실패' },
  give_up: { en: 'The buyer gave up paying', ko: '결제 포기' },
  expire: { en: 'Not paid in time', ko: '결제 시간 초과' },
  ship: { en: 'Shipped', ko: '발송' },
  cancel: { en: 'Cancelled by the buyer', ko: '구매자 취소' },
  seller_cancel: { en: 'Cancelled by the seller', ko: '판매자 취소' },
  operator_cancel: { en: 'Cancelled by an operator', ko: '운영자 취소' },
  receive: { en: 'Receipt confirmed', ko: '수령 확인' },
  auto_deliver: { en: 'Counted as delivered', ko: '자동 수령 확인' },
  refund: { en: 'Refunded in full', ko: '전액 환불' },
};

export const CLAIM_REASONS: Record<ClaimReason, Localized> = {
  changed_mind: { en: 'Change of mind', ko: '단순 변심' },
  wrong_or_faulty: { en: 'Wrong or faulty', ko: '오배송·불량' },
  not_received: { en: 'Never arrived', ko: '미수령' },
};

export const CLAIM_STATUSES: Record<ClaimStatus, Localized> = {
  open: { en: 'Waiting for the seller', ko: '판매자 확인 중' },
  disputed: STATES.disputed,
  refunded: STATES.refunded,
  rejected: { en: 'Rejected', ko: '기각' },
  withdrawn: { en: 'Withdrawn', ko: '철회' },
};

export const REFUND_CAUSES: Record<RefundCause, Localized> = {
  cancel: { en: 'Refund for the cancellation', ko: '취소 환불' },
  claim: { en: 'Refund by the seller', ko: '판매자 환불' },
  operator: { en: 'Refund by an operator', ko: '운영자 환불' },
  late_payment: { en: 'Refund of a late payment', ko: '늦은 결제 환불' },
};

export const words = {
  buyer: { en: 'Buyer', ko: '구매자' },
  seller: { en: 'Seller', ko: '판매자' },
  operator: { en: 'Operator', ko: '운영자' },
  note: { en: 'Reason, which buyer and seller see', ko: '사유 (구매자와 판매자에게 보여요)' },
  outOfStock: { en: 'Out of stock', ko: '재고 없음' },
};
