import { DAY_MS } from '@bogosa/contract';
import { lt } from 'drizzle-orm';

import { later } from './clock';
import { type Db, onlyRow, type Tx } from './db';
import { digestOf } from './digest';
import { newId } from './ids';
import { requestKeys } from './tables';

export interface CreateRequest {
  /** What is made, and by whom: `['product', sellerId]`. A key means nothing outside its scope. */
  scope: unknown[];
  idempotencyKey: string | undefined;
  now: Date;
}

/**
 * The id of what a request makes. A repeat of its key within a day, even a simultaneous one, gets
 * the same id, and should bring that row up to date: the first reply was lost, and the form may have
 * been changed since.
 */
export async function idForCreate(
  tx: Tx,
  { scope, idempotencyKey, now }: CreateRequest,
): Promise<{ id: string; isRepeat: boolean }> {
  const freshId = newId();
  if (!idempotencyKey) return { id: freshId, isRepeat: false };
  const digest = digestOf([...scope, idempotencyKey]);
  const { id } = onlyRow(
    await tx
      .insert(requestKeys)
      .values({ digest, createdId: freshId, expiresAt: later(now, DAY_MS) })
      .onConflictDoUpdate({ target: requestKeys.digest, set: { digest } })
      .returning({ id: requestKeys.createdId }),
  );
  return { id, isRepeat: id !== freshId };
}

export async function forgetRequestKeys(db: Db, now: Date): Promise<void> {
  await db.delete(requestKeys).where(lt(requestKeys.expiresAt, now));
}
