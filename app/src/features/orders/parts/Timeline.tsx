import type { Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Icon, Row, Text } from '@/components';
import { space, type Tone } from '@/constants';
import { makeStyles, useFormats, useMessages } from '@/context';
import { messages } from '../messages';
import { stepsAhead } from '../progress';

interface Step {
  title: string;
  note?: string;
  mark: keyof typeof MARKS;
}

const MARKS = {
  done: { name: 'checkmark-circle', tone: 'primary' },
  stopped: { name: 'close-circle', tone: 'danger' },
  ahead: { name: 'ellipse-outline', tone: 'muted' },
} as const satisfies Record<string, { name: string; tone: Tone }>;

export function Timeline({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const formats = useFormats();
  const deliveryNote = order.deliversAt
    ? text.deliversOn(formats.day(order.deliversAt))
    : undefined;
  const steps = [
    ...order.history.map(({ move, status, at }): Step => ({
      title: text.move[move],
      note: formats.dateTime(at),
      mark: status === 'cancelled' ? 'stopped' : 'done',
    })),
    ...stepsAhead(order).map((step): Step => ({
      title: text.ahead[step],
      note: step === 'receive' ? deliveryNote : undefined,
      mark: 'ahead',
    })),
  ];

  return (
    <View role="list" aria-label={text.progress}>
      {steps.map(({ title, note, mark }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} role="listitem" align="stretch" gap="md">
            <Column align="center" gap="none">
              <Icon {...MARKS[mark]} />
              {!isLast && <View style={styles.link} />}
            </Column>
            <Column grow gap="none" style={!isLast && styles.spaced}>
              <Text variant="label" tone={mark === 'ahead' ? 'muted' : 'text'}>
                {title}
              </Text>
              {note ? (
                <Text variant="caption" tone="muted">
                  {note}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  link: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.md },
}));
