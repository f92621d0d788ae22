import { setTimeout as pause } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import type { Db } from './types';

const PAUSE_MS = 20;

/**
 * The embedded database has no autovacuum, and holds up the server while it works. So this does
 * only what a table needs, by thresholds like autovacuum's, and lets requests in between.
 */
export async function vacuumWhereNeeded(db: Db): Promise<void> {
  const { rows } = await db.execute<{ command: string }>(sql`
    select format('%s %I', verb, relname) as command
    from pg_stat_user_tables, lateral (values
      ('vacuum', greatest(n_dead_tup, n_ins_since_vacuum / 2)), ('analyze', n_mod_since_analyze)
    ) as needs (verb, changed_rows)
    where schemaname = 'public' and changed_rows > 200 + n_live_tup / 10`);
  for (const { command } of rows) {
    await db.execute(sql.raw(command));
    await pause(PAUSE_MS);
  }
}
