import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { onlyRow } from '../../platform/db';
import { shares, videoStats } from './tables';
import { requireVisibleVideo } from './visibility';

/** Counts each member once. Shares play no part in the ranking. */
export function recordShare(
  ctx: Context,
  userId: string,
  videoId: string,
): Promise<{ shareCount: number }> {
  return ctx.transaction(async (tx) => {
    await requireVisibleVideo(tx, userId, videoId);
    const added = await tx
      .insert(shares)
      .values({ userId, videoId })
      .onConflictDoNothing()
      .returning();
    return onlyRow(
      await tx
        .update(videoStats)
        .set({ shares: sql`${videoStats.shares} + ${added.length}` })
        .where(eq(videoStats.videoId, videoId))
        .returning({ shareCount: videoStats.shares }),
    );
  });
}
