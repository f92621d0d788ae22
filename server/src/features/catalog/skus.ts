import { and, inArray, not, sql } from 'drizzle-orm';

import type { Db, Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import type { SkuChange, SkuRow } from './sku-plan';
import { skus, stockMoves } from './tables';

/**
 * Goes with every change to a product: a checkout that read it before then has to look again.
 * Gives the SKUs on offer, locked in the order in which a checkout locks them.
 */
export function reviseSkus(db: Db, productIds: string[]): Promise<SkuRow[]> {
  const onOffer = db
    .select({ id: skus.id })
    .from(skus)
    .where(and(inArray(skus.productId, productIds), not(skus.isRetired)))
    .orderBy(skus.id)
    .for('no key update');
  return db
    .update(skus)
    .set({ revision: sql`${skus.revision} + 1` })
    .where(inArray(skus.id, onOffer))
    .returning();
}

export async function saveSkus(
  tx: Tx,
  productId: string,
  changes: SkuChange[],
  at: Date,
): Promise<void> {
  await tx
    .insert(skus)
    .values(changes.map(({ after }) => ({ ...after, productId })))
    .onConflictDoUpdate({
      target: skus.id,
      set: {
        option: sql`excluded.option`,
        priceKrw: sql`excluded.price_krw`,
        stock: sql`excluded.stock`,
        isMarkedSoldOut: sql`excluded.is_marked_sold_out`,
        isRetired: sql`excluded.is_retired`,
      },
    });
  const moves = changes
    .map(({ before, after }) => ({
      id: newId(),
      skuId: after.id,
      units: after.stock - (before?.stock ?? 0),
      reason: before ? ('edited' as const) : ('listed' as const),
      at,
    }))
    .filter(({ units }) => units !== 0);
  if (moves.length > 0) await tx.insert(stockMoves).values(moves);
}
