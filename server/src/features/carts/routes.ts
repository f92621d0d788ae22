import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { putCartItem, readCart, removeCartItem } from './cart';

export function cartRoutes(ctx: Context): Route[] {
  return [
    route(api.getCart, ({ memberId }) => readCart(ctx.db, memberId)),
    route(api.putCartItem, ({ memberId, body }) => putCartItem(ctx, memberId, body)),
    route(api.removeCartItem, ({ memberId, params }) => removeCartItem(ctx, memberId, params.id)),
  ];
}
