import * as yup from 'yup';

import { type User, userSchema } from './accounts';
import { type Product, productSchema } from './catalog';
import { endpoint, page, pageQuery } from './endpoint';
import { choice, shown, text } from './fields';
import { limits } from './limits';
import { searchPageOf } from './readings';
import { type Video, videoSchema } from './videos';

export const SEARCH_TYPES = ['videos', 'products', 'creators'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

export interface SearchResults {
  videos: Video;
  products: Product;
  creators: User;
}
export type SearchResult = SearchResults[SearchType];

const RESULT_KINDS = [
  videoSchema.label('Video'),
  productSchema.label('Product'),
  userSchema.label('Creator'),
];

/** Yup has no unions, so the OpenAPI document reads the kinds from `anyOf`. */
const resultSchema = yup
  .mixed<SearchResult>()
  .required()
  .test((result) => RESULT_KINDS.some((kind) => kind.isValidSync(result, { strict: true })))
  .meta({ anyOf: RESULT_KINDS });

const queryField = text(limits.search.query);

export const searchCalls = {
  search: endpoint({
    summary:
      'Find videos by caption or product, products by title or shop, or creators and shops by name; with no q, all',
    method: 'get',
    path: '/search',
    access: 'member',
    query: pageQuery.shape({ q: queryField, type: choice(SEARCH_TYPES) }),
    response: searchPageOf(resultSchema),
  }),
  listSearchHistory: endpoint({
    summary: 'List your latest searches',
    method: 'get',
    path: '/search/history',
    access: 'member',
    response: page(yup.object({ text: shown.text, at: shown.time })),
  }),
  saveSearch: endpoint({
    summary: 'Add a submitted search to your history',
    method: 'post',
    path: '/search/history',
    access: 'member',
    body: yup.object({ text: queryField.required() }),
  }),
  clearSearchHistory: endpoint({
    summary: 'Clear your search history',
    method: 'delete',
    path: '/search/history',
    access: 'member',
  }),
};
