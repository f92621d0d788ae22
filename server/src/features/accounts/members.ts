import { randomBytes } from 'node:crypto';

import { type api, type BodyOf, isRandomHandle, type User } from '@bogosa/contract';
import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, searchKey, type Tx, violates } from '../../platform/db';
import { newId } from '../../platform/ids';
import { memberNotFound, Refusal } from '../../platform/refusal';
import { claimShopName } from './shop-names';
import { refuseListedWords } from '../policies';
import { HANDLE_TAKEN, users } from './tables';

type UserRow = typeof users.$inferSelect;

/** The columns of the contract's `UserSummary`, for other features' joins. */
export const userSummaryColumns = {
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};

export function presentUser(row: UserRow): User {
  const { id, handle, displayName, avatarUrl, bio, isCreator, shopName } = row;
  return {
    id,
    handle,
    displayName,
    avatarUrl,
    bio,
    isCreator,
    isSeller: shopName !== null,
    shopName,
    business: row.business,
    isComplete: row.hasChosenHandle && displayName !== '',
    createdAt: row.createdAt.toISOString(),
  };
}

export function randomHandle(prefix: 'user' | 'deleted'): string {
  return `${prefix}_${randomBytes(6).toString('hex')}`;
}

function requireFound(row: UserRow | undefined): User {
  if (row) return presentUser(row);
  throw memberNotFound();
}

const isMember = (id: string) => and(eq(users.id, id), isNull(users.deletedAt));

/** 404 for an account that never was or has been deleted. */
export async function requireMember(db: Db, id: string): Promise<User> {
  const [row] = await db.select().from(users).where(isMember(id));
  return requireFound(row);
}

/** The same, and changes to the member take turns from here until the commit. */
export async function lockMember(tx: Tx, id: string): Promise<User> {
  const [row] = await tx.select().from(users).where(isMember(id)).for('no key update');
  return requireFound(row);
}

export async function findOrCreateMember(ctx: Context, contact: string): Promise<User> {
  const handle = randomHandle('user');
  const [row] = await ctx.db
    .insert(users)
    .values({
      id: newId(),
      contact,
      handle,
      searchText: searchKey(handle),
      createdAt: ctx.clock.now(),
    })
    .onConflictDoUpdate({ target: users.contact, set: { contact } })
    .returning();
  return requireFound(row);
}

async function changeMember(db: Db, id: string, changes: Partial<UserRow>): Promise<User> {
  const [row] = await db.update(users).set(changes).where(isMember(id)).returning();
  return requireFound(row);
}

function handleTaken(): Refusal {
  const text = { en: 'That handle is taken', ko: '이미 쓰고 있는 아이디예요' };
  return new Refusal(409, 'handle_taken', text, { field: 'handle' });
}

export function editProfile(
  ctx: Context,
  memberId: string,
  edit: { handle?: string; displayName?: string; bio?: string },
): Promise<User> {
  return ctx
    .transaction(async (tx) => {
      const before = await lockMember(tx, memberId);
      const { handle, displayName } = { ...before, ...edit };
      await refuseListedWords(tx, edit);
      const isNewHandle = handle !== before.handle;
      if (isNewHandle && isRandomHandle(handle)) throw handleTaken();
      return changeMember(tx, memberId, {
        ...edit,
        hasChosenHandle: isNewHandle || undefined,
        searchText: searchKey(handle, displayName),
      });
    })
    .catch((error: unknown) => {
      throw violates(error, HANDLE_TAKEN) ? handleTaken() : error;
    });
}

export function setAvatarUrl(db: Db, memberId: string, avatarUrl: string | null): Promise<User> {
  return changeMember(db, memberId, { avatarUrl });
}

export async function becomeCreator(db: Db, memberId: string): Promise<User> {
  if (!(await requireMember(db, memberId)).isComplete) {
    throw new Refusal(409, 'profile_incomplete', {
      en: 'Choose a handle and a display name first',
      ko: '먼저 아이디와 이름을 정해 주세요',
    });
  }
  return changeMember(db, memberId, { isCreator: true });
}

/** Business details that are left out stay as they are. */
export async function setUpSeller(
  ctx: Context,
  memberId: string,
  { shopName, business }: BodyOf<typeof api.setUpSeller>,
): Promise<User> {
  return ctx.transaction(async (tx) => {
    await refuseListedWords(tx, { shopName });
    const shopKey = await claimShopName(tx, memberId, shopName);
    return changeMember(tx, memberId, { shopName, shopKey, business });
  });
}
