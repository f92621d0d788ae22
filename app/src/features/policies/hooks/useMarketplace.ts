import { api, MINUTE_MS, type Marketplace } from '@bogosa/contract';
import { useApiQuery } from '@/services/api';

/** Kept on the device, since what the law asks to see should not wait for a request. */
export function useMarketplace(): Marketplace | undefined {
  return useApiQuery(api.getMarketplace, {}, { persist: true, staleTime: MINUTE_MS }).data;
}
