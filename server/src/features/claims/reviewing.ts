import {
  type api,
  normalizeContact,
  type OrderState,
  type Page,
  type QueryOf,
  type ResponseOf,
  type ReviewedOrder,
} from '@bogosa/contract';
import { and, desc, eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, olderThan, onlyRow, PAGE_LIMIT, pageOf } from '../../platform/db';
import { idsOfMembersNamed, users } from '../accounts';
import { hasClaim, hasNumber, isLate, orders, presentOrder, selectOrders } from '../orders';
import { presentCase } from './cases';

function isInState(state: OrderState): SQL {
  if (state === 'late') return isLate;
  if (state === 'disputed') return hasClaim(sql`status = 'disputed'`);
  return state === 'claimed' ? hasClaim() : eq(orders.status, state);
}

function matches(q: string): SQL | undefined {
  const hasContact = eq(users.contact, normalizeContact(q) ?? '');
  const members = sql`array(${idsOfMembersNamed(q)}) || array(select id from ${users} where ${hasContact})`;
  return or(
    hasNumber(q),
    sql`${orders.buyerId} = any(${members})`,
    sql`${orders.sellerId} = any(${members})`,
  );
}

export async function reviewOrders(
  ctx: Context,
  operatorId: string,
  { q, state, cursor }: QueryOf<typeof api.reviewOrders>,
): Promise<Page<ReviewedOrder>> {
  const which = and(
    q ? matches(q) : undefined,
    state && isInState(state),
    olderThan(orders.id, cursor),
  );
  const found = await selectOrders(ctx.db, which).orderBy(desc(orders.id)).limit(PAGE_LIMIT);
  const { id, handle, displayName, avatarUrl } = users;
  const parties = await ctx.db
    .select({ id, handle, displayName, avatarUrl })
    .from(users)
    .where(
      inArray(
        id,
        found.flatMap(({ buyerId, sellerId }) => [buyerId, sellerId]),
      ),
    );
  const party = (memberId: string) => onlyRow(parties.filter((member) => member.id === memberId));

  return pageOf(
    found.map((order) => ({
      ...presentOrder(order, order.sellerId),
      buyer: party(order.buyerId),
      seller: party(order.sellerId),
      claims: order.claims.map((claim) => presentCase(ctx, { order, claim }, operatorId)),
    })),
  );
}

export async function countUrgentOrders(db: Db): Promise<ResponseOf<typeof api.countUrgentOrders>> {
  const [disputed, late] = await Promise.all([
    db.$count(orders, isInState('disputed')),
    db.$count(orders, isInState('late')),
  ]);
  return { disputed, late };
}
