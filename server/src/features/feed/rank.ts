import type { FeedTab } from '@bogosa/contract';

import { EVERYONE, FOLLOWERS } from '../videos';
import { recencyOf, scoreOf } from './score';
import { Shortlist } from './shortlist';
import { MASK_PARTS } from './taste';
import type { VideoIndex } from './video-index';
import type { Viewer } from './viewer';

export interface RankRequest {
  viewer: Viewer;
  tab: FeedTab;
  nowMs: number;
  count: number;
  /** The slots that this walk has been given already. */
  served?: readonly number[];
}

const BEYOND_REACH = EVERYONE + 1;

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

/** The ids of the best videos of the whole catalogue: unseen before seen, then by score, then by id. */
export function rank(index: VideoIndex, request: RankRequest): string[] {
  const { viewer, tab, nowMs, count, served = [] } = request;
  const { audiences, creators, itemMasks, publishedAtMs, engagements } = index;
  const { needed, followed } = standingWithCreators(index, viewer, tab);
  const { taste, seenSlots } = viewer;
  const leftOut = new Set([...viewer.hiddenSlots, ...served]);
  const unseen = new Shortlist(count, index.compareIds);
  const seen = new Shortlist(count, index.compareIds);

  // Newest first, which raises the floor soonest.
  for (let slot = index.size - 1; slot >= 0; slot--) {
    const creator = creators[slot] ?? 0;
    if ((audiences[slot] ?? 0) < (needed[creator] ?? BEYOND_REACH)) continue;
    const cosine = taste.cosine(itemMasks, slot * MASK_PARTS);
    const engagement = engagements[slot] ?? 0;
    const isFollowed = followed[creator] === 1;
    // Most videos would miss the list even if they were brand new, and need no exponential.
    if (scoreOf(cosine, 1, engagement, isFollowed) < unseen.floor) continue;

    const recency = recencyOf(nowMs - (publishedAtMs[slot] ?? 0));
    const score = scoreOf(cosine, recency, engagement, isFollowed);
    if (score < unseen.floor || leftOut.has(slot)) continue;
    (seenSlots.has(slot) ? seen : unseen).offer(slot, score);
  }
  return [...unseen.bestFirst(), ...seen.bestFirst()]
    .slice(0, count)
    .map((slot) => index.idAt(slot));
}
