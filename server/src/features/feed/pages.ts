import { isDeepStrictEqual } from 'node:util';

import {
  type FeedTab,
  limits,
  MINUTE_MS,
  type Page,
  SECOND_MS,
  type Video,
} from '@bogosa/contract';
import { LRUCache } from 'lru-cache';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { VISITOR } from '../../platform/gate';
import { newId } from '../../platform/ids';
import { loadVideos } from '../videos';
import { readOrdinals } from './index-rows';
import type { LiveIndex } from './live-index';
import { rank } from './rank';
import { loadViewer } from './viewer';
import {
  cursorAt,
  extendWalk,
  type Ranked,
  readCursor,
  requireWalk,
  saveWalk,
  type Walk,
} from './walks';

const { frozenIds, cursorMs } = limits.feed;
const { pageSize } = limits.request;

export class FeedPages {
  /** Visitors all rank alike, so they share a walk, which is stored again only when it changes. */
  private readonly visitorsWalk = new LRUCache<FeedTab, Walk>({
    max: 1,
    ttl: SECOND_MS,
    fetchMethod: async (tab, last) => {
      const walk = await this.startWalk(VISITOR, tab);
      const isRecent = last && later(last.expiresAt, MINUTE_MS) > walk.expiresAt;
      if (isRecent && isDeepStrictEqual(last.videoIds, walk.videoIds)) return last;
      await this.keep(walk);
      return walk;
    },
  });

  constructor(
    private readonly ctx: Context,
    private readonly liveIndex: LiveIndex,
  ) {}

  /** Ranks anew. */
  async first(userId: string, tab: FeedTab): Promise<Page<Video>> {
    if (userId === VISITOR) {
      const shared = await this.visitorsWalk.forceFetch(tab);
      return this.skipIfEmpty(userId, await this.pageAt(shared, 0));
    }
    const walk = await this.startWalk(userId, tab);
    const [page] = await Promise.all([this.pageAt(walk, 0), this.keep(walk)]);
    return this.skipIfEmpty(userId, page);
  }

  async next(userId: string, cursor: string): Promise<Page<Video>> {
    const { walkId, position } = readCursor(cursor);
    let walk = await requireWalk(this.ctx, userId, walkId);
    if (position === walk.videoIds.length && !walk.isComplete) {
      await extendWalk(this.ctx.db, walk, await this.rankNext(userId, walk.tab, walk.videoIds));
      walk = await requireWalk(this.ctx, userId, walkId);
    }
    return this.skipIfEmpty(userId, await this.pageAt(walk, position));
  }

  private async startWalk(userId: string, tab: FeedTab): Promise<Walk> {
    const expiresAt = later(this.ctx.clock.now(), cursorMs);
    return { id: newId(), userId, tab, expiresAt, ...(await this.rankNext(userId, tab, [])) };
  }

  /** A walk of one page gives no cursor. */
  private async keep(walk: Walk): Promise<void> {
    if (walk.videoIds.length > pageSize) await saveWalk(this.ctx.db, walk);
  }

  private async rankNext(userId: string, tab: FeedTab, servedIds: string[]): Promise<Ranked> {
    const { db, clock } = this.ctx;
    const now = clock.now();
    const [index, viewer, servedRows] = await Promise.all([
      this.liveIndex(),
      loadViewer(db, userId, now),
      servedIds.length > 0 ? readOrdinals(db, { videoIds: servedIds }) : [],
    ]);
    const served = servedRows.map((row) => row.ordinal);
    // One more than is kept, which tells whether any are left.
    const best = rank(index, { viewer, tab, nowMs: now.getTime(), count: frozenIds + 1, served });
    return { videoIds: best.slice(0, frozenIds), isComplete: best.length <= frozenIds };
  }

  /** The order is frozen, but visibility, prices and stock are today's. */
  private async pageAt(walk: Walk, position: number): Promise<Page<Video>> {
    const ids = walk.videoIds.slice(position, position + pageSize);
    const end = position + ids.length;
    const hasMore = ids.length > 0 && (end < walk.videoIds.length || !walk.isComplete);
    const videos = await loadVideos(this.ctx, walk.userId, ids);
    return {
      items: videos.filter((video) => video.visibility !== 'draft'),
      nextCursor: hasMore ? cursorAt(walk, end) : null,
    };
  }

  /** An empty answer means the end, so a page whose videos have all gone is passed over. */
  private skipIfEmpty(userId: string, page: Page<Video>): Page<Video> | Promise<Page<Video>> {
    return page.items.length === 0 && page.nextCursor ? this.next(userId, page.nextCursor) : page;
  }
}
