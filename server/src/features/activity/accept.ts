import { type EventType, limits, videoEventSchema } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { earlier } from '../../platform/clock';
import { preparedSql, type Tx } from '../../platform/db';
import { validated } from '../../platform/validate';
import { visibleTo } from '../videos';
import { secondAt } from './seconds';

/** An event that is well formed, dated by the server's clock. */
export interface DatedEvent {
  memberId: string;
  id: string;
  type: EventType;
  videoId: string;
  productId?: string;
  watchMs?: number;
  fromMs?: number;
  positionMs?: number;
  viaLink?: boolean;
  at: Date;
}

interface VideoFacts {
  creatorId: string;
  durationMs: number;
  /** The preference items of the tapped product, or for a like, of all the video's products. */
  itemIds: number[];
}

export type AcceptedEvent = Omit<DatedEvent, 'id'> & VideoFacts & { tapSecond?: number };

/** A null field counts as left out: the sender would never learn that its event was dropped. */
function readEvent(memberId: string, sent: unknown, now: Date): DatedEvent[] {
  try {
    const given = Object.entries(sent ?? {}).filter(([, value]) => value !== null);
    const {
      id,
      type,
      videoId,
      productId,
      watchMs = 0,
      ageMs = 0,
      ...place
    } = validated(videoEventSchema, Object.fromEntries(given));
    if (ageMs > limits.events.staleAfterMs) return [];
    return [
      {
        memberId,
        id,
        type,
        videoId,
        productId: type === 'product_click' ? productId : undefined,
        watchMs: type === 'watch' ? Math.round(Math.min(watchMs, limits.video.maxMs)) : undefined,
        at: earlier(now, Math.max(0, ageMs)),
        ...place,
      },
    ];
  } catch {
    return [];
  }
}

/** The well-formed events that are not stale, each once, oldest first. */
export function readEvents(memberId: string, sent: unknown[], now: Date): DatedEvent[] {
  const events = sent.flatMap((event) => readEvent(memberId, event, now));
  return events
    .filter((event, place) => events.findIndex(({ id }) => id === event.id) === place)
    .sort((a, b) => a.at.getTime() - b.at.getTime());
}

const storeNew = preparedSql<{ events: string }, VideoFacts & { place: number }>(
  ({ events }) => sql`
    with allowed as (
      select sent.*, video.* from rows from (
        json_to_recordset(${events}) as ("memberId" uuid, id uuid, type text, "videoId" uuid,
          "productId" uuid, "watchMs" int, at timestamptz)
      ) with ordinality as sent
      cross join lateral (
        select videos.creator_id as "creatorId", videos.duration_ms as "durationMs"
        from videos
        where videos.id = sent."videoId" and videos.status = 'published'
          and ${visibleTo(sql`sent."memberId"`)}
          and (sent.type <> 'product_click' or exists (
            select from product_tags where video_id = videos.id and product_id = sent."productId" offset 0))
        limit 1
      ) video
    ), stored as (
      insert into video_events (user_id, id, video_id, type, product_id, watch_ms, at)
      select "memberId", id, "videoId", type, "productId", "watchMs", at from allowed order by 1, 2
      on conflict do nothing
      returning user_id as "memberId", id
    )
    select ordinality::int - 1 as place, "creatorId", "durationMs", array(
      select distinct unnest(products.preference_item_ids)::int
      from product_tags join products on products.id = product_id
      where video_id = "videoId" and products.hidden_by is null
        and (type = 'like' or product_id = "productId")
    ) as "itemIds"
    from allowed join stored using ("memberId", id)`,
);

/** Keeps the events that are new, on a video that their member may see and a product that it tags. */
export async function acceptEvents(tx: Tx, events: DatedEvent[]): Promise<AcceptedEvent[]> {
  const stored = await storeNew(tx, { events: JSON.stringify(events) });
  const factsByPlace = new Map(stored.map((facts) => [facts.place, facts]));
  return events.flatMap((event, place) => {
    const facts = factsByPlace.get(place);
    if (!facts) return [];
    const tapSecond = event.positionMs && secondAt(event.positionMs, facts.durationMs);
    return [{ tapSecond, ...event, ...facts }];
  });
}
