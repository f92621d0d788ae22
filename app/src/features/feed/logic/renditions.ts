import type { Video } from '@bogosa/contract';

/** How many seconds of the full rendition must arrive each second: one to play, the rest to preload. */
const FAST_ENOUGH = 2;
/** The small rendition has about this share of the full one's bytes. */
const SMALL_SHARE = 0.3;
export const SAMPLES_KEPT = 3;

/** The link's speed, in seconds of the full rendition a second, from what a new player has loaded. */
export function speedOf(bufferedSec: number, elapsedSec: number, isSmall: boolean): number {
  return (Math.max(0, bufferedSec) * (isSmall ? SMALL_SHARE : 1)) / elapsedSec;
}

/** By the median, so that neither one cached clip nor one hiccup decides. */
export function isSlow(speeds: number[]): boolean {
  const median = [...speeds].sort((a, b) => a - b)[Math.floor((speeds.length - 1) / 2)];
  return median !== undefined && median < FAST_ENOUGH;
}

/** A video stored before there were renditions gets its small one later. */
export function smallUrlOf({ renditions }: Pick<Video, 'renditions'>): string | undefined {
  return renditions.length > 1 ? renditions.at(-1)?.url : undefined;
}
