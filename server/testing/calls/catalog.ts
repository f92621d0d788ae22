import { api } from '@bogosa/contract';

import { lineOf } from '../orders';
import { MEMBERS, OK, OWNER, withVisitors } from '../outcomes';
import { at, type Rows, withBody, withQuery } from './rows';

const PRODUCT = {
  title: '크림',
  description: '',
  priceKrw: 1000,
  stock: 100,
  imageIds: [],
  options: ['S'],
  optionLabels: ['사이즈'],
  preferenceItemIds: [1],
};

export const catalogRows = {
  listProducts: [MEMBERS, withQuery({ q: '크림' })],
  createProduct: [MEMBERS, withBody(PRODUCT)],
  getProduct: [withVisitors(MEMBERS, OK), (w) => at(w.product())],
  updateProduct: [OWNER, (w) => at(w.product(), { body: { ...PRODUCT, stockSeen: 100 } })],
  deleteProduct: [OWNER, (w) => at(w.product())],
  getCart: [MEMBERS],
  putCartItem: [MEMBERS, async (w) => ({ body: lineOf(await w.wares()) })],
  // Removing a line that is not in one's own cart changes nothing.
  removeCartItem: [
    MEMBERS,
    async (w) =>
      at((await w.owner.call(api.putCartItem, { body: lineOf(await w.wares()) })).items[0]),
  ],
} satisfies Rows;
