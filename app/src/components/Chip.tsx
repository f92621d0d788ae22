import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, tint, TOUCH_TARGET, wash } from '@/constants';
import { makeStyles } from '@/context';
import { haptics } from '@/services/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Small print after the label, such as a price. */
  detail?: string;
  onPress: () => void;
  /** Given, the chip is a checkbox (or a `radio`); left out, it is a button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  emoji?: string;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  detail,
  onPress,
  selected,
  role = 'checkbox',
  emoji,
  icon,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const press = (): void => {
    haptics.tap();
    onPress();
  };
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={selected}
      disabled={disabled}
      onPress={press}
      style={styles.target}
    >
      <View style={[styles.pill, disabled && styles.unavailable, selected && styles.selected]}>
        {emoji ? <Text variant="secondary">{emoji}</Text> : null}
        {icon && <Icon name={icon} size={16} tone={selected ? 'primary' : 'muted'} />}
        <Text variant="label" tone={selected ? 'primary' : 'text'} style={styles.label}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone={disabled ? 'text' : 'muted'}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

/** Wraps chips onto lines. Their touch targets already space the lines apart. */
export function ChipRow(props: ViewProps): ReactElement {
  return <View style={useStyles().row} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: tint(colors.muted, 0.35),
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: wash(colors, 'primary'),
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  unavailable: { borderStyle: 'dashed', backgroundColor: colors.field },
  label: { flexShrink: 1 },
}));
