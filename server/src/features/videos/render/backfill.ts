import { HOUR_MS, limits } from '@bogosa/contract';
import { and, desc, eq, isNull, lte, or, sql } from 'drizzle-orm';

import { earlier } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { adoptFiles, withScratchFolder } from '../../media';
import { deleteVideoFiles, keepVideoFiles, videoFileOf } from '../files';
import { videos } from '../tables';
import { lockVideo } from '../visibility';
import { encodeSmall } from './encode';

/** Longer than a try can last, so two processes never work on one video. */
const TRY_AGAIN_MS = HOUR_MS;

/** The newest first, since those are the ones that get watched. */
async function claimVideo({
  db,
  clock,
}: Context): Promise<{ id: string; mediaId: string } | undefined> {
  const triedAt = videos.smallRenditionTriedAt;
  const next = db
    .select({ id: videos.id })
    .from(videos)
    .where(
      and(
        sql`${videos.status} = 'published' and not ${videos.hasSmallRendition}`,
        or(isNull(triedAt), lte(triedAt, earlier(clock.now(), TRY_AGAIN_MS))),
      ),
    )
    .orderBy(desc(videos.id))
    .limit(1)
    .for('no key update', { skipLocked: true });
  const [video] = await db
    .update(videos)
    .set({ smallRenditionTriedAt: clock.now() })
    .where(eq(videos.id, sql`(${next})`))
    .returning({ id: videos.id, mediaId: sql<string>`${videos.mediaId}` });
  return video;
}

/** Gives one stored video its small rendition. False if none lacks it. */
export async function addSmallRendition(ctx: Context, stopping: AbortSignal): Promise<boolean> {
  const video = await claimVideo(ctx);
  if (!video) return false;
  const { id, mediaId } = video;
  const signal = AbortSignal.any([stopping, AbortSignal.timeout(limits.video.renderMs)]);
  await withScratchFolder(ctx.settings, async (cwd) => {
    const file = await videoFileOf(ctx, mediaId, cwd);
    const small = await encodeSmall(ctx.settings, file, { cwd, signal });
    await keepVideoFiles(ctx, mediaId, { small });
  });
  const isKept = await ctx.transaction(async (tx) => {
    if ((await lockVideo(tx, id)).status !== 'published') return false;
    await adoptFiles(tx, mediaId);
    await tx.update(videos).set({ hasSmallRendition: true }).where(eq(videos.id, id));
    return true;
  });
  if (!isKept) await deleteVideoFiles(ctx, mediaId);
  return true;
}
