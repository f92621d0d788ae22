import { api, shipmentSchema, type Shipment } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { toast, useDiscardGuard } from '@/components';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { messages } from '../messages';
import { afterOrderMove } from '../orderCache';

interface ShipForm {
  control: Control<Shipment>;
  submit: () => void;
  isSaving: boolean;
}

export function useShipForm(id: string): ShipForm {
  const text = useMessages(messages);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(shipmentSchema),
    defaultValues: { carrier: '', trackingNo: '' },
  });
  useDiscardGuard(formState.isDirty);

  const shipping = useApiMutation(api.shipOrder, {
    ...afterOrderMove,
    onSuccess: (order) => {
      afterOrderMove.onSuccess(order);
      toast.success(text.markedShipped);
    },
  });
  return {
    control,
    submit: handleSubmit((body) => shipping.mutate({ params: { id }, body }), haptics.error),
    isSaving: shipping.isPending,
  };
}
