import type { SearchPage, User } from '@bogosa/contract';
import { and, inArray, type SQL, sql } from 'drizzle-orm';

import {
  type Db,
  holds,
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

/** Finds members by handle, name or shop, and never by contact. */
export function searchMembers(
  db: Db,
  where: SQL | undefined,
  { q, cursor }: Search,
): Promise<SearchPage<User>> {
  const search = { q: q?.replace(/^@(?=.)/, ''), cursor };
  return searchPage(db, { table: users, where, related: byShopName }, search, async (ids) =>
    (await db.select().from(users).where(inArray(users.id, ids))).map(presentUser),
  );
}
