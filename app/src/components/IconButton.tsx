import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET, type Tone } from '@/constants';
import { useTheme } from '@/context';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  badge?: number;
  /** A solid disc of the tone, as on a send button. */
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'text',
  size = 24,
  badge = 0,
  filled,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={badge > 0 ? `${label}, ${badge}` : label}
      onPress={() => onPress()}
      style={[styles.button, filled && { backgroundColor: colors[tone] }, style]}
      {...rest}
    >
      <Icon name={icon} size={size} tone={filled ? 'onAccent' : tone} />
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 2, right: 0 },
});
