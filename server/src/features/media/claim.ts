import { api, type MediaKind, pathOf } from '@bogosa/contract';
import { and, eq, gt, inArray, isNotNull, isNull, not, or, type SQL } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Db, Tx } from '../../platform/db';
import type { ClipFacts } from './probe';
import { unusable } from './problems';
import { mediaFiles } from './tables';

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

/** Keeps a member's own uploads until they are let go of, and refuses any other id. */
export async function claimMedia(tx: Tx, claim: Uploads & { kind: MediaKind }): Promise<void> {
  const { ids, kind } = claim;
  if (ids.length === 0) return;
  const claimed = await tx
    .update(mediaFiles)
    .set({ expiresAt: null, isReleased: false })
    .where(isAmong(claim, kind))
    .returning({ id: mediaFiles.id });
  if (claimed.length !== new Set(ids).size) throw unusable('media_missing');
}

/** Keeps photos that nothing has shown yet, and takes them out of public view for good. */
export async function keepPrivatePhotos(tx: Tx, photos: Uploads): Promise<void> {
  if (photos.ids.length === 0) return;
  const kept = await tx
    .update(mediaFiles)
    .set({ kind: 'private_image', expiresAt: null })
    .where(
      and(isAmong(photos, 'image'), isNotNull(mediaFiles.expiresAt), not(mediaFiles.isReleased)),
    )
    .returning({ id: mediaFiles.id });
  if (kept.length !== photos.ids.length) throw unusable('media_missing');
}

/** Makes clips unused uploads again, once no render needs them. */
export async function releaseClips(tx: Tx, clips: Uploads, keptForMs: number): Promise<void> {
  await tx
    .update(mediaFiles)
    .set({ expiresAt: later(clips.now, keptForMs) })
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
