import * as yup from 'yup';

import { userSummarySchema } from './accounts';
import { productSchema } from './catalog';
import { endpoint, page, pageQuery } from './endpoint';
import { shown, text } from './fields';
import { videoSchema } from './videos';

/** These lists run from the latest entry back, and the cursor is an entry's number. */
const entryQuery = yup.object({ cursor: text(15).matches(/^\d+$/) });

export const libraryCalls = {
  listLikedVideos: endpoint({
    summary: 'List the videos that you liked and may still see',
    method: 'get',
    path: '/me/liked-videos',
    access: 'member',
    query: entryQuery,
    response: page(videoSchema),
  }),
  listSavedProducts: endpoint({
    summary: 'List the products that you saved and that are still on sale',
    method: 'get',
    path: '/me/saved-products',
    access: 'member',
    query: entryQuery,
    response: page(productSchema),
  }),
  getProductSaved: endpoint({
    summary: 'Tell whether you saved a product',
    method: 'get',
    path: '/me/saved-products/:id',
    access: 'member',
    response: yup.object({ isSaved: shown.flag }),
  }),
  saveProduct: endpoint({
    summary: 'Save a product',
    method: 'put',
    path: '/me/saved-products/:id',
    access: 'member',
  }),
  unsaveProduct: endpoint({
    summary: 'Take a product out of your saved ones',
    method: 'delete',
    path: '/me/saved-products/:id',
    access: 'member',
  }),
  listViewedProducts: endpoint({
    summary: 'List the products that you opened lately',
    method: 'get',
    path: '/me/viewed-products',
    access: 'member',
    query: entryQuery,
    response: page(productSchema),
  }),
  noteViewedProduct: endpoint({
    summary: 'Put a product first among those that you opened lately',
    method: 'put',
    path: '/me/viewed-products/:id',
    access: 'member',
  }),
  clearViewedProducts: endpoint({
    summary: 'Forget the products that you opened',
    method: 'delete',
    path: '/me/viewed-products',
    access: 'member',
  }),
  listFollowers: endpoint({
    summary: "List a member's followers",
    method: 'get',
    path: '/users/:id/followers',
    access: 'member',
    query: pageQuery,
    response: page(userSummarySchema),
  }),
  listFollowing: endpoint({
    summary: 'List whom a member follows',
    method: 'get',
    path: '/users/:id/following',
    access: 'member',
    query: pageQuery,
    response: page(userSummarySchema),
  }),
};
