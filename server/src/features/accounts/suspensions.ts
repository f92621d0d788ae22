import { SUSPENDED, type Suspension } from '@bogosa/contract';
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type Db, prepared, type Placeholders } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { refuseListedWords } from '../policies';
import { suspensions } from './tables';

export function isSuspended(memberId: string | SQLWrapper): SQL<boolean> {
  return sql`exists (${sql`select from ${suspensions} where ${eq(suspensions.memberId, memberId)}`})`;
}

export function presentSuspension(row?: typeof suspensions.$inferSelect | null): Suspension | null {
  return row ? { reason: row.reason, since: row.createdAt.toISOString() } : null;
}

const findSuspension = prepared((db, { memberId }: Placeholders<{ memberId: string }>) =>
  db.select().from(suspensions).where(eq(suspensions.memberId, memberId)),
);

export async function suspensionOf(db: Db, memberId: string): Promise<Suspension | null> {
  const [row] = await findSuspension(db, { memberId });
  return presentSuspension(row);
}

/** With null for a reason, lifts it. */
export async function saveSuspension(
  db: Db,
  memberId: string,
  reason: string | null,
  now: Date,
): Promise<void> {
  if (reason === null)
    return void (await db.delete(suspensions).where(eq(suspensions.memberId, memberId)));
  await db
    .insert(suspensions)
    .values({ memberId, reason, createdAt: now })
    .onConflictDoUpdate({ target: suspensions.memberId, set: { reason } });
}

/** Stands before whatever a member puts in front of others, with the text that it carries. */
export async function requireMayPost(
  db: Db,
  memberId: string,
  texts: Record<string, string | undefined> = {},
): Promise<void> {
  if (await suspensionOf(db, memberId)) throw new Refusal(403, 'suspended', SUSPENDED);
  await refuseListedWords(db, texts);
}
