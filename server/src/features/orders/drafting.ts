import { type Address, limits, totalKrw } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { later } from '../../platform/clock';
import { onlyRow, preparedSql, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import type { PurchaseLine } from '../carts';
import type { Reservation } from '../catalog';
import type { LineRecord, OrderRecord } from './order-records';

interface Purchase {
  buyerId: string;
  address: Address;
  lines: PurchaseLine[];
  now: Date;
}

type UnsavedOrder = Omit<OrderRecord, 'number' | 'fromCart'>;

interface Draft {
  id: string;
  buyerId: string;
  address: Address;
  totalKrw: number;
  createdAt: Date;
  expiresAt: Date;
  orders: UnsavedOrder[];
  lines: LineRecord[];
  reservations: Reservation[];
}

/** Freezes the product and the attribution: later edits and later taps change neither. */
function draftLine(
  { offer, sku, option, qty }: PurchaseLine,
  orderId: string,
  buyerId: string,
): LineRecord {
  return {
    id: newId(),
    orderId,
    productId: offer.id,
    skuId: sku.id,
    title: offer.title,
    imageId: offer.imageIds[0] ?? null,
    option,
    qty,
    refundedQty: 0,
    unitPriceKrw: sku.priceKrw,
    preferenceItemIds: offer.preferenceItemIds,
    attributedVideoId: offer.tappedVideoId,
    creatorId: offer.tappedCreatorId === buyerId ? null : offer.tappedCreatorId,
    tapSecond: offer.tapSecond,
    viaLink: offer.viaLink ?? false,
  };
}

/** Splits a purchase into one order for each seller, in the order in which the buyer listed them. */
export function draftCheckout({ buyerId, address, lines, now }: Purchase): Draft {
  const checkoutId = newId();
  const shared = {
    buyerId,
    address,
    createdAt: now,
    expiresAt: later(now, limits.checkout.paymentMs),
  };
  const shopNames = new Map(lines.map(({ offer }) => [offer.sellerId, offer.shopName]));

  const reservations: Reservation[] = [];

  const orders = [...shopNames].map(([sellerId, shopName]): UnsavedOrder => {
    const id = newId();
    const sellersLines = lines.filter(({ offer }) => offer.sellerId === sellerId);
    for (const { sku, qty } of sellersLines) {
      reservations.push({ orderId: id, skuId: sku.id, revision: sku.revision, qty });
    }
    return {
      id,
      checkoutId,
      sellerId,
      shopName,
      status: 'pending_payment',
      totalKrw: totalKrw(sellersLines),
      lines: sellersLines.map((line) => draftLine(line, id, buyerId)),
      history: [{ orderId: id, move: 'place', status: 'pending_payment', at: now }],
      claims: [],
      refunds: [],
      proceeds: { grossKrw: 0, commissionKrw: 0, netKrw: 0 },
      addressChangedAt: null,
      lateAt: null,
      shipmentCorrectedAt: null,
      paymentRef: null,
      paidAt: null,
      carrier: null,
      trackingNo: null,
      deliversAt: null,
      ...shared,
    };
  });
  return {
    id: checkoutId,
    totalKrw: totalKrw(lines),
    orders,
    lines: orders.flatMap((order) => order.lines),
    reservations,
    ...shared,
  };
}

type NewCheckout = Draft & { idempotencyKey: string; requestHash: string; fromCart: boolean };
type AsJson = Record<'address' | 'orders' | 'lines', string>;

const insertCheckout = preparedSql<
  Omit<NewCheckout, keyof AsJson> & AsJson,
  { id: string; number: number }
>(
  (draft) => sql`
    with checkout as (
      insert into checkouts (id, buyer_id, idempotency_key, request_hash, from_cart, total_krw,
        status, expires_at, due_at, created_at)
      values (${draft.id}, ${draft.buyerId}, ${draft.idempotencyKey}, ${draft.requestHash},
        ${draft.fromCart}, ${draft.totalKrw}, 'pending',
        ${draft.expiresAt}, ${draft.expiresAt}, ${draft.createdAt})
      returning id, buyer_id, created_at
    ), placed as (
      insert into orders (id, seller_id, shop_name, total_krw, status, checkout_id, buyer_id,
        created_at, address)
      select draft.*, 'pending_payment', checkout.*, ${draft.address}::jsonb
      from checkout, json_to_recordset(${draft.orders})
        as draft(id uuid, "sellerId" uuid, "shopName" text, "totalKrw" bigint)
      returning id, number, status, created_at
    ), history as (
      insert into order_history (order_id, status, at, move)
      select id, status, created_at, 'place' from placed
    ), lines as (
      insert into order_lines (id, order_id, product_id, sku_id, title, image_id, option, qty,
        unit_price_krw, preference_item_ids, attributed_video_id, creator_id, tap_second, via_link)
      select * from json_to_recordset(${draft.lines})
        as draft(id uuid, "orderId" uuid, "productId" uuid, "skuId" uuid, title text, "imageId" uuid,
          option text, qty smallint, "unitPriceKrw" integer, "preferenceItemIds" smallint[],
          "attributedVideoId" uuid, "creatorId" uuid, "tapSecond" smallint, "viaLink" boolean)
    )
    select id, number from placed`,
);

/** Stores the checkout, its orders, their lines and their first history rows in one round trip. */
export async function saveCheckout(tx: Tx, checkout: NewCheckout): Promise<OrderRecord[]> {
  const orders = checkout.orders.map(({ id, sellerId, shopName, totalKrw }) => ({
    id,
    sellerId,
    shopName,
    totalKrw,
  }));
  const placed = await insertCheckout(tx, {
    ...checkout,
    address: JSON.stringify(checkout.address),
    orders: JSON.stringify(orders),
    lines: JSON.stringify(checkout.lines),
  });
  return checkout.orders.map((order) => ({
    fromCart: checkout.fromCart,
    number: onlyRow(placed.filter(({ id }) => id === order.id)).number,
    ...order,
  }));
}
