import type { FeedTab } from '@bogosa/contract';

import { EVERYONE, FOLLOWERS } from '../videos';
import { recencyOf, scoreOf } from './score';
import { Shortlist } from './shortlist';
import { MASK_PARTS, type Taste } from './taste';
import { BLOCK_SIZE, type VideoIndex } from './video-index';
import type { Viewer } from './viewer';

export interface RankRequest {
  viewer: Viewer;
  tab: FeedTab;
  nowMs: number;
  count: number;
  /** The ordinals that the feed order holds already. */
  served?: readonly number[];
}

const BEYOND_REACH = EVERYONE + 1;
/** Rounding can take a perfect match a hair past 1. */
const BEST_COSINE = 1 + 1e-9;

/** For each creator: whether they are followed, and how open their video must be to be in this feed. */
function standingWithCreators(index: VideoIndex, viewer: Viewer, tab: FeedTab) {
  const { creatorNumbers } = index;
  const mark = (marks: Uint8Array, creatorIds: readonly string[], value: number): Uint8Array => {
    for (const creatorId of creatorIds) {
      const creator = creatorNumbers.get(creatorId);
      if (creator !== undefined) marks[creator] = value;
    }
    return marks;
  };
  const needed = new Uint8Array(creatorNumbers.size).fill(
    tab === 'following' ? BEYOND_REACH : EVERYONE,
  );
  mark(needed, viewer.followedIds, FOLLOWERS);
  if (tab === 'for_you') mark(needed, [viewer.id], FOLLOWERS);
  mark(needed, viewer.hiddenCreatorIds, BEYOND_REACH);
  return { needed, followed: mark(new Uint8Array(creatorNumbers.size), viewer.followedIds, 1) };
}

/**
 * The first video before `end` that could reach the floor at that recency, or else `end`. Nearly
 * all of a ranking's time is spent here, so it stands alone, where it compiles to a tight loop.
 */
function nextContender(
  { itemMasks, engagements }: VideoIndex,
  taste: Taste,
  from: number,
  end: number,
  recency: number,
  floor: number,
): number {
  for (let ordinal = from; ordinal < end; ordinal++) {
    const cosine = taste.cosine(itemMasks, ordinal * MASK_PARTS);
    if (scoreOf(cosine, recency, engagements[ordinal] ?? 0, false) >= floor) return ordinal;
  }
  return end;
}

/** The ids of the best videos of the whole catalogue: unseen before seen, then by score, then by id. */
export function rank(index: VideoIndex, request: RankRequest): string[] {
  const { viewer, tab, nowMs, count, served = [] } = request;
  const { audiences, creators, itemMasks, publishedAtMs, engagements, blocks } = index;
  const { needed, followed } = standingWithCreators(index, viewer, tab);
  const { taste, seenOrdinals } = viewer;
  const leftOut = new Set([...viewer.hiddenOrdinals, ...served]);
  const unseen = new Shortlist(count, index.compareIds);
  const seen = new Shortlist(count, index.compareIds);

  function consider(ordinal: number, isFollowed: boolean): void {
    if ((audiences[ordinal] ?? 0) < (needed[creators[ordinal] ?? 0] ?? BEYOND_REACH)) return;
    const cosine = taste.cosine(itemMasks, ordinal * MASK_PARTS);
    const engagement = engagements[ordinal] ?? 0;
    const recency = recencyOf(nowMs - (publishedAtMs[ordinal] ?? 0));
    const score = scoreOf(cosine, recency, engagement, isFollowed);
    if (score < unseen.floor || leftOut.has(ordinal)) return;
    (seenOrdinals.has(ordinal) ? seen : unseen).offer(ordinal, score);
  }

  // Followed creators first and then the newest, which raises the floor soonest.
  followed.forEach((isFollowed, creator) => {
    if (!isFollowed) return;
    index.ordinalsOfCreators[creator]?.forEach((ordinal) => consider(ordinal, true));
  });
  for (let number = tab === 'following' ? -1 : blocks.length - 1; number >= 0; number--) {
    const block = blocks[number];
    if (!block) continue;
    const bestRecency = recencyOf(nowMs - block.publishedAtMs);
    if (scoreOf(BEST_COSINE, bestRecency, block.engagement, false) < unseen.floor) continue;
    const end = Math.min((number + 1) * BLOCK_SIZE, index.size);
    let ordinal = number * BLOCK_SIZE - 1;
    while (
      (ordinal = nextContender(index, taste, ordinal + 1, end, bestRecency, unseen.floor)) < end
    ) {
      if (!followed[creators[ordinal] ?? 0]) consider(ordinal, false);
    }
  }
  return [...unseen.bestFirst(), ...seen.bestFirst()]
    .slice(0, count)
    .map((ordinal) => index.idAt(ordinal));
}
