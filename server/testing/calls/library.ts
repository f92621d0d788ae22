import { MEMBERS } from '../outcomes';
import { at, type Rows, withQuery } from './rows';

const fromEntry = withQuery({ cursor: '100' });

export const libraryRows = {
  listLikedVideos: [MEMBERS, fromEntry],
  listSavedProducts: [MEMBERS, fromEntry],
  getProductSaved: [MEMBERS, (w) => at(w.product())],
  saveProduct: [MEMBERS, (w) => at(w.product())],
  unsaveProduct: [MEMBERS, (w) => at(w.product())],
  listViewedProducts: [MEMBERS, fromEntry],
  noteViewedProduct: [MEMBERS, (w) => at(w.product())],
  clearViewedProducts: [MEMBERS],
  listFollowers: [MEMBERS, (w) => at(w.owner)],
  listFollowing: [MEMBERS, (w) => at(w.party)],
} satisfies Rows;
