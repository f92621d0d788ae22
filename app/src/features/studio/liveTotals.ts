import type { EarningTotals } from '@bogosa/contract';
import { createMemberStore } from '@/services/session';

type Source = 'update' | 'answer';

/** The newest totals heard of, whether in the socket's update or in a request's answer. */
export const useLiveTotals = createMemberStore<{ totals?: EarningTotals; source?: Source }>(
  () => ({}),
);

export function newerOf<Totals extends EarningTotals | undefined>(
  held: EarningTotals | undefined,
  heard: Totals,
): EarningTotals | Totals {
  return held && held.version > (heard?.version ?? -1) ? held : heard;
}

/** Answers and updates overtake one another, so anything older than what is held is dropped. */
export function acceptTotals(heard: EarningTotals, source: Source): void {
  useLiveTotals.setState(({ totals }) => ({ totals: newerOf(totals, heard), source }));
}
