import { limits } from '@bogosa/contract';
import { getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';

import { type Db, jsonOfRows, type Placeholders, prepared, type Tx } from '../../platform/db';
import type { AcceptedEvent } from './accept';
import type { Tally } from './roll-ups';
import { coverSeconds } from './seconds';
import { type CountedView, viewings } from './tables';

type Viewing = typeof viewings.$inferSelect;

/** What members' views, watch time and likes come to. */
export interface Watching {
  watchTime: Tally[];
  /** The views that count. */
  views: AcceptedEvent[];
  /** The likes that are their member's first of their video. */
  firstLikes: AcceptedEvent[];
}

const { seenForMs, staleAfterMs } = limits.events;

/** The counted view within 24 hours of that time; of two, the earlier. */
function viewAround({ countedViews }: Viewing, at: Date): CountedView | undefined {
  return countedViews.find(({ atMs }) => Math.abs(at.getTime() - atMs) < seenForMs);
}

/** Marks the video seen, and says whether the view counts. */
function applyView(viewing: Viewing, { creatorId, at }: AcceptedEvent): boolean {
  if (!viewing.seenAt || at > viewing.seenAt) viewing.seenAt = at;
  if (viewing.userId === creatorId || viewAround(viewing, at)) return false;

  const reachableSinceMs = at.getTime() - staleAfterMs - seenForMs;
  viewing.countedViews = [...viewing.countedViews, { atMs: at.getTime(), watchedMs: 0 }]
    .filter(({ atMs }) => atMs >= reachableSinceMs)
    .sort((one, other) => one.atMs - other.atMs);
  return true;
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

const COLUMNS = sql.join(Object.values(getTableColumns(viewings)), sql`, `);

const insertRows = (db: Db, rows: SQLWrapper) =>
  db
    .insert(viewings)
    .select(sql`select ${COLUMNS} from json_populate_recordset(null::viewings, ${rows}) viewings`);

const findOrAdd = prepared((db, { rows }: Placeholders<{ rows: string }>) =>
  insertRows(db, rows)
    .onConflictDoUpdate({ target: VIEWING_KEY, set: { userId: sql`excluded.user_id` } })
    .returning(),
);

const keyOf = (memberId: string, videoId: string): string => `${memberId} ${videoId}`;

function byViewing(events: AcceptedEvent[]): Map<string, AcceptedEvent[]> {
  const found = new Map<string, AcceptedEvent[]>();
  for (const event of events) {
    const key = keyOf(event.memberId, event.videoId);
    found.set(key, [...(found.get(key) ?? []), event]);
  }
  return found;
}

function lockViewings(tx: Tx, keys: string[]): Promise<Viewing[]> {
  const blanks = keys.sort().map((key) => {
    const [userId, videoId] = key.split(' ');
    return { userId, videoId, countedViews: [], hasEverLiked: false };
  });
  return findOrAdd(tx, { rows: jsonOfRows(blanks) });
}

const saveViewings = prepared((db, { rows }: Placeholders<{ rows: string }>) =>
  insertRows(db, rows).onConflictDoUpdate({
    target: VIEWING_KEY,
    set: {
      seenAt: sql`excluded.seen_at`,
      countedViews: sql`excluded.counted_views`,
      hasEverLiked: sql`excluded.has_ever_liked`,
    },
  }),
);

/** Takes each member's views, watch time and likes, oldest first. A like is a view too. */
export async function recordWatching(tx: Tx, events: AcceptedEvent[]): Promise<Watching> {
  const watching: Watching = { watchTime: [], views: [], firstLikes: [] };
  if (events.length === 0) return watching;

  const eventsOf = byViewing(events);
  const locked = await lockViewings(tx, [...eventsOf.keys()]);
  for (const viewing of locked) {
    const ofVideo = eventsOf.get(keyOf(viewing.userId, viewing.videoId)) ?? [];
    for (const event of ofVideo.filter(({ type }) => type !== 'watch')) {
      if (applyView(viewing, event)) watching.views.push(event);
      if (event.type === 'like' && !viewing.hasEverLiked) {
        viewing.hasEverLiked = true;
        watching.firstLikes.push(event);
      }
    }
    // After the views, so that watch time finds its view wherever it stands in the batch.
    for (const event of ofVideo.filter(({ type }) => type === 'watch')) {
      watching.watchTime.push(...applyWatch(viewing, event));
    }
  }
  await saveViewings(tx, { rows: jsonOfRows(locked) });
  return watching;
}
