import { formatWon } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Column, Icon, Row, Text } from '@/components';
import type { Tone } from '@/constants';
import { Figure } from './Figure';

interface AmountProps {
  label: string;
  amountKrw: number;
  tone: Tone;
  hint?: string;
}

/** One of two sums that share a row. */
export function Amount({ label, amountKrw, tone, hint }: AmountProps): ReactElement {
  const amount = formatWon(amountKrw);
  return (
    <Column grow gap="none">
      <Column accessible role="group" aria-label={`${label} ${amount}`} gap="none">
        <Row gap="xs">
          <Icon name="ellipse" size={10} tone={tone} />
          <Text variant="secondary" tone="muted">
            {label}
          </Text>
        </Row>
        <Figure size={20} fits={11} value={amount} />
      </Column>
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
