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
import {
  cursorAt,
  extendFeedOrder,
  type Ranked,
  readCursor,
  requireFeedOrder,
  saveFeedOrder,
  type FeedOrder,
} from './feed-orders';
import type { LiveIndex } from './live-index';
import { rank } from './rank';
import { loadViewer } from './viewer';

const { frozenIds, cursorMs } = limits.feed;
const { pageSize } = limits.request;

export class FeedPages {
  /** Visitors all rank alike, so they share an order, which is stored again only when it changes. */
  private readonly visitorsOrder = new LRUCache<FeedTab, FeedOrder>({
    max: 1,
    ttl: SECOND_MS,
    fetchMethod: async (tab, last) => {
      const order = await this.newOrder(VISITOR, tab);
      const isRecent = last && later(last.expiresAt, MINUTE_MS) > order.expiresAt;
      if (isRecent && isDeepStrictEqual(last.videoIds, order.videoIds)) return last;
      await this.keep(order);
      return order;
    },
  });

  constructor(
    private readonly ctx: Context,
    private readonly liveIndex: LiveIndex,
  ) {}

  /** Ranks anew. */
  async first(userId: string, tab: FeedTab): Promise<Page<Video>> {
    if (userId === VISITOR) {
      const shared = await this.visitorsOrder.forceFetch(tab);
      return this.skipIfEmpty(userId, await this.pageAt(shared, 0));
    }
    const order = await this.newOrder(userId, tab);
    const [page] = await Promise.all([this.pageAt(order, 0), this.keep(order)]);
    return this.skipIfEmpty(userId, page);
  }

  async next(userId: string, cursor: string): Promise<Page<Video>> {
    const { feedOrderId, position } = readCursor(cursor);
    let order = await requireFeedOrder(this.ctx, userId, feedOrderId);
    if (position === order.videoIds.length && !order.isComplete) {
      const ranked = await this.rankNext(userId, order.tab, order.videoIds);
      await extendFeedOrder(this.ctx.db, order, ranked);
      order = await requireFeedOrder(this.ctx, userId, feedOrderId);
    }
    return this.skipIfEmpty(userId, await this.pageAt(order, position));
  }

  private async newOrder(userId: string, tab: FeedTab): Promise<FeedOrder> {
    const expiresAt = later(this.ctx.clock.now(), cursorMs);
    return { id: newId(), userId, tab, expiresAt, ...(await this.rankNext(userId, tab, [])) };
  }

  /** An order of one page gives no cursor. */
  private async keep(order: FeedOrder): Promise<void> {
    if (order.videoIds.length > pageSize) await saveFeedOrder(this.ctx, order);
  }

  private async rankNext(userId: string, tab: FeedTab, servedIds: string[]): Promise<Ranked> {
    const { db, clock } = this.ctx;
    const now = clock.now();
    const [index, viewer] = await Promise.all([this.liveIndex(), loadViewer(db, userId, now)]);
    // One more than is kept, which tells whether any are left.
    const best = rank(index, {
      viewer,
      tab,
      nowMs: now.getTime(),
      count: frozenIds + 1,
      servedIds,
    });
    return { videoIds: best.slice(0, frozenIds), isComplete: best.length <= frozenIds };
  }

  /** The order is frozen, but visibility, prices and stock are today's. */
  private async pageAt(order: FeedOrder, position: number): Promise<Page<Video>> {
    const ids = order.videoIds.slice(position, position + pageSize);
    const end = position + ids.length;
    const hasMore = ids.length > 0 && (end < order.videoIds.length || !order.isComplete);
    const videos = await loadVideos(this.ctx, order.userId, ids);
    return {
      items: videos.filter((video) => video.visibility !== 'draft'),
      nextCursor: hasMore ? cursorAt(order, end) : null,
    };
  }

  /** An empty answer means the end, so a page whose videos have all gone is passed over. */
  private skipIfEmpty(userId: string, page: Page<Video>): Page<Video> | Promise<Page<Video>> {
    return page.items.length === 0 && page.nextCursor ? this.next(userId, page.nextCursor) : page;
  }
}
