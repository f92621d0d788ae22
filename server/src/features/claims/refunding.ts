import { isUndecided, type RefundReason } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { releaseStock, restockUnits, writeOffUnits } from '../catalog';
import { recordHold, recordRefund } from '../ledger';
import {
  type ClaimRecord,
  coverClaims,
  linesOf,
  type NewRefund,
  type OrderRecord,
  saveClaim,
} from '../orders';
import { oweRefund } from '../payments';

/** Stores new and changed claims. The order's money is held for as long as one is undecided. */
export async function saveClaims(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  changed: ClaimRecord[],
): Promise<void> {
  const now = ctx.clock.now();
  for (const claim of changed) {
    await saveClaim(tx, {
      ...claim,
      answerBy: claim.status === 'open' ? claim.answerBy : null,
      endedAt: isUndecided(claim) ? null : now,
    });
  }
  const unchanged = order.claims.filter(({ id }) => !changed.some((claim) => claim.id === id));
  const isHeld = [...unchanged, ...changed].some(isUndecided);
  if (isHeld !== order.claims.some(isUndecided)) await recordHold(ctx, tx, order.id, isHeld);
}

export type UnitRefund = NewRefund & { reason: RefundReason; isRestocked: boolean };

function stockMoveFor({ status }: OrderRecord, isRestocked: boolean): typeof releaseStock {
  if (!isRestocked) return writeOffUnits;
  return status === 'paid' ? releaseStock : restockUnits;
}

/**
 * The one way in which a paid order gives money back: the debt, the stock, the ledger and the
 * claims that it answers change together. The caller holds the order's lock.
 */
export async function refundUnits(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  { reason, isRestocked, ...refund }: UnitRefund,
  answered: ClaimRecord[] = order.claims,
): Promise<void> {
  const { units } = refund;
  await oweRefund(ctx, tx, order, refund);
  await stockMoveFor(order, isRestocked)(tx, linesOf(order.lines, units), ctx.clock.now());
  await recordRefund(ctx, tx, order.id, { reason, units });
  await saveClaims(ctx, tx, order, coverClaims(answered, units));
}
