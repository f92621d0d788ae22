import type { Socket } from 'node:net';

import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server } from 'socket.io';

import { describeError, type Log } from './log';

/** Joins this process's sockets to those of the others on the database. Gives the way to leave. */
export function linkProcesses(io: Server, pool: pg.Pool, log: Log): () => Promise<void> {
  const errorHandler = (error: Error): unknown =>
    log.warn('Realtime relay failed', { error: describeError(error) });

  // The adapter never gives back a listening connection that has dropped, which would use up the
  // pool one database restart at a time. So it listens on a connection of its own.
  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(pool.options).on('error', errorHandler);
    await client.connect();
    (client.connection.stream as Socket).unref();
    return Object.assign(client, { release: () => client.end() });
  }

  // Nor does it wait for its last messages when it closes.
  const sending = new Set<Promise<unknown>>();
  function query(text: string, values?: unknown[]): Promise<unknown> {
    const sent = pool.query(text, values).finally(() => sending.delete(sent));
    sending.add(sent);
    return sent;
  }

  io.adapter(createAdapter({ connect, query } as unknown as pg.Pool, { errorHandler }));
  return async () => {
    await io.of('/').adapter.close();
    await Promise.allSettled(sending);
  };
}
