import { commissionAtRate, type Earning, type EarningStatus } from '@bogosa/contract';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { type Db, olderThan } from '../../platform/db';
import { type Sale, sales, sharesOf } from '../ledger';
import { orders } from '../orders';
import { payouts } from '../payouts';
import { videos } from '../videos';

export interface StatementFilter {
  status?: EarningStatus;
  cursor?: string;
}

type Step = Earning['history'][number];
type Entry = Pick<NonNullable<Step['refund']>, 'units' | 'reason'> & {
  kind: 'settlement' | 'refund';
  changeKrw: number;
  at: string;
};

const entriesOfSale = sql<Entry[] | null>`(
  select json_agg(json_build_object('kind', kind, 'units', units, 'reason', reason,
    'changeKrw', pending_krw + settled_krw, 'at', at) order by at, id)
  from ledger_entries as entry
  where (entry.order_id, entry.line_id) = (sales.order_id, sales.line_id)
    and role = 'creator' and kind in ('settlement', 'refund'))`;

function historyOf(sale: Sale, entries: Entry[], paidOutAt: Date | null): Step[] {
  let amountKrw = commissionAtRate(sale, sale.ratePercent);
  const fromEntries = entries.map(({ kind, units, reason, changeKrw, at }): Step => {
    const time = new Date(at).toISOString();
    if (kind === 'settlement') return { step: 'settled', at: time };
    const refund = { units, reason, fromKrw: amountKrw, toKrw: amountKrw + changeKrw };
    amountKrw = refund.toKrw;
    return { step: amountKrw > 0 ? 'reduced' : 'voided', at: time, refund };
  });
  const stepAt = (step: Step['step'], at: Date | null): Step[] =>
    at ? [{ step, at: at.toISOString() }] : [];
  return [
    ...stepAt('earned', sale.paidAt),
    ...stepAt('shipped', sale.shippedAt),
    ...fromEntries,
    ...stepAt('paid_out', paidOutAt),
  ].sort((one, other) => one.at.localeCompare(other.at));
}

/** A creator's earnings, newest first. No column here says who bought. */
export async function readStatement(
  db: Db,
  creatorId: string,
  filter: StatementFilter,
  limit: number,
): Promise<Earning[]> {
  const rows = await db
    .select({
      id: sql<string>`${sales.earningId}`,
      status: sql<EarningStatus>`${sales.earningStatus}`,
      videoId: videos.id,
      videoCaption: videos.caption,
      isVideoRemoved: sql<boolean>`${videos.status} = 'removed'`,
      orderNumber: sql<string>`(select number::text from ${orders} where id = sales.order_id)`,
      sale: sales,
      entries: entriesOfSale,
      paidOutAt: payouts.endedAt,
    })
    .from(sales)
    .innerJoin(videos, eq(videos.id, sales.videoId))
    .leftJoin(payouts, eq(payouts.id, sales.payoutId))
    .where(
      and(
        eq(sales.creatorId, creatorId),
        isNotNull(sales.earningId),
        filter.status && eq(sales.earningStatus, filter.status),
        olderThan(sales.earningId, filter.cursor),
      ),
    )
    .orderBy(desc(sales.earningId))
    .limit(limit);

  return rows.map(({ sale, entries, paidOutAt, ...row }) => {
    const isVoided = row.status === 'voided';
    return {
      ...row,
      creatorId,
      orderId: sale.orderId,
      productId: sale.productId,
      productTitle: sale.title,
      unitPriceKrw: sale.unitPriceKrw,
      qty: sale.qty,
      keptQty: sale.keptQty,
      ratePercent: sale.ratePercent,
      amountKrw: isVoided ? commissionAtRate(sale, sale.ratePercent) : sharesOf(sale).creatorKrw,
      tapSecond: sale.tapSecond,
      settlesBy: sale.settlesBy?.toISOString() ?? null,
      payableAt: sale.payableAt?.toISOString() ?? null,
      isPayable: sale.stage === 'payable',
      isHeld: sale.isHeld,
      voidReason: isVoided ? sale.refundReason : null,
      payoutId: sale.payoutId,
      history: historyOf(sale, entries ?? [], paidOutAt),
      createdAt: sale.paidAt.toISOString(),
    };
  });
}
