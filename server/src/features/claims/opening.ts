import { type api, type BodyOf, type Claim, limits, type ResponseOf } from '@bogosa/contract';
import { eq } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import { digestOf } from '../../platform/digest';
import { newId } from '../../platform/ids';
import { users } from '../accounts';
import { lockBuyer } from '../carts';
import { keepPrivatePhotos } from '../media';
import {
  announceOrders,
  claimableQty,
  claimableUntil,
  type ClaimRecord,
  findOrder,
  keyReused,
  lockOrderFor,
  type OrderRecord,
  pickUnits,
  presentClaim,
  requireVisible,
  wrongStatus,
} from '../orders';
import { saveClaims } from './refunding';
import { tooManyClaims, unitsUnavailable, windowClosed } from './refusals';

type ClaimRequest = BodyOf<typeof api.openClaim> &
  Record<'buyerId' | 'orderId' | 'idempotencyKey', string>;

/** The same for requests that mean the same, however their keys are ordered or left out. */
export function hashOfUnits(items: ClaimRequest['items'], ...rest: unknown[]): string {
  const units = items.map(({ productId, option, qty }) => [productId, option ?? '', qty]);
  return digestOf([units, ...rest]);
}

function requireClaimable(order: OrderRecord, now: Date): void {
  if (order.status !== 'shipped' && order.status !== 'delivered') throw wrongStatus(order.status);
  const until = claimableUntil(order);
  if (until && until <= now) throw windowClosed();
  if (order.claims.length >= limits.claim.perOrder) throw tooManyClaims();
}

export function openClaim(ctx: Context, request: ClaimRequest): Promise<Claim> {
  const { buyerId, orderId, idempotencyKey, reason, items, note = '', photoIds = [] } = request;
  const requestHash = hashOfUnits(items, reason, note, photoIds);

  return ctx.transaction(async (tx) => {
    await lockBuyer(tx, buyerId);
    const order = await lockOrderFor(tx, { memberId: buyerId, orderId, party: 'buyer' });
    const earlier = order.claims.find((claim) => claim.idempotencyKey === idempotencyKey);
    if (earlier) {
      if (earlier.requestHash !== requestHash) throw keyReused();
      return presentClaim(order, earlier);
    }

    const now = ctx.clock.now();
    requireClaimable(order, now);
    const units = pickUnits(order.lines, items, (line) => claimableQty(line, order.claims));
    if (typeof units === 'string') throw unitsUnavailable(units);
    await keepPrivatePhotos(tx, { ownerId: buyerId, ids: photoIds, now });

    const claim: ClaimRecord = {
      id: newId(),
      orderId,
      sellerId: order.sellerId,
      idempotencyKey,
      requestHash,
      status: 'open',
      reason,
      units: units.map((each) => ({ ...each, refundedQty: 0 })),
      note: note || null,
      photoIds,
      sellerNote: null,
      operatorNote: null,
      answerBy: later(now, limits.claim.answerMs),
      disputedAt: null,
      endedAt: null,
      createdAt: now,
    };
    await saveClaims(ctx, tx, order, [claim]);
    announceOrders(ctx, tx, [order], 'claim');
    return presentClaim(order, claim);
  });
}

export async function findReturnAddress(
  db: Db,
  memberId: string,
  orderId: string,
): Promise<ResponseOf<typeof api.getReturnAddress>['returnTo']> {
  const { sellerId } = requireVisible(memberId, await findOrder(db, orderId));
  const [seller] = await db
    .select({ business: users.business })
    .from(users)
    .where(eq(users.id, sellerId));
  if (!seller?.business) return null;
  const { name, address, phone } = seller.business;
  return { name, address, phone };
}
