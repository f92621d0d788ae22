import type { Metrics, StudioPeriod } from '@bogosa/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { seoulDay } from '../../platform/clock';

/** Seoul days, as YYYY-MM-DD. Both ends are part of it. */
export interface Period<Day = string> {
  firstDay: Day;
  lastDay: Day;
}

/** What the roll-ups hold. Unlike an average, these can be added up. */
export type Sums = Omit<Metrics, 'avgWatchMs'> & { watchMs: number };

const DEFAULT_DAYS: StudioPeriod = 7;

export function periodUpTo(now: Date, days: StudioPeriod = DEFAULT_DAYS): Period {
  return { firstDay: seoulDay(now, days - 1), lastDay: seoulDay(now) };
}

/** A condition on a roll-up's `day`. */
export function within({ firstDay, lastDay }: Period<string | SQLWrapper>): SQL {
  return sql`day between ${firstDay}::date and ${lastDay}::date`;
}

export function total(column: string): SQL {
  return sql`coalesce(sum(${sql.identifier(column)}), 0)::bigint`;
}

export const viewingSums: SQL = sql`
  ${total('views')} as views, ${total('watch_ms')} as "watchMs",
  ${total('product_clicks')} as "productClicks", ${total('visitor_views')} as "visitorViews"`;

export const salesSums: SQL = sql`
  ${total('orders')} as orders, ${total('sales_krw')} as "salesKrw",
  ${total('earned_krw')} as "earnedKrw"`;

export function metricsOf(...parts: Sums[]): Metrics {
  const sumOf = (name: keyof Sums): number => parts.reduce((sum, part) => sum + part[name], 0);
  const views = sumOf('views');
  return {
    views,
    visitorViews: sumOf('visitorViews'),
    avgWatchMs: views > 0 ? Math.round(sumOf('watchMs') / views) : 0,
    productClicks: sumOf('productClicks'),
    orders: sumOf('orders'),
    salesKrw: sumOf('salesKrw'),
    earnedKrw: sumOf('earnedKrw'),
  };
}
