import { sql } from 'drizzle-orm';

import type { Tx } from './types';

/** Makes transactions that give the same name take turns, where they have no row to lock. */
export async function lockByName(tx: Tx, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
