import type { Server } from 'node:http';
import type { Socket } from 'node:net';

import { SECOND_MS } from '@bogosa/contract';

const DRAIN_MS = 20 * SECOND_MS;
const STALLED_MS = SECOND_MS;

/** Browsers connect ahead of any request, and stop reading a video once they have enough of it. */
function dropIfUnwanted(socket: Socket): void {
  if (socket.bytesRead === 0 || socket.writableNeedDrain) socket.destroy();
}

/** Gives a function that takes no new connection and lets the requests in flight finish, within a limit. */
export function prepareDrain(server: Server): () => Promise<void> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  return async () => {
    server.on('timeout', dropIfUnwanted);
    for (const socket of sockets) socket.setTimeout(STALLED_MS);
    const closingIdle = setInterval(() => server.closeIdleConnections(), 20);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await new Promise((resolve) => server.close(resolve));
    clearInterval(closingIdle);
    clearTimeout(deadline);
  };
}
