import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { explainVideo } from './explain';
import type { FeedPages } from './pages';

export function feedRoutes(ctx: Context, pages: FeedPages): Route[] {
  return [
    route(api.getFeed, ({ memberId, query: { tab = 'for_you', cursor } }) =>
      cursor ? pages.next(memberId, cursor) : pages.first(memberId, tab),
    ),
    route(api.explainVideo, ({ memberId, params }) => explainVideo(ctx, memberId, params.id)),
  ];
}
