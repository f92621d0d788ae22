import { limits } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import type { AcceptedEvent } from './accept';
import type { Tally } from './roll-ups';
import { coverSeconds } from './seconds';
import { type CountedView, viewings } from './tables';

type Viewing = typeof viewings.$inferSelect;

/** What a member's views, watch time and likes come to. */
export interface Watching {
  tallies: Tally[];
  /** The likes that are the member's first of their video. */
  firstLikes: AcceptedEvent[];
}

const { seenForMs, staleAfterMs } = limits.events;

/** The counted view within 24 hours of that time; of two, the earlier. */
function viewAround({ countedViews }: Viewing, at: Date): CountedView | undefined {
  return countedViews.find(({ atMs }) => Math.abs(at.getTime() - atMs) < seenForMs);
}

/** Marks the video seen, and gives what the view adds to the figures. */
function applyView(viewing: Viewing, { videoId, creatorId, at }: AcceptedEvent): Tally[] {
  if (!viewing.seenAt || at > viewing.seenAt) viewing.seenAt = at;
  if (viewing.userId === creatorId || viewAround(viewing, at)) return [];

  const reachableSinceMs = at.getTime() - staleAfterMs - seenForMs;
  viewing.countedViews = [...viewing.countedViews, { atMs: at.getTime(), watchedMs: 0 }]
    .filter(({ atMs }) => atMs >= reachableSinceMs)
    .sort((one, other) => one.atMs - other.atMs);
  return [{ videoId, creatorId, at, views: 1 }];
}

function applyWatch(viewing: Viewing, event: AcceptedEvent): Tally[] {
  const { videoId, creatorId, at } = event;
  const view = viewAround(viewing, at);
  if (!view) return [];
  const { fromMs = view.watchedMs, watchMs: playedMs = 0, durationMs } = event;
  const watching = coverSeconds(view, { fromMs, watchMs: playedMs, durationMs });
  const watchMs = Math.min(playedMs, durationMs - view.watchedMs);
  view.watchedMs += watchMs;
  // On its view's day, so that a day's average is over that day's views.
  return [{ videoId, creatorId, at: new Date(view.atMs), watchMs, watching }];
}

const VIEWING_KEY = [viewings.userId, viewings.videoId];

async function lockViewings(tx: Tx, userId: string, videoIds: string[]): Promise<Viewing[]> {
  return tx
    .insert(viewings)
    .values([...new Set(videoIds)].sort().map((videoId) => ({ userId, videoId })))
    .onConflictDoUpdate({ target: VIEWING_KEY, set: { userId } })
    .returning();
}

async function saveViewings(tx: Tx, changed: Viewing[]): Promise<void> {
  await tx
    .insert(viewings)
    .values(changed)
    .onConflictDoUpdate({
      target: VIEWING_KEY,
      set: {
        seenAt: sql`excluded.seen_at`,
        countedViews: sql`excluded.counted_views`,
        hasEverLiked: sql`excluded.has_ever_liked`,
      },
    });
}

/** Takes views, watch time and likes, oldest first. A like is a view too. */
export async function recordWatching(
  tx: Tx,
  memberId: string,
  events: AcceptedEvent[],
): Promise<Watching> {
  const watching: Watching = { tallies: [], firstLikes: [] };
  if (events.length === 0) return watching;

  const locked = await lockViewings(
    tx,
    memberId,
    events.map((event) => event.videoId),
  );
  for (const viewing of locked) {
    const ofVideo = events.filter(({ videoId }) => videoId === viewing.videoId);
    for (const event of ofVideo.filter(({ type }) => type !== 'watch')) {
      watching.tallies.push(...applyView(viewing, event));
      if (event.type === 'like' && !viewing.hasEverLiked) {
        viewing.hasEverLiked = true;
        watching.firstLikes.push(event);
      }
    }
    // After the views, so that watch time finds its view wherever it stands in the batch.
    for (const event of ofVideo.filter(({ type }) => type === 'watch')) {
      watching.tallies.push(...applyWatch(viewing, event));
    }
  }
  await saveViewings(tx, locked);
  return watching;
}
