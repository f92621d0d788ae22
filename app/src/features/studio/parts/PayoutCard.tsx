import { formatWon, type Payout } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Card, Column, Row, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { moneyMessages } from '../moneyMessages';

export function PayoutCard({ payout }: { payout: Payout }): ReactElement {
  const text = useMessages(moneyMessages);
  const formats = useFormats();
  return (
    <Card role="article">
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="strong">{formats.date(payout.createdAt)}</Text>
          <Text variant="section" weight="800" tone="gold">
            {formatWon(payout.amountKrw)}
          </Text>
        </Row>
        <Text variant="secondary" tone="muted">
          {payout.bankName} {payout.accountMasked}
        </Text>
        <Text variant="caption" tone="muted">
          {text.covers(payout.earningCount)} · {text.reference(payout.reference ?? '')}
        </Text>
      </Column>
    </Card>
  );
}
