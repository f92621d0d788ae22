import { setTimeout as sleep } from 'node:timers/promises';

import { createTurns } from './turns';

/**
 * Hands on each key's items in order, in rounds at least `gapMs` apart. An item that follows a lull
 * goes at once; the others share the next round. `run` deals with its own failures.
 */
export function createRounds<Item>(
  gapMs: number,
  run: (key: string, items: Item[]) => Promise<unknown>,
): (key: string, item: Item) => void {
  const inTurn = createTurns();
  const gathering = new Map<string, Item[]>();
  return (key, item) => {
    const next = gathering.get(key);
    if (next) return void next.push(item);
    const items = [item];
    gathering.set(key, items);
    void inTurn(key, async () => {
      gathering.delete(key);
      await run(key, items);
      await sleep(gapMs);
    });
  };
}
