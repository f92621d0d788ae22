import { limits, PICK_AT_LEAST, type Preference } from '@bogosa/contract';
import { and, eq, notInArray, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, preparedSql } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { listPreferenceItems } from './preference-items';
import { userPreferences } from './tables';

const FULL_WEIGHT = 100;
const LESSON = 5;

export async function readPreferences(db: Db, memberId: string): Promise<Preference[]> {
  const rows = await db
    .select()
    .from(userPreferences)
    .where(eq(userPreferences.userId, memberId))
    .orderBy(userPreferences.itemId);
  return rows.map(({ itemId, hundredths, chosen }) => ({
    itemId,
    weight: hundredths / FULL_WEIGHT,
    chosen,
  }));
}

export async function hasSavedPreferences(db: Db, memberId: string): Promise<boolean> {
  return (await readPreferences(db, memberId)).some((preference) => preference.chosen);
}

/** Newly chosen items start at 1, unticked ones drop to 0, and the rest keep what they learned. */
export async function savePreferences(
  ctx: Context,
  memberId: string,
  wantedIds: number[],
): Promise<Preference[]> {
  const itemIds = (await listPreferenceItems(ctx.db))
    .filter((item) => item.active && wantedIds.includes(item.id))
    .map((item) => item.id);
  if (itemIds.length < limits.preferences.minChosen) {
    throw new Refusal(400, 'invalid_input', PICK_AT_LEAST);
  }

  const chosen = { hundredths: FULL_WEIGHT, chosen: true, updatedAt: ctx.clock.now() };
  const isMine = eq(userPreferences.userId, memberId);
  return ctx.transaction(async (tx) => {
    // Locked in the order in which `learnFrom` locks them, so that the two cannot deadlock.
    await tx
      .select()
      .from(userPreferences)
      .where(isMine)
      .orderBy(userPreferences.itemId)
      .for('update');
    await tx
      .delete(userPreferences)
      .where(and(isMine, userPreferences.chosen, notInArray(userPreferences.itemId, itemIds)));
    await tx
      .insert(userPreferences)
      .values(itemIds.map((itemId) => ({ userId: memberId, itemId, ...chosen })))
      .onConflictDoUpdate({
        target: [userPreferences.userId, userPreferences.itemId],
        set: chosen,
      });
    return readPreferences(tx, memberId);
  });
}

/** Preference items that a member has shown an interest in. */
interface Lesson {
  memberId: string;
  itemIds: number[];
}

// Full weights are left out first, since even an upsert that changes nothing locks its row.
const addLessons = preparedSql<{ lessons: string; now: Date }>(
  ({ lessons, now }) => sql`
    insert into user_preferences as known (user_id, item_id, hundredths, chosen, updated_at)
    select "memberId", "itemId", least(${FULL_WEIGHT}, ${LESSON} * count(*)), false, ${now}
    from json_to_recordset(${lessons}) as lesson("memberId" uuid, "itemIds" smallint[]),
      unnest("itemIds") "itemId"
    where ${FULL_WEIGHT} is distinct from (
      select hundredths from user_preferences where user_id = "memberId" and item_id = "itemId")
    group by 1, 2 order by 1, 2
    on conflict (user_id, item_id) do update
      set hundredths = least(${FULL_WEIGHT}, known.hundredths + excluded.hundredths),
        updated_at = excluded.updated_at
      where known.hundredths < ${FULL_WEIGHT}`,
);

/** Adds 0.05 to an item's weight for each time that it is listed, up to 1. */
export async function learnFrom(db: Db, lessons: Lesson[], now: Date): Promise<void> {
  if (lessons.every(({ itemIds }) => itemIds.length === 0)) return;
  await addLessons(db, { lessons: JSON.stringify(lessons, ['memberId', 'itemIds']), now });
}
