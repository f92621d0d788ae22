import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { VISITOR } from '../../platform/gate';
import { route, type Route } from '../../platform/http/route';
import { notSignedIn } from '../../platform/refusal';
import { readCreatorOf } from '../videos';
import { explainVideo } from './explain';
import type { FeedPages } from './pages';

export function feedRoutes(ctx: Context, pages: FeedPages): Route[] {
  return [
    route(api.getFeed, async ({ memberId, query: { tab = 'for_you', cursor } }) => {
      if (memberId === VISITOR && tab === 'following') throw notSignedIn();
      return cursor ? pages.next(memberId, cursor) : pages.first(memberId, tab);
    }),
    route(api.getVideoCreator, ({ memberId, params }) =>
      readCreatorOf(ctx.db, memberId, params.id),
    ),
    route(api.explainVideo, ({ memberId, params }) => explainVideo(ctx, memberId, params.id)),
  ];
}
