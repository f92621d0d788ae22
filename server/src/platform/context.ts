import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';

import { type Clock, systemClock } from './clock';
import type { Db } from './db';
import { type Database, openDatabase } from './db/database';
import { type Jobs, startJobs } from './jobs';
import { createLog, type Log } from './log';
import { paths } from './paths';
import { createRealtime, type Realtime } from './realtime';
import { loadSecrets, type Secrets } from './secrets';
import type { Settings } from './settings';
import { StartupError } from './startup-error';
import { createTokens, type Tokens } from './tokens';

/** What the platform gives to every feature. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Log;
  database: Database;
  db: Db;
  transaction: Database['transaction'];
  secrets: Secrets;
  tokens: Tokens;
  realtime: Realtime;
  jobs: Jobs;
  /** Emitting a sweep's name runs it now, for work that should not wait for its timer. */
  sweepCalls: EventEmitter;
  close(): Promise<void>;
}

/** Opens the data without serving it, which is all that a command needs. */
export async function openContext(
  settings: Settings,
  clock: Clock = systemClock,
): Promise<Context> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new StartupError(`DATA_DIR cannot be used: ${error.message}.`);
  });
  const log = createLog(settings);
  const secrets = await loadSecrets(settings.dataDir);
  const database = await openDatabase(settings, log);
  await database.migrate(paths.migrations);
  const jobs = await startJobs(database, log);
  const realtime = createRealtime(database.pool, settings.corsOrigins, log);
  return {
    settings,
    clock,
    log,
    database,
    db: database.db,
    transaction: database.transaction,
    secrets,
    tokens: createTokens(secrets, clock),
    realtime,
    jobs,
    sweepCalls: new EventEmitter(),
    async close() {
      await jobs.stop({ graceful: false });
      await realtime.close();
      await database.close();
    },
  };
}
