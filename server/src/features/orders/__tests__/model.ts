// The buying rules restated as plain data, with none of the server's code, to hold the server to.
import { DAY_MS, MINUTE_MS, type ClaimStatus, type OrderStatus } from '@bogosa/contract';

export interface ModelProduct {
  id: string;
  sellerId: string;
  option?: string;
  priceKrw: number;
  listed: number;
}

export interface ModelLine {
  product: ModelProduct;
  qty: number;
  earnerId: string | undefined;
  refunded: number;
  restocked: number;
}

export interface ModelClaim {
  id: string;
  order: ModelOrder;
  line: ModelLine;
  /** Claimed and not yet refunded. */
  due: number;
  status: ClaimStatus;
  madeAt: number;
}

export interface ModelOrder {
  id: string;
  status: OrderStatus;
  shippedAt?: number;
  deliveredAt?: number;
  lines: ModelLine[];
  claims: ModelClaim[];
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

export const isUndecided = ({ status }: ModelClaim) => status === 'open' || status === 'disputed';
export const kept = ({ qty, refunded }: ModelLine) => qty - refunded;
export const keptKrwOf = (lines: ModelLine[]) =>
  sum(lines.map((line) => line.product.priceKrw * kept(line)));
export const commissionOf = (lines: ModelLine[]) =>
  sum(lines.map((line) => (line.earnerId ? Math.floor(keptKrwOf([line]) / 20) : 0)));

/** Takes units off a line, and off the undecided claims on it, oldest first. */
export function refund(
  line: ModelLine,
  qty: number,
  isRestocked: boolean,
  claims: ModelClaim[] = [],
) {
  line.refunded += qty;
  if (isRestocked) line.restocked += qty;
  let spare = qty;
  for (const claim of claims.filter((each) => each.line === line && isUndecided(each))) {
    const covered = Math.min(spare, claim.due);
    spare -= covered;
    claim.due -= covered;
    if (claim.due === 0) claim.status = 'refunded';
  }
}

export function cancel(order: ModelOrder, isRestocked: boolean) {
  order.status = 'cancelled';
  for (const line of order.lines) refund(line, kept(line), isRestocked);
}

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
    const lines = this.orders
      .flatMap((order) => order.lines)
      .filter((line) => line.product === product);
    return product.listed - sum(lines.map(({ qty, restocked }) => qty - restocked));
  }

  earningsOf(creatorId: string) {
    const earnedIn = (...statuses: OrderStatus[]) =>
      commissionOf(this.linesIn(...statuses).filter((line) => line.earnerId === creatorId));
    return { pendingKrw: earnedIn('paid', 'shipped'), settledKrw: earnedIn('delivered') };
  }

  claimableOf({ status, deliveredAt = Infinity, claims }: ModelOrder, line: ModelLine) {
    const isOpen =
      ['shipped', 'delivered'].includes(status) && this.now() < deliveredAt + 7 * DAY_MS;
    const standing = claims.filter((claim) => claim.line === line && claim.status !== 'withdrawn');
    return isOpen ? kept(line) - sum(standing.map(({ due }) => due)) : 0;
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
    for (const order of checkout.orders) {
      if (isPaid) order.status = 'paid';
      else cancel(order, true);
    }
  }

  sweep({ canLookUp, canRefund }: Record<'canLookUp' | 'canRefund', boolean>) {
    for (const checkout of this.checkouts.filter(isPending)) {
      if (canLookUp && this.now() >= checkout.placedAt + 30 * MINUTE_MS) this.hear(checkout);
    }
    for (const order of this.orders) {
      const { status, shippedAt = Infinity, checkout, claims } = order;
      const isAllBack = keptKrwOf(order.lines) === 0;
      const isOverdue = status === 'shipped' && this.now() >= shippedAt + 7 * DAY_MS;
      if (isOverdue && !isAllBack && !claims.some(isUndecided)) {
        Object.assign(order, { status: 'delivered', deliveredAt: this.now() });
      }
      if (isAllBack && checkout.isMoneyKnown && canRefund) order.status = 'refunded';
      for (const claim of claims) {
        if (claim.status === 'open' && this.now() >= claim.madeAt + 7 * DAY_MS)
          claim.status = 'disputed';
      }
    }
  }
}
