import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Clock } from '../src/platform/clock';

/** The machine's time plus a shift, which every server process started with `env` reads from one file. */
export interface SharedClock extends Clock {
  env: { NODE_OPTIONS: string; SHARED_CLOCK_FILE: string };
  jump(ms: number): void;
  /** Stops it, for tests of an exact boundary. `jump` still moves it. */
  hold(): void;
  /** Intervals and time limits that start from now on run this many times as fast. */
  hurryTimers(timerSpeed: number): void;
}

interface Time {
  shiftMs: number;
  heldAtMs?: number;
  timerSpeed: number;
}

export function createSharedClock(folder: string): SharedClock {
  const file = path.join(folder, 'shared-clock.json');
  const time: Time = { shiftMs: 0, timerSpeed: 1 };
  const change = (changes: Partial<Time>): void => {
    writeFileSync(`${file}.new`, JSON.stringify(Object.assign(time, changes)));
    renameSync(`${file}.new`, file);
  };
  change({});
  return {
    now: () => new Date((time.heldAtMs ?? Date.now()) + time.shiftMs),
    jump: (ms) => change({ shiftMs: time.shiftMs + ms }),
    hold: () => change({ heldAtMs: Date.now() }),
    hurryTimers: (timerSpeed) => change({ timerSpeed }),
    env: {
      NODE_OPTIONS: `--import=${new URL('in-server/shift-clock.js', import.meta.url)}`,
      SHARED_CLOCK_FILE: file,
    },
  };
}
