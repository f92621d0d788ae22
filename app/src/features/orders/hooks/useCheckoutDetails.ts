import { api, type Checkout, type ResponseOf } from '@bogosa/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/services/api';

/** The member's last address, and their checkouts that still wait for payment. */
export function useCheckoutDetails(): UseQueryResult<ResponseOf<typeof api.getCheckoutDetails>> {
  return useApiQuery(api.getCheckoutDetails, {}, { persist: true });
}

export type FindHold = (productId: string) => Checkout | undefined;

/** Finds the member's own unpaid checkout that holds units of a product. */
export function useOwnHolds(): FindHold {
  const pending = useCheckoutDetails().data?.pending ?? [];
  return (productId) =>
    pending.find(({ orders }) =>
      orders.some(({ items }) => items.some((line) => line.productId === productId)),
    );
}
