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
import { storeAddress } from '../addresses';
import { findOffers, lockBuyer, requireLines } from '../carts';
import { ProductChanged, reserveStock } from '../catalog';
import { draftCheckout, saveCheckout } from './drafting';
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

interface Standing {
  /** The unpaid checkouts, newest first. */
  pending: { id: string; items: { productId: string }[] }[];
  hasSavedAddress: boolean;
  /** The checkout that the key has already made. */
  earlier: { id: string; requestHash: string } | null;
}

const findStanding = preparedSql<{ buyerId: string; idempotencyKey: string }, Standing>(
  ({ buyerId, idempotencyKey }) => sql`
    select
      (select coalesce(json_agg(json_build_object('id', id, 'items', (
          select json_agg(json_build_object('productId', product_id))
          from orders join order_lines on order_id = orders.id where checkout_id = checkouts.id
        )) order by id desc), '[]')
        from checkouts where buyer_id = ${buyerId} and status = 'pending') as pending,
      exists (select from saved_addresses where member_id = ${buyerId}) as "hasSavedAddress",
      (select json_build_object('id', id, 'requestHash', request_hash) from checkouts
        where buyer_id = ${buyerId} and idempotency_key = ${idempotencyKey}) as earlier`,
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

async function openCheckout(ctx: Context, tx: Tx, request: OrderRequest): Promise<Checkout> {
  const { buyerId, idempotencyKey, items, address, fromCart = false } = request;
  const requestHash = hashOf(request);

  const now = ctx.clock.now();
  const [, standing, offers] = await together(
    lockBuyer(tx, buyerId),
    // Before the offers, so that they show the stock of any checkout that has ended by now.
    findStanding(tx, { buyerId, idempotencyKey }),
    findOffers(tx, buyerId, items, now),
  );
  const { earlier, pending, hasSavedAddress } = onlyRow(standing);
  if (earlier) {
    if (earlier.requestHash !== requestHash) throw keyReused();
    return readCheckout(tx, buyerId, earlier.id);
  }
  const replaced = request.replacesPending ? checkoutsReplacedBy(items, pending) : [];
  if (replaced.length > 0) throw new PendingInTheWay(replaced.map(({ id }) => id));
  if (pending.length >= limits.checkout.pending) throw tooManyPending();

  const lines = requireLines(items, offers);
  const draft = draftCheckout({ buyerId, address, lines, now });
  const [orders] = await tx.finishWith(
    saveCheckout(tx, { idempotencyKey, requestHash, fromCart, ...draft }),
    hasSavedAddress || storeAddress(tx, buyerId, address),
    // Last, because other buyers of these products wait from here until the commit.
    reserveStock(tx, draft.reservations, now),
  );
  announceOrders(ctx, tx, orders, 'place');
  return presentCheckout(orders, buyerId);
}

const TRIES = 5;

/** Opens a checkout with one order for each seller, holding all of its stock or none. */
export async function placeOrder(ctx: Context, request: OrderRequest): Promise<Checkout> {
  for (let tries = 1; ; tries++) {
    try {
      return await ctx.transaction((tx) => openCheckout(ctx, tx, request));
    } catch (error) {
      // Someone got to a product after it was read. A fresh look says what is wrong, if anything is.
      if (!(error instanceof ProductChanged) || tries === TRIES) throw error;
    }
  }
}
