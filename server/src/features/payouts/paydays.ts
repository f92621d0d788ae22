import { DAY_MS, type Payday, type PaydaySchedule } from '@bogosa/contract';
import { desc } from 'drizzle-orm';

import { later, seoulDay } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/db';
import { paydays, payoutRuns } from './tables';

const DAYS_APART = { week: 7, fortnight: 14 };

/** The schedule's first day that is not before `day`. A month too short for it pays on its last. */
export function paydayFrom({ firstDay, every }: PaydaySchedule, day: string): string {
  if (day <= firstDay) return firstDay;
  const [first, from] = [new Date(firstDay), new Date(day)];
  if (every !== 'month') {
    const stepMs = DAYS_APART[every] * DAY_MS;
    return seoulDay(later(first, Math.ceil((+from - +first) / stepMs) * stepMs));
  }
  const [year, date] = [from.getUTCFullYear(), first.getUTCDate()];
  const month = from.getUTCMonth() + (from.getUTCDate() > date ? 1 : 0);
  return seoulDay(new Date(Math.min(Date.UTC(year, month, date), Date.UTC(year, month + 1, 0))));
}

export async function readPayday({ db, clock }: Context): Promise<Payday> {
  const [schedule] = await db
    .select({ firstDay: paydays.firstDay, every: paydays.every })
    .from(paydays);
  if (!schedule) return { schedule: null, nextDay: null };
  const [latest] = await db.select().from(payoutRuns).orderBy(desc(payoutRuns.id)).limit(1);
  const now = clock.now();
  // What becomes payable after today's run waits for the next one.
  const hasRunToday = latest && seoulDay(latest.createdAt) === seoulDay(now);
  const from = seoulDay(hasRunToday ? later(now, DAY_MS) : now);
  return { schedule, nextDay: paydayFrom(schedule, from) };
}

export async function savePayday(tx: Tx, schedule: PaydaySchedule): Promise<void> {
  await tx
    .insert(paydays)
    .values(schedule)
    .onConflictDoUpdate({ target: paydays.id, set: schedule });
}
