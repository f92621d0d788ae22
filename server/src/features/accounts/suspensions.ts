import { SUSPENDED, type Suspension } from '@bogosa/contract';
import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { suspensions } from './tables';

export function isSuspended(memberId: string | SQLWrapper): SQL<boolean> {
  return sql`exists (${sql`select from ${suspensions} where ${eq(suspensions.memberId, memberId)}`})`;
}

export async function suspensionOf(db: Db, memberId: string): Promise<Suspension | null> {
  const [row] = await db.select().from(suspensions).where(eq(suspensions.memberId, memberId));
  return row ? { reason: row.reason, since: row.createdAt.toISOString() } : null;
}

export async function refuseIfSuspended(db: Db, memberId: string): Promise<void> {
  if (await suspensionOf(db, memberId)) throw new Refusal(403, 'suspended', SUSPENDED);
}
