import { isId } from '@bogosa/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, deleteInBatches, prepared, type Placeholders } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { feedOrders } from './tables';

/** One member's walk through one tab, in its frozen order. */
export type Walk = typeof feedOrders.$inferSelect;

export type Ranked = Pick<Walk, 'videoIds' | 'isComplete'>;

export function cursorAt(walk: Walk, position: number): string {
  return `${walk.id}.${position}`;
}

export function readCursor(cursor: string): { walkId: string; position: number } {
  const [, walkId, position] = /^(.+)\.(\d{1,9})$/.exec(cursor) ?? [];
  if (isId(walkId)) return { walkId, position: Number(position) };
  throw new Refusal(400, 'invalid_cursor', {
    en: "That isn't a place in your feed",
    ko: '피드에 없는 위치예요',
  });
}

export const saveWalk = prepared(
  (db, { id, userId, tab, videoIds, isComplete, expiresAt }: Placeholders<Walk>) =>
    db.insert(feedOrders).values({ id, userId, tab, videoIds, isComplete, expiresAt }),
);

const findWalk = prepared(
  (db, { id, userId, now }: Placeholders<{ id: string; userId: string; now: Date }>) =>
    db
      .select()
      .from(feedOrders)
      .where(
        and(eq(feedOrders.id, id), eq(feedOrders.userId, userId), gt(feedOrders.expiresAt, now)),
      ),
);

export async function requireWalk(ctx: Context, userId: string, id: string): Promise<Walk> {
  const [walk] = await findWalk(ctx.db, { id, userId, now: ctx.clock.now() });
  if (walk) return walk;
  throw new Refusal(409, 'cursor_expired', {
    en: 'Your feed has moved on. Refresh to see what is new',
    ko: '피드가 업데이트됐어요. 새로고침해 주세요',
  });
}

/** Where two requests extend a walk at once, the first one's order stands. */
export async function extendWalk(
  db: Db,
  walk: Walk,
  { videoIds, isComplete }: Ranked,
): Promise<void> {
  await db
    .update(feedOrders)
    .set({ videoIds: [...walk.videoIds, ...videoIds], isComplete })
    .where(
      and(
        eq(feedOrders.id, walk.id),
        eq(sql`cardinality(${feedOrders.videoIds})`, walk.videoIds.length),
      ),
    );
}

export function forgetExpiredWalks(ctx: Context): Promise<void> {
  return deleteInBatches(ctx.db, feedOrders, lt(feedOrders.expiresAt, ctx.clock.now()));
}

export async function eraseFeedOf(db: Db, memberId: string): Promise<void> {
  await db.delete(feedOrders).where(eq(feedOrders.userId, memberId));
}
