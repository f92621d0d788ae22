import { formatPhone, type Address } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text } from '@/components';

export function addressLines({
  recipient,
  phone,
  postcode,
  line1,
  line2,
  note,
}: Address): string[] {
  return [
    `${recipient} · ${formatPhone(phone)}`,
    [line1, line2, `(${postcode})`].filter(Boolean).join(' '),
    ...(note ? [note] : []),
  ];
}

interface AddressTextProps {
  address: Address;
  /** False inside something that is pressed. */
  selectable?: boolean;
}

export function AddressText({ address, selectable = true }: AddressTextProps): ReactElement {
  const [person, place, note] = addressLines(address);
  return (
    <Column gap="xs">
      <Text selectable={selectable} variant="label">
        {person}
      </Text>
      <Text selectable={selectable} variant="secondary" tone="muted">
        {place}
      </Text>
      {note ? (
        <Row gap="xs">
          <Icon name="chatbox-ellipses-outline" size={14} tone="muted" />
          <Text selectable={selectable} variant="secondary" tone="muted" style={styles.note}>
            {note}
          </Text>
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
