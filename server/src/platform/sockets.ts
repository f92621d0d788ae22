import type { Context } from './context';
import type { RunningFeature } from './feature';
import type { Gate } from './gate';
import { memberRoom } from './realtime';
import { Refusal } from './refusal';

/** Signs sockets in, puts each in its member's room and hands it to the features. */
export function acceptSockets(ctx: Context, gate: Gate, features: RunningFeature[]): void {
  const { io } = ctx.realtime;

  io.use((socket, next) => {
    gate(socket.handshake.auth.token, 'member').then(
      ({ subject, expiresAt }) => {
        socket.data.memberId = subject;
        // Dropping the transport makes the client reconnect, with a fresh token.
        const lifetimeMs = Math.min(expiresAt.getTime() - ctx.clock.now().getTime(), 2 ** 31 - 1);
        const expiry = setTimeout(() => socket.conn.close(), lifetimeMs).unref();
        socket.conn.once('close', () => clearTimeout(expiry));
        next();
      },
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    );
  });

  io.on('connection', (socket) => {
    void socket.join(memberRoom(socket.data.memberId));
    for (const feature of features) feature.onSocket?.(socket);
  });
}
