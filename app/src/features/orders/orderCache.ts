import { api, type Order, type Page } from '@bogosa/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { invalidate, keyOf, queryClient, setCached } from '@/services/api';

/** An order's move shows in all of these, and in the stock of its products. */
export function refreshOrders(): Promise<void> {
  return invalidate(
    api.listOrders,
    api.listSales,
    api.getWorkload,
    api.getOrder,
    api.getCheckout,
    api.getCheckoutDetails,
    api.listAddresses,
    api.getProduct,
    api.listProducts,
  );
}

/** The newest copy of an order in any list, and when that list was read. */
export function findListedOrder(id: string): { order: Order; readAt: number } | undefined {
  return [api.listOrders, api.listSales]
    .flatMap((list) => queryClient.getQueryCache().findAll({ queryKey: keyOf(list, 'list') }))
    .flatMap(({ state: { data, dataUpdatedAt: readAt } }) =>
      ((data as InfiniteData<Page<Order>> | undefined)?.pages ?? [])
        .flatMap((page) => page.items)
        .filter((order) => order.id === id)
        .map((order) => ({ order, readAt })),
    )
    .sort((one, other) => other.readAt - one.readAt)[0];
}

interface Outcomes {
  onSuccess: (order: Order) => void;
  onSettled: () => void;
}

/** For a write that changes an order. A refusal refreshes too: the other party got there first. */
export function afterOrderMove(then?: () => void): Outcomes {
  return {
    onSuccess: (order) => {
      setCached(api.getOrder, { params: { id: order.id } }, order);
      then?.();
    },
    onSettled: () => void refreshOrders(),
  };
}
