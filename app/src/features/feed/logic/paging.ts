/** Toward the previous card, nowhere, or toward the next. */
export type Step = -1 | 0 | 1;

/** In card heights and heights a second. Positive is toward the next card. */
export interface Drag {
  distance: number;
  velocity: number;
}

export interface Bounds {
  first: number;
  last: number;
}

/** A drag is judged by where it would be this much later. */
const LOOK_AHEAD_SEC = 0.2;
const COMMIT_AT = 0.16;
/** Lower than `COMMIT_AT`, so that a slowing finger does not flip between two videos. */
const GIVE_UP_AT = 0.07;
const RESISTANCE = 0.35;
/** How far the first card must come down for a release to refresh. */
export const REFRESH_PULL = 0.06;

/**
 * The card that a drag is committed to, given what it was committed to a moment ago. The same
 * answer starts a video during the drag and picks the card on release.
 */
export function stepOf({ distance, velocity }: Drag, before: Step): Step {
  'worklet';
  const ahead = distance + velocity * LOOK_AHEAD_SEC;
  const direction = distance > 0 ? 1 : -1;
  if (distance === 0) return 0;
  return ahead * direction >= (before === direction ? GIVE_UP_AT : COMMIT_AT) ? direction : 0;
}

export function within(page: number, { first, last }: Bounds): number {
  'worklet';
  return Math.min(Math.max(page, first), last);
}

/** Past either end the cards follow the finger reluctantly. */
export function resisted(position: number, bounds: Bounds): number {
  'worklet';
  const edge = within(position, bounds);
  return edge + (position - edge) * RESISTANCE;
}
