import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, tint, wash, type Tone } from '@/constants';
import { Surface, useTheme } from '@/context';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A tinted status pill. */
export function Tag({ label, tone = 'muted', icon, style }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: wash(colors, tone), borderColor: tint(colors[tone], 0.25) },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone} weight="600" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A tag that stays readable over any picture or video. */
export function MediaTag({ tone = 'onMedia', style, ...rest }: TagProps): ReactElement {
  const { colors } = useTheme();
  // Only white text keeps its contrast when a bright picture shows through.
  const backgroundColor = tone === 'onMedia' ? colors.mediaLabel : colors.mediaBackdrop;
  return (
    <Surface name="dark">
      <Tag tone={tone} style={[styles.overMedia, { backgroundColor }, style]} {...rest} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  overMedia: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 0, borderRadius: radius.tag },
  label: { flexShrink: 1 },
});
