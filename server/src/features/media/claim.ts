import { api, type MediaKind, pathOf } from '@bogosa/contract';
import { and, eq, inArray } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { mediaFiles } from './tables';

export function imageUrl(imageId: string): string {
  return pathOf(api.getMedia, { id: imageId });
}

/** Marks a member's own uploads as in use, which keeps the clean-up away from them. */
export async function claimMedia(
  tx: Tx,
  claim: { ownerId: string; ids: string[]; kind: MediaKind; now: Date },
): Promise<void> {
  const { ownerId, ids, kind, now } = claim;
  if (ids.length === 0) return;
  const claimed = await tx
    .update(mediaFiles)
    .set({ claimedAt: now })
    .where(
      and(inArray(mediaFiles.id, ids), eq(mediaFiles.ownerId, ownerId), eq(mediaFiles.kind, kind)),
    )
    .returning({ id: mediaFiles.id });
  if (claimed.length === new Set(ids).size) return;
  throw new Refusal(400, 'media_missing', {
    en: "A file isn't among your uploads. Add it again",
    ko: '업로드한 파일을 찾을 수 없어요. 다시 추가해 주세요',
  });
}
