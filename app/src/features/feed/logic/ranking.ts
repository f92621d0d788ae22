import type { Page, Video } from '@bogosa/contract';

/** The part of a feed that the app holds. */
export interface Ranking {
  /** Changes when the feed starts over from the top. */
  id: string;
  rankedAt: number;
  pages: Page<Video>[];
}

/** Where the shopper is. Past the last video there is no id. */
export interface Place {
  rankingId: string;
  videoId: string | undefined;
  index: number;
}

/** Older pages are let go, which bounds memory and the copy saved for offline use. */
export const PAGES_KEPT = 5;

export function videosOf({ pages }: Pick<Ranking, 'pages'>): Video[] {
  return pages.flatMap((page) => page.items);
}

export function nextCursorOf({ pages }: Ranking): string | null {
  return pages.at(-1)?.nextCursor ?? null;
}

/** A place follows its video as others come and go. If that one goes, the next takes its spot. */
export function indexOf(place: Place | null, ranking: Ranking): number {
  if (place?.rankingId !== ranking.id) return 0;
  const videos = videosOf(ranking);
  const found = videos.findIndex(({ id }) => id === place.videoId);
  return found === -1 ? Math.min(place.index, videos.length) : found;
}

export function placeAt(index: number, ranking: Ranking): Place {
  return { rankingId: ranking.id, videoId: videosOf(ranking)[index]?.id, index };
}

export function withPage(ranking: Ranking, { items, nextCursor }: Page<Video>): Ranking {
  const held = new Set(videosOf(ranking).map(({ id }) => id));
  const page = { items: items.filter(({ id }) => !held.has(id)), nextCursor };
  const earlier = ranking.pages.filter((each) => each.items.length > 0);
  return { ...ranking, pages: [...earlier, page].slice(-PAGES_KEPT) };
}

/** Leaves out what lies beyond the place, to make way for a new ranking. */
export function upTo(place: Place, ranking: Ranking): Ranking {
  const kept = new Set(videosOf(ranking).slice(0, indexOf(place, ranking) + 1));
  const pages = ranking.pages.map((page) => ({
    ...page,
    items: page.items.filter((video) => kept.has(video)),
  }));
  return { ...ranking, pages };
}
