import type { ReactElement, ReactNode } from 'react';
import { Column, Row, Text } from '@/components';
import type { Tone } from '@/constants';

interface MoneyRowProps {
  label: string;
  amount: string;
  hint?: string;
  leading?: ReactNode;
  tone?: Tone;
  /** The line that the others lead up to. */
  isTotal?: boolean;
}

/** A named sum in a column of them. */
export function MoneyRow({
  label,
  amount,
  hint,
  leading,
  tone,
  isTotal,
}: MoneyRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {leading}
      <Column grow gap="none">
        <Row
          accessible
          role="group"
          aria-label={`${label} ${amount}`}
          wrap
          gap="none"
          justify="space-between"
          align="baseline"
        >
          <Text variant={isTotal ? 'strong' : 'label'}>{label}</Text>
          <Text variant={isTotal ? 'section' : 'strong'} weight="800" tone={tone}>
            {amount}
          </Text>
        </Row>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
