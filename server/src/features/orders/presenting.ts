import {
  type Checkout,
  type Claim,
  isUndecided,
  type NamedUnits,
  type Order,
  ORDER_STATUSES,
  type OrderLine,
  type OrderRefund,
} from '@bogosa/contract';

import { imageUrl } from '../media';
import type { ClaimRecord } from './claim-records';
import type { LineRecord, OrderRecord } from './order-records';
import { checkoutNotFound } from './refusals';
import { claimableUntil, refundedKrwOf } from './standing';
import { claimableQty, dueUnits, linesOf, priceOf, type Units } from './units';

const iso = (time: Date | null | undefined): string | null => time?.toISOString() ?? null;

function presentLine(line: LineRecord, claims: ClaimRecord[]): OrderLine {
  const { productId, title, imageId, option, qty, refundedQty, unitPriceKrw } = line;
  return {
    productId,
    title,
    imageUrl: imageId && imageUrl(imageId),
    option,
    qty,
    refundedQty,
    claimableQty: claimableQty(line, claims),
    unitPriceKrw,
    attributedVideoId: line.attributedVideoId,
  };
}

function nameUnits(lines: LineRecord[], units: Units[]): NamedUnits[] {
  return linesOf(lines, units).map(({ productId, title, option, qty }) => ({
    productId,
    title,
    option,
    qty,
  }));
}

export function presentClaim({ lines }: OrderRecord, claim: ClaimRecord): Claim {
  const { id, orderId, status, reason, note, sellerNote, operatorNote } = claim;
  return {
    id,
    orderId,
    status,
    reason,
    items: nameUnits(lines, claim.units),
    amountKrw: priceOf(lines, claim.units),
    dueKrw: priceOf(lines, dueUnits(claim)),
    note,
    photoCount: claim.photoIds.length,
    sellerNote,
    operatorNote,
    answerBy: iso(claim.answerBy),
    disputedAt: iso(claim.disputedAt),
    endedAt: iso(claim.endedAt),
    createdAt: claim.createdAt.toISOString(),
  };
}

function presentRefunds({ lines, refunds }: OrderRecord): OrderRefund[] {
  return refunds.map(({ id, cause, cancelReason, note, units, amountKrw, ...times }) => ({
    id,
    cause,
    cancelReason,
    note,
    items: nameUnits(lines, units),
    amountKrw,
    createdAt: times.createdAt.toISOString(),
    refundedAt: iso(times.refundedAt),
  }));
}

/** Sorted by status, which only moves forward, since two steps can share a millisecond. */
function presentHistory({ history }: OrderRecord): Order['history'] {
  return history
    .map(({ move, status, at }) => ({ move, status, at: at.toISOString() }))
    .sort(
      (one, other) => ORDER_STATUSES.indexOf(one.status) - ORDER_STATUSES.indexOf(other.status),
    );
}

export function presentOrder(order: OrderRecord, viewerId: string): Order {
  const { lines, status, paymentRef, claims, refunds } = order;
  return {
    id: order.id,
    number: String(order.number),
    checkoutId: order.checkoutId,
    buyerId: order.buyerId,
    sellerId: order.sellerId,
    shopName: order.shopName,
    items: lines.map((line) => presentLine(line, claims)),
    totalKrw: order.totalKrw,
    address: order.address,
    addressChangedAt: iso(order.addressChangedAt),
    attributedVideoId: lines.find((line) => line.attributedVideoId)?.attributedVideoId ?? null,
    status,
    paymentRef,
    carrier: order.carrier,
    trackingNo: order.trackingNo,
    expiresAt: order.expiresAt.toISOString(),
    isLate: status === 'paid' && order.lateAt !== null,
    shipmentCorrectedAt: iso(order.shipmentCorrectedAt),
    deliversAt: claims.some(isUndecided) ? null : iso(order.deliversAt),
    claimableUntil: iso(claimableUntil(order)),
    claims: claims.map((claim) => presentClaim(order, claim)),
    refunds: presentRefunds(order),
    refundedKrw: refundedKrwOf(order),
    isRefundOwed: refunds.some(({ refundedAt }) => !refundedAt),
    history: presentHistory(order),
    proceeds: viewerId === order.sellerId ? order.proceeds : undefined,
    createdAt: order.createdAt.toISOString(),
  };
}

/** A checkout, from its orders. It is there for its buyer alone. */
export function presentCheckout(orders: OrderRecord[], viewerId: string): Checkout {
  const [first] = orders;
  if (first?.buyerId !== viewerId) throw checkoutNotFound();
  return {
    checkoutId: first.checkoutId,
    totalKrw: orders.reduce((sum, order) => sum + order.totalKrw, 0),
    expiresAt: first.expiresAt.toISOString(),
    fromCart: first.fromCart,
    orders: orders.map((order) => presentOrder(order, viewerId)),
  };
}
