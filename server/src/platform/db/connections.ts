import pg from 'pg';

import { corkForThisTick } from '../streams';

const CHECKS_PER_TIMEOUT = 10;

export class PooledClient extends pg.Client {
  /** Set while it has statements that are not yet answered. */
  waitingSince: number | undefined;
  /** Set once a commit or rollback has been sent. A statement sent then would stand alone. */
  isEnding = false;

  constructor(config?: pg.ClientConfig) {
    super(config);
    this.on('drain', () => (this.waitingSince = undefined));
  }

  /** Sends the statements of one tick in one write. A write costs more than a small statement does. */
  override query(...given: unknown[]): never {
    if (this.isEnding) throw new Error('A statement came after its transaction had ended');
    this.waitingSince ??= performance.now();
    corkForThisTick(this.connection.stream);
    return Reflect.apply(pg.Client.prototype.query, this, given) as never;
  }
}

/**
 * A failover or a firewall can swallow a connection without a word. Once one has gone unanswered,
 * the idle ones go too: each would otherwise cost a caller the same wait. Gives the way to stop.
 */
export function dropSilentClients(clients: Set<PooledClient>, timeoutMs: number): () => void {
  const isOverdue = ({ waitingSince = Infinity }: PooledClient): boolean =>
    performance.now() - waitingSince > timeoutMs;
  const timer = setInterval(() => {
    if (![...clients].some(isOverdue)) return;
    for (const client of clients) {
      if (client.waitingSince !== undefined && !isOverdue(client)) continue;
      clients.delete(client);
      client.connection.stream.destroy(
        new Error('Connection terminated: the database went silent'),
      );
    }
  }, timeoutMs / CHECKS_PER_TIMEOUT);
  return () => clearInterval(timer);
}
