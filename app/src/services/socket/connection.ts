import { SECOND_MS, type ClientEvents, type ServerEvents } from '@bogosa/contract';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '@/config/server';
import { currentLanguage } from '@/context';
import { backoffMs } from '@/services/backoff';
import { getAccessToken } from '@/services/session';

const FIRST_RETRY_MS = 0.5 * SECOND_MS;
const SLOWEST_RETRY_MS = 10 * SECOND_MS;
const BUSY = ['overloaded', 'unavailable'];

let presentedToken: string | undefined;
let refusedToken: string | undefined;

export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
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

/** Keeps the socket up until the returned function is called. */
export function holdConnection(): () => void {
  let refusals = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost link by itself, but not when the server turned the token away.
  const retryIfRefused = (reason?: Error | string): void => {
    if (socket.active) return;
    // Turned away by a busy server, the token is still good, and a new one would cost it a call.
    if (!(reason instanceof Error && BUSY.includes(reason.message))) refusedToken = presentedToken;
    retry = setTimeout(() => socket.connect(), backoffMs(FIRST_RETRY_MS, refusals));
    refusals += 1;
  };
  const resetBackoff = (): void => {
    refusals = 0;
  };

  socket
    .on('connect', resetBackoff)
    .on('connect_error', retryIfRefused)
    .on('disconnect', retryIfRefused)
    .connect();

  return () => {
    clearTimeout(retry);
    socket
      .off('connect', resetBackoff)
      .off('connect_error', retryIfRefused)
      .off('disconnect', retryIfRefused)
      .disconnect();
    // Whatever waits unsent must not go out under the next member's name.
    socket.sendBuffer = [];
  };
}
