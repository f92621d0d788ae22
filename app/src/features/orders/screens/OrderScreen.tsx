import { type Claim, isUndecided } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { ListSkeleton, QueryPlaceholder, Screen } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useMe } from '@/services/session';
import { ClaimCard } from '../claims/ClaimCard';
import { ReturnWindow } from '../claims/ReturnTerms';
import { useOrder } from '../hooks/useOrder';
import { messages } from '../messages';
import { BuyerActions, isOpen } from '../parts/BuyerActions';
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

  const claimCards = (claims: Claim[]): ReactElement[] =>
    claims.map((claim) => <ClaimCard key={claim.id} order={order} claim={claim} />);
  const isBuyer = order.buyerId === me.id;
  return (
    <Screen
      // Returns to the top, where the claim that was just sent appears.
      key={isBuyer ? order.claims.length : 0}
      title={text.order}
      actions={<MessageButton order={order} />}
      onRefresh={query.refetch}
      footer={isBuyer && isOpen(order) && <BuyerActions order={order} />}
    >
      <OrderHeading order={order} />
      {claimCards(order.claims.filter(isUndecided))}
      <ProgressSection order={order} />
      <ReturnWindow order={order} />
      <ItemsSection order={order} />
      {claimCards(order.claims.filter((claim) => !isUndecided(claim)))}
      <AddressSection order={order} />
    </Screen>
  );
}
