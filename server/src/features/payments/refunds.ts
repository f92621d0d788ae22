import { limits, type Page } from '@bogosa/contract';
import { and, desc, eq, getTableColumns, gt, isNotNull, sql } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { type Db, olderThan, PAGE_LIMIT, pageOf, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import {
  addRefund,
  finishRefund,
  keptUnits,
  type NewRefund,
  type OrderRecord,
  orders,
} from '../orders';
import type { PaymentContext } from './context';
import { actOnEach, claimDue, inBatches } from '../../platform/deadlines';
import { refundNotOwed } from './refusals';
import { refunds } from './tables';
import type { Payment } from './provider';

type Refund = typeof refunds.$inferSelect;
type Debt = Pick<Refund, 'id' | 'checkoutId' | 'orderId' | 'paymentRef' | 'amountKrw'>;
type DueRefund = Debt & Pick<Refund, 'failures'>;
export type StuckRefund = DueRefund &
  Pick<Refund, 'lastError' | 'createdAt'> & { dueAt: Date; orderNumber: string | null };

export const REFUND_SWEEP = 'refunds';
const ERROR_CHARACTERS = 500;

/** The debt commits with whatever caused it, so no crash can lose it. */
async function owe(ctx: Context, tx: Tx, debts: Debt[]): Promise<void> {
  if (debts.length === 0) return;
  const now = ctx.clock.now();
  await tx
    .insert(refunds)
    .values(debts.map((debt) => ({ ...debt, dueAt: now, createdAt: now })))
    .onConflictDoNothing();
  tx.afterCommit(() => ctx.sweepCalls.emit(REFUND_SWEEP));
}

/** Takes units off an order for which money was taken, and owes their price back. */
export async function oweRefund(
  ctx: Context,
  tx: Tx,
  order: OrderRecord,
  refund: NewRefund,
): Promise<void> {
  const { id: orderId, checkoutId, paymentRef } = order;
  if (!paymentRef) return;
  const added = await addRefund(tx, order, refund, ctx.clock.now());
  await owe(ctx, tx, [{ ...added, checkoutId, orderId, paymentRef }]);
}

/** For orders that ended unpaid: owes back their totals, if the money was taken after all. */
export async function oweRefundsFor(ctx: Context, tx: Tx, unpaid: OrderRecord[]): Promise<void> {
  for (const order of unpaid) {
    await oweRefund(ctx, tx, order, { cause: 'late_payment', units: keptUnits(order.lines) });
  }
}

export function oweStrayPayments(
  ctx: Context,
  tx: Tx,
  checkoutId: string,
  strays: Payment[],
): Promise<void> {
  const debts = strays.map(({ paymentRef, amountKrw }) => ({
    id: newId(),
    checkoutId,
    orderId: null,
    paymentRef,
    amountKrw,
  }));
  return owe(ctx, tx, debts);
}

const isOwed = isNotNull(refunds.dueAt);

async function putOff(ctx: Context, { id, failures }: DueRefund, error: unknown): Promise<void> {
  const { firstRetryMs, longestRetryMs } = limits.refund;
  const waitMs = Math.min(firstRetryMs * 2 ** failures, longestRetryMs);
  const reason = error instanceof Error ? error.message : String(error);
  await ctx.db
    .update(refunds)
    .set({
      dueAt: later(ctx.clock.now(), waitMs),
      failures: failures + 1,
      lastError: reason.slice(0, ERROR_CHARACTERS),
    })
    .where(and(eq(refunds.id, id), isOwed));
}

/** A crash between the provider's yes and our commit repeats the call, under the same key. */
async function makeRefund(ctx: PaymentContext, refund: DueRefund): Promise<void> {
  const { id, checkoutId, orderId, paymentRef, amountKrw } = refund;
  try {
    await ctx.provider.refund({ checkoutId, paymentRef, amountKrw, idempotencyKey: id });
  } catch (error) {
    await putOff(ctx, refund, error);
    throw error;
  }
  await ctx.transaction(async (tx) => {
    const made = await tx
      .update(refunds)
      .set({ dueAt: null, refundedAt: ctx.clock.now() })
      .where(and(eq(refunds.id, id), isOwed))
      .returning({ id: refunds.id });
    if (orderId && made.length > 0) await finishRefund(ctx, tx, orderId, id);
  });
}

const claimRefunds = claimDue<DueRefund>(
  refunds,
  sql`id`,
  sql`id, failures, checkout_id as "checkoutId", order_id as "orderId",
    payment_ref as "paymentRef", amount_krw as "amountKrw"`,
);

export function makeDueRefunds(ctx: PaymentContext): Promise<void> {
  return inBatches(
    () => claimRefunds(ctx),
    (due) => actOnEach(ctx, 'Refund', due, (refund) => makeRefund(ctx, refund)),
  );
}

const isStuck = and(isOwed, gt(refunds.failures, 0));

export function countStuckRefunds(db: Db): Promise<number> {
  return db.$count(refunds, isStuck);
}

/** Refunds that are still owed after the provider has failed them, newest first. */
export async function listStuckRefunds(db: Db, cursor?: string): Promise<Page<StuckRefund>> {
  const rows = await db
    .select({
      ...getTableColumns(refunds),
      orderNumber: sql<string | null>`${orders.number}::text`,
    })
    .from(refunds)
    .leftJoin(orders, eq(orders.id, refunds.orderId))
    .where(and(isStuck, olderThan(refunds.id, cursor)))
    .orderBy(desc(refunds.id))
    .limit(PAGE_LIMIT);
  return pageOf(rows as StuckRefund[]);
}

/** Makes a refund due now, however long its next try was to wait. */
export async function retryRefund(ctx: Context, tx: Tx, id: string): Promise<void> {
  const hurried = await tx
    .update(refunds)
    .set({ dueAt: ctx.clock.now() })
    .where(and(eq(refunds.id, id), isOwed))
    .returning({ id: refunds.id });
  if (hurried.length === 0) throw refundNotOwed();
}
