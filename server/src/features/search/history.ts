import { limits } from '@bogosa/contract';
import { and, desc, eq, notInArray } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import { searchQueries } from './tables';

export async function readHistory(db: Db, userId: string): Promise<{ text: string; at: string }[]> {
  const rows = await db
    .select()
    .from(searchQueries)
    .where(eq(searchQueries.userId, userId))
    .orderBy(desc(searchQueries.at))
    .limit(limits.search.history);
  return rows.map(({ text, at }) => ({ text, at: at.toISOString() }));
}

/** A repeated search moves to the top, and only as many are kept as are shown. */
export function addToHistory(ctx: Context, userId: string, text: string): Promise<void> {
  const at = ctx.clock.now();
  return ctx.transaction(async (tx) => {
    await tx
      .insert(searchQueries)
      .values({ userId, text, at })
      .onConflictDoUpdate({ target: [searchQueries.userId, searchQueries.text], set: { at } });
    const kept = (await readHistory(tx, userId)).map((query) => query.text);
    await tx
      .delete(searchQueries)
      .where(and(eq(searchQueries.userId, userId), notInArray(searchQueries.text, kept)));
  });
}

export async function eraseSearchesOf(db: Db, userId: string): Promise<void> {
  await db.delete(searchQueries).where(eq(searchQueries.userId, userId));
}
