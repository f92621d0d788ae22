import { eq, sql } from 'drizzle-orm';

import {
  type Db,
  prepared,
  preparedSql,
  type Slots,
  together,
  type Tx,
} from '../../../platform/db';
import { learnFrom } from '../../accounts';
import { recordEarnings } from '../../earnings';
import { removePaidLines } from '../cart';
import type { CheckoutContext } from '../context';
import { findOrdersOf, type OrderRecord } from '../order-records';
import { checkoutNotFound } from '../refusals';
import { checkouts } from '../tables';
import { moveOrdersOf } from '../transitions';
import { unwind } from '../unwinding';
import { oweRefundsFor, oweStrayPayments } from './refunds';
import { type CheckoutState, judge, type Statement, type Verdict } from './verdict';

const byId = prepared((db, given: Slots<{ id: string }>) => {
  const { id, buyerId, status, totalKrw, paymentRef, expiresAt, fromCart } = checkouts;
  return db
    .select({ id, buyerId, status, totalKrw, paymentRef, expiresAt, fromCart })
    .from(checkouts)
    .where(eq(id, given.id));
});

export async function requireCheckout(db: Db, id: string): Promise<CheckoutState> {
  const [checkout] = await byId(db, { id });
  if (!checkout) throw checkoutNotFound();
  return checkout;
}

type Status = CheckoutState['status'];

// The verdict was reached with no lock, so it holds only if the checkout is still as it was read.
const updateIfUnchanged = preparedSql<
  { id: string; from: Status; to: Status; paymentRef: string | null },
  { id: string }
>(
  ({ id, from, to, paymentRef }) => sql`
    update checkouts set status = ${to}, payment_ref = ${paymentRef}, due_at = null
    where id = ${id} and status = ${from} and payment_ref is null
    returning id`,
);

async function markPaid(
  ctx: CheckoutContext,
  tx: Tx,
  checkout: CheckoutState,
): Promise<OrderRecord[]> {
  const orders = await moveOrdersOf(ctx, tx, checkout.id, 'pay');
  const lines = orders.flatMap((order) => order.lines);
  const itemIds = lines.flatMap((line) => line.preferenceItemIds);
  if (checkout.fromCart) await removePaidLines(ctx, tx, checkout.buyerId, checkout.id);
  const attributed = lines.flatMap(({ id, creatorId, attributedVideoId, ...line }) =>
    creatorId && attributedVideoId
      ? { ...line, lineId: id, creatorId, videoId: attributedVideoId }
      : [],
  );
  await together(
    learnFrom(tx, checkout.buyerId, itemIds, ctx.clock.now()),
    // Last, because a popular creator's totals are a row that many purchases wait for.
    recordEarnings(ctx, tx, attributed),
  );
  return orders;
}

/** Gives the orders as the verdict leaves them, or nothing if another process got there first. */
async function carryOut(
  ctx: CheckoutContext,
  tx: Tx,
  checkout: CheckoutState,
  { move, payment, strays }: Verdict,
): Promise<OrderRecord[] | undefined> {
  const { id, status: from } = checkout;
  const to = move === 'pay' ? 'paid' : 'cancelled';
  const paymentRef = payment?.paymentRef ?? null;
  if ((await updateIfUnchanged(tx, { id, from, to, paymentRef })).length === 0) return undefined;
  await oweStrayPayments(ctx, tx, id, strays);
  if (move === 'pay') return markPaid(ctx, tx, checkout);
  if (move) {
    const cancelled = await moveOrdersOf(ctx, tx, id, move);
    await unwind(ctx, tx, cancelled);
    return cancelled;
  }
  // Money for orders that were cancelled earlier.
  const orders = await findOrdersOf(tx, id);
  await oweRefundsFor(ctx, tx, orders);
  return orders;
}

/**
 * Brings a checkout into line with the provider's statement, and gives its orders. The app's
 * confirm, the provider's callback and the expiry all end here, in any order and any number.
 */
export async function settle(
  ctx: CheckoutContext,
  checkout: CheckoutState,
  statement: Statement,
): Promise<OrderRecord[]> {
  const verdict = judge(checkout, statement);
  if (verdict.move || verdict.payment) {
    const orders = await ctx.transaction((tx) => carryOut(ctx, tx, checkout, verdict));
    return orders ?? settle(ctx, await requireCheckout(ctx.db, checkout.id), statement);
  }
  if (verdict.strays.length > 0) {
    await ctx.transaction((tx) => oweStrayPayments(ctx, tx, checkout.id, verdict.strays));
  }
  return findOrdersOf(ctx.db, checkout.id);
}
