import type { Page } from '@bogosa/contract';
import { and, type AnyColumn, gt, type SQL, sql, type Table } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

import { olderThan } from './paging';

/** The form in which text is kept in a `searchText` column, and looked for there. */
export function searchKey(...parts: string[]): string {
  return parts.join('\n').normalize('NFC').toLowerCase();
}

/** Indexes every run of one or two characters; trigrams would miss most Korean words. */
export function searchIndex(name: string): IndexBuilder {
  return index(name).using('gin', sql`search_grams(search_text)`);
}

export interface Search {
  q?: string;
  cursor?: string;
}

const RECENT_ROWS = 1000;

/**
 * A page of the rows that contain `q`, newest first; `readPage` adds the condition to its query.
 * `strpos` decides what matches, so `%` and `_` mean nothing special.
 */
export async function searchPage<Item>(
  table: Table & { id: AnyColumn; searchText: AnyColumn },
  { q, cursor }: Search,
  readPage: (matches?: SQL) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  if (!q) return readPage();
  const { id, searchText } = table;
  const key = searchKey(q);
  const matches = sql`strpos(${searchText}, ${key}) > 0`;

  // The index would hand over every match of a common word to be sorted, when the newest rows
  // hold a page of them already.
  const oldestRecent = sql`(
    select ${id} from ${table} where ${olderThan(id, cursor) ?? sql`true`}
    order by ${id} desc offset ${RECENT_ROWS} limit 1)`;
  const recent = await readPage(and(matches, gt(id, oldestRecent)));
  if (recent.nextCursor) return recent;
  return readPage(and(matches, sql`search_grams(${searchText}) @> search_grams(${key})`));
}
