import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { removeLikes } from '../videos';
import { recordEvents } from './events';
import { countVisitorViews } from './visitor-views';

export function activityRoutes(ctx: Context): Route[] {
  return [
    route(api.sendEvents, ({ memberId, body }) => recordEvents(ctx, memberId, body.events)),
    route(api.sendVisitorViews, ({ body }) => countVisitorViews(ctx, body.videoIds)),
    route(api.unlikeVideo, ({ memberId, params }) =>
      ctx.transaction((tx) => removeLikes(tx, memberId, params.id)),
    ),
  ];
}
