import pLimit, { type LimitFunction } from 'p-limit';

export type Turns = <T>(key: string, work: () => Promise<T>) => Promise<T>;

/** Runs work under one key in the order it was given, one piece at a time. */
export function createTurns(): Turns {
  const queues = new Map<string, LimitFunction>();
  return (key, work) => {
    const inTurn = queues.get(key) ?? pLimit(1);
    queues.set(key, inTurn);
    return inTurn(async () => {
      try {
        return await work();
      } finally {
        if (inTurn.pendingCount === 0) queues.delete(key);
      }
    });
  };
}
