import { type SQL, sql } from 'drizzle-orm';

/** Two ways to the same figures. Each query gives an id and a value; a missing row is no value. */
export interface Check {
  name: string;
  recorded: SQL;
  recomputed: SQL;
}

export interface Difference {
  check: string;
  id: string;
  recorded: string | null;
  recomputed: string | null;
}

export const IS_CANCELLED: SQL = sql`orders.status in ('cancelled', 'refunded')`;

export function differencesIn({ name, recorded, recomputed }: Check): SQL {
  return sql`
    select ${name}::text as "check", id::text, recorded::text, recomputed::text
    from (${recorded}) as books (id, recorded)
      full join (${recomputed}) as base (id, recomputed) using (id)
    where recorded::text is distinct from recomputed::text`;
}

export function describeDifference({ check, id, recorded, recomputed }: Difference): string {
  return `${check} ${id}: recorded ${recorded ?? 'nothing'}, recomputed ${recomputed ?? 'nothing'}`;
}
