import type { PoolClient } from 'pg';

import type { PooledClient } from './connections';
import { failuresSoFar, together } from './together';

/** Runs one transaction on the connection, and then gives that back to its pool. */
export async function transactOn<T>(
  client: PoolClient & PooledClient,
  work: (commitThisTick: () => void) => Promise<T>,
): Promise<T> {
  let ending: Promise<unknown> | undefined;
  const end = (verb: 'commit' | 'rollback'): Promise<unknown> => {
    ending ??= client.query(verb);
    client.isEnding = true;
    return ending;
  };

  // By the next tick every step has sent its statements or has thrown. Behind a statement that
  // fails, PostgreSQL takes the commit for a rollback.
  const commitThisTick = (): void => {
    const failures = failuresSoFar();
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => {
      if (failuresSoFar() === failures) end('commit').catch(() => {});
      stream.uncork();
    });
  };

  let broken: Error | undefined;
  try {
    const [, result] = await together(client.query('begin'), work(commitThisTick));
    await end('commit');
    return result;
  } catch (error) {
    await end('rollback').catch((failure: Error) => (broken = failure));
    throw error;
  } finally {
    client.isEnding = false;
    client.release(broken);
  }
}
