import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

/** The form in which text is kept in a `searchText` column, and looked for there. */
export function searchKey(...parts: string[]): string {
  return parts.join('\n').normalize('NFC').toLowerCase();
}

/** Indexes every run of one or two characters; trigrams would miss most Korean words. */
export function searchIndex(name: string): IndexBuilder {
  return index(name).using('gin', sql`search_grams(search_text)`);
}

/** The index narrows the rows, and `strpos` decides, so `%` and `_` mean nothing special. */
export function containsText(searchText: AnyColumn, query: string): SQL {
  const key = searchKey(query);
  return sql`(search_grams(${searchText}) @> search_grams(${key}) and strpos(${searchText}, ${key}) > 0)`;
}
