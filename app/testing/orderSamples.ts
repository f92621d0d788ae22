import {
  api,
  type Address,
  type CartItem,
  type Checkout,
  type Order,
  type Product,
  type Workload,
} from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';
import { fakeServer } from './fakeServer';

export const ADDRESS: Address = {
  recipient: '김보고',
  phone: '+821012345678',
  postcode: '04524',
  line1: '서울 중구 세종대로 110',
  line2: '',
};

export function aCheckout(product: Product, overrides: Partial<Order> = {}): Checkout {
  const {
    checkoutId = randomUUID(),
    expiresAt = new Date(Date.now() + 30 * 60_000).toISOString(),
  } = overrides;
  const { id: productId, title, priceKrw, sellerId } = product;
  const order: Order = {
    id: randomUUID(),
    number: '10000001',
    checkoutId,
    buyerId: randomUUID(),
    sellerId,
    shopName: product.seller.shopName,
    items: [
      {
        productId,
        title,
        imageUrl: null,
        option: null,
        qty: 1,
        refundedQty: 0,
        claimableQty: 1,
        unitPriceKrw: priceKrw,
        attributedVideoId: null,
      },
    ],
    totalKrw: priceKrw,
    address: ADDRESS,
    attributedVideoId: null,
    status: 'pending_payment',
    paymentRef: null,
    carrier: null,
    trackingNo: null,
    expiresAt,
    addressChangedAt: null,
    isLate: false,
    shipmentCorrectedAt: null,
    deliversAt: null,
    claimableUntil: null,
    claims: [],
    refunds: [],
    refundedKrw: 0,
    isRefundOwed: false,
    history: [],
    createdAt: product.createdAt,
    ...overrides,
  };
  return { checkoutId, fromCart: false, totalKrw: priceKrw, expiresAt, orders: [order] };
}

export const aCartItem = (product: Product, overrides: Partial<CartItem> = {}): CartItem => ({
  id: randomUUID(),
  productId: product.id,
  option: null,
  qty: 1,
  unitPriceKrw: product.priceKrw,
  product: { ...product, shopName: product.seller.shopName },
  ...overrides,
});

/** Answers what Checkout asks first: the shopper has these addresses, and takes test payments. */
export function serveCheckout(saved: Address[] = [ADDRESS]) {
  const items = saved.map((address, place) => ({
    id: `address-${place}`,
    address,
    isDefault: place === 0,
  }));
  fakeServer.on(api.listAddresses, { items, nextCursor: null });
  fakeServer.on(api.getCheckoutDetails, { address: saved[0] ?? null, pending: [] });
  fakeServer.on(api.getPaymentMethod, { method: 'test' });
}

export const aWorkload = (overrides: Partial<Workload> = {}): Workload => ({
  toShip: 0,
  late: 0,
  claims: 0,
  units: [],
  lastCarrier: null,
  ...overrides,
});
