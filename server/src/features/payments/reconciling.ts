import { together, type Tx } from '../../platform/db';
import { learnFrom } from '../accounts';
import { removePaidLines } from '../carts';
import { sellHeldStock } from '../catalog';
import { recordSales } from '../ledger';
import {
  type CheckoutState,
  endCheckout,
  findOrdersOf,
  moveOrdersOf,
  type OrderRecord,
  requireCheckout,
} from '../orders';
import { approvalsAmong, lockUnlessApproved } from './attempts';
import type { PaymentContext } from './context';
import { oweRefundsFor, oweStrayPayments } from './refunds';
import { unwind } from './unwinding';
import { judge, type ProviderAnswer, type Verdict } from './verdict';

async function sell(
  ctx: PaymentContext,
  tx: Tx,
  checkout: CheckoutState,
  orders: OrderRecord[],
): Promise<void> {
  const lines = orders.flatMap((order) => order.lines);
  const itemIds = lines.flatMap((line) => line.preferenceItemIds);
  if (checkout.fromCart) await removePaidLines(ctx, tx, checkout.buyerId, lines);
  await tx.finishWith(
    sellHeldStock(tx, orders),
    learnFrom(tx, checkout.buyerId, itemIds, ctx.clock.now()),
    // Last, because a popular creator's balance is a row that many purchases wait for.
    recordSales(ctx, tx, orders),
  );
}

/** Gives the orders as the verdict leaves them, or nothing if another process got there first. */
async function carryOut(
  ctx: PaymentContext,
  tx: Tx,
  checkout: CheckoutState,
  { move, payment, strays }: Verdict,
): Promise<OrderRecord[] | undefined> {
  const { id } = checkout;
  const [hasEnded, orders] = await together(
    endCheckout(tx, checkout, move === 'pay' ? 'paid' : 'cancelled', payment?.paymentRef ?? null),
    move ? moveOrdersOf(ctx, tx, id, move) : findOrdersOf(tx, id),
  );
  if (!hasEnded) return undefined;
  await oweStrayPayments(ctx, tx, id, strays);
  if (move === 'pay') await sell(ctx, tx, checkout, orders);
  else if (move) await unwind(ctx, tx, orders);
  // Money for orders that were cancelled earlier.
  else await oweRefundsFor(ctx, tx, orders);
  return orders;
}

/**
 * Brings a checkout into line with the provider's answer, and gives its orders. A confirm, a
 * return, a callback, Give up and the expiry all end here, in any order and any number.
 */
export async function reconcile(
  ctx: PaymentContext,
  checkout: CheckoutState,
  answer: ProviderAnswer,
): Promise<OrderRecord[]> {
  const verdict = judge(checkout, answer);
  if (verdict.move || verdict.payment) {
    const orders = await ctx.transaction(async (tx) => {
      // "Nothing was taken" no longer holds if an approval has been given since the question.
      const isStale =
        ctx.provider.approve &&
        !verdict.payment &&
        !(await lockUnlessApproved(ctx, tx, checkout.id, approvalsAmong(answer.attempts)));
      return isStale ? findOrdersOf(tx, checkout.id) : carryOut(ctx, tx, checkout, verdict);
    });
    return orders ?? reconcile(ctx, await requireCheckout(ctx.db, checkout.id), answer);
  }
  if (verdict.strays.length > 0) {
    await ctx.transaction((tx) => oweStrayPayments(ctx, tx, checkout.id, verdict.strays));
  }
  return findOrdersOf(ctx.db, checkout.id);
}
