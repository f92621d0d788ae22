// A file is noted in a row before it enters the store, so whatever a kill leaves there is known by
// name. The store is never compared with the database, which might be the wrong one.
import { MINUTE_MS } from '@bogosa/contract';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { mediaKey } from '../../platform/store';
import { GIVEN_UP, removeStored } from './store';
import { orphanFiles } from './tables';

const ADOPT_WITHIN_MS = 10 * MINUTE_MS;

/** Moves scratch files, given by extension, into the store. Unless adopted soon, they are swept. */
export async function placeFiles(
  ctx: Context,
  id: string,
  scratchFiles: Record<string, string>,
): Promise<void> {
  const expiresAt = later(ctx.clock.now(), ADOPT_WITHIN_MS);
  await ctx.db.insert(orphanFiles).values({ id, extensions: Object.keys(scratchFiles), expiresAt });
  for (const [extension, file] of Object.entries(scratchFiles)) {
    await ctx.store.put(mediaKey(id, extension), file);
  }
}

/** Call it in the transaction that writes the files' row. It refuses once the sweep has them. */
export async function adoptFiles(tx: Tx, id: string): Promise<void> {
  const adopted = await tx
    .delete(orphanFiles)
    .where(and(eq(orphanFiles.id, id), gt(orphanFiles.expiresAt, GIVEN_UP)))
    .returning({ id: orphanFiles.id });
  if (adopted.length > 0) return;
  throw new Refusal(503, 'unavailable', {
    en: 'Saving the file took too long. Try again',
    ko: '파일을 저장하는 데 너무 오래 걸렸어요. 다시 시도해 주세요',
  });
}

async function deleteOrphanFiles(ctx: Context, ids: string[]): Promise<void> {
  const abandoned = await ctx.db
    .update(orphanFiles)
    .set({ expiresAt: GIVEN_UP })
    .where(inArray(orphanFiles.id, ids))
    .returning();
  for (const { id, extensions } of abandoned) {
    await removeStored(ctx, id, extensions);
    await ctx.db.delete(orphanFiles).where(eq(orphanFiles.id, id));
  }
}

/** Gives the sweep. A jump of the clock makes every note overdue, so one gets until the next run. */
export function watchOrphanFiles(ctx: Context): () => Promise<void> {
  let overdueIds: string[] = [];
  return async () => {
    if (overdueIds.length > 0) await deleteOrphanFiles(ctx, overdueIds);
    const overdue = await ctx.db
      .select({ id: orphanFiles.id })
      .from(orphanFiles)
      .where(lte(orphanFiles.expiresAt, ctx.clock.now()));
    overdueIds = overdue.map(({ id }) => id);
  };
}
