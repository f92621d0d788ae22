import { api, type Order } from '@bogosa/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/services/api';
import { findListedOrder } from '../orderCache';

/** An order opens at once, and offline, from the copy in a list. */
export function useOrder(id: string): { order: Order | undefined; query: UseQueryResult<Order> } {
  const query = useApiQuery(api.getOrder, { params: { id } }, { persist: true });
  const listed = findListedOrder(id);
  const isListNewer = listed && listed.readAt > query.dataUpdatedAt && !query.isFetchedAfterMount;
  return { order: isListNewer ? listed.order : (query.data ?? listed?.order), query };
}
