import { setImmediate as letOthersRun } from 'node:timers/promises';

import { limits, SECOND_MS } from '@bogosa/contract';
import { type SQL, sql, type Table } from 'drizzle-orm';

import { later } from './clock';
import type { Context } from './context';
import { preparedSql } from './db';
import { describeError } from './log';

export const BATCH_SIZE = 16;

/** Outlasts a call to the provider. If the claimant dies, the row is simply due again after it. */
const CLAIM_MS = limits.checkout.providerMs + 5 * SECOND_MS;

/**
 * Claims a batch of a table's due rows by putting off their `due_at`. That keeps other processes
 * away from them with no lock held while the provider is asked.
 */
export function claimDue<Row>(
  table: Table,
  key: SQL,
  columns: SQL,
): (ctx: Context) => Promise<Row[]> {
  const claim = preparedSql<{ now: Date; until: Date }, Row>(
    ({ now, until }) => sql`
      with due as materialized (
        select ${key} from ${table} where due_at <= ${now}
        order by due_at limit ${sql.raw(String(BATCH_SIZE))}
        for no key update skip locked
      )
      update ${table} set due_at = ${until} where (${key}) in (select * from due)
      returning ${columns}`,
  );
  return ({ db, clock }) => claim(db, { now: clock.now(), until: later(clock.now(), CLAIM_MS) });
}

/** Acts on the rows side by side, and gives those that went well. The rest stay due. */
export async function actOnEach<Row>(
  ctx: Context,
  task: string,
  rows: Row[],
  act: (row: Row) => Promise<unknown>,
): Promise<Row[]> {
  const done: Row[] = [];
  await Promise.all(
    rows.map((row) =>
      act(row).then(
        () => done.push(row),
        (error: unknown) => ctx.log.warn(`${task} failed`, { row, error: describeError(error) }),
      ),
    ),
  );
  return done;
}

/** Works until little is due. A batch in which nothing went well ends it, until the next sweep. */
export async function inBatches<Row>(
  nextBatch: () => Promise<Row[]>,
  work: (rows: Row[]) => Promise<Row[]>,
): Promise<void> {
  for (;;) {
    const rows = await nextBatch();
    const done = rows.length > 0 ? await work(rows) : [];
    if (rows.length < BATCH_SIZE || done.length === 0) return;
    await letOthersRun();
  }
}
