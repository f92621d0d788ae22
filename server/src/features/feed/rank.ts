import type { FeedTab } from '@bogosa/contract';

import { EVERYONE, FOLLOWERS } from '../videos';
import { type Bitset, BLOCK_SIZE, firstOf, setBit, withoutFirst } from './blocks';
import { cosineNeededFor, recencyAtMost, recencyOf, scoreOf } from './score';
import { Shortlist } from './shortlist';
import { Sieve } from './sieve';
import { MASK_PARTS } from './taste';
import type { VideoIndex } from './video-index';
import type { Viewer } from './viewer';

export interface RankRequest {
  viewer: Viewer;
  tab: FeedTab;
  nowMs: number;
  count: number;
  /** The videos that the feed order holds already. */
  servedIds?: readonly string[];
}

const BEYOND_REACH = EVERYONE + 1;

/** By the creator's number, how open their video must be to be in this feed. */
function audiencesNeeded({ creatorNumbers }: VideoIndex, viewer: Viewer): Uint8Array {
  const needed = new Uint8Array(creatorNumbers.size).fill(EVERYONE);
  const mark = (creatorIds: readonly string[], audience: number): void => {
    for (const creatorId of creatorIds) {
      const creator = creatorNumbers.get(creatorId);
      if (creator !== undefined) needed[creator] = audience;
    }
  };
  mark([viewer.id, ...viewer.followedIds], FOLLOWERS);
  mark(viewer.hiddenIds, BEYOND_REACH);
  return needed;
}

function videosOf(index: VideoIndex, creatorIds: readonly string[]): Bitset {
  const videos = new Int32Array(index.blockCount);
  for (const creatorId of creatorIds) {
    const ordinals = index.ordinalsOfCreators[index.creatorNumbers.get(creatorId) ?? -1] ?? [];
    for (const ordinal of ordinals) setBit(videos, ordinal, true);
  }
  return videos;
}

/** The best videos so far for one request. */
class Ranking {
  private readonly unseen: Shortlist;
  private readonly seen: Shortlist;
  private readonly sieve: Sieve;
  private readonly followed: Bitset;
  private readonly needed: Uint8Array;
  private readonly isLeftOut: (ordinal: number) => boolean;
  private readonly isSeen: (ordinal: number) => boolean;

  constructor(
    private readonly index: VideoIndex,
    private readonly request: RankRequest,
  ) {
    const { viewer, count, servedIds = [] } = request;
    this.unseen = new Shortlist(count, index.ids);
    this.seen = new Shortlist(count, index.ids);
    this.sieve = new Sieve(index, viewer.taste);
    this.followed = videosOf(index, viewer.followedIds);
    this.needed = audiencesNeeded(index, viewer);
    this.isLeftOut = index.ids.among([...viewer.hiddenIds, ...servedIds]);
    this.isSeen = index.ids.among(viewer.seenIds);
  }

  /** Newest first, which raises the floor soonest. */
  scan(): void {
    const { index, request } = this;
    for (let block = index.blockCount - 1; block >= 0; block--) {
      const followed = this.followed[block] ?? 0;
      if (followed !== 0) this.considerSome(block, followed, true);
      if (request.tab === 'for_you') this.considerSome(block, ~followed, false);
    }
  }

  best(): number[] {
    return [...this.unseen.bestFirst(), ...this.seen.bestFirst()].slice(0, this.request.count);
  }

  /** Takes some of a block's videos, and looks only at those that the sieve cannot rule out. */
  private considerSome(block: number, videos: number, isFollowed: boolean): void {
    const { newestAtMs, bestEngagements } = this.index;
    const recency = recencyAtMost(this.request.nowMs - (newestAtMs[block] ?? 0));
    const engagement = bestEngagements[block] ?? 0;
    const cosine = cosineNeededFor(this.unseen.floor, recency, engagement, isFollowed);
    const contenders = videos & this.sieve.reaching(block, cosine);
    for (let left = contenders; left !== 0; left = withoutFirst(left)) {
      this.consider(block * BLOCK_SIZE + firstOf(left), cosine, isFollowed);
    }
  }

  private consider(ordinal: number, leastCosine: number, isFollowed: boolean): void {
    const { audiences, creators, itemMasks, publishedAtMs, engagements } = this.index;
    const { viewer, nowMs } = this.request;
    const cosine = viewer.taste.cosine(itemMasks, ordinal * MASK_PARTS);
    if (cosine < leastCosine) return;
    const recency = recencyOf(nowMs - (publishedAtMs[ordinal] ?? 0));
    const score = scoreOf(cosine, recency, engagements[ordinal] ?? 0, isFollowed);
    if (score < this.unseen.floor || this.isLeftOut(ordinal)) return;
    if ((audiences[ordinal] ?? 0) < (this.needed[creators[ordinal] ?? 0] ?? BEYOND_REACH)) return;
    (this.isSeen(ordinal) ? this.seen : this.unseen).offer(ordinal, score);
  }
}

/** The ids of the best videos of the whole catalogue: unseen before seen, then by score, then by id. */
export function rank(index: VideoIndex, request: RankRequest): string[] {
  const ranking = new Ranking(index, request);
  ranking.scan();
  return ranking.best().map((ordinal) => index.ids.at(ordinal));
}
