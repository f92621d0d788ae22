import { api, type Order, type Shipment, shipmentSchema } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { toast, useDiscardGuard } from '@/components';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { messages } from '../messages';
import { afterOrderMove } from '../orderCache';
import { useWorkload } from './useWorkload';

interface ShipForm {
  control: Control<Shipment>;
  submit: () => void;
  isSaving: boolean;
}

export function useShipForm({ id, addressChangedAt }: Order): ShipForm {
  const text = useMessages(messages);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(shipmentSchema),
    values: { carrier: useWorkload().data?.lastCarrier ?? '', trackingNo: '' },
    resetOptions: { keepDirtyValues: true },
  });
  useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  const shipping = useApiMutation(
    api.shipOrder,
    afterOrderMove(() => toast.success(text.markedShipped)),
  );
  return {
    control,
    submit: handleSubmit(
      (shipment) => shipping.mutate({ params: { id }, body: { ...shipment, addressChangedAt } }),
      haptics.error,
    ),
    isSaving: shipping.isPending,
  };
}
