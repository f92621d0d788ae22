import type { NewProduct, Product, ProductEdit } from '@bogosa/contract';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, searchKey, THIS_TRANSACTION, type Tx } from '../../platform/db';
import { idForCreate } from '../../platform/request-keys';
import { claimMedia, letGoOfPhotos, type Photo } from '../media';
import { productNotFound, readProduct } from './reading';
import { optionsOf, planSkus, relisting, type SkuRow, UNLISTED } from './sku-plan';
import { reviseSkus, saveSkus } from './skus';
import { products } from './tables';

const WITHDRAWN = { hiddenBy: 'seller' as const, imageIds: [], changedIn: THIS_TRANSACTION };

const isOwned = (id: string, sellerId: string) =>
  and(eq(products.id, id), eq(products.sellerId, sellerId));

async function lockProduct(tx: Tx, which?: SQL): Promise<typeof products.$inferSelect> {
  const [product] = await tx.select().from(products).where(which).for('no key update');
  if (!product) throw productNotFound();
  return product;
}

/** `editFor` is given the SKUs once they are locked. */
async function changeProduct(
  tx: Tx,
  { sellerId, id, now }: { sellerId: string; id: string; now: Date },
  editFor: (skus: SkuRow[]) => ProductEdit,
): Promise<void> {
  const before = await lockProduct(tx, and(isOwned(id, sellerId), isNull(products.hiddenBy)));
  const skus = await reviseSkus(tx, [id]);
  const edit = editFor(skus);
  await saveSkus(tx, id, planSkus({ ...(await readProduct(tx, sellerId, id)), skus }, edit), now);
  const { imageIds = before.imageIds } = edit;
  const removedIds = before.imageIds.filter((imageId) => !imageIds.includes(imageId));
  await letGoOfPhotos(tx, removedIds);
  await claimMedia(tx, { ownerId: sellerId, ids: edit.imageIds ?? [], kind: 'image', now });
  await tx
    .update(products)
    .set({
      ...edit,
      options: optionsOf(edit),
      searchText: searchKey(edit.title ?? before.title),
      changedIn: edit.preferenceItemIds && THIS_TRANSACTION,
    })
    .where(eq(products.id, id));
}

/** A repeat of the key, as after a lost reply, brings the first try's product up to date. */
export function createProduct(
  ctx: Context,
  sellerId: string,
  given: NewProduct,
  idempotencyKey?: string,
): Promise<Product> {
  const now = ctx.clock.now();
  return ctx.transaction(async (tx) => {
    const { id, isRepeat } = await idForCreate(tx, {
      scope: ['product', sellerId],
      idempotencyKey,
      now,
    });
    if (isRepeat) {
      await changeProduct(tx, { sellerId, id, now }, (skus) => relisting(given, skus));
    } else {
      await tx.insert(products).values({
        ...given,
        id,
        sellerId,
        options: optionsOf(given) ?? [],
        searchText: searchKey(given.title),
        createdAt: now,
      });
      await claimMedia(tx, { ownerId: sellerId, ids: given.imageIds, kind: 'image', now });
      await saveSkus(tx, id, planSkus(UNLISTED, given), now);
    }
    return readProduct(tx, sellerId, id);
  });
}

export function editProduct(
  ctx: Context,
  sellerId: string,
  id: string,
  edit: ProductEdit,
): Promise<Product> {
  return ctx.transaction(async (tx) => {
    await changeProduct(tx, { sellerId, id, now: ctx.clock.now() }, () => edit);
    return readProduct(tx, sellerId, id);
  });
}

/** Nothing puts a hidden product back on sale, whoever hid it. */
export function withdrawProduct(ctx: Context, sellerId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const { imageIds } = await lockProduct(tx, isOwned(id, sellerId));
    await reviseSkus(tx, [id]);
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
  await reviseSkus(db, [id]);
}

export function isProductPhoto({ id, ownerId }: Photo): SQL {
  return sql`exists (
    select from ${products}
    where ${products.sellerId} = ${ownerId} and ${id} = any(${products.imageIds}))`;
}

export async function eraseProductsOf(tx: Tx, sellerId: string): Promise<void> {
  const erased = await tx
    .update(products)
    .set({ ...WITHDRAWN, description: '' })
    .where(eq(products.sellerId, sellerId))
    .returning({ id: products.id });
  await reviseSkus(
    tx,
    erased.map(({ id }) => id),
  );
}
