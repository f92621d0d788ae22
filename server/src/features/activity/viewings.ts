import { limits } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import type { Tx } from '../../platform/db';
import type { AcceptedEvent } from './accept';
import type { Tally } from './roll-ups';
import { viewings } from './tables';

type Viewing = typeof viewings.$inferSelect;

/** What a member's views, watch time and likes come to. */
export interface Watching {
  tallies: Tally[];
  /** The likes that are the member's first of their video. */
  firstLikes: AcceptedEvent[];
}

function isNewView({ countedAt }: Viewing, at: Date): boolean {
  return !countedAt || at.getTime() - countedAt.getTime() >= limits.events.seenForMs;
}

/** Applies one event to the member's viewing of its video, and gives what it adds to the figures. */
function apply(viewing: Viewing, event: AcceptedEvent): Tally[] {
  const { videoId, creatorId, at } = event;
  if (event.type === 'watch') {
    if (!viewing.countedAt || isNewView(viewing, at)) return [];
    const watchMs = Math.min(event.watchMs ?? 0, event.durationMs - viewing.watchedMs);
    viewing.watchedMs += watchMs;
    // On its view's day, so that a day's average is over that day's views.
    return [{ videoId, creatorId, at: viewing.countedAt, watchMs }];
  }

  if (!viewing.seenAt || at > viewing.seenAt) viewing.seenAt = at;
  if (viewing.userId === creatorId || !isNewView(viewing, at)) return [];
  viewing.countedAt = at;
  viewing.watchedMs = 0;
  return [{ videoId, creatorId, at, views: 1 }];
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
        countedAt: sql`excluded.counted_at`,
        watchedMs: sql`excluded.watched_ms`,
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
    for (const event of events.filter(({ videoId }) => videoId === viewing.videoId)) {
      watching.tallies.push(...apply(viewing, event));
      if (event.type === 'like' && !viewing.hasEverLiked) {
        viewing.hasEverLiked = true;
        watching.firstLikes.push(event);
      }
    }
  }
  await saveViewings(tx, locked);
  return watching;
}
