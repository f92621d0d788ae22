import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '@/components';
import { useMessages } from '@/context';
import { openTab } from '@/navigation';
import { useApiList } from '@/services/api';
import { messages } from '../messages';
import { OrderCard } from '../parts/OrderCard';

export function OrdersScreen(): ReactElement {
  const text = useMessages(messages);
  const orders = useApiList(api.listOrders, {}, { persist: true });
  return (
    <Screen title={text.orders} scroll={false}>
      <PagedList
        query={orders}
        renderItem={(order) => <OrderCard kind="purchase" order={order} />}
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
