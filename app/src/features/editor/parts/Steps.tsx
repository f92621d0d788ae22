import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Icon, IconDisc, Row, Text, Touchable, type IconName } from '@/components';
import { radius, TOUCH_TARGET } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { messages } from '../messages';

export const STEPS = ['clips', 'style', 'subtitles'] as const;
export type Step = (typeof STEPS)[number];

const ICONS: Record<Step, IconName> = { clips: 'film', style: 'color-wand', subtitles: 'text' };

interface StepBarProps {
  current: Step;
  onChange: (step: Step) => void;
  /** Later steps stay shut until there is something to work on. */
  isLocked: boolean;
}

export function StepBar({ current, onChange, isLocked }: StepBarProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const reached = STEPS.indexOf(current);
  return (
    <Row role="tablist">
      {STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <View style={[styles.line, index <= reached && styles.filled]} />}
          <Touchable
            role="tab"
            aria-label={text.steps[step].title}
            aria-selected={step === current}
            disabled={isLocked && index > 0}
            onPress={() => onChange(step)}
            style={styles.step}
          >
            <View style={[styles.disc, index <= reached && styles.filled]}>
              {index < reached ? (
                <Icon name="checkmark" size={16} tone="onAccent" />
              ) : (
                <Text variant="caption" weight="700" tone={step === current ? 'onAccent' : 'text'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text
              variant="label"
              tone={step === current ? 'text' : 'muted'}
              numberOfLines={1}
              style={styles.label}
            >
              {text.steps[step].title}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </Row>
  );
}

export function StepHeading({ step }: { step: Step }): ReactElement {
  const { heading, hint } = useMessages(messages).steps[step];
  return (
    <Row gap="md">
      <IconDisc name={ICONS[step]} size={44} />
      <Column grow gap="none">
        <Text role="heading" variant="section">
          {heading}
        </Text>
        <Text variant="secondary" tone="muted">
          {hint}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  step: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  disc: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
}));
