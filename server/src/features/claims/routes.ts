import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { cancelOrder } from './cancelling';

export function claimRoutes(ctx: Context): Route[] {
  return [
    route(api.cancelOrder, ({ memberId, params, body }) =>
      cancelOrder(ctx, memberId, params.id, body),
    ),
  ];
}
