import type { ClaimDetails } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/db';
import { privatePhotoUrl } from '../media';
import {
  type ClaimRecord,
  findOrder,
  findOrderIdOfClaim,
  isVisibleTo,
  lockOrder,
  type OrderRecord,
  presentClaim,
} from '../orders';
import { claimNotFound } from './refusals';

/** A claim, with the order that it is about. */
export interface Case {
  order: OrderRecord;
  claim: ClaimRecord;
}

async function findCase(
  db: Db,
  claimId: string,
  readOrder: (id: string) => Promise<OrderRecord | undefined>,
): Promise<Case> {
  const orderId = await findOrderIdOfClaim(db, claimId);
  const order = orderId ? await readOrder(orderId) : undefined;
  const claim = order?.claims.find(({ id }) => id === claimId);
  if (!order || !claim) throw claimNotFound();
  return { order, claim };
}

export function readCase(db: Db, claimId: string): Promise<Case> {
  return findCase(db, claimId, (id) => findOrder(db, id));
}

export function lockCase(tx: Tx, claimId: string): Promise<Case> {
  return findCase(tx, claimId, (id) => lockOrder(tx, id));
}

export function requireCaseOf(memberId: string, found: Case): Case {
  if (!isVisibleTo(memberId, found.order)) throw claimNotFound();
  return found;
}

/** For a viewer who is known to be a party to the order, or an operator. */
export function presentCase(ctx: Context, { order, claim }: Case, viewerId: string): ClaimDetails {
  const photoUrls = claim.photoIds.map((id) => privatePhotoUrl(ctx, id, viewerId));
  return { ...presentClaim(order, claim), photoUrls };
}
