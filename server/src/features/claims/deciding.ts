import { type Claim, type ClaimStatus, isUndecided, type OrderNews } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { actOnEach, inBatches } from '../../platform/deadlines';
import {
  announceOrders,
  type ClaimRecord,
  dueUnits,
  findUnansweredClaims,
  type OrderRecord,
  type Party,
  presentClaim,
  requireParty,
} from '../orders';
import { type Case, lockCase, readCase, requireCaseOf } from './cases';
import { refundUnits, saveClaims, type UnitRefund } from './refunding';
import { wrongClaimStatus } from './refusals';

/** What someone does with a claim, under its order's lock. A repeat changes nothing. */
export type Decision = (ctx: Context, tx: Tx, found: Case) => Promise<void>;

/** False if the claim has already ended so. One that ended otherwise is refused. */
function canEnd(claim: ClaimRecord, ending: ClaimStatus): boolean {
  if (isUndecided(claim)) return true;
  if (claim.status === ending) return false;
  throw wrongClaimStatus(claim.status);
}

async function change(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  claim: ClaimRecord,
  news: OrderNews,
): Promise<void> {
  await saveClaims(ctx, tx, order, [claim]);
  announceOrders(ctx, tx, [order], news);
}

/** The seller may still give in while the operator has the claim. */
export function refund(how: Pick<UnitRefund, 'cause' | 'isRestocked' | 'note'>): Decision {
  return async (ctx, tx, { order, claim }) => {
    if (!canEnd(claim, 'refunded')) return;
    const reason = claim.reason === 'not_received' ? 'not_received' : 'returned';
    await refundUnits(ctx, tx, order, { ...how, reason, units: dueUnits(claim) }, [claim]);
    announceOrders(ctx, tx, [order], how.cause === 'operator' ? 'operator_refund' : 'approve');
  };
}

/** A seller who let the time run out can still give the operator their side. */
export function decline(sellerNote: string): Decision {
  return async (ctx, tx, { order, claim }) => {
    if (claim.sellerNote === sellerNote) return;
    if (!isUndecided(claim) || claim.sellerNote) throw wrongClaimStatus(claim.status);
    const disputedAt = claim.disputedAt ?? ctx.clock.now();
    await change(
      ctx,
      tx,
      order,
      { ...claim, status: 'disputed', sellerNote, disputedAt },
      'decline',
    );
  };
}

export const withdraw: Decision = async (ctx, tx, { order, claim }) => {
  if (!canEnd(claim, 'withdrawn')) return;
  await change(ctx, tx, order, { ...claim, status: 'withdrawn' }, 'withdraw');
};

export function reject(operatorNote: string): Decision {
  return async (ctx, tx, { order, claim }) => {
    if (claim.status === 'open') throw wrongClaimStatus(claim.status);
    if (!canEnd(claim, 'rejected')) return;
    await change(ctx, tx, order, { ...claim, status: 'rejected', operatorNote }, 'reject');
  };
}

export function decideAs(
  ctx: Context,
  { memberId, party, claimId }: { memberId: string; party: Party; claimId: string },
  decision: Decision,
): Promise<Claim> {
  return ctx.transaction(async (tx) => {
    const found = requireCaseOf(memberId, await lockCase(tx, claimId));
    requireParty(found.order, memberId, party);
    await decision(ctx, tx, found);
    const { order, claim } = await readCase(tx, claimId);
    return presentClaim(order, claim);
  });
}

export function escalateUnansweredClaims(ctx: Context): Promise<void> {
  const escalate = ({ id }: { id: string }): Promise<void> =>
    ctx.transaction(async (tx) => {
      const { order, claim } = await lockCase(tx, id);
      if (claim.status !== 'open') return;
      const disputedAt = ctx.clock.now();
      await change(ctx, tx, order, { ...claim, status: 'disputed', disputedAt }, 'escalate');
    });
  return inBatches(
    () => findUnansweredClaims(ctx.db, ctx.clock.now()),
    (unanswered) => actOnEach(ctx, 'Escalation', unanswered, escalate),
  );
}
