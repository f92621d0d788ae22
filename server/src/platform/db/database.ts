import type { Log } from '../log';
import { paths } from '../paths';
import type { Settings } from '../settings';
import { openPostgres } from './postgres';
import type { Driver, Tx } from './types';

export interface Database extends Pick<Driver, 'db' | 'pool' | 'exclusively' | 'close'> {
  transaction: <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;
}

async function openDriver(settings: Settings, log: Log): Promise<Driver> {
  if (settings.databaseUrl) {
    return openPostgres(settings.databaseUrl, settings.databasePoolSize, log);
  }
  // Loaded on demand: a server on PostgreSQL needs neither its WebAssembly nor its lock.
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.dataDir);
}

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openDatabase(settings: Settings, log: Log): Promise<Database> {
  const driver = await openDriver(settings, log);
  await driver.exclusively(() => driver.migrate(paths.migrations));
  return {
    ...driver,
    async transaction(work) {
      const effects: (() => void)[] = [];
      const afterCommit = (effect: () => void): void => void effects.push(effect);
      const result = await driver.transact((session) =>
        work(Object.assign(session, { afterCommit })),
      );
      for (const effect of effects) effect();
      return result;
    },
  };
}
