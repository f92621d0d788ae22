import { api, type Workload } from '@bogosa/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/services/api';
import { useMe } from '@/services/session';

/** What the seller has to ship and to answer. */
export function useWorkload(): UseQueryResult<Workload> {
  return useApiQuery(api.getWorkload, {}, { persist: true, enabled: useMe().isSeller });
}
