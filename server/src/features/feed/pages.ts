import { type FeedTab, limits, type Page, type Video } from '@bogosa/contract';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { loadVideos } from '../videos';
import { readSlots } from './index-rows';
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
  constructor(
    private readonly ctx: Context,
    private readonly liveIndex: LiveIndex,
  ) {}

  /** Ranks anew. */
  async first(userId: string, tab: FeedTab): Promise<Page<Video>> {
    const expiresAt = later(this.ctx.clock.now(), cursorMs);
    const walk = { id: newId(), userId, tab, expiresAt, ...(await this.rankNext(userId, tab, [])) };
    const [page] = await Promise.all([
      this.pageAt(walk, 0),
      walk.videoIds.length > pageSize && saveWalk(this.ctx.db, walk),
    ]);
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

  private async rankNext(userId: string, tab: FeedTab, servedIds: string[]): Promise<Ranked> {
    const { db, clock } = this.ctx;
    const now = clock.now();
    const [index, viewer, servedRows] = await Promise.all([
      this.liveIndex(),
      loadViewer(db, userId, now),
      servedIds.length > 0 ? readSlots(db, { videoIds: servedIds }) : [],
    ]);
    const served = servedRows.map((row) => row.slot);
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
