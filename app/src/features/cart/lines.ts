import { limits, type CartItem, type Checkout, type WantedLine } from '@bogosa/contract';
import type { FindHold } from '@/features/orders';

/** Why a line cannot be paid for as it stands. */
export type LineProblem =
  | { kind: 'withdrawn' | 'optionGone' | 'soldOut' }
  | { kind: 'held'; checkout: Checkout }
  | { kind: 'short'; available: number }
  | { kind: 'repriced' };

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

function problemOf(item: CartItem, available: number, ownHold?: Checkout): LineProblem | undefined {
  const { product, option, qty } = item;
  if (qty > available && ownHold) return { kind: 'held', checkout: ownHold };
  if (product.status === 'hidden') return { kind: 'withdrawn' };
  const isOffered =
    option === null ? product.options.length === 0 : product.options.includes(option);
  if (!isOffered) return { kind: 'optionGone' };
  if (available === 0) return { kind: 'soldOut' };
  if (qty > available) return { kind: 'short', available };
  return item.unitPriceKrw === product.priceKrw ? undefined : { kind: 'repriced' };
}

/** A product's options share its stock, so each line gets what the lines before it left. */
export function checkLines(items: CartItem[], findHold: FindHold): CheckedLine[] {
  const left = new Map<string, number>();
  return items.map((item) => {
    const available = left.get(item.productId) ?? item.product.stock;
    left.set(item.productId, Math.max(0, available - item.qty));
    return {
      item,
      maxQty: maxQtyOf(available),
      problem: problemOf(item, available, findHold(item.productId)),
    };
  });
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
