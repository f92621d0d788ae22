import type { api, BodyOf, Page, QueryOf, Report, ReviewedReport } from '@bogosa/contract';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { olderThan, onlyRow, PAGE_LIMIT, pageOf, type Tx } from '../../platform/db';
import { newId } from '../../platform/ids';
import { notFound, Refusal } from '../../platform/refusal';
import { hideFromMember, isHiddenFrom, users } from '../accounts';
import { dismissRemovals } from './standing';
import { reports } from './tables';
import { loadContents, TARGETS } from './targets';

const { id, reporterId, targetType, targetId, reason, status } = reports;
const reportColumns = { id, reporterId, targetType, targetId, reason, status };

/** Safe to repeat: while the target is hidden, the first report is the answer. */
export async function fileReport(
  ctx: Context,
  memberId: string,
  given: BodyOf<typeof api.report>,
): Promise<Report> {
  return ctx.transaction(async (tx) => {
    // One report at a time for each member, so that a double tap finds its twin.
    await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, memberId))
      .for('no key update');
    const [earlier] = await tx
      .select(reportColumns)
      .from(reports)
      .where(
        and(
          eq(reporterId, memberId),
          eq(targetId, given.targetId),
          isHiddenFrom(memberId, targetId),
        ),
      );
    if (earlier) return earlier;

    const authorId = await TARGETS[given.targetType].authorSeenBy(
      ctx,
      tx,
      memberId,
      given.targetId,
    );
    if (authorId === memberId) {
      throw new Refusal(400, 'own_content', {
        en: "You can't report yourself",
        ko: '나를 신고할 수는 없어요',
      });
    }
    await hideFromMember(tx, memberId, given);
    const row = {
      ...given,
      id: newId(),
      authorId,
      reporterId: memberId,
      createdAt: ctx.clock.now(),
    };
    // A member who was reported, seen again and reported anew goes to the top of the queue.
    return onlyRow(
      await tx
        .insert(reports)
        .values(row)
        .onConflictDoUpdate({ target: [reporterId, targetId], set: { ...row, status: 'open' } })
        .returning(reportColumns),
    );
  });
}

export async function listReports(
  ctx: Context,
  query: QueryOf<typeof api.listReports>,
): Promise<Page<ReviewedReport>> {
  const rows = await ctx.db
    .select({ ...reportColumns, createdAt: reports.createdAt, reporterHandle: users.handle })
    .from(reports)
    .innerJoin(users, eq(users.id, reporterId))
    .where(
      and(
        query.status && eq(status, query.status),
        query.memberId ? eq(reports.authorId, query.memberId) : undefined,
        olderThan(id, query.cursor),
      ),
    )
    .orderBy(desc(id))
    .limit(PAGE_LIMIT);
  const page = pageOf(rows);
  const contents = await loadContents(ctx, page.items);
  const items = page.items.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    content: contents.get(row.targetId) ?? null,
  }));
  return { ...page, items };
}

export async function resolveReport(tx: Tx, reportId: string): Promise<void> {
  const resolved = await tx
    .update(reports)
    .set({ status: 'resolved' })
    .where(eq(id, reportId))
    .returning({ id });
  if (resolved.length === 0) throw notFound();
}

export async function resolveReportsOn(tx: Tx, removedIds: string[]): Promise<void> {
  await tx
    .update(reports)
    .set({ status: 'resolved' })
    .where(sql`${targetId} = any(${sql.param(removedIds)}::uuid[])`);
}

export async function eraseReportsOf(tx: Tx, memberId: string): Promise<void> {
  await tx.delete(reports).where(eq(reporterId, memberId));
  await tx.update(reports).set({ authorId: null }).where(eq(reports.authorId, memberId));
  await dismissRemovals(tx, memberId);
}
