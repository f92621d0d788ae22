import { setImmediate as yieldToOthers } from 'node:timers/promises';

import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './types';

const BATCH = 1000;

/** The embedded database blocks the event loop while it works, so large deletes come in parts. */
export async function deleteInBatches(db: Db, table: PgTable, which: SQL): Promise<void> {
  for (;;) {
    const { rows } = await db.execute(sql`
      delete from ${table} where ctid = any(array(
        select ctid from ${table} where ${which} limit ${BATCH} for update skip locked))
      returning 1`);
    if (rows.length < BATCH) return;
    await yieldToOthers();
  }
}
