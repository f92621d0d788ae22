import { eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { together, type Tx } from '../../platform/db';
import { learnFrom } from '../accounts';
import { addLikes, changeCounts, videos } from '../videos';
import { type AcceptedEvent, acceptEvents, readEvents } from './accept';
import { rollUp } from './roll-ups';
import { recordTaps } from './taps';
import { recordWatching } from './viewings';

async function applyEvents(
  tx: Tx,
  memberId: string,
  events: AcceptedEvent[],
  now: Date,
  send: typeof together = together,
): Promise<void> {
  const taps = events.filter((event) => event.type === 'product_click');
  const others = events.filter((event) => event.type !== 'product_click');
  const likedIds = others.filter((event) => event.type === 'like').map((like) => like.videoId);

  const { tallies, firstLikes } = await recordWatching(tx, memberId, others);
  const newlyLikedIds = await addLikes(tx, memberId, likedIds);
  const lessons = [...taps, ...firstLikes].flatMap((event) => event.itemIds);
  await send(
    recordTaps(tx, memberId, taps),
    learnFrom(tx, memberId, lessons, now),
    changeCounts(tx, memberId, [
      ...tallies.filter((tally) => tally.views),
      ...newlyLikedIds.map((videoId) => ({ videoId, likes: 1 })),
    ]),
    // A creator's own taps decide attribution, but like their views they are not an audience.
    rollUp(tx, [...tallies, ...taps.filter((tap) => tap.creatorId !== memberId)]),
  );
}

/** Stores a batch whole or not at all. Repeated, stale and invalid events are dropped. */
export async function recordEvents(ctx: Context, memberId: string, sent: unknown[]): Promise<void> {
  const now = ctx.clock.now();
  const events = readEvents(sent, now);
  if (events.length === 0) return;
  await ctx.transaction(async (tx) =>
    applyEvents(tx, memberId, await acceptEvents(tx, memberId, events), now, tx.finishWith),
  );
}

/** Whoever comments has viewed. The caller has checked that the member may see the video. */
export async function recordImpliedView(
  ctx: Context,
  tx: Tx,
  memberId: string,
  videoId: string,
): Promise<void> {
  const at = ctx.clock.now();
  const found = await tx
    .select({ creatorId: videos.creatorId, durationMs: videos.durationMs })
    .from(videos)
    .where(eq(videos.id, videoId));
  const views = found.map((video) => ({
    ...video,
    type: 'view' as const,
    videoId,
    at,
    itemIds: [],
  }));
  await applyEvents(tx, memberId, views, at);
}
