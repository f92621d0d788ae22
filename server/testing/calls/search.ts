import { MEMBERS } from '../outcomes';
import { type Rows, withBody, withQuery } from './rows';

export const searchRows = {
  search: [MEMBERS, withQuery({ q: '크림', type: 'videos' })],
  listSearchHistory: [MEMBERS],
  saveSearch: [MEMBERS, withBody({ text: '크림' })],
  clearSearchHistory: [MEMBERS],
} satisfies Rows;
