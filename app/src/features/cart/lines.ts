import {
  checkLines as checkOffers,
  limits,
  type CartItem,
  type Checkout,
  type LineCheck,
  type WantedLine,
} from '@bogosa/contract';
import type { FindHold } from '@/features/orders';

/** Why a line cannot be paid for as it stands. */
export type LineProblem =
  | { kind: 'withdrawn' | 'optionGone' | 'soldOut' }
  | { kind: 'held'; checkout: Checkout }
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

function describe(
  { line, offer, available, problem }: LineCheck<CartItem>,
  ownHold?: Checkout,
): LineProblem | undefined {
  if (line.qty > available && ownHold) return { kind: 'held', checkout: ownHold };
  return problem && { kind: problem, available, priceKrw: (offer ?? line.product).priceKrw };
}

export function checkLines(items: CartItem[], findHold: FindHold): CheckedLine[] {
  return checkOffers(items).map((check) => ({
    item: check.line,
    maxQty: maxQtyOf(check.available),
    problem: describe(check, findHold(check.line.productId)),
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
