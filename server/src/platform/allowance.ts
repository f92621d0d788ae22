import { eq, lt, sql } from 'drizzle-orm';

import { later } from './clock';
import { type Db, deleteInBatches, preparedSql } from './db';
import { tooFast } from './refusal';
import { allowances } from './tables';

/** At most `limit` uses of `key` in any `windowMs`, counted across all processes. */
export interface Allowance {
  key: string;
  limit: number;
  windowMs: number;
}

const recordUse = preparedSql<
  { key: string; limit: number; nowMs: number; sinceMs: number; expiresAt: Date },
  { key: string }
>(({ key, limit, nowMs, sinceMs, expiresAt }) => {
  const recent = sql`array(select at from unnest(allowances.used_at) at where at > ${sinceMs})`;
  return sql`
    insert into allowances (key, used_at, expires_at)
    values (${key}, array[${nowMs}::bigint], ${expiresAt})
    on conflict (key) do update
      set used_at = ${recent} || excluded.used_at, expires_at = excluded.expires_at
      where cardinality(${recent}) < ${limit}
    returning key`;
});

/** Takes one use and gives 0, or takes nothing and gives the milliseconds to wait. */
async function tryAllowance(db: Db, now: Date, allowance: Allowance): Promise<number> {
  const { key, limit, windowMs } = allowance;
  const nowMs = now.getTime();
  const sinceMs = nowMs - windowMs;
  const taken = await recordUse(db, {
    key,
    limit,
    nowMs,
    sinceMs,
    expiresAt: later(now, windowMs),
  });
  if (taken.length > 0) return 0;
  const [spent] = await db.select().from(allowances).where(eq(allowances.key, key));
  return Math.max(1, (spent?.usedAt.at(-limit) ?? sinceMs) - sinceMs);
}

/** Takes one use, or refuses with 429. In a transaction that rolls back, the use is returned. */
export async function takeAllowance(db: Db, now: Date, allowance: Allowance): Promise<void> {
  const waitMs = await tryAllowance(db, now, allowance);
  if (waitMs > 0) throw tooFast(waitMs);
}

export async function forgetSpentAllowances(db: Db, now: Date): Promise<void> {
  await deleteInBatches(db, allowances, lt(allowances.expiresAt, now));
}
