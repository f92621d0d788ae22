import {
  COMMISSION_PERCENT,
  commissionAtRate,
  type EarningStatus,
  type PricedLine,
  type RefundReason,
} from '@bogosa/contract';

import type { sales, Stage } from './tables';

export type Sale = typeof sales.$inferSelect;

export interface PaidLine extends PricedLine, Pick<Sale, 'tapSecond' | 'viaLink'> {
  id: string;
  productId: string;
  title: string;
  attributedVideoId: string | null;
  creatorId: string | null;
}

export interface PaidOrder {
  id: string;
  sellerId: string;
  lines: PaidLine[];
}

export interface Refund {
  reason: RefundReason;
  /** Without them, all that are left. */
  units?: { lineId: string; qty: number }[];
}

export type SaleEvent =
  | { kind: 'shipment'; settlesBy: Date }
  | { kind: 'settlement'; payableAt: Date }
  | ({ kind: 'refund' } & Refund)
  | { kind: 'hold' }
  | { kind: 'release'; liftsHold: boolean };

/** How the price of the units kept is split. */
export function sharesOf(sale: Pick<Sale, 'unitPriceKrw' | 'keptQty' | 'ratePercent'>): {
  creatorKrw: number;
  sellerKrw: number;
} {
  const { unitPriceKrw, keptQty, ratePercent } = sale;
  const creatorKrw = commissionAtRate({ unitPriceKrw, qty: keptQty }, ratePercent);
  return { creatorKrw, sellerKrw: unitPriceKrw * keptQty - creatorKrw };
}

/** The id is used only if the line earns. */
export function openSale(order: PaidOrder, line: PaidLine, earningId: string, now: Date): Sale {
  const ratePercent = line.creatorId ? COMMISSION_PERCENT : 0;
  const earns = commissionAtRate(line, ratePercent) > 0;
  return {
    orderId: order.id,
    lineId: line.id,
    sellerId: order.sellerId,
    creatorId: line.creatorId,
    videoId: line.creatorId && line.attributedVideoId,
    tapSecond: line.tapSecond,
    viaLink: line.viaLink,
    productId: line.productId,
    title: line.title,
    unitPriceKrw: line.unitPriceKrw,
    qty: line.qty,
    ratePercent,
    paidAt: now,
    earningId: earns ? earningId : null,
    earningStatus: earns ? 'pending' : null,
    keptQty: line.qty,
    refundReason: null,
    stage: 'pending',
    shippedAt: null,
    settlesBy: null,
    payableAt: null,
    isHeld: false,
    payoutId: null,
    isPrepaid: false,
  };
}

function refund(sale: Sale, { reason, units }: Refund): Sale {
  const own = units?.filter(({ lineId }) => lineId === sale.lineId);
  const refunded = own?.reduce((sum, { qty }) => sum + qty, 0) ?? sale.keptQty;
  if (refunded < 0 || refunded > sale.keptQty) {
    throw new RangeError(`Line ${sale.lineId} has ${sale.keptQty} units left, not ${refunded}`);
  }
  return refunded ? { ...sale, keptQty: sale.keptQty - refunded, refundReason: reason } : sale;
}

function stageAt({ stage, payableAt }: Sale, isHeld: boolean, now: Date): Stage {
  if (!payableAt) return 'pending';
  return !isHeld && (stage === 'payable' || payableAt <= now) ? 'payable' : 'settled';
}

function move(sale: Sale, event: SaleEvent, now: Date): Sale {
  switch (event.kind) {
    case 'shipment':
      return { ...sale, shippedAt: sale.shippedAt ?? now, settlesBy: event.settlesBy };
    case 'settlement':
      return sale.payableAt ? sale : { ...sale, stage: 'settled', payableAt: event.payableAt };
    case 'refund':
      return refund(sale, event);
    case 'hold':
      return { ...sale, isHeld: true, stage: stageAt(sale, true, now) };
    case 'release': {
      const isHeld = sale.isHeld && !event.liftsHold;
      return { ...sale, isHeld, stage: stageAt(sale, isHeld, now) };
    }
  }
}

function earningStatusOf(sale: Sale): EarningStatus {
  if (sharesOf(sale).creatorKrw === 0) return 'voided';
  return sale.stage === 'pending' ? 'pending' : 'settled';
}

/** The sale as an event of its order leaves it. */
export function applyEvent(sale: Sale, event: SaleEvent, now: Date): Sale {
  const moved = move(sale, event, now);
  return moved.earningId ? { ...moved, earningStatus: earningStatusOf(moved) } : moved;
}
