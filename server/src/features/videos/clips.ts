import { type Edit, limits } from '@bogosa/contract';
import { and, eq, inArray } from 'drizzle-orm';

import { lockByName, type Tx } from '../../platform/db';
import { claimMedia, releaseClips } from '../media';
import { clipIdsOf } from './edits';
import { renders, videos } from './tables';

interface Cut {
  creatorId: string;
  edit: Edit;
}

/** Two videos may share a clip, and each must see what became of the other. */
function lockClipsOf(tx: Tx, creatorId: string): Promise<void> {
  return lockByName(tx, `clips ${creatorId}`);
}

/** Keeps an edit's clips with no deadline, however long its render waits or runs. */
export async function holdClips(tx: Tx, { creatorId, edit }: Cut, now: Date): Promise<void> {
  await lockClipsOf(tx, creatorId);
  await claimMedia(tx, { ownerId: creatorId, ids: clipIdsOf(edit), kind: 'video', now });
}

/** Gives a deadline again to those of an edit's clips that no render is using. */
export async function letGoOfClips(tx: Tx, { creatorId, edit }: Cut, now: Date): Promise<void> {
  await lockClipsOf(tx, creatorId);
  const unfinished = await tx
    .select({ edit: renders.edit, status: videos.status })
    .from(renders)
    .innerJoin(videos, eq(videos.id, renders.videoId))
    .where(and(eq(videos.creatorId, creatorId), inArray(videos.status, ['processing', 'failed'])));
  for (const id of new Set(clipIdsOf(edit))) {
    const users = unfinished.filter((video) => clipIdsOf(video.edit).includes(id));
    if (users.some((video) => video.status === 'processing')) continue;
    const keptForMs = users.length > 0 ? limits.upload.failedForMs : limits.upload.unusedForMs;
    await releaseClips(tx, { ownerId: creatorId, ids: [id], now }, keptForMs);
  }
}
