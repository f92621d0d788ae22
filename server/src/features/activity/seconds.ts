import { SECOND_MS } from '@bogosa/contract';

import type { CountedView } from './tables';

/** From this second on, one more or one fewer view was watching. */
export interface WatchingChange {
  second: number;
  watchingChange: number;
}

interface Watch {
  fromMs: number;
  watchMs: number;
  durationMs: number;
}

/** A player may report a position at the video's very end, or a little past it. */
export function secondAt(positionMs: number, durationMs: number): number {
  return Math.floor(Math.min(positionMs, durationMs - 1) / SECOND_MS);
}

/** A bit for each second that the stretch touches. */
function bitsOf(startMs: number, endMs: number): bigint {
  if (endMs <= startMs) return 0n;
  const [first, afterLast] = [Math.floor(startMs / SECOND_MS), Math.ceil(endMs / SECOND_MS)];
  return (1n << BigInt(afterLast)) - (1n << BigInt(first));
}

/** Adds a watch to its view, which counts once for each second however often it sees it. */
export function coverSeconds(
  view: CountedView,
  { fromMs, watchMs, durationMs }: Watch,
): WatchingChange[] {
  const startMs = Math.min(fromMs, durationMs);
  const endMs = startMs + Math.min(watchMs, durationMs);
  const watched = bitsOf(startMs, Math.min(endMs, durationMs)) | bitsOf(0, endMs - durationMs);
  const covered = BigInt(`0x${view.seconds ?? 0}`);
  view.seconds = (covered | watched).toString(16);

  const added = [...(watched & ~covered).toString(2)].reverse().map(Number);
  return [...added, 0]
    .map((bit, second) => ({ second, watchingChange: bit - (added[second - 1] ?? 0) }))
    .filter(({ watchingChange }) => watchingChange !== 0);
}
