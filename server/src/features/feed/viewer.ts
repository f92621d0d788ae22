import { limits } from '@bogosa/contract';
import { sql } from 'drizzle-orm';

import { earlier } from '../../platform/clock';
import { type Db, onlyRow, preparedSql } from '../../platform/db';
import { Taste } from './taste';

/** All that the ranking needs to know of one member. */
export interface Viewer {
  id: string;
  taste: Taste;
  followedIds: string[];
  seenIds: string[];
  /** The creators and the videos that the member reported. */
  hiddenIds: string[];
}

interface ViewerRow extends Omit<Viewer, 'id' | 'taste'> {
  weights: [itemId: number, hundredths: number][];
}

// One row of JSON, since the driver parses that far faster than it does arrays.
const selectViewer = preparedSql<{ id: string; seenSince: Date }, { viewer: ViewerRow }>(
  ({ id, seenSince }) => sql`
    select json_build_object(
      'weights', array(
        select array[items.id, coalesce(hundredths, 0)] from preference_items items
        left join user_preferences on item_id = items.id and user_id = ${id}
        where items.active order by items.id),
      'followedIds', array(select followee_id from follows where follower_id = ${id}),
      'seenIds', array(select video_id from viewings where user_id = ${id} and seen_at > ${seenSince}),
      'hiddenIds', array(
        select target_id from hidden_items where user_id = ${id} and target_type in ('user', 'video'))
    ) as viewer`,
);

export async function loadViewer(db: Db, id: string, now: Date): Promise<Viewer> {
  const seenSince = earlier(now, limits.events.seenForMs);
  const { weights, ...lists } = onlyRow(await selectViewer(db, { id, seenSince })).viewer;
  return { id, taste: new Taste(new Map(weights)), ...lists };
}
