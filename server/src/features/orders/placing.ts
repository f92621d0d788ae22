import {
  type api,
  type BodyOf,
  type Checkout,
  checkoutsReplacedBy,
  limits,
} from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { onlyRow, preparedSql, together, type Tx } from '../../platform/db';
import { digestOf } from '../../platform/digest';
import { groupedTransaction } from '../../platform/grouping';
import { notSignedIn } from '../../platform/refusal';
import { storeAddress } from '../addresses';
import { findOffers, lockBuyers, type Offer, requireLines } from '../carts';
import { ProductChanged, reserveStock } from '../catalog';
import { type Draft, draftCheckout, saveCheckouts } from './drafting';
import { presentCheckout } from './presenting';
import { readCheckout } from './reading';
import { keyReused, tooManyPending } from './refusals';
import { announceOrders } from './transitions';

export type OrderRequest = BodyOf<typeof api.placeOrder> & {
  buyerId: string;
  idempotencyKey: string;
};

/** The request replaces these unpaid checkouts, which only the provider's word can end. */
export class PendingInTheWay extends Error {
  constructor(readonly checkoutIds: string[]) {
    super();
  }
}

/** The request repeats the one that made this checkout, so it leaves its group to read that. */
class PlacedBefore extends Error {
  constructor(readonly checkoutId: string) {
    super();
  }
}

interface Standing {
  buyerId: string;
  /** The unpaid checkouts, newest first. */
  pending: { id: string; items: { productId: string }[] }[];
  hasSavedAddress: boolean;
  /** The checkout that the key has already made. */
  earlier: { id: string; requestHash: string } | null;
}

const findStandings = preparedSql<{ requests: string }, Standing>(
  ({ requests }) => sql`
    select "buyerId",
      (select coalesce(json_agg(json_build_object('id', id, 'items', (
          select json_agg(json_build_object('productId', product_id))
          from orders join order_lines on order_id = orders.id where checkout_id = checkouts.id
        )) order by id desc), '[]')
        from checkouts where buyer_id = "buyerId" and status = 'pending') as pending,
      exists (select from saved_addresses where member_id = "buyerId" offset 0) as "hasSavedAddress",
      (select json_build_object('id', id, 'requestHash', request_hash) from checkouts
        where buyer_id = "buyerId" and idempotency_key = "idempotencyKey") as earlier
    from json_to_recordset(${requests}) as request("buyerId" uuid, "idempotencyKey" text)`,
);

/** The same for requests that mean the same, however their keys are ordered or left out. */
function hashOf({ items, address, fromCart = false }: OrderRequest): string {
  const { recipient, phone, postcode, line1, line2 = '', note } = address;
  const lines = items.map((line) => [
    line.productId,
    line.option ?? '',
    line.qty,
    line.unitPriceKrw,
  ]);
  const meaning = [lines, recipient, phone, postcode, line1, line2, fromCart];
  return digestOf(note ? [...meaning, note] : meaning);
}

function draftFor(request: OrderRequest, standing: Standing, offers: Offer[], now: Date): Draft {
  const { buyerId, idempotencyKey, items, address, fromCart = false } = request;
  const { earlier, pending } = standing;
  const requestHash = hashOf(request);
  if (earlier)
    throw earlier.requestHash === requestHash ? new PlacedBefore(earlier.id) : keyReused();
  const replaced = request.replacesPending ? checkoutsReplacedBy(items, pending) : [];
  if (replaced.length > 0) throw new PendingInTheWay(replaced.map(({ id }) => id));
  if (pending.length >= limits.checkout.pending) throw tooManyPending();

  const lines = requireLines(items, offers);
  return draftCheckout({ buyerId, idempotencyKey, requestHash, fromCart, address, lines }, now);
}

async function openCheckouts(
  ctx: Context,
  tx: Tx,
  requests: OrderRequest[],
): Promise<(Checkout | Error)[]> {
  const now = ctx.clock.now();
  const [buyerIds, standings, offers] = await together(
    lockBuyers(
      tx,
      requests.map(({ buyerId }) => buyerId),
    ),
    // Before the offers, so that they show the stock of any checkout that has ended by now.
    findStandings(tx, { requests: JSON.stringify(requests, ['buyerId', 'idempotencyKey']) }),
    findOffers(tx, requests, now),
  );

  const drafts: Draft[] = [];
  const firstOrders: OrderRequest[] = [];
  const refusals = requests.map((request) => {
    const isTheirs = ({ buyerId }: { buyerId: string }): boolean => buyerId === request.buyerId;
    if (!buyerIds.includes(request.buyerId)) return notSignedIn();
    const standing = onlyRow(standings.filter(isTheirs));
    try {
      drafts.push(draftFor(request, standing, offers.filter(isTheirs), now));
      if (!standing.hasSavedAddress) firstOrders.push(request);
      return undefined;
    } catch (refusal) {
      return refusal as Error;
    }
  });

  const [orders] = await tx.finishWith(
    saveCheckouts(tx, drafts, now),
    ...firstOrders.map(({ buyerId, address }) => storeAddress(tx, buyerId, address)),
    // Last, because other buyers of these products wait from here until the commit.
    reserveStock(
      tx,
      drafts.flatMap(({ reservations }) => reservations),
      now,
    ),
  );
  announceOrders(ctx, tx, orders, 'place');
  return requests.map(
    ({ buyerId }, place) =>
      refusals[place] ??
      presentCheckout(
        orders.filter((order) => order.buyerId === buyerId),
        buyerId,
      ),
  );
}

const placeInGroup = groupedTransaction(({ buyerId }: OrderRequest) => buyerId, openCheckouts);

const TRIES = 5;

/** Opens a checkout with one order for each seller, holding all of its stock or none. */
export async function placeOrder(ctx: Context, request: OrderRequest): Promise<Checkout> {
  for (let tries = 1; ; tries++) {
    try {
      return await placeInGroup(ctx, request);
    } catch (error) {
      if (error instanceof PlacedBefore)
        return readCheckout(ctx.db, request.buyerId, error.checkoutId);
      // Someone got to a product after it was read. A fresh look says what is wrong, if anything is.
      if (!(error instanceof ProductChanged) || tries === TRIES) throw error;
    }
  }
}
