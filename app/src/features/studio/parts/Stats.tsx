import type { Metrics } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components';
import { useMetricText } from '../hooks/useMetricText';
import type { MetricName } from '../looks';

interface StatsProps<Name extends MetricName> {
  names: Name[];
  of: Pick<Metrics, Name>;
}

/** A row of figures, each under its name. */
export function Stats<Name extends MetricName>({ names, of }: StatsProps<Name>): ReactElement {
  const metricText = useMetricText();
  return (
    <Row wrap align="flex-start">
      {names.map((metric) => {
        const { name, exact } = metricText(metric);
        const value = exact(of[metric]);
        return (
          <Column
            key={metric}
            accessible
            role="group"
            aria-label={`${name} ${value}`}
            gap="none"
            style={styles.stat}
          >
            <Text variant="caption" tone="muted">
              {name}
            </Text>
            <Text variant="strong" weight="800" tone={metric === 'earnedKrw' ? 'gold' : 'text'}>
              {value}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

// Equal shares line the figures up from card to card.
const styles = StyleSheet.create({ stat: { minWidth: '31%' } });
