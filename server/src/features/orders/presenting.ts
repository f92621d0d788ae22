import {
  type Checkout,
  commissionKrw,
  type Order,
  ORDER_STATUSES,
  type OrderLine,
} from '@bogosa/contract';

import { imageUrl } from '../media';
import type { LineRecord, OrderRecord, Step } from './order-records';
import { checkoutNotFound } from './refusals';

function presentLine(line: LineRecord): OrderLine {
  const { productId, title, imageId, option, qty, unitPriceKrw, attributedVideoId } = line;
  const image = imageId && imageUrl(imageId);
  return { productId, title, imageUrl: image, option, qty, unitPriceKrw, attributedVideoId };
}

/** Sorted by status, which only moves forward, since two steps can share a millisecond. */
function presentHistory(steps: Step[]): Order['history'] {
  return steps
    .map((step) => ({ ...step, at: new Date(step.at).toISOString() }))
    .sort(
      (one, other) => ORDER_STATUSES.indexOf(one.status) - ORDER_STATUSES.indexOf(other.status),
    );
}

function proceedsOf({ totalKrw, lines }: OrderRecord): Order['proceeds'] {
  const commission = lines.reduce(
    (sum, line) => sum + (line.creatorId ? commissionKrw(line) : 0),
    0,
  );
  return { grossKrw: totalKrw, commissionKrw: commission, netKrw: totalKrw - commission };
}

export function presentOrder(order: OrderRecord, viewerId: string): Order {
  const { lines, status, paymentRef } = order;
  return {
    id: order.id,
    checkoutId: order.checkoutId,
    buyerId: order.buyerId,
    sellerId: order.sellerId,
    shopName: order.shopName,
    items: lines.map(presentLine),
    totalKrw: order.totalKrw,
    address: order.address,
    attributedVideoId: lines.find((line) => line.attributedVideoId)?.attributedVideoId ?? null,
    status,
    paymentRef,
    carrier: order.carrier,
    trackingNo: order.trackingNo,
    expiresAt: order.expiresAt.toISOString(),
    deliversAt: order.deliversAt?.toISOString() ?? null,
    isRefundOwed: status === 'cancelled' && paymentRef !== null,
    history: presentHistory(order.history),
    proceeds: viewerId === order.sellerId ? proceedsOf(order) : undefined,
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
    orders: orders.map((order) => presentOrder(order, viewerId)),
  };
}
