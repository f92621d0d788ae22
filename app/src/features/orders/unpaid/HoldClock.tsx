import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { messages } from './messages';

export function HoldClock({ leftMs }: { leftMs: number }): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  return (
    <Row role="timer" gap="xs" justify="center">
      <Icon name="time-outline" size={16} tone="warning" />
      <Text variant="label" tone="warning" style={styles.clock}>
        {leftMs > 0 ? text.heldFor(formats.clock(leftMs)) : text.timeIsUp}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ clock: { flexShrink: 1, fontVariant: ['tabular-nums'] } });
