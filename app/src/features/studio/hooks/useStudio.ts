import {
  api,
  STUDIO_PERIODS,
  type EarningTotals,
  type Studio,
  type StudioPeriod,
} from '@bogosa/contract';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiQuery } from '@/services/api';
import { acceptTotals, newerOf, useLiveTotals } from '../liveTotals';
import { usePolling } from './useFreshness';

const [SHORTEST_PERIOD] = STUDIO_PERIODS;

/** `fromAddress` may be anything that someone typed into a link. */
export function usePeriod(fromAddress?: number): [StudioPeriod, (days: StudioPeriod) => void] {
  return useState(STUDIO_PERIODS.find((days) => days === fromAddress) ?? SHORTEST_PERIOD);
}

interface LiveStudio {
  query: UseQueryResult<Studio>;
  /** Never older than any that were shown before. */
  totals: EarningTotals | undefined;
}

export function useStudio(days: StudioPeriod = SHORTEST_PERIOD): LiveStudio {
  const query = useApiQuery(
    api.getStudio,
    { query: { days } },
    { ...usePolling(), persist: true, placeholderData: keepPreviousData },
  );
  const { data } = query;
  useEffect(() => data && acceptTotals(data), [data]);
  const held = useLiveTotals((live) => live.totals);
  return { query, totals: newerOf(held, data) };
}
