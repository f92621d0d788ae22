import { finishedMs, type Trim } from '@bogosa/contract';

import { lookOf, type Cut, type DraftClip } from './draft';

export interface Spot {
  index: number;
  clip: DraftClip;
  /** The time within the clip's own file. */
  sourceMs: number;
}

/** When the clip at `index` begins on the finished video. */
export function offsetOf(cut: Cut, index: number): number {
  return finishedMs(cut.clips.slice(0, index), lookOf(cut).speed);
}

/** Which frame of which clip the finished video shows at a moment. */
export function spotAt(cut: Cut, ms: number): Spot | undefined {
  const index = cut.clips.filter((_, each) => offsetOf(cut, each) <= ms).length - 1;
  const clip = cut.clips[index];
  if (!clip) return undefined;
  const sourceMs = clip.startMs + (ms - offsetOf(cut, index)) * lookOf(cut).speed;
  return { index, clip, sourceMs: Math.round(Math.min(sourceMs, clip.endMs)) };
}

const NEW_SPAN_MS = 3000;

/** Times for a new subtitle or moment: at the playhead, or after those that are already there. */
export function newSpanAt(playheadMs: number, taken: Trim[], lengthMs: number): Trim {
  const freeMs = taken.reduce(
    (ms, span) => (isOnAt(span, ms) ? span.endMs : ms),
    Math.floor(playheadMs / 100) * 100,
  );
  const startMs = freeMs < lengthMs ? freeMs : Math.max(0, lengthMs - NEW_SPAN_MS);
  return { startMs, endMs: Math.min(startMs + NEW_SPAN_MS, lengthMs) };
}

export function isOnAt({ startMs, endMs }: Trim, ms: number): boolean {
  return startMs <= ms && ms < endMs;
}

/** Seconds to a tenth, as the editor shows every time. */
export function formatSeconds(ms: number): string {
  return (ms / 1000).toFixed(1);
}

const TYPED_TIME = /^(?:(\d+):)?(\d+\.?\d*|\.\d+) ?(?:s|초)?$/;

/** Reads `3`, `2.5`, `2,5`, `3초` or `1:05` as milliseconds, and anything else as NaN. */
export function parseSeconds(typed: string): number {
  const [, minutes = 0, seconds] = TYPED_TIME.exec(typed.trim().replace(',', '.')) ?? [];
  return Math.round((Number(minutes) * 60 + Number(seconds)) * 1000);
}
