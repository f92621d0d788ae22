import { SECOND_MS, type ClientEvents, type ServerEvents } from '@bogosa/contract';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '@/config/server';
import { currentLanguage } from '@/context';
import { getAccessToken } from '@/services/session';

const FIRST_RETRY_MS = 0.5 * SECOND_MS;
const SLOWEST_RETRY_MS = 10 * SECOND_MS;

let presentedToken: string | undefined;
let refusedToken: string | undefined;

export const socket: Socket<ServerEvents, ClientEvents> = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelay: FIRST_RETRY_MS,
  reconnectionDelayMax: SLOWEST_RETRY_MS,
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
  const retryIfRefused = (): void => {
    if (socket.active) return;
    refusedToken = presentedToken;
    retry = setTimeout(
      () => socket.connect(),
      Math.min(FIRST_RETRY_MS * 2 ** refusals, SLOWEST_RETRY_MS),
    );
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
