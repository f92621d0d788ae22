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
  idempotencyKey: string;
  requestHash: string;
  fromCart: boolean;
  address: Address;
  lines: PurchaseLine[];
}

type UnsavedOrder = Omit<OrderRecord, 'number'>;

export interface Draft {
  checkout: Omit<Purchase, 'address' | 'lines'> & { id: string; totalKrw: number };
  orders: UnsavedOrder[];
  reservations: Reservation[];
}

const expiryOf = (placedAt: Date): Date => later(placedAt, limits.checkout.paymentMs);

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
export function draftCheckout(purchase: Purchase, now: Date): Draft {
  const { buyerId, idempotencyKey, requestHash, fromCart, address, lines } = purchase;
  const checkoutId = newId();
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
      buyerId,
      address,
      fromCart,
      createdAt: now,
      expiresAt: expiryOf(now),
    };
  });
  const checkout = {
    id: checkoutId,
    buyerId,
    idempotencyKey,
    requestHash,
    fromCart,
    totalKrw: totalKrw(lines),
  };
  return { checkout, orders, reservations };
}

const insertCheckouts = preparedSql<
  Record<'checkouts' | 'orders' | 'lines', string> & { now: Date; expiresAt: Date },
  { id: string; number: number }
>(
  ({ checkouts, orders, lines, now, expiresAt }) => sql`
    with opened as (
      insert into checkouts (id, buyer_id, idempotency_key, request_hash, from_cart, total_krw,
        status, expires_at, due_at, created_at)
      select *, 'pending', ${expiresAt}, ${expiresAt}, ${now} from json_to_recordset(${checkouts})
        as draft(id uuid, "buyerId" uuid, "idempotencyKey" text, "requestHash" text,
          "fromCart" boolean, "totalKrw" bigint)
    ), placed as (
      insert into orders (id, checkout_id, buyer_id, seller_id, shop_name, total_krw, address,
        status, created_at)
      select *, 'pending_payment', ${now} from json_to_recordset(${orders})
        as draft(id uuid, "checkoutId" uuid, "buyerId" uuid, "sellerId" uuid, "shopName" text,
          "totalKrw" bigint, address jsonb)
      returning id, number, status, created_at
    ), history as (
      insert into order_history (order_id, status, at, move)
      select id, status, created_at, 'place' from placed
    ), lines as (
      insert into order_lines (id, order_id, product_id, sku_id, title, image_id, option, qty,
        unit_price_krw, preference_item_ids, attributed_video_id, creator_id, tap_second, via_link)
      select * from json_to_recordset(${lines})
        as draft(id uuid, "orderId" uuid, "productId" uuid, "skuId" uuid, title text, "imageId" uuid,
          option text, qty smallint, "unitPriceKrw" integer, "preferenceItemIds" smallint[],
          "attributedVideoId" uuid, "creatorId" uuid, "tapSecond" smallint, "viaLink" boolean)
    )
    select id, number from placed`,
);

function columnsOf(order: UnsavedOrder): Partial<UnsavedOrder> {
  const { id, checkoutId, buyerId, sellerId, shopName, totalKrw, address } = order;
  return { id, checkoutId, buyerId, sellerId, shopName, totalKrw, address };
}

/** Stores the checkouts, their orders, lines and first history rows in one statement. */
export async function saveCheckouts(tx: Tx, drafts: Draft[], now: Date): Promise<OrderRecord[]> {
  const orders = drafts.flatMap((draft) => draft.orders);
  if (orders.length === 0) return [];
  const placed = await insertCheckouts(tx, {
    checkouts: JSON.stringify(drafts.map(({ checkout }) => checkout)),
    orders: JSON.stringify(orders.map(columnsOf)),
    lines: JSON.stringify(orders.flatMap(({ lines }) => lines)),
    now,
    expiresAt: expiryOf(now),
  });
  return orders.map((order) => ({
    number: onlyRow(placed.filter(({ id }) => id === order.id)).number,
    ...order,
  }));
}
