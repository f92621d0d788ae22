import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import { type Db, DRIZZLE_OPTIONS } from './types';

/** Stand-ins for a statement's values, which it is given when it runs. */
export type Placeholders<Values> = {
  [Name in keyof Values]-?: Placeholder<Name & string, Values[Name]>;
};

interface Runnable<Result> {
  execute(values?: Record<string, unknown>): Promise<Result>;
}

const placeholders = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) });
const dialect = new PgDialect(DRIZZLE_OPTIONS);
let queryCount = 0;

/**
 * For hot paths: building a query costs more than running it, so this builds it once per session
 * and lets PostgreSQL keep its plan.
 */
export function prepared<Values extends object, Result>(
  build: (
    db: Db,
    placeholders: Placeholders<Values>,
  ) => { prepare(name: string): Runnable<Result> },
): (db: Db, values: Values) => Promise<Result> {
  const name = `statement_${++queryCount}`;
  const built = new WeakMap<Db, Runnable<Result>>();
  return (db, values) => {
    let runnable = built.get(db);
    if (!runnable) {
      runnable = build(db, placeholders as Placeholders<Values>).prepare(name);
      built.set(db, runnable);
    }
    return runnable.execute(values as Record<string, unknown>);
  };
}

/** The same for SQL written out. Rows come as the database names them, with times as text. */
export function preparedSql<Values extends object, Row = never>(
  write: (placeholders: Placeholders<Values>) => SQL,
): (db: Db, values: Values) => Promise<Row[]> {
  const run = prepared((db, given: Placeholders<Values>) => ({
    prepare: (name) =>
      db._.session.prepareQuery(
        dialect.sqlToQuery(write(given)),
        undefined,
        name,
        false,
      ) as Runnable<{ rows: Row[] }>,
  }));
  return async (db, values) => (await run(db, values)).rows;
}

/**
 * A limit written into the statement. Given as a parameter, PostgreSQL assumes that a tenth of the
 * rows are wanted, and so plans anew on every run once the table is large.
 */
export function fixedLimit(count: number): Placeholder {
  return sql.raw(String(count)) as unknown as Placeholder;
}

/** Hides a value from the planner, which would otherwise plan anew for it on every run. */
export const unforeseen = (value: SQL): SQL => sql`(select ${value})`;

/** For a list of ids, with one plan whatever its length. */
export function isAmong(column: SQLWrapper, ids: Placeholder): SQL {
  return sql`${column} = any(${unforeseen(sql`${ids}::uuid[]`)}::uuid[])`;
}
