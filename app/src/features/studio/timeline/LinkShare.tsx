import { formatWon, type Timeline } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Card, Column, Icon, ProgressBar, Row, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { percentOf, TONES } from './highlights';
import { messages } from './messages';

export function LinkShare({ total, viaLink }: Pick<Timeline, 'total' | 'viaLink'>): ReactElement {
  const text = useMessages(messages);
  const { number } = useFormats();
  const shares = [
    { figure: 'salesKrw', name: text.sales, format: formatWon, tone: TONES.sales },
    { figure: 'taps', name: text.taps, format: number, tone: TONES.taps },
  ] as const;
  return (
    <Card>
      <Row>
        <Icon name="link" size={18} tone="info" />
        <Text role="heading" variant="strong">
          {text.viaLink}
        </Text>
      </Row>
      {viaLink.taps === 0 ? (
        <Text variant="secondary" tone="muted">
          {text.noneViaLink}
        </Text>
      ) : (
        shares.map(({ figure, name, format, tone }) => (
          <Column key={figure} gap="xs">
            <Row align="baseline">
              <Row grow wrap align="baseline">
                <Text variant="label">{name}</Text>
                <Text variant="caption" tone="muted">
                  {text.partOf(format(viaLink[figure]), format(total[figure]))}
                </Text>
              </Row>
              <Text variant="section" weight="800">
                {percentOf(viaLink[figure], total[figure])}
              </Text>
            </Row>
            <ProgressBar label={name} tone={tone} value={viaLink[figure] / (total[figure] || 1)} />
          </Column>
        ))
      )}
    </Card>
  );
}
