import PgBoss from 'pg-boss';

import type { Database } from './db/database';
import { describeError, type Log } from './log';

/** To queue a job as part of a transaction, pass `{ db: tx }` among its options. */
export type Jobs = PgBoss;

export async function startJobs(database: Database, log: Log): Promise<Jobs> {
  const jobs = new PgBoss({ db: database.db, schedule: false });
  jobs.on('error', (error) => log.error('Job queue failed', { error: describeError(error) }));
  return database.exclusively(() => jobs.start());
}
