import { isId } from '@bogosa/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, deleteInBatches, prepared, type Placeholders } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { feedOrders } from './tables';

/** The order in which one member is shown one tab, frozen at the first page. */
export type FeedOrder = typeof feedOrders.$inferSelect;

export type Ranked = Pick<FeedOrder, 'videoIds' | 'isComplete'>;

export function cursorAt(order: FeedOrder, position: number): string {
  return `${order.id}.${position}`;
}

export function readCursor(cursor: string): { feedOrderId: string; position: number } {
  const [, feedOrderId, position] = /^(.+)\.(\d{1,9})$/.exec(cursor) ?? [];
  if (isId(feedOrderId)) return { feedOrderId, position: Number(position) };
  throw new Refusal(400, 'invalid_cursor', {
    en: "That isn't a place in your feed",
    ko: '피드에 없는 위치예요',
  });
}

// The driver would quote and escape each id of an array by itself.
const insertFeedOrder = prepared(
  (
    db,
    {
      id,
      userId,
      tab,
      joinedIds,
      isComplete,
      expiresAt,
    }: Placeholders<FeedOrder & { joinedIds: string }>,
  ) =>
    db
      .insert(feedOrders)
      .values({ id, userId, tab, videoIds: sql`${joinedIds}::uuid[]`, isComplete, expiresAt })
      .returning({ commit: sql`set_config('synchronous_commit', 'off', true)` }),
);

/** Does not wait for the disk: an order that a crash loses is only a cursor that has expired. */
export async function saveFeedOrder(ctx: Context, order: FeedOrder): Promise<void> {
  await insertFeedOrder(ctx.db, { joinedIds: `{${order.videoIds.join()}}`, ...order });
}

const findFeedOrder = prepared(
  (db, { id, userId, now }: Placeholders<{ id: string; userId: string; now: Date }>) =>
    db
      .select()
      .from(feedOrders)
      .where(
        and(eq(feedOrders.id, id), eq(feedOrders.userId, userId), gt(feedOrders.expiresAt, now)),
      ),
);

export async function requireFeedOrder(
  ctx: Context,
  userId: string,
  id: string,
): Promise<FeedOrder> {
  const [order] = await findFeedOrder(ctx.db, { id, userId, now: ctx.clock.now() });
  if (order) return order;
  throw new Refusal(409, 'cursor_expired', {
    en: 'Your feed has moved on. Refresh to see what is new',
    ko: '피드가 업데이트됐어요. 새로고침해 주세요',
  });
}

/** Where two requests extend an order at once, the first one's ranking stands. */
export async function extendFeedOrder(
  db: Db,
  order: FeedOrder,
  { videoIds, isComplete }: Ranked,
): Promise<void> {
  await db
    .update(feedOrders)
    .set({ videoIds: [...order.videoIds, ...videoIds], isComplete })
    .where(
      and(
        eq(feedOrders.id, order.id),
        eq(sql`cardinality(${feedOrders.videoIds})`, order.videoIds.length),
      ),
    );
}

export function forgetExpiredFeedOrders(ctx: Context): Promise<void> {
  return deleteInBatches(ctx.db, feedOrders, lt(feedOrders.expiresAt, ctx.clock.now()));
}

export async function eraseFeedOf(db: Db, memberId: string): Promise<void> {
  await db.delete(feedOrders).where(eq(feedOrders.userId, memberId));
}
