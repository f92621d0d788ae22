export type Turns = <T>(key: string, work: () => Promise<T>) => Promise<T>;

/** Runs work under one key in the order it was given, one piece at a time. */
export function createTurns(): Turns {
  const latest = new Map<string, Promise<unknown>>();
  return (key, work) => {
    const turn = (latest.get(key) ?? Promise.resolve()).then(work, work);
    latest.set(key, turn);
    return turn.finally(() => {
      if (latest.get(key) === turn) latest.delete(key);
    });
  };
}
