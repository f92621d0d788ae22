import { rm } from 'node:fs/promises';

import { api, limits, type MediaKind, pathOf } from '@bogosa/contract';
import { and, eq, gt, inArray, isNull, lte, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/db';
import type { ClipFacts } from './probe';
import { unusable } from './problems';
import { storedPath } from './store';
import { mediaFiles } from './tables';

const CLEAN_UP_BATCH = 200;

interface Uploads {
  ownerId: string;
  ids: string[];
  now: Date;
}

export function imageUrl(imageId: string): string {
  return pathOf(api.getMedia, { id: imageId });
}

export function isKept(now: Date): SQL | undefined {
  return or(isNull(mediaFiles.expiresAt), gt(mediaFiles.expiresAt, now));
}

function isAmong({ ownerId, ids, now }: Uploads, kind: MediaKind): SQL | undefined {
  return and(
    inArray(mediaFiles.id, ids),
    eq(mediaFiles.ownerId, ownerId),
    eq(mediaFiles.kind, kind),
    isKept(now),
  );
}

/** Changes a member's own uploads, and refuses if any id is not one of them. */
async function changeOwn(
  tx: Tx,
  uploads: Uploads,
  kind: MediaKind,
  changes: PgUpdateSetSource<typeof mediaFiles>,
): Promise<void> {
  if (uploads.ids.length === 0) return;
  const changed = await tx
    .update(mediaFiles)
    .set(changes)
    .where(isAmong(uploads, kind))
    .returning({ id: mediaFiles.id });
  if (changed.length !== new Set(uploads.ids).size) throw unusable('media_missing');
}

/** Marks a member's own uploads as in use: a photo for good, a clip for as long as a retry may come. */
export function claimMedia(tx: Tx, claim: Uploads & { kind: MediaKind }): Promise<void> {
  const { kind, now } = claim;
  return changeOwn(tx, claim, kind, {
    expiresAt: kind === 'image' ? null : later(now, limits.upload.failedForMs),
    isOnlyAvatar: false,
  });
}

/** Keeps one photo, or none, as the member's avatar. The one before it is served no more. */
export async function claimAvatar(tx: Tx, avatar: Uploads): Promise<void> {
  const { ownerId, ids } = avatar;
  await changeOwn(tx, avatar, 'image', {
    expiresAt: null,
    isOnlyAvatar: sql`${mediaFiles.isOnlyAvatar} or ${mediaFiles.expiresAt} is not null`,
  });
  await tx
    .update(mediaFiles)
    .set({ expiresAt: new Date(0) })
    .where(
      and(eq(mediaFiles.ownerId, ownerId), mediaFiles.isOnlyAvatar, notInArray(mediaFiles.id, ids)),
    );
}

/** Makes clips unused uploads again, once no render needs them. */
export async function releaseClips(tx: Tx, clips: Uploads): Promise<void> {
  await tx
    .update(mediaFiles)
    .set({ expiresAt: later(clips.now, limits.upload.unusedForMs) })
    .where(isAmong(clips, 'video'));
}

/** Gives a look-up of the member's own clips, which refuses any other id. */
export async function findClips(db: Db, clips: Uploads): Promise<(id: string) => ClipFacts> {
  const rows = await db.select().from(mediaFiles).where(isAmong(clips, 'video'));
  return (id) => {
    const facts = rows.find((row) => row.id === id)?.clip;
    if (!facts) throw unusable('media_missing');
    return facts;
  };
}

/** Nothing of theirs is served from now on, and the next clean-up takes the files. */
export async function eraseMediaOf(tx: Tx, memberId: string): Promise<void> {
  await tx
    .update(mediaFiles)
    .set({ expiresAt: new Date(0) })
    .where(eq(mediaFiles.ownerId, memberId));
}

export async function deleteExpiredMedia(ctx: Context): Promise<void> {
  const expired = await ctx.db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(lte(mediaFiles.expiresAt, ctx.clock.now()))
    .limit(CLEAN_UP_BATCH);
  for (const { id } of expired) {
    await rm(storedPath(ctx.settings, id), { force: true });
    await ctx.db.delete(mediaFiles).where(eq(mediaFiles.id, id));
  }
}
