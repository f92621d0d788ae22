import { v7 } from 'uuid';

/** Ids are ordered by time: new rows land at the end of an index, and "newest first" is by id. */
export function newId(): string {
  return v7();
}
