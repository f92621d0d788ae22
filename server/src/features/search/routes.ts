import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { wholeList } from '../../platform/db';
import { route, type Route } from '../../platform/http/route';
import { finders } from './find';
import { addToHistory, eraseSearchesOf, readHistory } from './history';

export function searchRoutes(ctx: Context): Route[] {
  return [
    route(api.search, ({ memberId, query: { type = 'videos', ...search } }) =>
      finders[type](ctx, memberId, search),
    ),
    route(api.listSearchHistory, async ({ memberId }) =>
      wholeList(await readHistory(ctx.db, memberId)),
    ),
    route(api.saveSearch, ({ memberId, body }) => addToHistory(ctx, memberId, body.text)),
    route(api.clearSearchHistory, ({ memberId }) => eraseSearchesOf(ctx.db, memberId)),
  ];
}
