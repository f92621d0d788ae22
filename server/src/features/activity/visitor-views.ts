import { and, inArray } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { VISITOR } from '../../platform/gate';
import { videos, visibleTo } from '../videos';
import { rollUp } from './roll-ups';

/** Adds to the day's figures and to nothing else: no row names a visitor, and no rank moves. */
export async function countVisitorViews(ctx: Context, videoIds: string[]): Promise<void> {
  const viewed = await ctx.db
    .select({ videoId: videos.id, creatorId: videos.creatorId })
    .from(videos)
    .where(and(inArray(videos.id, videoIds), visibleTo(VISITOR)));
  const at = ctx.clock.now();
  const tallies = viewed.map((video) => ({ ...video, at, visitorViews: 1 }));
  await ctx.transaction((tx) => rollUp(tx, tallies));
}
