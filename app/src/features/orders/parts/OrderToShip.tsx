import type { Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Card, Screen, SectionTitle } from '@/components';
import { useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { useShipForm } from '../hooks/useShipForm';
import { messages } from '../messages';
import { AddressSection } from './AddressSection';
import { MessageButton } from './MessageButton';
import { ItemsSection, OrderHeading } from './OrderSections';
import { SellerCancel } from './SellerCancel';
import { ShipmentFields } from './ShipmentFields';

/** A paid order as its seller sees it. */
export function OrderToShip({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  const isOnline = useOnline();
  const { control, submit, isSaving } = useShipForm(order);
  return (
    <Screen
      title={text.order}
      actions={<MessageButton order={order} />}
      footer={
        <Button label={text.markShipped} disabled={!isOnline} loading={isSaving} onPress={submit} />
      }
    >
      <OrderHeading order={order} />
      <ItemsSection order={order} />
      <AddressSection order={order} />
      <Card>
        <SectionTitle icon="cube-outline" title={text.shipment} />
        <ShipmentFields control={control} />
      </Card>
      <SellerCancel order={order} />
    </Screen>
  );
}
