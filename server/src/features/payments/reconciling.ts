import type { Context } from '../../platform/context';
import { together, type Tx } from '../../platform/db';
import { groupedTransaction } from '../../platform/grouping';
import { learnFrom } from '../accounts';
import { removePaidLines } from '../carts';
import { sellHeldStock } from '../catalog';
import { recordSales } from '../ledger';
import {
  type CheckoutState,
  endCheckouts,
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

interface Judged {
  checkout: CheckoutState;
  verdict: Verdict;
}

const ordersOf = ({ id }: CheckoutState, orders: OrderRecord[]): OrderRecord[] =>
  orders.filter(({ checkoutId }) => checkoutId === id);

async function sell(
  ctx: Context,
  tx: Tx,
  checkouts: CheckoutState[],
  orders: OrderRecord[],
): Promise<void> {
  const linesOf = (checkout: CheckoutState) =>
    ordersOf(checkout, orders).flatMap(({ lines }) => lines);
  const lessons = checkouts.map((checkout) => ({
    memberId: checkout.buyerId,
    itemIds: linesOf(checkout).flatMap((line) => line.preferenceItemIds),
  }));
  await tx.finishWith(
    ...checkouts
      .filter(({ fromCart }) => fromCart)
      .map((checkout) => removePaidLines(ctx, tx, checkout.buyerId, linesOf(checkout))),
    sellHeldStock(tx, orders),
    learnFrom(tx, lessons, ctx.clock.now()),
    // Last, because a popular creator's balance is a row that many purchases wait for.
    recordSales(ctx, tx, orders),
  );
}

/**
 * Carries out verdicts that share a move. Gives each checkout's orders as that leaves them, or
 * nothing if another request got there first.
 */
async function carryOut(
  ctx: Context,
  tx: Tx,
  move: Verdict['move'],
  judged: Judged[],
): Promise<(OrderRecord[] | undefined)[]> {
  const endings = judged.map(({ checkout, verdict }) => ({
    checkout,
    paymentRef: verdict.payment?.paymentRef ?? null,
  }));
  const ids = judged.map(({ checkout }) => checkout.id);
  const [endedIds, found] = await together(
    endCheckouts(tx, endings, move === 'pay' ? 'paid' : 'cancelled'),
    move ? moveOrdersOf(ctx, tx, ids, move) : findOrdersOf(tx, ...ids),
  );
  const ended = judged.filter(({ checkout }) => endedIds.includes(checkout.id));
  const orders = found.filter(({ checkoutId }) => endedIds.includes(checkoutId));

  for (const { checkout, verdict } of ended) {
    await oweStrayPayments(ctx, tx, checkout.id, verdict.strays);
  }
  if (move === 'pay')
    await sell(
      ctx,
      tx,
      ended.map(({ checkout }) => checkout),
      orders,
    );
  else if (move) await unwind(ctx, tx, orders);
  // Money for orders that were cancelled earlier.
  else await oweRefundsFor(ctx, tx, orders);
  return judged.map((each) => (ended.includes(each) ? ordersOf(each.checkout, orders) : undefined));
}

const pay = groupedTransaction(
  ({ checkout }: Judged) => checkout.id,
  (ctx, tx, judged) => carryOut(ctx, tx, 'pay', judged),
);

/** For a checkout that ends unpaid, or whose money comes after it did. */
function cancel(
  ctx: PaymentContext,
  { checkout, verdict }: Judged,
  { attempts }: ProviderAnswer,
): Promise<OrderRecord[] | undefined> {
  return ctx.transaction(async (tx) => {
    // "Nothing was taken" no longer holds if an approval has been given since the question.
    const isStale =
      ctx.provider.approve &&
      !verdict.payment &&
      !(await lockUnlessApproved(ctx, tx, checkout.id, approvalsAmong(attempts)));
    if (isStale) return findOrdersOf(tx, checkout.id);
    return (await carryOut(ctx, tx, verdict.move, [{ checkout, verdict }]))[0];
  });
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
    const judged = { checkout, verdict };
    const orders = await (verdict.move === 'pay' ? pay(ctx, judged) : cancel(ctx, judged, answer));
    return orders ?? reconcile(ctx, await requireCheckout(ctx, checkout.id), answer);
  }
  if (verdict.strays.length > 0) {
    await ctx.transaction((tx) => oweStrayPayments(ctx, tx, checkout.id, verdict.strays));
  }
  return findOrdersOf(ctx.db, checkout.id);
}
