import { checkLines, limits, type LineProblem, type WantedLine } from '@bogosa/contract';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { earlier } from '../../platform/clock';
import { type Db, fixedLimit, prepared, type Placeholders, unforeseen } from '../../platform/db';
import { users } from '../accounts';
import { lastTaps } from '../activity';
import {
  offeringColumns,
  presentOffering,
  productNotFound,
  products,
  type Sku,
  skuFor,
} from '../catalog';
import { lineRefusal } from './refusals';

const creators = alias(users, 'creators');

const selectOffers = prepared(
  (db, given: Placeholders<{ buyerIds: string[]; productIds: string[]; tappedSince: Date }>) => {
    const buyerIds = unforeseen(sql`${given.buyerIds}::uuid[]`);
    const productIds = unforeseen(sql`${given.productIds}::uuid[]`);
    const wanted = sql`unnest(${buyerIds}, ${productIds}) as wanted(buyer_id, product_id)`;
    const buyerId = sql<string>`wanted.buyer_id`;
    // The limit keeps this a look-up by key. As a plain join, it may read everyone's recent taps.
    const tap = db
      .select()
      .from(lastTaps)
      .where(and(eq(lastTaps.userId, buyerId), eq(lastTaps.productId, products.id)))
      .limit(fixedLimit(1))
      .as('tap');
    return db
      .select({
        ...offeringColumns,
        buyerId,
        preferenceItemIds: products.preferenceItemIds,
        sellerId: products.sellerId,
        shopName: sql<string>`coalesce(${users.shopName}, '')`,
        tappedVideoId: tap.videoId,
        tappedCreatorId: creators.id,
        tapSecond: tap.tapSecond,
        viaLink: tap.viaLink,
      })
      .from(wanted)
      .innerJoin(products, sql`${products.id} = any(array[wanted.product_id])`)
      .innerJoin(users, eq(users.id, products.sellerId))
      .leftJoinLateral(tap, gte(tap.at, sql`${given.tappedSince}`))
      .leftJoin(creators, and(eq(creators.id, tap.creatorId), isNull(creators.deletedAt)));
  },
);

/** A product as it stands for one buyer now, with the video that led them to it. */
export type Offer = Awaited<ReturnType<typeof selectOffers>>[number];

export type PurchaseLine = WantedLine & { option: string | null; offer: Offer; sku: Sku };

export function findOffers(
  db: Db,
  wishes: { buyerId: string; items: WantedLine[] }[],
  now: Date,
): Promise<Offer[]> {
  return selectOffers(db, {
    buyerIds: wishes.flatMap(({ buyerId, items }) => items.map(() => buyerId)),
    productIds: wishes.flatMap(({ items }) => items.map((line) => line.productId)),
    tappedSince: earlier(now, limits.checkout.attributionMs),
  });
}

/** Pairs each line with what it buys, and refuses the first with a problem that is not `allowed`. */
export function requireLines(
  wanted: WantedLine[],
  offers: Offer[],
  allowed: LineProblem[] = [],
): PurchaseLine[] {
  const lines = wanted.map(({ option, ...line }) => {
    const offer = offers.find(({ id }) => id === line.productId);
    if (!offer) throw productNotFound();
    return { option: option || null, offer, product: presentOffering(offer), ...line };
  });
  return checkLines(lines).map(({ line, offer, problem }) => {
    if (problem && !allowed.includes(problem)) throw lineRefusal(problem, line, offer);
    return { sku: skuFor(line.offer, line.option), ...line };
  });
}
