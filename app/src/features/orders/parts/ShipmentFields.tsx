import { CARRIERS, findCarrier, type Shipment } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { useLocalize, useMessages } from '@/context';
import { messages } from '../messages';
import { OneOf } from './OneOf';

interface CarrierChipsProps {
  value: string;
  onChange: (carrier: string) => void;
}

export function CarrierChips({ value, onChange }: CarrierChipsProps): ReactElement {
  const text = useMessages(messages);
  const localize = useLocalize();
  const known = findCarrier(value);
  return (
    <OneOf
      label={text.carriers}
      options={CARRIERS.map(({ name }) => ({ value: localize(name), label: localize(name) }))}
      value={known && localize(known.name)}
      onChange={onChange}
    />
  );
}

export function ShipmentFields({ control }: { control: Control<Shipment> }): ReactElement {
  const text = useMessages(messages);
  const { field: carrier } = useController({ control, name: 'carrier' });
  return (
    <>
      <FormField control={control} name="carrier" label={text.carrier} />
      <CarrierChips value={carrier.value} onChange={carrier.onChange} />
      <FormField
        control={control}
        name="trackingNo"
        label={text.trackingNo}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
