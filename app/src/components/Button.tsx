import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { radius, space, TOUCH_TARGET, type Tone } from '@/constants';
import { useTheme } from '@/context';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  loading = false,
  compact,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  // Greyed, not faded, so that the label, which often holds a price, can still be read.
  const isGreyed = disabled && !loading;
  const contentTone = isGreyed ? 'muted' : variant === 'filled' ? 'onAccent' : tone;
  const color = colors[isGreyed ? 'field' : tone];
  const looks: Record<typeof variant, ViewStyle> = {
    filled: { backgroundColor: color },
    outlined: { borderWidth: 1.5, borderColor: color },
    plain: { paddingHorizontal: space.sm },
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        looks[variant],
        grow && styles.grow,
        isGreyed && styles.greyed,
        loading && styles.busy,
        style,
      ]}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[contentTone]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} tone={contentTone} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        tone={contentTone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.md, gap: 6 },
  grow: { flex: 1 },
  greyed: { opacity: 1 },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1, userSelect: 'none' },
});
