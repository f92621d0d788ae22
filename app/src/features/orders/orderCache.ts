import { api, type Order, type Page } from '@bogosa/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { invalidate, keyOf, queryClient, setCached } from '@/services/api';

/** An order's move shows in all of these, and in the stock of its products. */
export function refreshOrders(): Promise<void> {
  return invalidate(
    api.listOrders,
    api.listSales,
    api.getOrder,
    api.getCheckout,
    api.getCheckoutDetails,
    api.listAddresses,
    api.getProduct,
    api.listProducts,
  );
}

export function findListedOrder(id: string): Order | undefined {
  return [api.listOrders, api.listSales]
    .flatMap((list) =>
      queryClient.getQueriesData<InfiniteData<Page<Order>>>({ queryKey: keyOf(list, 'list') }),
    )
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((order) => order.id === id);
}

/** For a write that moves an order. A refusal refreshes too: the other party moved it first. */
export const afterOrderMove = {
  onSuccess: (order: Order): void => setCached(api.getOrder, { params: { id: order.id } }, order),
  onSettled: (): void => void refreshOrders(),
};
