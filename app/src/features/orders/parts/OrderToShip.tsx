import type { Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Card, Chip, FormField, Row, Screen, SectionTitle } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { useShipForm } from '../hooks/useShipForm';
import { messages } from '../messages';
import { BuyerActions } from './BuyerActions';
import { MessageButton } from './MessageButton';
import { AddressSection } from './AddressSection';
import { ItemsSection, OrderHeading } from './OrderSections';

/** A paid order as its seller sees it. */
export function OrderToShip({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  const isOnline = useOnline();
  const { control, submit, isSaving } = useShipForm(order.id);
  const { field: carrier } = useController({ control, name: 'carrier' });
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
        <FormField control={control} name="carrier" label={text.carrier} />
        <Row wrap gap="none" style={styles.carriers}>
          {text.carriers.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              selected={name === carrier.value}
              onPress={() => carrier.onChange(name)}
            />
          ))}
        </Row>
        <FormField
          control={control}
          name="trackingNo"
          label={text.trackingNo}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      {order.buyerId === order.sellerId && <BuyerActions order={order} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ carriers: { columnGap: space.sm } });
