import { HOUR_MS, MINUTE_MS } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { forgetSpentAllowances } from './allowance';
import type { Context } from './context';
import { forgetRequestKeys } from './request-keys';
import type { Sweep } from './sweeps';

export function housekeeping(ctx: Context): Sweep[] {
  const allowances: Sweep = {
    name: 'allowances',
    everyMs: MINUTE_MS,
    run: () => forgetSpentAllowances(ctx.db, ctx.clock.now()),
  };
  const requestKeys: Sweep = {
    name: 'request keys',
    everyMs: MINUTE_MS,
    run: () => forgetRequestKeys(ctx.db, ctx.clock.now()),
  };
  if (ctx.database.pool) return [allowances, requestKeys];

  // The embedded database has no autovacuum. This is upkeep, so it keeps the process's own time.
  let vacuumedAt = performance.now();
  const vacuum: Sweep = {
    name: 'vacuum',
    everyMs: MINUTE_MS,
    async run() {
      if (performance.now() - vacuumedAt < HOUR_MS / 4) return;
      vacuumedAt = performance.now();
      await ctx.db.execute(sql`vacuum analyze`);
    },
  };
  return [allowances, requestKeys, vacuum];
}
