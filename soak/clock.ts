import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Clock } from '../server/src/platform/clock';
import type { Environment } from '../server/testing/process';

/** The machine's time plus a shift, which every server process reads from one file. */
export interface SharedClock extends Clock {
  env: Environment;
  jump(ms: number): void;
}

export function createSharedClock(folder: string): SharedClock {
  const file = path.join(folder, 'clock-shift');
  let shiftMs = 0;
  const jump = (ms: number): void => {
    shiftMs += ms;
    writeFileSync(`${file}.new`, String(shiftMs));
    renameSync(`${file}.new`, file);
  };
  jump(0);
  return {
    now: () => new Date(Date.now() + shiftMs),
    jump,
    env: {
      NODE_OPTIONS: `--import=${new URL('in-server/shift-clock.js', import.meta.url)}`,
      SOAK_CLOCK_FILE: file,
    },
  };
}
