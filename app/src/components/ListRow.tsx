import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon; `danger` colours the title too. */
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Given, the whole row is a switch. */
  checked?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  trailing,
  checked,
  onPress,
  disabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconDisc name={icon} size={36} tone={tone} /> : leading}
      <Column grow gap="none">
        <Text weight="500" tone={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} tone="muted" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
});
