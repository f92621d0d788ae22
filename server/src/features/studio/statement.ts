import {
  type Earning,
  EARNING_STEPS,
  type EarningStatus,
  type EarningStep,
} from '@bogosa/contract';
import { and, desc, eq, sql } from 'drizzle-orm';

import { type Db, olderThan } from '../../platform/db';
import { attributedSales, earningHistory, earnings } from '../earnings';
import { videos } from '../videos';

export interface StatementFilter {
  status?: EarningStatus;
  cursor?: string;
}

const timesByStep = sql<Partial<Record<EarningStep, string>>>`(
  select json_object_agg(step, at) from ${earningHistory} where earning_id = ${earnings.id})`;

/** A creator's earnings, newest first. No column here says who bought. */
export async function readStatement(
  db: Db,
  creatorId: string,
  { status, cursor }: StatementFilter,
  limit: number,
): Promise<Earning[]> {
  const rows = await db
    .select({
      id: earnings.id,
      creatorId: earnings.creatorId,
      orderId: earnings.orderId,
      videoId: earnings.videoId,
      videoCaption: videos.caption,
      isVideoRemoved: sql<boolean>`${videos.status} = 'removed'`,
      productId: attributedSales.productId,
      productTitle: attributedSales.title,
      unitPriceKrw: attributedSales.unitPriceKrw,
      qty: attributedSales.qty,
      amountKrw: earnings.amountKrw,
      status: earnings.status,
      settlesBy: earnings.settlesBy,
      voidReason: earnings.voidReason,
      payoutId: earnings.payoutId,
      createdAt: earnings.createdAt,
      times: timesByStep,
    })
    .from(earnings)
    .innerJoin(attributedSales, eq(attributedSales.lineId, earnings.lineId))
    .innerJoin(videos, eq(videos.id, earnings.videoId))
    .where(
      and(
        eq(earnings.creatorId, creatorId),
        status && eq(earnings.status, status),
        olderThan(earnings.id, cursor),
      ),
    )
    .orderBy(desc(earnings.id))
    .limit(limit);

  return rows.map(({ times, ...row }) => ({
    ...row,
    settlesBy: row.settlesBy?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    history: EARNING_STEPS.flatMap((step) => {
      const at = times[step];
      return at ? { step, at: new Date(at).toISOString() } : [];
    }),
  }));
}
