import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Log } from '../log';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { dropSilentClients, PooledClient } from './connections';
import { transactOn } from './postgres-transaction';
import { type Driver, DRIZZLE_OPTIONS, type Session } from './types';

const START_UP_LOCK = 1;
const CONNECT_TIMEOUT_MS = 10_000;

// Counts and sums of won stay far below 2^53, and the embedded database gives numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function sessionOver(client: pg.Pool | pg.PoolClient): Session {
  return Object.assign(drizzle(client, DRIZZLE_OPTIONS), {
    executeSql: (text: string, values?: unknown[]) => client.query(text, values),
  }) as unknown as Session;
}

async function requireUsable(pool: pg.Pool): Promise<void> {
  const { rows } = await pool
    .query<{ server_encoding: string }>('show server_encoding')
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(`DATABASE_URL could not be opened: ${error.message || error.code}.`);
    });
  if (rows[0]?.server_encoding !== 'UTF8') {
    throw new StartupError('DATABASE_URL must name a database whose encoding is UTF8.');
  }
}

export async function openPostgres(url: string, settings: Settings, log: Log): Promise<Driver> {
  const { databasePoolSize, databaseTimeoutMs } = settings;
  const pool = new pg.Pool({
    connectionString: url,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection keeps its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 0,
    pipeline: true,
    Client: PooledClient,
  });
  // Without a listener on each client, a dropped connection would end the process.
  const warn = (error: Error): unknown =>
    log.warn('Database connection lost', { error: error.message });
  const clients = new Set<PooledClient>();
  let stopWatching: (() => void) | undefined;
  pool.on('connect', (client) => {
    clients.add(client.on('error', warn) as unknown as PooledClient);
    // The other side of a lost connection must give up too, or it would keep its row locks.
    client.query(`set idle_in_transaction_session_timeout = ${2 * databaseTimeoutMs}`).catch(warn);
    // On large tables, compiling a statement takes many times longer than running it.
    client.query('set jit = off').catch(warn);
  });
  pool.on('remove', (client) => clients.delete(client as unknown as PooledClient));
  pool.on('error', () => {});
  await requireUsable(pool);

  // One session per connection, so that `prepared` builds each statement once for it.
  const sessions = new WeakMap<pg.PoolClient, Session>();

  return {
    db: sessionOver(pool),
    pool,
    poolUse: () => (pool.totalCount - pool.idleCount + pool.waitingCount) / databasePoolSize,
    async transact(work) {
      const client = await pool.connect();
      const session = sessions.get(client) ?? sessionOver(client);
      sessions.set(client, session);
      return transactOn(client as pg.PoolClient & PooledClient, (commitThisTick) =>
        work(session, commitThisTick),
      );
    },
    async exclusively(work) {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [START_UP_LOCK]);
        return await work();
      } finally {
        // Closing the connection frees the lock.
        client.release(true);
      }
    },
    migrate: (migrationsFolder) => migrate(drizzle(pool), { migrationsFolder }),
    startServing: () => void (stopWatching = dropSilentClients(clients, databaseTimeoutMs)),
    checkHealth: async () => void (await pool.query('select 1')),
    close: () => pool.end().finally(() => stopWatching?.()),
  };
}
