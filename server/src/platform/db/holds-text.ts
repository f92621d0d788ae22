import { plainText } from '@bogosa/contract';
import { and, type SQL, sql } from 'drizzle-orm';

/**
 * Whether the text holds every word typed, whatever its case, spaces and hyphens. It uses no index,
 * so it is for lists that something else has narrowed.
 */
export function holdsText(text: SQL, typed: string): SQL | undefined {
  const folded = (value: SQL): SQL => sql`translate(lower(${value}), ' -', '')`;
  const words = plainText(typed).split(/\s+/);
  return and(
    ...words.map((word) => sql`strpos(${folded(text)}, ${folded(sql`${word}::text`)}) > 0`),
  );
}
