import {
  type Address,
  type api,
  type BodyOf,
  isSameAddress,
  limits,
  type SavedAddress,
} from '@bogosa/contract';
import { and, desc, eq } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Db, Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { notFound, Refusal } from '../../platform/refusal';
import { idForCreate } from '../../platform/request-keys';
import { lockBuyer } from '../carts';
import { savedAddresses } from './tables';

type Entry = BodyOf<typeof api.addAddress>;

function addressBookFull(): Refusal {
  const { saved } = limits.address;
  return new Refusal(409, 'too_many_addresses', {
    en: `You can keep ${saved} addresses. Delete one first`,
    ko: `배송지는 ${saved}개까지 저장할 수 있어요. 하나를 먼저 삭제해 주세요`,
  });
}

function addressNotFound(): Refusal {
  return notFound({ en: 'That address was deleted', ko: '삭제된 배송지예요' });
}

const isOf = (memberId: string) => eq(savedAddresses.memberId, memberId);

export async function listAddresses(db: Db, memberId: string): Promise<SavedAddress[]> {
  const rows = await db
    .select()
    .from(savedAddresses)
    .where(isOf(memberId))
    .orderBy(desc(savedAddresses.isChosen), savedAddresses.id);
  return rows.map(({ id, address }, place) => ({ id, address, isDefault: place === 0 }));
}

/** The caller holds the buyer's lock. */
export async function storeAddress(
  tx: Tx,
  memberId: string,
  address: Address,
  id = newId(),
): Promise<string> {
  await tx
    .insert(savedAddresses)
    .values({ id, memberId, address })
    .onConflictDoUpdate({ target: savedAddresses.id, set: { address } });
  return id;
}

async function choose(tx: Tx, memberId: string, id: string): Promise<void> {
  await tx.update(savedAddresses).set({ isChosen: false }).where(isOf(memberId));
  await tx.update(savedAddresses).set({ isChosen: true }).where(eq(savedAddresses.id, id));
}

function editBook(
  ctx: Context,
  memberId: string,
  edit: (tx: Tx, book: SavedAddress[]) => Promise<unknown>,
): Promise<SavedAddress[]> {
  return ctx.transaction(async (tx) => {
    await lockBuyer(tx, memberId);
    await edit(tx, await listAddresses(tx, memberId));
    return listAddresses(tx, memberId);
  });
}

export function addAddress(
  ctx: Context,
  memberId: string,
  entry: Entry,
  idempotencyKey?: string,
): Promise<SavedAddress[]> {
  return editBook(ctx, memberId, async (tx, book) => {
    const known = book.find(({ address }) => isSameAddress(address, entry.address));
    const request = { scope: ['address', memberId], idempotencyKey, now: ctx.clock.now() };
    const { id } = known ?? (await idForCreate(tx, request));
    if (book.filter((other) => other.id !== id).length >= limits.address.saved)
      throw addressBookFull();
    await storeAddress(tx, memberId, entry.address, id);
    if (entry.makeDefault) await choose(tx, memberId, id);
  });
}

export function updateAddress(
  ctx: Context,
  memberId: string,
  id: string,
  { address: changes, makeDefault }: BodyOf<typeof api.updateAddress>,
): Promise<SavedAddress[]> {
  return editBook(ctx, memberId, async (tx, book) => {
    const saved = book.find((each) => each.id === id);
    if (!saved) throw addressNotFound();
    const address = { ...saved.address, ...changes };
    await tx.update(savedAddresses).set({ address }).where(eq(savedAddresses.id, id));
    if (makeDefault) await choose(tx, memberId, id);
  });
}

export function removeAddress(ctx: Context, memberId: string, id: string): Promise<SavedAddress[]> {
  return editBook(ctx, memberId, async (tx) =>
    tx.delete(savedAddresses).where(and(isOf(memberId), eq(savedAddresses.id, id))),
  );
}

export async function eraseAddressesOf(tx: Tx, memberId: string): Promise<void> {
  await tx.delete(savedAddresses).where(isOf(memberId));
}
