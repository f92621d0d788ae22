import { eq, lte } from 'drizzle-orm';

import type { Db, Tx } from '../../platform/db';
import { BATCH_SIZE } from '../../platform/deadlines';
import { claims } from './tables';

export type ClaimRecord = typeof claims.$inferSelect;

/** The caller holds the lock of the claim's order. */
export async function saveClaim(tx: Tx, claim: ClaimRecord): Promise<void> {
  const { status, units, sellerNote, operatorNote, answerBy, disputedAt, endedAt } = claim;
  await tx.insert(claims).values(claim).onConflictDoUpdate({
    target: claims.id,
    set: { status, units, sellerNote, operatorNote, answerBy, disputedAt, endedAt },
  });
}

export async function findOrderIdOfClaim(db: Db, id: string): Promise<string | undefined> {
  const [claim] = await db
    .select({ orderId: claims.orderId })
    .from(claims)
    .where(eq(claims.id, id));
  return claim?.orderId;
}

export async function findUnansweredClaims(db: Db, now: Date): Promise<{ id: string }[]> {
  return db
    .select({ id: claims.id })
    .from(claims)
    .where(lte(claims.answerBy, now))
    .orderBy(claims.answerBy)
    .limit(BATCH_SIZE);
}
