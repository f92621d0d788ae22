import { type Cart, limits, type WantedLine } from '@bogosa/contract';
import { and, eq, isNull, or, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, prepared, type Slots, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { memberRoom } from '../../platform/realtime';
import { users } from '../accounts';
import { products, productSummaryColumns, summarizeProduct } from '../catalog';
import { lockBuyer } from './buyer-lock';
import { findOffers, pairWithOffers } from './offers';
import { cartFull } from './refusals';
import { cartItems } from './tables';

const findCart = prepared((db, { buyerId }: Slots<{ buyerId: string }>) =>
  db
    .select({
      id: cartItems.id,
      productId: cartItems.productId,
      option: cartItems.option,
      qty: cartItems.qty,
      unitPriceKrw: cartItems.unitPriceKrw,
      summary: productSummaryColumns,
      details: {
        sellerId: products.sellerId,
        shopName: sql<string>`coalesce(${users.shopName}, '')`,
        options: products.options,
      },
    })
    .from(cartItems)
    .innerJoin(products, eq(products.id, cartItems.productId))
    .innerJoin(users, eq(users.id, products.sellerId))
    .where(eq(cartItems.userId, buyerId))
    .orderBy(cartItems.id),
);

export async function readCart(db: Db, buyerId: string): Promise<Cart> {
  const rows = await findCart(db, { buyerId });
  return {
    items: rows.map(({ summary, details, ...line }) => ({
      ...line,
      product: { ...summarizeProduct(summary), ...details },
    })),
  };
}

function announceCart(ctx: Context, tx: Tx, buyerId: string): void {
  tx.afterCommit(() => ctx.realtime.emit(memberRoom(buyerId), 'cart:update'));
}

/** Reserves nothing, and accepts any price and quantity: the cart shows how they compare. */
export function putCartItem(ctx: Context, buyerId: string, wanted: WantedLine): Promise<Cart> {
  return ctx.transaction(async (tx) => {
    await lockBuyer(tx, buyerId);
    const lines = pairWithOffers(
      [wanted],
      await findOffers(tx, buyerId, [wanted], ctx.clock.now()),
    );
    await tx
      .insert(cartItems)
      .values(lines.map((line) => ({ ...line, id: newId(), userId: buyerId })))
      .onConflictDoUpdate({
        target: [cartItems.userId, cartItems.productId, cartItems.option],
        set: { qty: wanted.qty, unitPriceKrw: wanted.unitPriceKrw },
      });
    const cart = await readCart(tx, buyerId);
    if (cart.items.length > limits.checkout.lines) throw cartFull();
    announceCart(ctx, tx, buyerId);
    return cart;
  });
}

export function removeCartItem(ctx: Context, buyerId: string, id: string): Promise<Cart> {
  return ctx.transaction(async (tx) => {
    await tx.delete(cartItems).where(and(eq(cartItems.id, id), eq(cartItems.userId, buyerId)));
    announceCart(ctx, tx, buyerId);
    return readCart(tx, buyerId);
  });
}

export async function removePaidLines(
  ctx: Context,
  tx: Tx,
  buyerId: string,
  lines: { productId: string; option: string | null }[],
): Promise<void> {
  const matches = lines.map(({ productId, option }) =>
    and(
      eq(cartItems.productId, productId),
      option ? eq(cartItems.option, option) : isNull(cartItems.option),
    ),
  );
  await tx.delete(cartItems).where(and(eq(cartItems.userId, buyerId), or(...matches)));
  announceCart(ctx, tx, buyerId);
}

export async function eraseCartOf(tx: Tx, memberId: string): Promise<void> {
  await tx.delete(cartItems).where(eq(cartItems.userId, memberId));
}
