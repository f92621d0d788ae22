// The buying rules restated as plain data, with none of the server's code, to hold the server to.
import { DAY_MS, MINUTE_MS, type OrderStatus } from '@bogosa/contract';

export interface ModelProduct {
  id: string;
  sellerId: string;
  priceKrw: number;
  listed: number;
}

export interface ModelOrder {
  id: string;
  status: OrderStatus;
  shippedAt?: number;
  lines: { product: ModelProduct; qty: number; earnerId: string | undefined }[];
  checkout: ModelCheckout;
}

export interface ModelCheckout {
  checkoutId: string;
  buyerId: string;
  placedAt: number;
  takenAt?: number;
  /** Whether the server has asked the provider since the money was taken. */
  isMoneyKnown: boolean;
  orders: ModelOrder[];
}

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
export const totalOf = (orders: ModelOrder[]) =>
  sum(orders.flatMap((order) => order.lines).map(({ product, qty }) => product.priceKrw * qty));

const isPending = ({ orders }: ModelCheckout) =>
  orders.some((order) => order.status === 'pending_payment');

export class Model {
  checkouts: ModelCheckout[] = [];
  private taps = new Map<string, { creatorId: string; at: number }>();

  constructor(private now: () => number) {}

  get orders() {
    return this.checkouts.flatMap((checkout) => checkout.orders);
  }

  private linesIn(...statuses: OrderStatus[]) {
    return this.orders
      .filter((order) => statuses.includes(order.status))
      .flatMap((order) => order.lines);
  }

  stockOf(product: ModelProduct) {
    const held = this.linesIn('pending_payment', 'paid', 'shipped', 'delivered');
    return (
      product.listed - sum(held.filter((line) => line.product === product).map((line) => line.qty))
    );
  }

  earningsOf(creatorId: string) {
    const earnedIn = (...statuses: OrderStatus[]) =>
      sum(
        this.linesIn(...statuses)
          .filter((line) => line.earnerId === creatorId)
          .map(({ product, qty }) => Math.floor((product.priceKrw * qty) / 20)),
      );
    return { pendingKrw: earnedIn('paid', 'shipped'), settledKrw: earnedIn('delivered') };
  }

  tap(buyerId: string, product: ModelProduct, creatorId: string) {
    this.taps.set(buyerId + product.id, { creatorId, at: this.now() });
  }

  earnerOf(buyerId: string, product: ModelProduct) {
    const tap = this.taps.get(buyerId + product.id);
    return tap && this.now() - tap.at <= DAY_MS && tap.creatorId !== buyerId
      ? tap.creatorId
      : undefined;
  }

  mayPlace(buyerId: string, lines: { product: ModelProduct; qty: number }[]) {
    const pending = this.checkouts.filter(
      (checkout) => checkout.buyerId === buyerId && isPending(checkout),
    );
    return pending.length < 5 && lines.every(({ product, qty }) => qty <= this.stockOf(product));
  }

  /** The server has had the provider's answer about the checkout. */
  hear(checkout: ModelCheckout, isFailure = false) {
    const { takenAt, placedAt } = checkout;
    const expiresAt = placedAt + 30 * MINUTE_MS;
    checkout.isMoneyKnown = takenAt !== undefined;
    if (!isPending(checkout)) return;
    const isPaid = takenAt !== undefined && takenAt < expiresAt;
    if (!isPaid && !isFailure && this.now() < expiresAt) return;
    for (const order of checkout.orders) order.status = isPaid ? 'paid' : 'cancelled';
  }

  sweep({ canLookUp, canRefund }: Record<'canLookUp' | 'canRefund', boolean>) {
    for (const checkout of this.checkouts.filter(isPending)) {
      if (canLookUp && this.now() >= checkout.placedAt + 30 * MINUTE_MS) this.hear(checkout);
    }
    for (const order of this.orders) {
      const { status, shippedAt = Infinity, checkout } = order;
      if (status === 'shipped' && this.now() >= shippedAt + 7 * DAY_MS) order.status = 'delivered';
      if (status === 'cancelled' && checkout.isMoneyKnown && canRefund) order.status = 'refunded';
    }
  }
}
