import { limits, type WantedLine } from '@bogosa/contract';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { earlier } from '../../platform/clock';
import { type Db, prepared, type Slots } from '../../platform/db';
import { users } from '../accounts';
import { lastTaps } from '../activity';
import { productNotFound, products, productSummaryColumns } from '../catalog';
import { invalidOption, outOfStock, priceChanged, productWithdrawn } from './refusals';

const creators = alias(users, 'creators');

const selectOffers = prepared(
  (db, given: Slots<{ buyerId: string; productIds: string[]; tappedSince: Date }>) =>
    db
      .select({
        ...productSummaryColumns,
        options: products.options,
        preferenceItemIds: products.preferenceItemIds,
        sellerId: products.sellerId,
        shopName: sql<string>`coalesce(${users.shopName}, '')`,
        tappedVideoId: lastTaps.videoId,
        tappedCreatorId: creators.id,
        tapSecond: lastTaps.tapSecond,
        viaLink: lastTaps.viaLink,
      })
      .from(products)
      .innerJoin(users, eq(users.id, products.sellerId))
      .leftJoin(
        lastTaps,
        and(
          eq(lastTaps.userId, given.buyerId),
          eq(lastTaps.productId, products.id),
          gte(lastTaps.at, sql`${given.tappedSince}`),
        ),
      )
      .leftJoin(creators, and(eq(creators.id, lastTaps.creatorId), isNull(creators.deletedAt)))
      // The subquery hides the list's length, or PostgreSQL would plan these joins anew every time.
      .where(sql`${products.id} = any((select ${given.productIds}::uuid[])::uuid[])`),
);

/** A product as it stands for one buyer now, with the video that led them to it. */
type Offer = Awaited<ReturnType<typeof selectOffers>>[number];

export type OfferedLine = WantedLine & { option: string | null; offer: Offer };

export function findOffers(
  db: Db,
  buyerId: string,
  lines: WantedLine[],
  now: Date,
): Promise<Offer[]> {
  return selectOffers(db, {
    buyerId,
    productIds: lines.map((line) => line.productId),
    tappedSince: earlier(now, limits.checkout.attributionMs),
  });
}

/** Pairs each line with its product, which must be on sale and have the line's option. */
export function pairWithOffers(lines: WantedLine[], offers: Offer[]): OfferedLine[] {
  return lines.map((line) => {
    const offer = offers.find(({ id }) => id === line.productId);
    if (!offer) throw productNotFound();
    if (offer.hiddenBy) throw productWithdrawn(offer);
    const option = line.option || null;
    const isChoice = option ? offer.options.includes(option) : offer.options.length === 0;
    if (!isChoice) throw invalidOption(offer, option);
    return { ...line, option, offer };
  });
}

/** Refuses the first line whose price has changed or whose stock, shared by options, is short. */
export function requireAvailable(lines: OfferedLine[]): void {
  const unitsWanted = new Map<Offer, number>();
  for (const { offer, qty, unitPriceKrw } of lines) {
    if (unitPriceKrw !== offer.priceKrw) throw priceChanged(offer);
    const units = (unitsWanted.get(offer) ?? 0) + qty;
    if (units > offer.stock) throw outOfStock(offer);
    unitsWanted.set(offer, units);
  }
}
