import type { TimelineSecond } from '@bogosa/contract';
import { METRIC_LOOKS } from '../looks';

export const TONES = {
  watching: METRIC_LOOKS.views.tone,
  taps: METRIC_LOOKS.productClicks.tone,
  sales: METRIC_LOOKS.salesKrw.tone,
  earned: METRIC_LOOKS.earnedKrw.tone,
};

export interface Highlight {
  kind: 'sales' | 'taps' | 'watching';
  second: number;
}

/** The views that the curve's shares are of: the most that were watching at once. */
export function audienceOf(seconds: TimelineSecond[]): number {
  return Math.max(0, ...seconds.map(({ watching }) => watching));
}

export function percentOf(part: number, whole: number): string {
  return `${whole > 0 ? Math.round((100 * part) / whole) : 0}%`;
}

/** The seconds worth a look, the most telling first. Of equal seconds, the earliest. */
export function highlightsOf(seconds: TimelineSecond[]): Highlight[] {
  const peak = (kind: Highlight['kind'], values: number[]): Highlight[] => {
    const value = Math.max(...values);
    return value > 0 ? [{ kind, second: values.indexOf(value) }] : [];
  };
  return [
    ...peak(
      'sales',
      seconds.map(({ salesKrw }) => salesKrw),
    ),
    ...peak(
      'taps',
      seconds.map(({ taps }) => taps),
    ),
    // Those who saw this second and not the next.
    ...peak(
      'watching',
      seconds.map(({ watching }, at) => watching - (seconds[at + 1]?.watching ?? watching)),
    ),
  ];
}
