import type { SearchPage } from '@bogosa/contract';
import { and, desc, eq, gt, not, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { index, type IndexBuilder, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { getChoseong } from 'es-hangul';

import { olderThan, PAGE_LIMIT, pageOf } from './paging';
import { joinTerms, type Reading, readingsOf, type Term } from './query-readings';
import { inOrderOf } from './rows';
import type { Db } from './types';

/**
 * Indexes every run of one or two characters of a column of `searchKey`s, and of its initial
 * consonants. Trigrams would miss most Korean words.
 */
export function searchIndex(name: string, column = 'search_text'): IndexBuilder {
  return index(name).using('gin', sql.raw(`search_grams(${column})`));
}

function gramsOf(text: string): string[] {
  const letters = [...text];
  return letters.length > 1 ? letters.slice(1).map((letter, at) => letters[at] + letter) : letters;
}

/** The index entries that every match of a term has. */
function entriesOf({ outline }: Term): string[] {
  const certain = outline.split(/[ㄱ-ㅎ]/);
  const initials = outline.replace(/[가-힣]+/g, (syllables) => getChoseong(syllables));
  return (certain.length > 1 ? [...certain, initials] : certain).flatMap(gramsOf);
}

export function holds(text: SQLWrapper, term: Term): SQL {
  return sql`${text} ~ ${term.pattern}`;
}

/** A wider condition than `holds`, which the column's `searchIndex` answers. */
export function mayHold(text: SQLWrapper, terms: Term[]): SQL {
  // Shown that most rows match, the planner would skip the index and work out every row's entries.
  return sql`search_grams(${text}) @> (select ${sql.param(terms.flatMap(entriesOf))}::text[])`;
}

/** Text that finds a row from outside its own column, as a shop's name finds its products. */
export interface RelatedText {
  /** A condition on the row. */
  holds(term: Term): SQL;
  /** Selects, by an index, the ids of at least those rows. */
  idsThatMayHold(term: Term): SQL;
}

type Ids = { id: string }[];

export interface Searchable {
  table: PgTable & { id: PgColumn; searchText: PgColumn };
  /** The rows that may be listed. */
  where: SQL | undefined;
  related?: RelatedText;
  /** Reads a page in an order of its own, in place of whole phrases first and then newest first. */
  sorted?: (matches: SQL | undefined) => Promise<Ids>;
}

export interface Search {
  q?: string;
  cursor?: string;
}

const RECENT_ROWS = 1000;

function matching({ table, related }: Searchable, terms: Term[]): SQL {
  const each = terms.map((term) => or(holds(table.searchText, term), related?.holds(term)));
  return sql`(${and(...each)})`;
}

/** As arrays the candidates are read first, by index. A union would start parallel workers. */
function indexed({ table, related }: Searchable, terms: Term[]): SQL {
  const own = sql`select ${table.id} from ${table} where ${mayHold(table.searchText, terms)}`;
  const others = related ? terms.map(related.idsThatMayHold) : [];
  const arrays = [own, ...others].map((ids) => sql`array(${ids})`);
  return sql`${table.id} = any(${sql.join(arrays, sql` || `)})`;
}

function holdingAll(source: Searchable, terms: Term[]): SQL | undefined {
  return terms.length > 0 ? and(matching(source, terms), indexed(source, terms)) : undefined;
}

/** Selects the ids of all the rows that hold every word of `q`, as it was typed. */
export function idsHolding(source: Searchable, q: string): SQL {
  const [asTyped] = readingsOf(q);
  const which = and(source.where, holdingAll(source, asTyped?.terms ?? []) ?? sql`false`);
  return sql`select ${source.table.id} from ${source.table} where ${which}`;
}

function newest(db: Db, { table, where }: Searchable, condition: SQL | undefined): Promise<Ids> {
  return db
    .select({ id: sql<string>`${table.id}` })
    .from(table)
    .where(and(where, condition))
    .orderBy(desc(table.id))
    .limit(PAGE_LIMIT);
}

async function newestHolding(
  db: Db,
  source: Searchable,
  terms: Term[],
  { cursor, unless }: { cursor?: string; unless?: SQL },
): Promise<Ids> {
  const { table } = source;
  const older = olderThan(table.id, cursor);
  const matches = and(matching(source, terms), older, unless && not(unless));
  // The index would hand over every match of a common word to be sorted, when the newest rows
  // hold a page of them already.
  const oldestRecent = sql`(
    select ${table.id} from ${table} where ${older ?? sql`true`}
    order by ${table.id} desc offset ${RECENT_ROWS} limit 1)`;
  const recent = await newest(db, source, and(matches, gt(table.id, oldestRecent)));
  if (recent.length === PAGE_LIMIT) return recent;
  return newest(db, source, and(matches, indexed(source, terms)));
}

async function findIds(
  db: Db,
  source: Searchable,
  { terms }: Reading,
  cursor?: string,
): Promise<Ids> {
  const { table, sorted } = source;
  if (sorted) return sorted(holdingAll(source, terms));
  if (terms.length === 0) return newest(db, source, olderThan(table.id, cursor));
  if (terms.length === 1) return newestHolding(db, source, terms, { cursor });

  const phrase = [joinTerms(terms)];
  const isPhrase = matching(source, phrase);
  // The row that ended the last page tells whether the whole phrases are behind us.
  const isPastPhrases =
    cursor && (await db.$count(table, and(eq(table.id, cursor), isPhrase))) === 0;
  if (isPastPhrases) return newestHolding(db, source, terms, { cursor, unless: isPhrase });
  const phrases = await newestHolding(db, source, phrase, { cursor });
  if (phrases.length === PAGE_LIMIT) return phrases;
  return [...phrases, ...(await newestHolding(db, source, terms, { unless: isPhrase }))];
}

/** A page of the rows that hold every word of `q`, in the first reading of it that finds any. */
export async function searchPage<Item extends { id: string }>(
  db: Db,
  source: Searchable,
  { q = '', cursor }: Search,
  load: (ids: string[]) => Promise<Item[]>,
): Promise<SearchPage<Item>> {
  for (const reading of readingsOf(q)) {
    const { items: found, nextCursor } = pageOf(await findIds(db, source, reading, cursor));
    if (found.length === 0) continue;
    const ids = found.map(({ id }) => id);
    const items = inOrderOf(ids, await load(ids));
    return { items, nextCursor, reinterpreted: reading.reinterpreted };
  }
  return { items: [], nextCursor: null };
}
