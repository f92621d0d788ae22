import type { Clock } from '../src/platform/clock';

/** Runs with real time, from wherever it was last put, unless it is held still. */
export interface TestClock extends Clock {
  advance(ms: number): void;
  set(time: Date | string): void;
  /** Stops it, for tests of an exact boundary. `advance` and `set` still move it. */
  hold(): void;
}

export function createTestClock(): TestClock {
  let offsetMs = 0;
  let heldAtMs: number | undefined;
  const baseMs = (): number => heldAtMs ?? Date.now();
  return {
    now: () => new Date(baseMs() + offsetMs),
    advance: (ms) => void (offsetMs += ms),
    set: (time) => void (offsetMs = new Date(time).getTime() - baseMs()),
    hold: () => void (heldAtMs = baseMs()),
  };
}
