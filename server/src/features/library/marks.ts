import { limits } from '@bogosa/contract';
import { and, desc, eq, lte, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../../platform/db';
import { readProduct } from '../catalog';
import { type ProductMarks, savedProducts, viewedProducts } from './tables';

const isSave = (userId: string, productId: string): SQL | undefined =>
  and(eq(savedProducts.userId, userId), eq(savedProducts.productId, productId));

export async function isSaved(db: Db, userId: string, productId: string): Promise<boolean> {
  return (await db.$count(savedProducts, isSave(userId, productId))) > 0;
}

export async function saveProduct(db: Db, userId: string, productId: string): Promise<void> {
  await readProduct(db, userId, productId);
  await db.insert(savedProducts).values({ userId, productId }).onConflictDoNothing();
}

export async function unsaveProduct(db: Db, userId: string, productId: string): Promise<void> {
  await db.delete(savedProducts).where(isSave(userId, productId));
}

/** A product that is opened again moves to the top, and the oldest past the limit is forgotten. */
export async function noteViewed(db: Db, userId: string, productId: string): Promise<void> {
  await readProduct(db, userId, productId);
  await db
    .insert(viewedProducts)
    .values({ userId, productId })
    .onConflictDoUpdate({
      target: [viewedProducts.userId, viewedProducts.productId],
      set: { seq: sql`excluded.seq` },
    });
  const isTheirs = eq(viewedProducts.userId, userId);
  const newestTooOld = db
    .select({ seq: viewedProducts.seq })
    .from(viewedProducts)
    .where(isTheirs)
    .orderBy(desc(viewedProducts.seq))
    .offset(limits.library.viewedProducts)
    .limit(1);
  await db.delete(viewedProducts).where(and(isTheirs, lte(viewedProducts.seq, newestTooOld)));
}

export async function clearMarks(db: Db, marks: ProductMarks, userId: string): Promise<void> {
  await db.delete(marks).where(eq(marks.userId, userId));
}

export async function eraseLibraryOf(db: Db, userId: string): Promise<void> {
  for (const marks of [savedProducts, viewedProducts]) await clearMarks(db, marks, userId);
}
