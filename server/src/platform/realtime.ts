import { type ClientEvents, limits, type ServerEvents } from '@bogosa/contract';
import type { Pool } from 'pg';
import { Server, type Socket } from 'socket.io';

import type { Log } from './log';
import { linkProcesses } from './process-link';
import type { Settings } from './settings';

type Delivery = [room: string, event: keyof ServerEvents, ...payload: unknown[]];

interface Interceptor {
  roomPrefix: string;
  event: keyof ServerEvents;
  take(room: string, ...payload: unknown[]): void;
}

interface ProcessEvents {
  relay: (deliveries: Delivery[]) => void;
}

interface SocketData {
  memberId: string;
}

type SocketServer = Server<ClientEvents, ServerEvents, ProcessEvents, SocketData>;
export type MemberSocket = Socket<ClientEvents, ServerEvents, ProcessEvents, SocketData>;

export interface Realtime {
  io: SocketServer;
  /** Reaches the room's sockets on every process. From a transaction, call it in `afterCommit`. */
  emit<Event extends keyof ServerEvents>(
    room: string,
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void;
  /** Hands that event, for rooms named with the prefix, to `take` on each process to send itself. */
  intercept<Event extends keyof ServerEvents>(
    roomPrefix: string,
    event: Event,
    take: (room: string, ...payload: Parameters<ServerEvents[Event]>) => void,
  ): void;
  /** Passes on what is still waiting for the other processes, and takes leave of them. */
  close(): Promise<void>;
}

export function memberRoom(memberId: string): string {
  return `member:${memberId}`;
}

const RELAY_WAIT_MS = 8;
// NOTIFY carries under 8,000 bytes; anything larger takes a slower way, through a table.
const RELAY_BYTES = 7000;

/** Each relay costs a database round trip, so events of the same few milliseconds share one. */
function createRelay(io: SocketServer): { add(delivery: Delivery): void; flush(): void } {
  let waiting: Delivery[] = [];
  let bytes = 0;
  const flush = (): void => {
    if (waiting.length > 0) io.serverSideEmit('relay', waiting);
    waiting = [];
    bytes = 0;
  };
  return {
    flush,
    add(delivery) {
      const size = Buffer.byteLength(JSON.stringify(delivery));
      if (bytes + size > RELAY_BYTES) flush();
      if (waiting.length === 0) setTimeout(flush, RELAY_WAIT_MS);
      waiting.push(delivery);
      bytes += size;
    },
  };
}

export function createRealtime(pool: Pool | undefined, settings: Settings, log: Log): Realtime {
  const io: SocketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: limits.request.packetBytes,
    cors: { origin: settings.corsOrigins },
  });
  const interceptors: Interceptor[] = [];
  const deliver = ([room, event, ...payload]: Delivery): void => {
    const interceptor = interceptors.find(
      (each) => each.event === event && room.startsWith(each.roomPrefix),
    );
    if (interceptor) interceptor.take(room, ...payload);
    else if (io.sockets.adapter.rooms.has(room)) {
      io.local.to(room).emit(event, ...(payload as Parameters<ServerEvents[typeof event]>));
    }
  };

  const unlink = pool && linkProcesses(io, { pool, timeoutMs: settings.databaseTimeoutMs, log });
  io.on('relay', (deliveries) => deliveries.forEach(deliver));
  const relay = pool && createRelay(io);

  return {
    io,
    intercept: (roomPrefix, event, take) => void interceptors.push({ roomPrefix, event, take }),
    emit(...delivery) {
      deliver(delivery);
      relay?.add(delivery);
    },
    async close() {
      relay?.flush();
      await unlink?.();
    },
  };
}
