import { DAY_MS, HOUR_MS } from '@bogosa/contract';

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

// Korea has kept UTC+9, with no summer time, since 1988.
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

/** The Seoul calendar day of a moment, or of `daysBefore` days before it, as YYYY-MM-DD. */
export function seoulDay(time: Date, daysBefore = 0): string {
  return later(time, SEOUL_OFFSET_MS - daysBefore * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** What a clock in Seoul shows at a moment, as YYYY-MM-DD HH:mm. */
export function seoulMinute(time: Date): string {
  return later(time, SEOUL_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');
}
