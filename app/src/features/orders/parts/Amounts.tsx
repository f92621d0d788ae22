import { formatWon, type Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Column, Row, Text } from '@/components';
import type { Tone } from '@/constants';
import { useMessages } from '@/context';
import { messages } from '../messages';

interface AmountProps {
  label: string;
  value: string;
}

function Amount({ label, value }: AmountProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text variant="secondary" tone="muted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

function Sum({ label, value, tone }: AmountProps & { tone: Tone }): ReactElement {
  return (
    <Row wrap justify="space-between">
      <Text variant="strong">{label}</Text>
      <Text variant="section" weight="800" tone={tone}>
        {value}
      </Text>
    </Row>
  );
}

export function Totals({ totalKrw }: { totalKrw: number }): ReactElement {
  const text = useMessages(messages);
  return (
    <Column gap="xs">
      <Amount label={text.shipping} value={text.free} />
      <Sum label={text.total} value={formatWon(totalKrw)} tone="price" />
    </Column>
  );
}

export function Proceeds({ proceeds }: { proceeds: NonNullable<Order['proceeds']> }): ReactElement {
  const text = useMessages(messages);
  return (
    <Column gap="xs">
      <Amount label={text.gross} value={formatWon(proceeds.grossKrw)} />
      <Amount label={text.commission} value={formatWon(-proceeds.commissionKrw)} />
      <Sum label={text.net} value={formatWon(proceeds.netKrw)} tone="gold" />
    </Column>
  );
}
