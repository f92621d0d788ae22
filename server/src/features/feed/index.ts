import { MINUTE_MS } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { createLiveIndex } from './live-index';
import { FeedPages } from './pages';
import { feedRoutes } from './routes';
import { forgetExpiredFeedOrders } from './feed-orders';

export { eraseFeedOf } from './feed-orders';

export const feed: Feature = async (ctx) => {
  const liveIndex = createLiveIndex(ctx.db);
  await liveIndex();
  return {
    routes: feedRoutes(ctx, new FeedPages(ctx, liveIndex)),
    sweeps: [
      // Every ranking catches up first; this only keeps that short after a quiet spell.
      { name: 'feed index', run: liveIndex },
      { name: 'expired feed orders', everyMs: MINUTE_MS, run: () => forgetExpiredFeedOrders(ctx) },
    ],
  };
};
