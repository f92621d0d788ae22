import type { EarningStatus, EarningTotals, EarningUpdate } from '@bogosa/contract';
import { eq, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { type Db, prepared, type Slots, type Tx } from '../../platform/db';
import { memberRoom } from '../../platform/realtime';
import { earningTotals } from './tables';

const NOTHING_EARNED: EarningTotals = { pendingKrw: 0, settledKrw: 0, paidOutKrw: 0, version: 0 };
const CAPTION_SHOWN = sql.raw('60');

export const totalsColumns = {
  pendingKrw: earningTotals.pendingKrw,
  settledKrw: earningTotals.settledKrw,
  paidOutKrw: earningTotals.paidOutKrw,
  version: earningTotals.version,
};

const findTotals = prepared((db, { creatorId }: Slots<{ creatorId: string }>) =>
  db.select(totalsColumns).from(earningTotals).where(eq(earningTotals.creatorId, creatorId)),
);

export async function readTotals(db: Db, creatorId: string): Promise<EarningTotals> {
  const [totals] = await findTotals(db, { creatorId });
  return totals ?? NOTHING_EARNED;
}

/** What a member would give up by leaving: pending earnings, and settled ones not yet paid out. */
export async function unpaidKrwOf(db: Db, memberId: string): Promise<number> {
  const { pendingKrw, settledKrw, paidOutKrw } = await readTotals(db, memberId);
  return pendingKrw + settledKrw - paidOutKrw;
}

export type CreatorUpdate = EarningUpdate & { creatorId: string };

/**
 * Ends a statement that has a `totals` and a `moved` (earnings) part with one `CreatorUpdate` for
 * each creator. Without a status, the updates name no changes.
 */
export function selectUpdates(status: Placeholder | EarningStatus): SQL {
  return sql`
    select creator_id as "creatorId", pending_krw as "pendingKrw", settled_krw as "settledKrw",
      paid_out_krw as "paidOutKrw", version,
      (select coalesce(json_agg(change), '[]') from (
        select ${status}::text as status, sum(amount_krw) as "amountKrw", video_id as "videoId",
          (select left(caption, ${CAPTION_SHOWN}) from videos where id = video_id) as caption
        from moved where moved.creator_id = totals.creator_id and ${status}::text is not null
        group by video_id order by video_id
      ) change) as changes
    from totals`;
}

/** Tells each creator, and nobody else, once the transaction has committed. */
export function announce(ctx: Context, tx: Tx, updates: CreatorUpdate[]): void {
  for (const { creatorId, ...update } of updates) {
    tx.afterCommit(() => ctx.realtime.emit(memberRoom(creatorId), 'earning:update', update));
  }
}
