import type { NewProduct, Product, ProductEdit } from '@bogosa/contract';
import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, onlyRow, searchKey, THIS_TRANSACTION, type Tx } from '../../platform/db';
import { digestOf } from '../../platform/digest';
import { newId } from '../../platform/ids';
import { Refusal } from '../../platform/refusal';
import { claimMedia, letGoOfPhotos, type Photo } from '../media';
import { productNotFound, readProduct } from './reading';
import { products, stockMoves } from './tables';

const WITHDRAWN = { hiddenBy: 'seller' as const, imageIds: [], changedIn: THIS_TRANSACTION };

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
      await claimMedia(tx, { ownerId: sellerId, ids: given.imageIds, kind: 'image', now });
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

async function lockProduct(tx: Tx, which?: SQL): Promise<typeof products.$inferSelect> {
  const [product] = await tx.select().from(products).where(which).for('no key update');
  if (!product) throw productNotFound();
  return product;
}

export function editProduct(
  ctx: Context,
  sellerId: string,
  id: string,
  { stockSeen, ...edit }: ProductEdit,
): Promise<Product> {
  const now = ctx.clock.now();
  return ctx.transaction(async (tx) => {
    const before = await lockProduct(tx, and(isOwned(id, sellerId), isNull(products.hiddenBy)));
    if (edit.stock !== undefined && stockSeen !== before.stock) throw stockChanged(before.stock);
    const units = (edit.stock ?? before.stock) - before.stock;
    if (units !== 0) {
      await tx
        .insert(stockMoves)
        .values({ id: newId(), productId: id, units, reason: 'edited', at: now });
    }
    const { imageIds = before.imageIds } = edit;
    const removedIds = before.imageIds.filter((imageId) => !imageIds.includes(imageId));
    await letGoOfPhotos(tx, removedIds);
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

/** Nothing puts a hidden product back on sale, whoever hid it. */
export function withdrawProduct(ctx: Context, sellerId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const { imageIds } = await lockProduct(tx, isOwned(id, sellerId));
    await letGoOfPhotos(tx, imageIds);
    await tx.update(products).set(WITHDRAWN).where(eq(products.id, id));
  });
}

/** It keeps its photos, since its seller is still shown it. */
export async function hideProductAsOperator(db: Db, id: string): Promise<void> {
  const hidden = await db
    .update(products)
    .set({ hiddenBy: 'operator', changedIn: THIS_TRANSACTION })
    .where(eq(products.id, id))
    .returning({ id: products.id });
  if (hidden.length === 0) throw productNotFound();
}

export function isProductPhoto({ id, ownerId }: Photo): SQL {
  return sql`exists (
    select from ${products}
    where ${products.sellerId} = ${ownerId} and ${id} = any(${products.imageIds}))`;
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
    .set({ ...WITHDRAWN, description: '' })
    .where(inArray(products.id, owned));
}
