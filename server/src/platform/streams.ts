import type { Writable } from 'node:stream';

/** Holds back what is written during this tick, so that it goes out in one write. */
export function corkForThisTick(stream: Writable): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}
