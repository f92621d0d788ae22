import { api } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { route, type Route } from '../../platform/http/route';
import { listFollows } from '../accounts';
import { listLikedVideos, listMarkedProducts } from './lists';
import { clearMarks, isSaved, noteViewed, saveProduct, unsaveProduct } from './marks';
import { savedProducts, viewedProducts } from './tables';

export function libraryRoutes(ctx: Context): Route[] {
  const { db } = ctx;
  return [
    route(api.listLikedVideos, ({ memberId, query }) =>
      listLikedVideos(ctx, memberId, query.cursor),
    ),

    route(api.listSavedProducts, ({ memberId, query }) =>
      listMarkedProducts(db, savedProducts, memberId, query.cursor),
    ),
    route(api.getProductSaved, async ({ memberId, params }) => ({
      isSaved: await isSaved(db, memberId, params.id),
    })),
    route(api.saveProduct, ({ memberId, params }) => saveProduct(db, memberId, params.id)),
    route(api.unsaveProduct, ({ memberId, params }) => unsaveProduct(db, memberId, params.id)),

    route(api.listViewedProducts, ({ memberId, query }) =>
      listMarkedProducts(db, viewedProducts, memberId, query.cursor),
    ),
    route(api.noteViewedProduct, ({ memberId, params }) => noteViewed(db, memberId, params.id)),
    route(api.clearViewedProducts, ({ memberId }) => clearMarks(db, viewedProducts, memberId)),

    route(api.listFollowers, ({ memberId, params, query }) =>
      listFollows(db, memberId, { ...params, ...query, side: 'followers' }),
    ),
    route(api.listFollowing, ({ memberId, params, query }) =>
      listFollows(db, memberId, { ...params, ...query, side: 'following' }),
    ),
  ];
}
