import { useState, type ReactElement } from 'react';
import { Text } from '@/components';
import { useMessages } from '@/context';
import { AddressFields, AddressSheet, AddressText, ShipToCard } from '@/features/addresses';
import type { Destination } from '../hooks/useDestination';
import { messages } from '../messages';

interface AddressCardProps {
  destination: Destination;
  disabled: boolean;
}

export function AddressCard({ destination, disabled }: AddressCardProps): ReactElement {
  const text = useMessages(messages);
  const [isChoosing, setChoosing] = useState(false);
  const { address, form, pick } = destination;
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
    <ShipToCard onChange={() => setChoosing(true)} disabled={disabled}>
      <AddressText address={address} />
      {isChoosing && (
        <AddressSheet
          choice={{ current: address, onPick: pick }}
          onClose={() => setChoosing(false)}
        />
      )}
    </ShipToCard>
  );
}
