import {
  checkLines as checkOffers,
  limits,
  type CartItem,
  type WantedLine,
} from '@bogosa/contract';
import type { WithOwnHolds } from '@/features/orders';

/** Why a line cannot be paid for as it stands. */
export type LineProblem =
  | { kind: 'withdrawn' | 'optionGone' | 'soldOut' }
  | { kind: 'short'; available: number }
  | { kind: 'repriced'; priceKrw: number };

export interface CheckedLine {
  item: CartItem;
  /** The most that this line may ask for. */
  maxQty: number;
  problem?: LineProblem;
}

export function toWantedLine({ productId, option, qty, unitPriceKrw }: CartItem): WantedLine {
  return { productId, option, qty, unitPriceKrw };
}

export function maxQtyOf(stock: number): number {
  return Math.min(stock, limits.checkout.qty);
}

export function checkLines(items: CartItem[], withOwnHolds: WithOwnHolds): CheckedLine[] {
  const offered = items.map((item) => ({ ...item, item, product: withOwnHolds(item.product) }));
  return checkOffers(offered).map(({ line, offer, available, problem }) => ({
    item: line.item,
    maxQty: maxQtyOf(available),
    problem: problem && { kind: problem, available, priceKrw: (offer ?? line.product).priceKrw },
  }));
}

export function groupBySeller(
  lines: CheckedLine[],
): { sellerId: string; shopName: string; lines: CheckedLine[] }[] {
  const shops = new Map(lines.map(({ item }) => [item.product.sellerId, item.product.shopName]));
  return [...shops].map(([sellerId, shopName]) => ({
    sellerId,
    shopName,
    lines: lines.filter(({ item }) => item.product.sellerId === sellerId),
  }));
}
