import type { ReactElement } from 'react';
import { ListSkeleton, QueryPlaceholder, Screen } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useMe } from '@/services/session';
import { useOrder } from '../hooks/useOrder';
import { messages } from '../messages';
import { BuyerActions, OPEN_STATUSES } from '../parts/BuyerActions';
import { MessageButton } from '../parts/MessageButton';
import { AddressSection } from '../parts/AddressSection';
import { ItemsSection, OrderHeading, ProgressSection } from '../parts/OrderSections';
import { OrderToShip } from '../parts/OrderToShip';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const text = useMessages(messages);
  const me = useMe();
  const { order, query } = useOrder(route.params.id);
  if (!order) {
    return (
      <Screen title={text.order} scroll={false}>
        <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
      </Screen>
    );
  }
  if (order.sellerId === me.id && order.status === 'paid') return <OrderToShip order={order} />;

  const isMineToMove = order.buyerId === me.id && OPEN_STATUSES.includes(order.status);
  return (
    <Screen
      title={text.order}
      actions={<MessageButton order={order} />}
      onRefresh={query.refetch}
      footer={isMineToMove && <BuyerActions order={order} />}
    >
      <OrderHeading order={order} />
      <ProgressSection order={order} />
      <ItemsSection order={order} />
      <AddressSection order={order} />
    </Screen>
  );
}
