import { type EventType, limits, videoEventSchema } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { earlier } from '../../platform/clock';
import { preparedSql, type Tx } from '../../platform/db';
import { validated } from '../../platform/validate';
import { visibleTo } from '../videos';
import { secondAt } from './seconds';

/** An event that is well formed, dated by the server's clock. */
export interface DatedEvent {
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
function readEvent(sent: unknown, now: Date): DatedEvent[] {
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
export function readEvents(sent: unknown[], now: Date): DatedEvent[] {
  const events = sent.flatMap((event) => readEvent(event, now));
  return events
    .filter((event, place) => events.findIndex(({ id }) => id === event.id) === place)
    .sort((a, b) => a.at.getTime() - b.at.getTime());
}

const storeNew = preparedSql<{ memberId: string; events: string }, VideoFacts & { id: string }>(
  ({ memberId, events }) => sql`
    with allowed as (
      select sent.*, video.* from jsonb_to_recordset(${events}::jsonb)
        as sent(id uuid, type text, "videoId" uuid, "productId" uuid, "watchMs" int, at timestamptz)
      cross join lateral (
        select videos.creator_id as "creatorId", videos.duration_ms as "durationMs"
        from videos
        where videos.id = sent."videoId" and videos.status = 'published' and ${visibleTo(memberId)}
          and (sent.type <> 'product_click' or exists (
            select from product_tags where video_id = videos.id and product_id = sent."productId" offset 0))
        limit 1
      ) video
    ), stored as (
      insert into video_events (user_id, id, video_id, type, product_id, watch_ms, at)
      select ${memberId}, id, "videoId", type, "productId", "watchMs", at from allowed order by id
      on conflict do nothing
      returning id
    )
    select id, "creatorId", "durationMs", array(
      select distinct unnest(products.preference_item_ids)::int
      from product_tags join products on products.id = product_id
      where video_id = "videoId" and products.hidden_by is null
        and (type = 'like' or product_id = "productId")
    ) as "itemIds"
    from allowed join stored using (id)`,
);

/** Keeps the events that are new, on a video that the member may see and a product that it tags. */
export async function acceptEvents(
  tx: Tx,
  memberId: string,
  events: DatedEvent[],
): Promise<AcceptedEvent[]> {
  const stored = await storeNew(tx, { memberId, events: JSON.stringify(events) });
  const factsById = new Map(stored.map((facts) => [facts.id, facts]));
  return events.flatMap((event) => {
    const facts = factsById.get(event.id);
    if (!facts) return [];
    const tapSecond = event.positionMs && secondAt(event.positionMs, facts.durationMs);
    return [{ tapSecond, ...event, ...facts }];
  });
}
