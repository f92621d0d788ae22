import { isUndecided, type Order } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Icon, Row, Text } from '@/components';
import { space, type Tone } from '@/constants';
import { makeStyles, useFormats, useMessages } from '@/context';
import { messages } from '../messages';
import { stepsAhead } from '../progress';
import { pastSteps } from '../timeline';

interface Step {
  title: string;
  details?: string;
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
    : order.claims.some(isUndecided)
      ? text.deliveryPaused
      : undefined;
  const steps = [
    ...pastSteps(order, text).map(({ title, at, details, isSetback }): Step => ({
      title,
      details: details?.filter(Boolean).join('\n'),
      note: formats.dateTime(at),
      mark: isSetback ? 'stopped' : 'done',
    })),
    ...stepsAhead(order).map((step): Step => ({
      title: text.ahead[step],
      note: step === 'receive' ? deliveryNote : undefined,
      mark: 'ahead',
    })),
  ];

  return (
    <View role="list" aria-label={text.progress}>
      {steps.map(({ title, details, note, mark }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch" gap="md">
            <Column align="center" gap="none">
              <Icon {...MARKS[mark]} />
              {!isLast && <View style={styles.link} />}
            </Column>
            <Column grow gap="none" style={!isLast && styles.spaced}>
              <Text variant="label" tone={mark === 'ahead' ? 'muted' : 'text'}>
                {title}
              </Text>
              {details ? (
                <Text selectable variant="secondary">
                  {details}
                </Text>
              ) : null}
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
