import type { Context } from './context';
import type { RunningFeature } from './feature';
import type { Gate } from './gate';
import { memberRoom, type MemberSocket } from './realtime';
import { Refusal } from './refusal';
import type { Claims } from './tokens';

/** Signs sockets in, puts each in its member's room and hands it to the features. */
export function acceptSockets(ctx: Context, gate: Gate, features: RunningFeature[]): void {
  const { io } = ctx.realtime;

  // After a restart every socket comes back at once, so each waits its turn like a request.
  async function signIn({ conn, handshake }: MemberSocket): Promise<Claims> {
    const done = await ctx.admission.enter('ordinary', () => conn.readyState !== 'open');
    return gate(handshake.auth.token, 'member').finally(done);
  }

  io.use((socket, next) => {
    signIn(socket).then(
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
