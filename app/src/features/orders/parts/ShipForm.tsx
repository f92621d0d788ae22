import { api, shipmentSchema } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Chip,
  FormField,
  Row,
  SectionTitle,
  toast,
  useDiscardGuard,
} from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { useOnline } from '@/services/online';
import { messages } from '../messages';
import { afterOrderMove } from '../orderCache';

export function ShipForm({ orderId }: { orderId: string }): ReactElement {
  const text = useMessages(messages);
  const isOnline = useOnline();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(shipmentSchema),
    defaultValues: { carrier: '', trackingNo: '' },
  });
  const carrier = useWatch({ control, name: 'carrier' });
  useDiscardGuard(formState.isDirty);

  const shipping = useApiMutation(api.shipOrder, {
    ...afterOrderMove,
    onSuccess: (order) => {
      afterOrderMove.onSuccess(order);
      toast.success(text.markedShipped);
    },
  });
  const submit = handleSubmit(
    (body) => shipping.mutate({ params: { id: orderId }, body }),
    haptics.error,
  );

  return (
    <Card>
      <SectionTitle icon="cube-outline" title={text.shipment} />
      <FormField control={control} name="carrier" label={text.carrier} />
      <Row wrap gap="none" style={styles.carriers}>
        {text.carriers.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            selected={name === carrier}
            onPress={() => setValue('carrier', name, { shouldDirty: true, shouldValidate: true })}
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
      <Button
        label={text.markShipped}
        disabled={!isOnline}
        loading={shipping.isPending}
        onPress={submit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ carriers: { columnGap: space.sm } });
