import { limits, type Page } from '@bogosa/contract';
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';

import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { type Db, olderThan, PAGE_LIMIT, pageOf, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { isPartyTo, moveOrder, type OrderRecord, orders } from '../orders';
import type { PaymentContext } from './context';
import { actOnEach, claimDue, inBatches } from '../../platform/deadlines';
import { refundNotOwed } from './refusals';
import { refunds } from './tables';
import type { Payment } from './provider';

type Refund = typeof refunds.$inferSelect;
type Debt = Pick<Refund, 'checkoutId' | 'orderId' | 'paymentRef' | 'amountKrw'>;
type DueRefund = Debt & Pick<Refund, 'id' | 'failures'>;
export type StuckRefund = DueRefund & Pick<Refund, 'lastError' | 'createdAt'> & { dueAt: Date };

export const REFUND_SWEEP = 'refunds';
const ERROR_CHARACTERS = 500;

/** The debt commits with whatever caused it, so no crash can lose it. */
async function owe(ctx: Context, tx: Tx, debts: Debt[]): Promise<void> {
  if (debts.length === 0) return;
  const now = ctx.clock.now();
  await tx
    .insert(refunds)
    .values(debts.map((debt) => ({ ...debt, id: newId(), dueAt: now, createdAt: now })))
    .onConflictDoNothing();
  tx.afterCommit(() => ctx.sweepCalls.emit(REFUND_SWEEP));
}

/** Owes back the totals of those of the cancelled orders for which money was taken. */
export function oweRefundsFor(ctx: Context, tx: Tx, cancelled: OrderRecord[]): Promise<void> {
  const debts = cancelled.flatMap(({ id, checkoutId, paymentRef, totalKrw }) =>
    paymentRef ? { checkoutId, orderId: id, paymentRef, amountKrw: totalKrw } : [],
  );
  return owe(ctx, tx, debts);
}

export function oweStrayPayments(
  ctx: Context,
  tx: Tx,
  checkoutId: string,
  strays: Payment[],
): Promise<void> {
  const debts = strays.map(({ paymentRef, amountKrw }) => ({
    checkoutId,
    orderId: null,
    paymentRef,
    amountKrw,
  }));
  return owe(ctx, tx, debts);
}

const isOwed = isNotNull(refunds.dueAt);

/** Whether money is still on its way back for an order that the member bought or sold. */
export async function hasRefundsOwed(tx: Tx, memberId: string): Promise<boolean> {
  const owed = await tx
    .select({ id: refunds.id })
    .from(refunds)
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(and(isOwed, isPartyTo(memberId)))
    .limit(1);
  return owed.length > 0;
}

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
    await tx
      .update(refunds)
      .set({ dueAt: null, refundedAt: ctx.clock.now() })
      .where(and(eq(refunds.id, id), isOwed));
    if (orderId) await moveOrder(ctx, tx, orderId, 'refund');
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

/** Refunds that are still owed after the provider has failed them, newest first. */
export async function listStuckRefunds(db: Db, cursor?: string): Promise<Page<StuckRefund>> {
  const rows = await db
    .select()
    .from(refunds)
    .where(and(isOwed, gt(refunds.failures, 0), olderThan(refunds.id, cursor)))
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
