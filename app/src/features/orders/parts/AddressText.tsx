import { formatPhone, type Address } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Column, Text } from '@/components';

export function addressLines({
  recipient,
  phone,
  postcode,
  line1,
  line2,
}: Address): [person: string, place: string] {
  return [
    `${recipient} · ${formatPhone(phone)}`,
    [line1, line2, `(${postcode})`].filter(Boolean).join(' '),
  ];
}

export function AddressText({ address }: { address: Address }): ReactElement {
  const [person, place] = addressLines(address);
  return (
    <Column gap="xs">
      <Text selectable variant="label">
        {person}
      </Text>
      <Text selectable variant="secondary" tone="muted">
        {place}
      </Text>
    </Column>
  );
}
