import { type Cart, limits, type WantedLine } from '@bogosa/contract';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, prepared, preparedSql, type Placeholders, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { memberRoom } from '../../platform/realtime';
import { users } from '../accounts';
import { offeringColumns, presentOffering, products } from '../catalog';
import { lockBuyer } from './buyer-lock';
import { findOffers, requireLines } from './offers';
import { cartFull } from './refusals';
import { cartItems } from './tables';

const findCart = prepared((db, { buyerId }: Placeholders<{ buyerId: string }>) =>
  db
    .select({
      id: cartItems.id,
      productId: cartItems.productId,
      option: cartItems.option,
      qty: cartItems.qty,
      unitPriceKrw: cartItems.unitPriceKrw,
      offering: offeringColumns,
      details: {
        sellerId: products.sellerId,
        shopName: sql<string>`coalesce(${users.shopName}, '')`,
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
    items: rows.map(({ offering, details, ...line }) => ({
      ...line,
      product: { ...presentOffering(offering), ...details },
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
    const offers = await findOffers(tx, [{ buyerId, items: [wanted] }], ctx.clock.now());
    const lines = requireLines([wanted], offers, ['soldOut', 'short', 'repriced']);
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

const takeOut = preparedSql<{ buyerId: string; lines: string }>(
  ({ buyerId, lines }) => sql`
    merge into cart_items using (
      select "productId", option, sum(qty) as qty
      from json_to_recordset(${lines}) as line("productId" uuid, option text, qty int) group by 1, 2
    ) paid on user_id = ${buyerId} and product_id = paid."productId"
      and cart_items.option is not distinct from paid.option
    when matched and cart_items.qty > paid.qty then update set qty = cart_items.qty - paid.qty
    when matched then delete`,
);

/** Only the units that were paid for leave: a line may have been raised since its checkout. */
export async function removePaidLines(
  ctx: Context,
  tx: Tx,
  buyerId: string,
  lines: { productId: string; option: string | null; qty: number }[],
): Promise<void> {
  await takeOut(tx, { buyerId, lines: JSON.stringify(lines) });
  announceCart(ctx, tx, buyerId);
}

export async function eraseCartOf(tx: Tx, memberId: string): Promise<void> {
  await tx.delete(cartItems).where(eq(cartItems.userId, memberId));
}
