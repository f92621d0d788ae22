export { deleteInBatches } from './batches';
export { changeMark, entryNumber, moment, THIS_TRANSACTION, won } from './columns';
export { leavesNull, violates } from './errors';
export { holdsText } from './holds-text';
export { lockByName } from './locks';
export { olderThan, PAGE_LIMIT, pageOf, wholeList } from './paging';
export {
  fixedLimit,
  isAmong,
  prepared,
  preparedSql,
  type Placeholders,
  unforeseen,
} from './prepared';
export { searchKey } from './query-readings';
export {
  holds,
  idsHolding,
  mayHold,
  type RelatedText,
  type Search,
  searchIndex,
  searchPage,
} from './text-search';
export type { Db, Tx } from './types';
export { inOrderOf, jsonObjectOf, jsonOfRows, type JsonRow, onlyRow } from './rows';
export { together } from './together';
