import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { VISITOR } from '../../platform/gate';
import { route, type Route } from '../../platform/http/route';
import { notSignedIn } from '../../platform/refusal';
import { requireMayPost } from '../accounts';
import { createLeaders, listProducts } from './finding';
import { readProduct } from './reading';
import { createProduct, editProduct, withdrawProduct } from './selling';

export function catalogRoutes(ctx: Context): Route[] {
  const leaders = createLeaders(ctx.db);
  return [
    route(api.getProduct, ({ memberId, params }) => readProduct(ctx.db, memberId, params.id)),
    route(api.listProducts, async ({ memberId, query }) => {
      // A visitor may look through one shop, but not search.
      if (memberId === VISITOR && (!query.sellerId || query.q)) throw notSignedIn();
      return listProducts(ctx.db, memberId, query, leaders);
    }),
    route(api.createProduct, async ({ memberId, body, idempotencyKey }) => {
      await requireMayPost(ctx.db, memberId);
      return createProduct(ctx, memberId, body, idempotencyKey);
    }),
    route(api.updateProduct, async ({ memberId, params, body }) => {
      await requireMayPost(ctx.db, memberId);
      return editProduct(ctx, memberId, params.id, body);
    }),
    route(api.deleteProduct, ({ memberId, params }) => withdrawProduct(ctx, memberId, params.id)),
  ];
}
