import type { Socket } from 'node:net';

import { SECOND_MS } from '@bogosa/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server } from 'socket.io';

import { describeError, type Log } from './log';

const HEARTBEAT_MS = 2 * SECOND_MS;

interface LinkOptions {
  pool: pg.Pool;
  timeoutMs: number;
  log: Log;
}

/** Joins this process's sockets to those of the others on the database. Gives the way to leave. */
export function linkProcesses(
  io: Server,
  { pool, timeoutMs, log }: LinkOptions,
): () => Promise<void> {
  const errorHandler = (error: Error): unknown =>
    log.warn('Realtime relay failed', { error: describeError(error) });
  let listener: pg.Client | undefined;
  let isClosed = false;
  let mayHaveMissed = false;
  let mayHaveLost = false;

  // A client reads again whatever it shows each time it connects, so this mends any gap in events.
  const reconnectClients = (): void => io.of('/').sockets.forEach((socket) => socket.conn.close());
  io.on('events lost', reconnectClients);

  // The adapter never gives back a listening connection that has dropped, which would use up the
  // pool one database restart at a time. So it listens on a connection of its own.
  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...pool.options, query_timeout: timeoutMs });
    await client.on('error', errorHandler).connect();
    (client.connection.stream as Socket).unref();
    // After some failures the adapter asks twice, and would then hear everything twice.
    void listener?.removeAllListeners('end').end();
    mayHaveMissed ||= listener !== undefined;
    listener = client;
    return Object.assign(client, { release: () => client.end() });
  }

  // Nor does it wait for its last messages when it closes.
  const sending = new Set<Promise<unknown>>();
  function query(text: string, values?: unknown[]): Promise<unknown> {
    const sent = pool.query(text, values).finally(() => sending.delete(sent));
    sending.add(sent);
    sent.catch(() => (mayHaveLost = true));
    return sent;
  }

  /** A silent connection times out here and so ends, which has the adapter open another. */
  async function beat(): Promise<void> {
    await listener?.query('select 1');
    if (isClosed) return;
    if (mayHaveMissed) reconnectClients();
    if (mayHaveLost) io.serverSideEmit('events lost');
    mayHaveMissed = mayHaveLost = false;
  }
  const heartbeat = setInterval(() => beat().catch(() => {}), HEARTBEAT_MS);

  io.adapter(createAdapter({ connect, query } as unknown as pg.Pool, { errorHandler }));
  return async () => {
    isClosed = true;
    clearInterval(heartbeat);
    await io.of('/').adapter.close();
    await Promise.allSettled(sending);
  };
}
