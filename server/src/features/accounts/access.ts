import { SECOND_MS } from '@bogosa/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../platform/context';
import { prepared, type Placeholders } from '../../platform/db';
import type { AccessCheck, MemberAccess } from '../../platform/gate';
import { users } from './tables';

type Roles = Record<MemberAccess, boolean>;

const readRoles = prepared((db, { memberId }: Placeholders<{ memberId: string }>) =>
  db
    .select({
      member: sql<boolean>`true`,
      creator: users.isCreator,
      seller: sql<boolean>`${users.shopName} is not null`,
      payee: sql<boolean>`${users.isCreator} or ${users.shopName} is not null`,
    })
    .from(users)
    .where(and(eq(users.id, memberId), isNull(users.deletedAt))),
);

// A "yes" is trusted for a second, which saves a query on most requests. Roles are only ever
// gained, so the one thing that can be stale is an account deleted through another process.
const recentRoles = new LRUCache<string, Roles>({ max: 50_000, ttl: SECOND_MS });

export function forgetRolesOf(memberId: string): void {
  recentRoles.delete(memberId);
}

export function createAccessCheck(ctx: Context): AccessCheck {
  return async (memberId, access) => {
    if (recentRoles.get(memberId)?.[access]) return true;
    const [roles] = await readRoles(ctx.db, { memberId });
    recentRoles.set(memberId, roles);
    return roles?.[access] ?? null;
  };
}
