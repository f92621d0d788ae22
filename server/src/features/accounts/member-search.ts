import type { SearchPage, User } from '@bogosa/contract';
import { and, inArray, type SQL, sql } from 'drizzle-orm';

import {
  type Db,
  holds,
  idsHolding,
  mayHold,
  type RelatedText,
  type Search,
  searchPage,
} from '../../platform/db';
import { presentUser } from './members';
import { users } from './tables';

export const byShopName: RelatedText = {
  holds: (term) => holds(sql`coalesce(${users.shopKey}, '')`, term),
  idsThatMayHold: (term) =>
    sql`select ${users.id} from ${users} where ${and(mayHold(users.shopKey, [term]), holds(users.shopKey, term))}`,
};

const withoutAt = (q: string): string => q.replace(/^@(?=.)/, '');

export function idsOfMembersNamed(q: string): SQL {
  return idsHolding({ table: users, where: undefined, related: byShopName }, withoutAt(q));
}

/** Finds members by handle, name or shop, and never by contact. */
export function searchMembers(
  db: Db,
  where: SQL | undefined,
  { q, cursor }: Search,
): Promise<SearchPage<User>> {
  const search = { q: q && withoutAt(q), cursor };
  return searchPage(db, { table: users, where, related: byShopName }, search, async (ids) =>
    (await db.select().from(users).where(inArray(users.id, ids))).map(presentUser),
  );
}
