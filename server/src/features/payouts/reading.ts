import type {
  api,
  MemberPayout,
  Page,
  Payout,
  PayoutRun,
  PayoutStatus,
  QueryOf,
  Tally,
} from '@bogosa/contract';
import { and, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type Db, olderThan, PAGE_LIMIT, pageOf } from '../../platform/db';
import { notFound } from '../../platform/refusal';
import { isSuspended, users } from '../accounts';
import { payoutRuns, payouts } from './tables';

export type PayoutRow = typeof payouts.$inferSelect;

export function presentPayout(row: PayoutRow): Payout {
  const { id, memberId, amountKrw, creatorKrw, sellerKrw, earningCount } = row;
  const { bankName, accountMasked, status, reference, note } = row;
  return {
    ...{ id, memberId, amountKrw, creatorKrw, sellerKrw, earningCount },
    ...{ bankName, accountMasked, status, reference, note },
    createdAt: row.createdAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
  };
}

/** The payouts of a run's bank file: those still open, less any whose member has since left. */
export function awaitsTransferIn(runId: string): SQL {
  return sql`${eq(payouts.runId, runId)} and ${payouts.accountSealed} is not null`;
}

export async function listPayouts(
  db: Db,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<Payout>> {
  const rows = await db
    .select()
    .from(payouts)
    .where(and(eq(payouts.memberId, memberId), olderThan(payouts.id, cursor)))
    .orderBy(desc(payouts.id))
    .limit(PAGE_LIMIT);
  return pageOf(rows.map(presentPayout));
}

function matches(q: string): SQL {
  const handle = q.replace(/^@/, '').toLowerCase();
  return sql`(${eq(payouts.reference, q)}
    or ${payouts.memberId} = (select id from users where handle = ${handle}))`;
}

export async function findPayouts(
  db: Db,
  { runId, q, cursor }: QueryOf<typeof api.findPayouts>,
): Promise<Page<MemberPayout>> {
  const isInRun = runId ? eq(payouts.runId, runId) : undefined;
  const rows = await db
    .select({ payout: payouts, handle: users.handle, isSuspended: isSuspended(users.id) })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.memberId))
    .where(and(isInRun, q ? matches(q) : undefined, olderThan(payouts.id, cursor)))
    .orderBy(desc(payouts.id))
    .limit(PAGE_LIMIT);
  return pageOf(
    rows.map(({ payout, ...member }) => {
      return {
        ...presentPayout(payout),
        runId: payout.runId,
        holderName: payout.holderName,
        ...member,
      };
    }),
  );
}

const nameOf = (operatorId: SQLWrapper): SQL =>
  sql`(select name from operators where operators.id = ${operatorId})`;

const tallyOf = (status: PayoutStatus): SQL<Tally> => sql`(
  select json_build_object('count', count(*), 'amountKrw', coalesce(sum(amount_krw), 0))
  from ${payouts} where run_id = payout_runs.id and status = ${status})`;

async function findRuns(db: Db, which: SQL | undefined): Promise<PayoutRun[]> {
  const rows = await db
    .select({
      id: payoutRuns.id,
      openedBy: sql<string>`${nameOf(payoutRuns.operatorId)}`,
      createdAt: payoutRuns.createdAt,
      downloadedBy: sql<string | null>`${nameOf(payoutRuns.downloadedBy)}`,
      downloadedAt: payoutRuns.downloadedAt,
      open: tallyOf('open'),
      suspendedCount: sql<number>`(
        select count(*)::int from ${payouts}
        where run_id = payout_runs.id and status = 'open' and ${isSuspended(sql`payouts.member_id`)})`,
      paid: tallyOf('paid'),
      failed: tallyOf('failed'),
    })
    .from(payoutRuns)
    .where(which)
    .orderBy(desc(payoutRuns.id))
    .limit(PAGE_LIMIT);
  return rows.map((run) => ({
    ...run,
    createdAt: run.createdAt.toISOString(),
    downloadedAt: run.downloadedAt?.toISOString() ?? null,
  }));
}

export async function listRuns(db: Db, cursor: string | undefined): Promise<Page<PayoutRun>> {
  return pageOf(await findRuns(db, olderThan(payoutRuns.id, cursor)));
}

export async function requireRun(db: Db, id: string): Promise<PayoutRun> {
  const [run] = await findRuns(db, eq(payoutRuns.id, id));
  if (run) return run;
  throw notFound({ en: 'No such payout run', ko: '정산을 찾을 수 없어요' });
}
