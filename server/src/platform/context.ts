import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';

import { type Admission, createAdmission } from './admission';
import { type Clock, systemClock } from './clock';
import type { Db } from './db';
import { type Database, openDatabase } from './db/database';
import { createLog, type Log } from './log';
import { paths } from './paths';
import { createRealtime, type Realtime } from './realtime';
import {
  createSecretOnce,
  deriveSecrets,
  readSecret,
  rememberSecret,
  requireSameSecret,
  type Secrets,
} from './secrets';
import type { Settings } from './settings';
import { StartupError } from './startup-error';
import { openStore, type Store } from './store';
import { notingPlace } from './store/moving';
import { createTokens, type Tokens } from './tokens';

/** What the platform gives to every feature. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Log;
  database: Database;
  db: Db;
  transaction: Database['transaction'];
  store: Store;
  secrets: Secrets;
  tokens: Tokens;
  realtime: Realtime;
  admission: Admission;
  /** Emitting a sweep's name runs it now, for work that should not wait for its timer. */
  sweepCalls: EventEmitter;
  close(): Promise<void>;
}

/** The secret is made before the tables, so tables with no secret mean that it has been lost. */
async function unlockAndMigrate(database: Database, settings: Settings): Promise<Secrets> {
  if (await database.isNew()) await createSecretOnce(settings);
  const secrets = deriveSecrets(await readSecret(settings));
  await database.migrate(paths.migrations);
  await rememberSecret(database.db, secrets);
  await requireSameSecret(database.db, secrets, settings);
  return secrets;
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
  const database = await openDatabase(settings, log);
  const secrets = await unlockAndMigrate(database, settings).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  const realtime = createRealtime(database.pool, settings, log);
  return {
    settings,
    clock,
    log,
    database,
    db: database.db,
    transaction: database.transaction,
    store: notingPlace(await openStore(settings, log), database.db, settings),
    secrets,
    tokens: createTokens(secrets, clock),
    realtime,
    admission: createAdmission(database.poolUse),
    sweepCalls: new EventEmitter(),
    async close() {
      await realtime.close();
      await database.close();
    },
  };
}
