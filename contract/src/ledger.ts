import * as yup from 'yup';

import { shown } from './fields';
import type { Localized } from './localized';

/** A member has a balance in each role, and one payout account for both. */
export const ROLES = ['creator', 'seller'] as const;
export type Role = (typeof ROLES)[number];

/** All-time figures. The last three are parts of `settledKrw`. */
export const balanceSchema = yup.object({
  pendingKrw: shown.integer,
  settledKrw: shown.integer,
  /** What a payout run would pay now. Negative when a refund came after its payout. */
  payableKrw: shown.integer,
  /** In a payout that the operator has yet to transfer. */
  setAsideKrw: shown.integer,
  paidOutKrw: shown.integer,
});
export type Balance = yup.InferType<typeof balanceSchema>;

export const EMPTY_BALANCE: Readonly<Balance> = {
  pendingKrw: 0,
  settledKrw: 0,
  payableKrw: 0,
  setAsideKrw: 0,
  paidOutKrw: 0,
};
export const BALANCE_FIGURES = Object.keys(EMPTY_BALANCE) as (keyof Balance)[];

/** All that is still to come, whatever it waits for. */
export function unpaidKrw({ pendingKrw, settledKrw, paidOutKrw }: Balance): number {
  return pendingKrw + settledKrw - paidOutKrw;
}

/** Settled, and waiting for a claim window to close or a claim to be decided. */
export function waitingKrw({ settledKrw, payableKrw, setAsideKrw, paidOutKrw }: Balance): number {
  return settledKrw - payableKrw - setAsideKrw - paidOutKrw;
}

export const REFUND_REASONS = [
  'order_cancelled',
  'seller_cancelled',
  'returned',
  'not_received',
  'operator_refund',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

/** All that a creator is told of why. */
export const REFUND_REASON_TEXTS: Record<RefundReason, Localized> = {
  order_cancelled: {
    en: 'The buyer cancelled before it shipped',
    ko: '구매자가 배송 전에 주문을 취소했어요',
  },
  seller_cancelled: { en: 'The seller cancelled the order', ko: '판매자가 주문을 취소했어요' },
  returned: { en: 'The buyer returned it', ko: '구매자가 반품했어요' },
  not_received: { en: 'It never arrived, and was refunded', ko: '상품이 도착하지 않아 환불됐어요' },
  operator_refund: { en: 'Our team refunded it', ko: '운영팀이 환불했어요' },
};
