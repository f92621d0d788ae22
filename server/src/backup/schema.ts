// A backup reads the database's own catalogue, so a new table is never left out of it.
import type { TextRunner } from '../platform/db/types';

export interface Table {
  name: string;
  /** Quoted for SQL. */
  identifier: string;
  /** The quoted columns that are copied; the others fill themselves. */
  columns: string;
}

export interface ForeignKey {
  drop: string;
  add: string;
}

export async function rowsOf<Row>(
  db: TextRunner,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  return (await db.executeSql(text, values)).rows as Row[];
}

/** Leaves out generated columns, and transaction ids, which mean nothing in another database. */
export function listTables(db: TextRunner): Promise<Table[]> {
  return rowsOf(
    db,
    `select relname as name, quote_ident(relname) as identifier,
            string_agg(quote_ident(attname), ', ' order by attnum) as columns
       from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped and attgenerated = '' and atttypid <> 'xid8'::regtype
      group by relname order by relname`,
  );
}

export function listForeignKeys(db: TextRunner): Promise<ForeignKey[]> {
  return rowsOf(
    db,
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
            format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                   pg_get_constraintdef(oid)) as add
       from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
}

export async function sequenceValues(db: TextRunner): Promise<Record<string, number>> {
  const rows = await rowsOf<{ name: string; value: number }>(
    db,
    `select quote_ident(sequencename) as name, last_value as value
       from pg_sequences where schemaname = 'public' and last_value is not null`,
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** The hash of the newest migration that has been applied. */
export async function schemaVersion(db: TextRunner): Promise<string | undefined> {
  const [newest] = await rowsOf<{ hash: string }>(
    db,
    'select hash from drizzle.__drizzle_migrations order by id desc limit 1',
  );
  return newest?.hash;
}
