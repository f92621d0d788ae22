import { limits } from '@bogosa/contract';
import { and, eq, inArray, lte, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { GIVEN_UP, removeStored } from './store';
import { mediaFiles } from './tables';

const CLEAN_UP_BATCH = 200;

/** A photo's columns, for a condition on it. */
export type Photo = Record<'id' | 'ownerId', SQLWrapper>;
export type PhotoCheck = (photo: Photo) => SQL;

/** Call it in the transaction that stops showing the photos. */
export async function letGoOfPhotos(tx: Tx, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.update(mediaFiles).set({ mayBeUnused: true }).where(inArray(mediaFiles.id, ids));
}

async function releaseUnshown(
  tx: Tx,
  which: SQL,
  isShown: PhotoCheck,
  expiresAt: Date,
): Promise<void> {
  await tx
    .update(mediaFiles)
    .set({ mayBeUnused: false, isReleased: true, expiresAt })
    .where(and(which, not(isShown(mediaFiles))));
}

/**
 * Of the photos that were let go of, those that nothing else shows are served no more. Their files
 * wait a day, like any unused upload, for another product or a form that was left open.
 */
export function releaseUnusedPhotos(ctx: Context, isShown: PhotoCheck): Promise<void> {
  return ctx.transaction(async (tx) => {
    // Locked before the look, so a claim has either committed and is seen, or waits and is refused.
    const photos = await tx
      .select({ id: mediaFiles.id })
      .from(mediaFiles)
      .where(sql`${mediaFiles.mayBeUnused}`)
      .limit(CLEAN_UP_BATCH)
      .for('update', { skipLocked: true });
    if (photos.length === 0) return;
    const ids = photos.map(({ id }) => id);
    const isChecked = inArray(mediaFiles.id, ids);
    await releaseUnshown(tx, isChecked, isShown, later(ctx.clock.now(), limits.upload.unusedForMs));
    // Only the rest: a row written twice has its foreign key checked, which waits for its owner.
    await tx
      .update(mediaFiles)
      .set({ mayBeUnused: false })
      .where(and(isChecked, mediaFiles.mayBeUnused));
  });
}

/** Nothing else of theirs is served from now on, and the next clean-up takes the files. */
export function eraseMediaOf(tx: Tx, memberId: string, isStillShown: PhotoCheck): Promise<void> {
  return releaseUnshown(tx, eq(mediaFiles.ownerId, memberId), isStillShown, GIVEN_UP);
}

export async function deleteExpiredMedia(ctx: Context): Promise<void> {
  const batch = ctx.db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(lte(mediaFiles.expiresAt, ctx.clock.now()))
    .limit(CLEAN_UP_BATCH)
    .for('update', { skipLocked: true });
  const expired = await ctx.db
    .update(mediaFiles)
    .set({ expiresAt: GIVEN_UP })
    .where(sql`${mediaFiles.id} = any(array(${batch}))`)
    .returning({ id: mediaFiles.id });
  for (const { id } of expired) {
    await removeStored(ctx, id);
    await ctx.db.delete(mediaFiles).where(eq(mediaFiles.id, id));
  }
}
