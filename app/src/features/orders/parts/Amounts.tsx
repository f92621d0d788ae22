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

interface TotalsProps {
  totalKrw: number;
  refundedKrw?: number;
}

export function Totals({ totalKrw, refundedKrw = 0 }: TotalsProps): ReactElement {
  const text = useMessages(messages);
  return (
    <Column gap="xs">
      <Amount label={text.shipping} value={text.free} />
      <Sum label={text.total} value={formatWon(totalKrw)} tone="price" />
      {refundedKrw > 0 && <Amount label={text.refunded} value={formatWon(-refundedKrw)} />}
    </Column>
  );
}

interface ProceedsProps {
  /** Of the units that are kept. */
  proceeds: NonNullable<Order['proceeds']>;
  refundedKrw: number;
}

export function Proceeds({ proceeds, refundedKrw }: ProceedsProps): ReactElement {
  const text = useMessages(messages);
  return (
    <Column gap="xs">
      <Amount label={text.gross} value={formatWon(proceeds.grossKrw + refundedKrw)} />
      {refundedKrw > 0 && <Amount label={text.refunded} value={formatWon(-refundedKrw)} />}
      <Amount label={text.commission} value={formatWon(-proceeds.commissionKrw)} />
      <Sum label={text.net} value={formatWon(proceeds.netKrw)} tone="gold" />
    </Column>
  );
}
