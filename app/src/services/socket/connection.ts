import { SECOND_MS, type ClientEvents, type ServerEvents } from '@bogosa/contract';
import type { Socket } from 'socket.io-client';
import { SERVER_URL } from '@/config/server';
import { currentLanguage } from '@/context';
import { backoffMs } from '@/services/backoff';
import { getAccessToken } from '@/services/session';

/** `connect` fires after every reconnection too: the moment to rejoin and to fetch what was missed. */
export type Events = ServerEvents & {
  connect: () => void;
  connect_error: (reason: Error) => void;
  disconnect: (reason: string) => void;
};

const FIRST_RETRY_MS = 0.5 * SECOND_MS;
const SLOWEST_RETRY_MS = 10 * SECOND_MS;
const BUSY = ['overloaded', 'unavailable'];

let presentedToken: string | undefined;
let refusedToken: string | undefined;
/** Made at the first connection, since neither a visitor nor the feed's start needs its script. */
let socket: Socket | undefined;
const listeners = new Set<Parameters<Socket['on']>>();

async function loadSocket(): Promise<Socket> {
  const { io } = await import('socket.io-client');
  if (socket) return socket;
  socket = io(SERVER_URL, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelay: FIRST_RETRY_MS,
    reconnectionDelayMax: SLOWEST_RETRY_MS,
    // After a restart every phone comes back, and reads again what it shows.
    randomizationFactor: 1,
    // Runs before every attempt. With no token the server refuses, which schedules another.
    auth: async (present) => {
      presentedToken = await getAccessToken(refusedToken).catch(() => undefined);
      present({ token: presentedToken, language: currentLanguage() });
    },
  });
  for (const entry of listeners) socket.on(...entry);
  return socket;
}

export function connectedSocket(): Socket<ServerEvents, ClientEvents> | undefined {
  return socket?.connected ? socket : undefined;
}

/** Listens until the returned function is called. */
export function listen<Name extends keyof Events>(event: Name, listener: Events[Name]): () => void {
  const entry: Parameters<Socket['on']> = [event, listener];
  listeners.add(entry);
  socket?.on(...entry);
  return () => {
    listeners.delete(entry);
    socket?.off(...entry);
  };
}

/** Keeps the socket up until the returned function is called. */
export function holdConnection(): () => void {
  let isHeld = true;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    loadSocket().then((loaded) => isHeld && loaded.connect(), connectLater);
  }
  function connectLater(): void {
    if (isHeld) retry = setTimeout(connect, backoffMs(FIRST_RETRY_MS, failures++));
  }
  // Socket.IO retries a lost link by itself, but not when the server turned the token away.
  function retryIfRefused(reason: Error | string): void {
    if (socket?.active) return;
    // Turned away by a busy server, the token is still good, and a new one would cost it a call.
    if (!(reason instanceof Error && BUSY.includes(reason.message))) refusedToken = presentedToken;
    connectLater();
  }

  const stops = [
    listen('connect', () => (failures = 0)),
    listen('connect_error', retryIfRefused),
    listen('disconnect', retryIfRefused),
  ];
  connect();

  return () => {
    isHeld = false;
    clearTimeout(retry);
    stops.forEach((stop) => stop());
    if (!socket) return;
    socket.disconnect();
    // Whatever waits unsent must not go out under the next member's name.
    socket.sendBuffer = [];
  };
}
