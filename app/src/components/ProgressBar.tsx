import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, type Tone } from '@/constants';
import { makeStyles, useTheme } from '@/context';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'primary' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.max(0, Math.min(1, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
