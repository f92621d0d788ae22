import { describeError, type Log } from '../log';
import type { Settings } from '../settings';
import { isDeadlock } from './errors';
import { openPostgres } from './postgres';
import { together } from './together';
import type { Driver, Tx } from './types';

export interface Database extends Omit<Driver, 'transact'> {
  /** It has no tables yet. */
  isNew(): Promise<boolean>;
  /** Applies those of a folder's migrations that are new, one process at a time. */
  migrate: Driver['migrate'];
  /** The work may run again after a deadlock, so whatever else it does belongs in `afterCommit`. */
  transaction: <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;
}

const DEADLOCK_RETRIES = 2;

async function openDriver(settings: Settings, log: Log): Promise<Driver> {
  if (settings.databaseUrl) {
    return openPostgres(settings.databaseUrl, settings, log);
  }
  // Loaded on demand: a server on PostgreSQL needs neither its WebAssembly nor its lock.
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.dataDir, log);
}

/** Opens the database that the settings name, with its tables as they are. */
export async function openDatabase(settings: Settings, log: Log): Promise<Database> {
  const driver = await openDriver(settings, log);
  const migrate: Database['migrate'] = (folder) => driver.exclusively(() => driver.migrate(folder));

  async function transaction<T>(
    work: (tx: Tx) => Promise<T>,
    retriesLeft = DEADLOCK_RETRIES,
  ): Promise<T> {
    const effects: (() => void)[] = [];
    const afterCommit = (effect: () => void): void => void effects.push(effect);
    let result: T;
    try {
      result = await driver.transact((session, commitThisTick) => {
        const finishWith: Tx['finishWith'] = (...steps) => {
          commitThisTick?.();
          return together<typeof steps>(...steps);
        };
        return work(Object.assign(session, { afterCommit, finishWith }));
      });
    } catch (error) {
      // Delete account writes to nearly every table, so no one order of locks can suit it.
      if (!isDeadlock(error) || retriesLeft === 0) throw error;
      log.warn('Transaction repeated', { error: describeError(error) });
      return transaction(work, retriesLeft - 1);
    }
    for (const effect of effects) effect();
    return result;
  }

  async function isNew(): Promise<boolean> {
    const tables = await driver.db.executeSql(
      "select from pg_tables where schemaname = 'public' and tablename = 'installation'",
    );
    return tables.rows.length === 0;
  }

  return { ...driver, isNew, migrate, transaction };
}
