import type { Order } from '@bogosa/contract';

function isOlderOrder(saved: unknown): saved is Order {
  const { checkoutId, history, claims } = (saved ?? {}) as Partial<Order>;
  return Boolean(checkoutId && history && !claims);
}

/** For `JSON.parse`. Version 0.1 saved orders with no number, claims or refunds by the unit. */
export function reviveOrder(_key: string, saved: unknown): unknown {
  if (!isOlderOrder(saved)) return saved;
  const isRefunded = saved.isRefundOwed || saved.status === 'refunded';
  return {
    ...saved,
    number: saved.id.slice(-8).toUpperCase(),
    items: saved.items.map((line) => ({
      ...line,
      refundedQty: isRefunded ? line.qty : 0,
      claimableQty: 0,
    })),
    addressChangedAt: null,
    isLate: false,
    shipmentCorrectedAt: null,
    claimableUntil: null,
    claims: [],
    refunds: [],
    refundedKrw: isRefunded ? saved.totalKrw : 0,
  } satisfies Order;
}
