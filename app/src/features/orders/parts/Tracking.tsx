import { api, type Order, shipmentSchema, trackingUrl } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Column, Icon, IconButton, Row, Text, toast, Touchable } from '@/components';
import { TOUCH_TARGET } from '@/constants';
import { commonMessages, useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { afterOrderMove } from '../orderCache';
import { isInTransit } from '../progress';
import { ActionSheet } from './ActionSheet';
import { CopyButton } from './CopyButton';
import { ShipmentFields } from './ShipmentFields';

function CorrectionSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const text = useMessages(messages);
  const { save } = useMessages(commonMessages);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(shipmentSchema),
    defaultValues: { carrier: order.carrier ?? '', trackingNo: order.trackingNo ?? '' },
  });
  const correcting = useApiMutation(api.correctShipment, afterOrderMove(onClose));
  return (
    <ActionSheet
      title={text.correctShipment}
      label={save}
      isDirty={formState.isDirty}
      isBusy={correcting.isPending}
      onSubmit={handleSubmit((body) => correcting.mutate({ params: { id: order.id }, body }))}
      onClose={onClose}
    >
      <ShipmentFields control={control} />
      <Text variant="secondary" tone="muted">
        {text.correctionHint}
      </Text>
    </ActionSheet>
  );
}

export function Tracking({
  order,
  trackingNo,
}: {
  order: Order;
  trackingNo: string;
}): ReactElement {
  const text = useMessages(messages);
  const { unexpected } = useMessages(commonMessages);
  const [isCorrecting, setCorrecting] = useState(false);
  const canCorrect = useMe().id === order.sellerId && isInTransit(order);
  const url = trackingUrl(order);
  const parcel = (
    <>
      <Text variant="secondary" tone="muted">
        {order.carrier}
      </Text>
      <Row wrap gap="xs">
        <Text selectable={!url} variant="strong" tone={url ? 'info' : 'text'}>
          {trackingNo}
        </Text>
        {url && <Icon name="open-outline" size={16} tone="info" />}
      </Row>
    </>
  );
  return (
    <Row gap="none">
      <Column grow gap="none">
        {url ? (
          <Touchable
            role="link"
            style={styles.link}
            aria-label={text.track(trackingNo)}
            onPress={() => openURL(url).catch(() => toast.error(unexpected))}
          >
            {parcel}
          </Touchable>
        ) : (
          parcel
        )}
      </Column>
      {canCorrect && (
        <IconButton
          icon="create-outline"
          size={20}
          tone="info"
          label={text.correctShipment}
          onPress={() => setCorrecting(true)}
        />
      )}
      <CopyButton label={text.copyTrackingNo} value={trackingNo} />
      {canCorrect && isCorrecting && (
        <CorrectionSheet order={order} onClose={() => setCorrecting(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { minHeight: TOUCH_TARGET } });
