import { api, type Page, type SavedAddress } from '@bogosa/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { setCached, useApiQuery } from '@/services/api';

/** The member's saved addresses, the default first. */
export function useAddresses(): UseQueryResult<Page<SavedAddress>> {
  return useApiQuery(api.listAddresses, {}, { persist: true });
}

export function rememberAddresses(book: Page<SavedAddress>): void {
  setCached(api.listAddresses, {}, book);
}
