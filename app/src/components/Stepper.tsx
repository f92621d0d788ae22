import type { ReactElement } from 'react';
import { radius } from '@/constants';
import { commonMessages, makeStyles, useMessages } from '@/context';
import { haptics } from '@/services/haptics';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** Names the value for screen readers: "Increase quantity". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  disabled,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(commonMessages);
  const move = (by: number): void => {
    haptics.tap();
    onChange(Math.max(min, Math.min(max, value + by)));
  };
  return (
    <Row gap="none" style={styles.pill}>
      <IconButton
        icon="remove"
        size={18}
        label={text.decrease(label)}
        disabled={disabled || value <= min}
        onPress={() => move(-step)}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        size={18}
        label={text.increase(label)}
        disabled={disabled || value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: { alignSelf: 'flex-start', borderRadius: radius.round, backgroundColor: colors.field },
  value: { minWidth: 24, fontVariant: ['tabular-nums'] },
}));
