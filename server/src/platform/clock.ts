import { DAY_MS, SEOUL_OFFSET_MS } from '@bogosa/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** The one source of business time. The database's `now()` is never used. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date(Date.now()) };

export function later(time: Date, ms: number): Date {
  return new Date(time.getTime() + ms);
}

export function earlier(time: Date, ms: number): Date {
  return later(time, -ms);
}

/** The Seoul calendar day of a moment, or of `daysBefore` days before it, as YYYY-MM-DD. */
export function seoulDay(time: Date, daysBefore = 0): string {
  return later(time, SEOUL_OFFSET_MS - daysBefore * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** The same of a column. */
export function seoulDayOf(time: SQLWrapper): SQL<string> {
  return sql`to_char((${time} at time zone 'UTC') + interval '9 hours', 'YYYY-MM-DD')`;
}

/** The moment at which a Seoul day, given as YYYY-MM-DD, begins. */
export function seoulMidnight(day: string): Date {
  return earlier(new Date(day), SEOUL_OFFSET_MS);
}

/** What a clock in Seoul shows at a moment, as YYYY-MM-DD HH:mm. */
export function seoulMinute(time: Date): string {
  return later(time, SEOUL_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');
}
