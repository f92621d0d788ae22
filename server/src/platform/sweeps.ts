import { SECOND_MS } from '@bogosa/contract';
import pLimit from 'p-limit';

import type { Context } from './context';
import { describeError } from './log';

/** Acts on deadlines that are kept in rows. Several processes may run the same sweep at once. */
export interface Sweep {
  name: string;
  /** 5 s unless given. */
  everyMs?: number;
  run(): Promise<unknown>;
}

export interface Sweeper {
  /** Runs every sweep once more, in order, and waits for them. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

const DEFAULT_EVERY_MS = 5 * SECOND_MS;

/** Each sweep has its own timer, so a slow provider delays no other deadline. */
function repeat(
  sweep: Sweep,
  { log, sweepCalls }: Context,
): { runNow(): Promise<void>; stop(): Promise<void> } {
  const oneAtATime = pLimit(1);
  let waitingRun: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;
  let lastCause: string | undefined;

  const runOnce = async (): Promise<void> => {
    waitingRun = undefined;
    if (isStopped) return;
    try {
      await sweep.run();
      lastCause = undefined;
    } catch (error) {
      // While the same cause lasts, every run would say the same.
      const cause = describeError(error);
      if (cause !== lastCause) log.error('Sweep failed', { sweep: sweep.name, error: cause });
      lastCause = cause;
    }
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runNow, sweep.everyMs ?? DEFAULT_EVERY_MS);
  };
  // A run that has yet to begin serves everyone who asks before it does.
  const runNow = (): Promise<void> => (waitingRun ??= oneAtATime(runOnce));

  sweepCalls.on(sweep.name, () => void runNow());
  void runNow();
  return {
    runNow,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      // Does nothing now, but only after the run under way.
      return runNow();
    },
  };
}

export function startSweeps(sweeps: Sweep[], ctx: Context): Sweeper {
  const running = sweeps.map((sweep) => repeat(sweep, ctx));
  return {
    async runAll() {
      for (const sweep of running) await sweep.runNow();
    },
    async stop() {
      await Promise.all(running.map((sweep) => sweep.stop()));
    },
  };
}
