import {
  api,
  STUDIO_PERIODS,
  type EarningTotals,
  type Studio,
  type StudioPeriod,
} from '@bogosa/contract';
import { useNavigation, useRoute } from '@react-navigation/native';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ScreenProps } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { acceptTotals, newerOf, useLiveTotals } from '../liveTotals';
import { usePolling } from './useFreshness';

const [SHORTEST_PERIOD] = STUDIO_PERIODS;

type PeriodScreen = ScreenProps<'Studio' | 'StudioVideos' | 'StudioVideo'>;

/** Kept in the screen's address, so it outlasts a reload and may be anything that someone typed. */
export function usePeriod(): [StudioPeriod, (days: StudioPeriod) => void] {
  const { params } = useRoute<PeriodScreen['route']>();
  const navigation = useNavigation<PeriodScreen['navigation']>();
  return [
    STUDIO_PERIODS.find((days) => days === params?.days) ?? SHORTEST_PERIOD,
    (days) => navigation.setParams({ days }),
  ];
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
  useEffect(() => data && acceptTotals(data, 'answer'), [data]);
  const held = useLiveTotals((live) => live.totals);
  return { query, totals: newerOf(held, data) };
}
