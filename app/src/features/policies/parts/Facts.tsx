import type { Fact } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components';
import { useLocalize } from '@/context';

/** A business's details, under a title. With none, nothing is drawn. */
export function Facts({ title, facts }: { title?: string; facts: Fact[] }): ReactElement | null {
  const localize = useLocalize();
  if (facts.length === 0) return null;
  return (
    <Column gap="xs">
      {title ? <Text variant="label">{title}</Text> : null}
      {facts.map(([label, value]) => (
        <Row key={label.en} align="flex-start">
          <Text variant="caption" tone="muted" style={styles.label}>
            {localize(label)}
          </Text>
          <Text selectable variant="caption" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 2 }, value: { flex: 3 } });
