import type { Video } from '@bogosa/contract';

/** Where the shopper is among the videos. */
export interface Place {
  /** The videos that have been on screen, in order. A new ranking changes only what comes after. */
  history: Video[];
  /** In `history`. One past its end is the closing card. */
  position: number;
}

export const START: Place = { history: [], position: 0 };

/** How many cards can be swiped back through. */
export const HISTORY_KEPT = 100;

export function isAtEnd({ history, position }: Place): boolean {
  return position > 0 && position === history.length;
}

/** The history, then the ranked videos that are not in it, each once. */
export function lineUp({ history }: Place, ranked: Video[]): Video[] {
  const ids = new Set<string>();
  return [...history, ...ranked].filter(({ id }) => !ids.has(id) && ids.add(id));
}

function countAmong(videos: Video[], shown: Video[]): number {
  const shownIds = new Set(shown.map(({ id }) => id));
  return videos.filter(({ id }) => shownIds.has(id)).length;
}

/** A place follows its video as others leave the line-up. If that one leaves, the next takes its spot. */
export function indexOf({ history, position }: Place, shown: Video[]): number {
  return countAmong(history.slice(0, position), shown);
}

export function placeAt(index: number, shown: Video[], { history }: Place): Place {
  const reached = shown.slice(0, Math.max(index + 1, countAmong(history, shown)));
  const forgotten = Math.min(index, Math.max(0, reached.length - HISTORY_KEPT));
  return { history: reached.slice(forgotten), position: index - forgotten };
}
