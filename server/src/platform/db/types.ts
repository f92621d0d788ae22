import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

import type { together } from './together';

interface Result<Row> {
  rows: Row[];
}

interface Rows extends PgQueryResultHKT {
  type: Result<this['row']>;
}

/** Runs statements: either on their own, or as part of a transaction. */
export type Db = Omit<PgDatabase<Rows>, 'transaction'>;

/** Runs SQL text. */
export interface TextRunner {
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
}

export type Session = Db & TextRunner;

/** Inside a transaction use only this: the outer `db` would hang the embedded database. */
export type Tx = Session & {
  /** Runs once the transaction has committed, and never if it rolls back. */
  afterCommit(effect: () => void): void;
  /**
   * `together` for the last statements, with the commit in the same round trip, which also frees
   * their locks sooner. Each step must send all of its statements at once, and only a statement's
   * own error can still undo the transaction.
   */
  finishWith: typeof together;
};

/** What differs between the embedded database and a PostgreSQL server. */
export interface Driver {
  db: Session;
  /** Absent on the embedded database. */
  pool?: Pool;
  /** The share of the connections that are in use or asked for. */
  poolUse: () => number;
  transact<T>(work: (session: Session, commitThisTick?: () => void) => Promise<T>): Promise<T>;
  /** Runs start-up work while no other process does. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  migrate(migrationsFolder: string): Promise<void>;
  /** Turns on the guards that would get in the way of start-up or of a long command. */
  startServing(): void;
  /** Rejects unless it answers and takes writes. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
