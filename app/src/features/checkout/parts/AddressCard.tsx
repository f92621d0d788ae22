import type { ReactElement } from 'react';
import { Text } from '@/components';
import { useMessages } from '@/context';
import { AddressFields, AddressText, ShipToCard } from '@/features/addresses';
import type { Destination } from '../hooks/useDestination';
import { messages } from '../messages';

interface AddressCardProps {
  destination: Destination;
  disabled: boolean;
  onChange: () => void;
}

export function AddressCard({ destination, disabled, onChange }: AddressCardProps): ReactElement {
  const text = useMessages(messages);
  const { address, form } = destination;
  if (!address) {
    return (
      <ShipToCard>
        <AddressFields form={form} />
        <Text variant="caption" tone="muted">
          {text.remembered}
        </Text>
      </ShipToCard>
    );
  }
  return (
    <ShipToCard onChange={onChange} disabled={disabled}>
      <AddressText address={address} />
    </ShipToCard>
  );
}
