import type { NewProduct, Product, ProductEdit } from '@bogosa/contract';
import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, onlyRow, searchKey, THIS_TRANSACTION, type Tx } from '../../platform/db';
import { digestOf } from '../../platform/digest';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { holdAccount } from '../accounts';
import { claimMedia } from '../media';
import { productNotFound, readProduct } from './reading';
import { products, stockMoves } from './tables';

/** The same request under the same key, as after a lost reply, gives the product it made before. */
export function createProduct(
  ctx: Context,
  sellerId: string,
  given: NewProduct,
  idempotencyKey?: string,
): Promise<Product> {
  const freshId = newId();
  const now = ctx.clock.now();
  const requestHash = idempotencyKey && digestOf([idempotencyKey, given]);
  return ctx.transaction(async (tx) => {
    await holdAccount(tx, sellerId);
    await claimMedia(tx, { ownerId: sellerId, ids: given.imageIds, kind: 'image', now });
    const { id } = onlyRow(
      await tx
        .insert(products)
        .values({
          ...given,
          id: freshId,
          sellerId,
          options: [...new Set(given.options)],
          searchText: searchKey(given.title),
          requestHash,
          createdAt: now,
        })
        .onConflictDoUpdate({
          target: [products.sellerId, products.requestHash],
          set: { requestHash: sql`excluded.request_hash` },
        })
        .returning({ id: products.id }),
    );
    if (id === freshId) {
      await tx
        .insert(stockMoves)
        .values({ id: newId(), productId: id, units: given.stock, reason: 'listed', at: now });
    }
    return readProduct(tx, sellerId, id);
  });
}

function stockChanged(stock: number): Refusal {
  const text = {
    en: `The stock is now ${stock}, because of an order. Check it and save again`,
    ko: `주문이 있어 재고가 ${stock}개로 바뀌었어요. 확인하고 다시 저장해 주세요`,
  };
  return new Refusal(409, 'stock_changed', text, { stock, field: 'stock' });
}

const isOwned = (id: string, sellerId: string) =>
  and(eq(products.id, id), eq(products.sellerId, sellerId));

export function editProduct(
  ctx: Context,
  sellerId: string,
  id: string,
  { stockSeen, ...edit }: ProductEdit,
): Promise<Product> {
  const now = ctx.clock.now();
  return ctx.transaction(async (tx) => {
    const [before] = await tx
      .select()
      .from(products)
      .where(and(isOwned(id, sellerId), isNull(products.hiddenBy)))
      .for('no key update');
    if (!before) throw productNotFound();

    if (edit.stock !== undefined && stockSeen !== before.stock) throw stockChanged(before.stock);
    const units = (edit.stock ?? before.stock) - before.stock;
    if (units !== 0) {
      await tx
        .insert(stockMoves)
        .values({ id: newId(), productId: id, units, reason: 'edited', at: now });
    }
    await claimMedia(tx, { ownerId: sellerId, ids: edit.imageIds ?? [], kind: 'image', now });
    await tx
      .update(products)
      .set({
        ...edit,
        options: edit.options && [...new Set(edit.options)],
        searchText: searchKey(edit.title ?? before.title),
        changedIn: edit.preferenceItemIds && THIS_TRANSACTION,
      })
      .where(eq(products.id, id));
    return readProduct(tx, sellerId, id);
  });
}

async function hide(db: Db, hiddenBy: 'seller' | 'operator', which?: SQL): Promise<number> {
  const hidden = await db
    .update(products)
    .set({ hiddenBy, changedIn: THIS_TRANSACTION })
    .where(which)
    .returning({ id: products.id });
  return hidden.length;
}

/** Nothing puts a hidden product back on sale, whoever hid it. */
export async function withdrawProduct(db: Db, sellerId: string, id: string): Promise<void> {
  if ((await hide(db, 'seller', isOwned(id, sellerId))) === 0) throw productNotFound();
}

export async function hideProductAsOperator(db: Db, id: string): Promise<void> {
  if ((await hide(db, 'operator', eq(products.id, id))) === 0) throw productNotFound();
}

export async function eraseProductsOf(tx: Tx, sellerId: string): Promise<void> {
  // Locked in the order in which a checkout locks them.
  const owned = tx
    .select({ id: products.id })
    .from(products)
    .where(eq(products.sellerId, sellerId))
    .orderBy(products.id)
    .for('no key update');
  await tx
    .update(products)
    .set({ hiddenBy: 'seller', description: '', imageIds: [], changedIn: THIS_TRANSACTION })
    .where(inArray(products.id, owned));
}
