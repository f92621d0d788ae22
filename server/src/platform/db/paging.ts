import { limits, type Page } from '@bogosa/contract';
import { type AnyColumn, lt, type SQL } from 'drizzle-orm';

/** One row more than a page, which tells whether another page follows. */
export const PAGE_LIMIT = limits.request.pageSize + 1;

/** The rows after a cursor in a list that is ordered by id, newest first. */
export function olderThan(id: AnyColumn, cursor: string | undefined): SQL | undefined {
  return cursor ? lt(id, cursor) : undefined;
}

/** Makes a page of rows that were read with `PAGE_LIMIT`. */
export function pageOf<Item extends { id: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, limits.request.pageSize);
  return { items, nextCursor: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}

/** A list that is short enough to come whole. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
