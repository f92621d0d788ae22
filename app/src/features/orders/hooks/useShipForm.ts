import {
  api,
  describeUnits,
  keptLines,
  type Order,
  type Shipment,
  shipmentSchema,
} from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { confirm, toast, useDiscardGuard } from '@/components';
import { useMessages } from '@/context';
import { addressLines } from '@/features/addresses';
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

/** What the parcel holds, and where it goes. */
function describeParcel({ items, address }: Order): string {
  return [
    ...keptLines(items).map(describeUnits),
    '',
    ...(address ? addressLines(address) : []),
  ].join('\n');
}

export function useShipForm(order: Order): ShipForm {
  const { id, addressChangedAt, refundedKrw } = order;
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
  // The parcel may have been packed and labelled from what the screen showed a minute ago.
  const [parcelSeen, setParcelSeen] = useState(() => describeParcel(order));
  const ship = async (shipment: Shipment): Promise<void> => {
    const parcel = describeParcel(order);
    const question = { title: text.parcelChanged, message: parcel, confirmLabel: text.shipAsShown };
    if (parcel !== parcelSeen && !(await confirm({ icon: 'cube-outline', ...question }))) return;
    setParcelSeen(parcel);
    shipping.mutate({ params: { id }, body: { ...shipment, addressChangedAt, refundedKrw } });
  };

  return {
    control,
    submit: handleSubmit(ship, haptics.error),
    isSaving: shipping.isPending,
  };
}
