import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { listProducts, readProduct } from './reading';
import { createProduct, editProduct, withdrawProduct } from './selling';

export function catalogRoutes(ctx: Context): Route[] {
  return [
    route(api.getProduct, ({ memberId, params }) => readProduct(ctx.db, memberId, params.id)),
    route(api.listProducts, ({ memberId, query }) => listProducts(ctx.db, memberId, query)),
    route(api.createProduct, ({ memberId, body, idempotencyKey }) =>
      createProduct(ctx, memberId, body, idempotencyKey),
    ),
    route(api.updateProduct, ({ memberId, params, body }) =>
      editProduct(ctx, memberId, params.id, body),
    ),
    route(api.deleteProduct, ({ memberId, params }) => withdrawProduct(ctx, memberId, params.id)),
  ];
}
