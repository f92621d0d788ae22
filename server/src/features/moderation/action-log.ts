import type { LoggedAction, Page } from '@bogosa/contract';
import { and, desc, eq, sql } from 'drizzle-orm';

import { seoulDayOf } from '../../platform/clock';
import { type Db, olderThan, PAGE_LIMIT, pageOf } from '../../platform/db';
import { preferenceItems, users } from '../accounts';
import { products } from '../catalog';
import { messages } from '../chat';
import { operatorAccounts, operatorActions } from '../operators';
import { orders } from '../orders';
import { payoutRuns, payouts } from '../payouts';
import { presets, recipes, videos } from '../videos';
import { reports } from './tables';

const { id, action, targetId, authorId, at } = operatorActions;

// Other targets are a preference item's number, and a refused word itself.
const isUuid = sql`${targetId} ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'`;
const target = sql`case when ${isUuid} then ${targetId}::uuid end`;

const targetName = sql<string | null>`coalesce(
  ${videos.caption}, ${products.title}, ${presets.name}, ${recipes.name}, ${preferenceItems.label},
  ${reports.reason}, ${orders.number}::text,
  ${seoulDayOf(payoutRuns.createdAt)},
  case when not ${isUuid} then ${targetId} end)`;

const memberId = sql`coalesce(
  ${authorId}, ${videos.creatorId}, ${products.sellerId}, ${messages.senderId},
  ${reports.authorId}, ${orders.buyerId}, ${payouts.memberId}, ${target})`;

/** Targets are named as they are now: the log keeps no copy of what a member may erase. */
export async function listActions(db: Db, cursor?: string): Promise<Page<LoggedAction>> {
  const rows = await db
    .select({
      ...{ id, action, targetId, targetName, at },
      operatorName: operatorAccounts.name,
      memberHandle: users.handle,
    })
    .from(operatorActions)
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, operatorActions.operatorId))
    .leftJoin(videos, eq(videos.id, target))
    .leftJoin(products, eq(products.id, target))
    .leftJoin(messages, eq(messages.id, target))
    .leftJoin(presets, eq(presets.id, target))
    .leftJoin(recipes, eq(recipes.id, target))
    .leftJoin(
      preferenceItems,
      and(eq(action, 'edit_preference_item'), sql`${preferenceItems.id}::text = ${targetId}`),
    )
    .leftJoin(reports, eq(reports.id, target))
    .leftJoin(
      orders,
      eq(
        orders.id,
        sql`coalesce(
      (select order_id from refunds where id = ${target}),
      (select order_id from claims where id = ${target}), ${target})`,
      ),
    )
    .leftJoin(payouts, eq(payouts.id, target))
    .leftJoin(payoutRuns, eq(payoutRuns.id, target))
    .leftJoin(users, eq(users.id, memberId))
    .where(olderThan(id, cursor))
    .orderBy(desc(id))
    .limit(PAGE_LIMIT);
  return pageOf(rows.map((row) => ({ ...row, at: row.at.toISOString() })));
}
