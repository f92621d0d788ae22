import type { ReactElement } from 'react';
import { ListSkeleton, QueryPlaceholder, Screen } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useMe } from '@/services/session';
import { useOrder } from '../hooks/useOrder';
import { messages } from '../messages';
import { BuyerActions, OPEN_STATUSES } from '../parts/BuyerActions';
import {
  AddressSection,
  ItemsSection,
  OrderHeading,
  ProgressSection,
} from '../parts/OrderSections';
import { ShipForm } from '../parts/ShipForm';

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

  const isMineToMove = order.buyerId === me.id && OPEN_STATUSES.includes(order.status);
  const isMineToShip = order.sellerId === me.id && order.status === 'paid';
  return (
    <Screen
      title={text.order}
      onRefresh={query.refetch}
      footer={isMineToMove && <BuyerActions order={order} />}
    >
      <OrderHeading order={order} />
      {!isMineToShip && <ProgressSection order={order} />}
      <ItemsSection order={order} />
      <AddressSection order={order} />
      {isMineToShip && <ShipForm orderId={order.id} />}
    </Screen>
  );
}
