// Everyone who watches a popular video adds to the same few rows, and would queue for their locks.
// So only one at a time writes them. The others leave their changes in a table and move on, and the
// next writer, or a sweep, adds those too. A quiet video's figures are therefore always up to date.
import { type SQL, sql } from 'drizzle-orm';

import type { Context } from './context';
import { type Db, preparedSql } from './db';
import type { Sweep } from './sweeps';

/** Rows share locks, since a transaction can hold only so many. */
const LOCKS = 256;
const SWEEP_EVERY_MS = 500;

export interface HotRows<Change> {
  /** As part of the caller's transaction, and without waiting for any other. */
  add(db: Db, changes: Change[]): Promise<void>;
  sweep(ctx: Context): Sweep;
}

/**
 * `apply` writes the statement that adds changes up, in any order. It begins `with ${steps}`, and
 * reads them from `ready`, whose one column `change` holds each as JSON.
 */
export function hotRows<Change>(
  kind: string,
  idOf: (change: Change) => string,
  apply: (steps: SQL) => SQL,
): HotRows<Change> {
  const run = preparedSql<{ ids: string[]; sent: string }>(({ ids, sent }) =>
    apply(sql`
      sent as (select * from jsonb_to_recordset(${sent}::jsonb) as sent (id uuid, change jsonb)),
      free as materialized (
        select id from unnest(${ids}::uuid[]) id
        where pg_try_advisory_xact_lock(hashtext(${kind}), hashtext(id::text) % ${LOCKS})),
      put_off as (
        insert into waiting_changes (kind, target_id, change)
        select ${kind}, id, change from sent where id not in (table free)),
      taken_up as (
        delete from waiting_changes
        where exists (table free) and kind = ${kind} and target_id = any(array(table free))
        returning change),
      ready as (select change from sent where id in (table free) union all table taken_up)`),
  );
  const findWaiting = preparedSql<object, { id: string }>(
    () => sql`select distinct target_id as id from waiting_changes where kind = ${kind}`,
  );

  return {
    async add(db, changes) {
      if (changes.length === 0) return;
      const sent = changes.map((change) => ({ id: idOf(change), change }));
      await run(db, { ids: [...new Set(changes.map(idOf))], sent: JSON.stringify(sent) });
    },
    sweep: ({ db }) => ({
      name: `waiting ${kind}`,
      everyMs: SWEEP_EVERY_MS,
      async run() {
        const ids = (await findWaiting(db, {})).map(({ id }) => id);
        if (ids.length > 0) await run(db, { ids, sent: '[]' });
      },
    }),
  };
}
