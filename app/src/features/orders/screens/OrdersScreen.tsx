import { api, type Checkout, type Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '@/components';
import { useMessages } from '@/context';
import { openTab } from '@/navigation';
import { useApiList } from '@/services/api';
import { messages } from '../messages';
import { OrderCard } from '../parts/OrderCard';
import { useUnpaidCheckouts } from '../unpaid/holds';
import { UnpaidCard } from '../unpaid/UnpaidCard';

export function OrdersScreen(): ReactElement {
  const text = useMessages(messages);
  const orders = useApiList(api.listOrders, {}, { persist: true });
  const unpaid = useUnpaidCheckouts();
  const unpaidCheckoutOf = ({ status, checkoutId }: Order): Checkout | undefined =>
    unpaid.find((checkout) => status === 'pending_payment' && checkout.checkoutId === checkoutId);
  const sharesCard = (order: Order): boolean =>
    unpaidCheckoutOf(order)?.orders.some(({ id }) => id > order.id) ?? false;

  return (
    <Screen title={text.orders} scroll={false}>
      <PagedList
        query={orders}
        omit={sharesCard}
        renderItem={(order) => {
          const checkout = unpaidCheckoutOf(order);
          return checkout ? (
            <UnpaidCard checkout={checkout} />
          ) : (
            <OrderCard kind="purchase" order={order} />
          );
        }}
        empty={{
          icon: 'receipt-outline',
          title: text.noOrders,
          message: text.noOrdersHint,
          action: { label: text.watchVideos, onPress: () => openTab('Feed') },
        }}
      />
    </Screen>
  );
}
