import type { Step } from './paging';
import type { Need } from './PlayerPool';

export interface Scene {
  /** No other screen or tab covers this one. */
  isFocused: boolean;
  isForeground: boolean;
  /** One of its videos has shown. A screen that was covered from the start loads none. */
  hasStarted: boolean;
  preloads: boolean;
  /** The video that was swiped away would go on loading, at the next one's cost. */
  isSlowLink: boolean;
  /** The last video was left at once, so the next has too little time to load on a slow link. */
  isSkimming: boolean;
  leaning: Step;
}

export interface Cue {
  need: Need | null;
  /** The card that the pager rests on. */
  isCurrent: boolean;
  /** The one card that may play. */
  isLive: boolean;
}

/** What the card `offset` places after the current one should do. */
export function cueFor(
  offset: number,
  { isFocused, isForeground, hasStarted, preloads, isSlowLink, isSkimming, leaning }: Scene,
): Cue {
  const isCurrent = offset === 0;
  if (!isFocused)
    return { need: isCurrent && hasStarted ? 'covered' : null, isCurrent, isLive: false };

  const isThird = isSlowLink ? offset === 2 && isSkimming : offset === -1;
  const isPreloaded = preloads && (offset === 1 || isThird);
  const neighbourNeed = isPreloaded ? 'neighbour' : null;
  return {
    need: isCurrent ? 'showing' : neighbourNeed,
    isCurrent,
    isLive: isForeground && offset === leaning,
  };
}
