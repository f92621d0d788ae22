import type { Page, RefusedWord } from '@bogosa/contract';
import { desc, eq, sql } from 'drizzle-orm';

import {
  type Db,
  olderThan,
  onlyRow,
  PAGE_LIMIT,
  pageOf,
  prepared,
  searchKey,
  type Placeholders,
} from '../../platform/db';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { refusedWords } from './tables';

const wordColumns = { id: refusedWords.id, word: refusedWords.word };

function foldWords(text: string): string[] {
  return text.split(/\s+/).map((word) => searchKey(word));
}

/**
 * A refused word may hide inside a word, or be spelt out with spaces. It is not read across the end
 * of one word and the start of the next, which would refuse much that is innocent.
 */
function holds(words: string[], key: string): boolean {
  return words.some(
    (word, place) => word.includes(key) || words.slice(place).join('').startsWith(key),
  );
}

const findCandidates = prepared((db, { folded }: Placeholders<{ folded: string }>) =>
  db
    .select()
    .from(refusedWords)
    .where(sql`strpos(${folded}, ${refusedWords.key}) > 0`),
);

/** Refuses the first of these fields that has a word on the operator's list, and names both. */
export async function refuseListedWords(
  db: Db,
  fields: Record<string, string | undefined>,
): Promise<void> {
  for (const [field, text] of Object.entries(fields)) {
    if (!text) continue;
    const words = foldWords(text);
    const candidates = await findCandidates(db, { folded: words.join('') });
    const found = candidates.find(({ key }) => holds(words, key));
    if (!found) continue;
    const message = {
      en: `“${found.word}” can't be used here`,
      ko: `‘${found.word}’ 표현은 쓸 수 없어요`,
    };
    throw new Refusal(400, 'refused_word', message, { field });
  }
}

export async function listRefusedWords(db: Db, cursor?: string): Promise<Page<RefusedWord>> {
  return pageOf(
    await db
      .select(wordColumns)
      .from(refusedWords)
      .where(olderThan(refusedWords.id, cursor))
      .orderBy(desc(refusedWords.id))
      .limit(PAGE_LIMIT),
  );
}

export async function addRefusedWord(db: Db, word: string): Promise<RefusedWord> {
  return onlyRow(
    await db
      .insert(refusedWords)
      .values({ id: newId(), word, key: foldWords(word).join('') })
      .onConflictDoUpdate({ target: refusedWords.key, set: { word } })
      .returning(wordColumns),
  );
}

/** Gives the word, unless it was gone already. */
export async function removeRefusedWord(db: Db, id: string): Promise<string | undefined> {
  const [removed] = await db.delete(refusedWords).where(eq(refusedWords.id, id)).returning();
  return removed?.word;
}
