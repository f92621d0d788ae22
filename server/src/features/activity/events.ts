import { eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { together, type Tx } from '../../platform/db';
import { groupedTransaction } from '../../platform/grouping';
import { learnFrom } from '../accounts';
import { addLikes, changeCounts, videos } from '../videos';
import { type AcceptedEvent, acceptEvents, type DatedEvent, readEvents } from './accept';
import { rollUp, type Tally } from './roll-ups';
import { recordTaps } from './taps';
import { recordWatching } from './viewings';

// A creator's own taps decide attribution, but like their views they are not an audience.
function tallyOf(tap: AcceptedEvent): Tally[] {
  const { videoId, creatorId, at, productId, tapSecond, viaLink } = tap;
  if (tap.memberId === creatorId) return [];
  return [{ videoId, creatorId, at, productId, tapSecond, viaLink }];
}

async function applyEvents(
  tx: Tx,
  events: AcceptedEvent[],
  now: Date,
  send: typeof together = together,
): Promise<void> {
  const taps = events.filter((event) => event.type === 'product_click');
  const others = events.filter((event) => event.type !== 'product_click');
  const likes = others.filter((event) => event.type === 'like');

  const { watchTime, views, firstLikes } = await recordWatching(tx, others);
  const newLikes = await addLikes(tx, likes);
  await send(
    recordTaps(tx, taps),
    learnFrom(tx, [...taps, ...firstLikes], now),
    changeCounts(tx, [
      ...views.map(({ memberId, videoId }) => ({ memberId, videoId, views: 1 })),
      ...newLikes.map((like) => ({ likes: 1, ...like })),
    ]),
    rollUp(tx, [
      ...views.map(({ videoId, creatorId, at }) => ({ videoId, creatorId, at, views: 1 })),
      ...watchTime,
      ...taps.flatMap(tallyOf),
    ]),
  );
}

const storeBatch = groupedTransaction(
  ({ memberId }: { memberId: string; events: DatedEvent[] }) => memberId,
  async (ctx, tx, batches) => {
    const accepted = await acceptEvents(
      tx,
      batches.flatMap(({ events }) => events),
    );
    await applyEvents(tx, accepted, ctx.clock.now(), tx.finishWith);
    return batches.map(() => undefined);
  },
);

/** Stores a batch whole or not at all. Repeated, stale and invalid events are dropped. */
export async function recordEvents(ctx: Context, memberId: string, sent: unknown[]): Promise<void> {
  const events = readEvents(memberId, sent, ctx.clock.now());
  if (events.length > 0) await storeBatch(ctx, { memberId, events });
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
    memberId,
    videoId,
    at,
    itemIds: [],
  }));
  await applyEvents(tx, views, at);
}
